import { limits, noteField } from '@tiffin/core';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import type { PlanRequest } from '../../api/plans';
import { TextSheet } from '../../components/text-sheet';
import { useTranslation } from '../../i18n/i18n';
import { showToast } from '../../ui/toast';

export function AddressSheet({
  request: { id, addressNotes },
  onClose,
}: {
  request: PlanRequest;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const save = useApiMutation({
    as: 'diner',
    call: (api, text: string) =>
      api.PATCH('/requests/{id}', { params: { path: { id } }, body: { addressNotes: text } }),
    onSuccess: () => showToast(t('plan.addressSaved')),
  });
  return (
    <TextSheet
      title={t('plan.editAddress')}
      label={t('plan.subscribe.address')}
      initial={addressNotes ?? ''}
      rule={noteField}
      limit={limits.note}
      lines={3}
      draftKey={['diner', 'address', id]}
      submitLabel={t('common.save')}
      onSubmit={save.mutateAsync}
      onClose={onClose}
    />
  );
}
