import { formatRupees } from '@tiffin/core';
import type { ReactNode } from 'react';
import { useTranslation } from '../i18n/i18n';
import { Text } from '../ui/text';
import type { Preset } from '../ui/theme';

interface Props {
  amount: number;
  /** It is the lowest of several. */
  from?: boolean;
  preset?: Preset;
}

/** A monthly price: bold rupees among quiet words. */
export function Price({ amount, from, preset = 'name' }: Props): ReactNode {
  const { t } = useTranslation();
  const price = formatRupees(amount);
  const [before, after] = t(from ? 'common.fromPerMonth' : 'common.perMonth', { price }).split(
    price,
  );
  return (
    <Text preset="small" color="muted">
      {before}
      <Text preset={preset}>{price}</Text>
      {after}
    </Text>
  );
}
