import { limits, requiredNoteField } from '@tiffin/core';
import type { ComponentProps, ReactNode } from 'react';
import { TextSheet } from '../../components/text-sheet';
import { useTranslation } from '../../i18n/i18n';

type Props = Omit<ComponentProps<typeof TextSheet>, 'label' | 'rule' | 'limit'>;

/** Rejecting and hiding both need a note that the owner will read. */
export function OwnerNoteSheet(sheet: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <TextSheet
      danger
      label={t('review.note')}
      rule={requiredNoteField}
      limit={limits.note}
      lines={3}
      {...sheet}
    />
  );
}
