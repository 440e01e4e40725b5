import { useState, type ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useTranslation } from '../../i18n/i18n';
import { Button } from '../../ui/button';
import { showToast } from '../../ui/toast';
import { OwnerNoteSheet } from './owner-note-sheet';

export function HideButton({
  id,
  name,
  compact,
}: {
  id: string;
  name: string;
  compact?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const hide = useApiMutation({
    as: 'reviewer',
    call: (api, note: string) =>
      api.POST('/review/kitchens/{id}/hide', { params: { path: { id } }, body: { note } }),
    onSuccess: () => showToast(t('review.hiddenNow', { name })),
  });
  return (
    <>
      <Button
        compact={compact}
        grow={compact}
        variant="danger"
        icon="eye-off"
        label={t('review.hide')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <OwnerNoteSheet
          title={t('review.hideTitle', { name })}
          message={t('review.hideMessage')}
          draftKey={['reviewer', 'hide', id]}
          submitLabel={t('review.hide')}
          onSubmit={hide.mutateAsync}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
