import type { ReactNode } from 'react';
import { useTranslation } from '../i18n/i18n';
import { Divider } from '../ui/layout';
import { Text } from '../ui/text';
import { useTheme } from '../ui/theme';

/** The last line of a kitchen's card: a taste of the menu, which has each dish in full. */
export function TodaysDishes({ dishes }: { dishes: readonly string[] }): ReactNode {
  const { t } = useTranslation();
  const { largeText } = useTheme();
  if (dishes.length === 0) return null;
  return (
    <>
      <Divider />
      <Text preset="small" color="muted" numberOfLines={largeText ? undefined : 2}>
        <Text preset="label" color="accent" bold>
          {t('common.today')}
        </Text>
        {`  ${dishes.join(' · ')}`}
      </Text>
    </>
  );
}
