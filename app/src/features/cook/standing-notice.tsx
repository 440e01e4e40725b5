import type { ReactNode } from 'react';
import type { ManagedKitchen } from '../../api/managed-kitchen';
import { useGo } from '../../components/routes';
import { useTranslation } from '../../i18n/i18n';
import { Notice } from '../../ui/notice';

/** Says what keeps the listing, or its latest edit, from diners. It draws nothing when all is well. */
export function StandingNotice({ kitchen }: { kitchen: ManagedKitchen }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const { status, live, listed, paused, hiddenNote, reviewNote } = kitchen;
  const edit = { label: t('cook.kitchen.edit'), onPress: () => go.to('EditListing') };
  return (
    <>
      {hiddenNote !== null && (
        <Notice
          tone="danger"
          icon="eye-off"
          title={t('cook.standing.hidden')}
          message={t('cook.standing.note', { note: hiddenNote })}
        />
      )}
      {status === 'rejected' && (
        <Notice
          tone="danger"
          title={t(live ? 'cook.standing.editRejected' : 'cook.standing.rejected')}
          message={t('cook.standing.note', { note: reviewNote })}
          action={edit}
        />
      )}
      {status === 'pending' && (
        <Notice
          tone="pending"
          icon="clock"
          title={t(live ? 'cook.standing.editPending' : 'cook.standing.pending')}
          message={t(live ? 'cook.standing.editPendingHint' : 'cook.standing.pendingHint')}
        />
      )}
      {paused && (
        <Notice
          icon="pause"
          title={t('cook.standing.paused')}
          message={t('cook.standing.pausedHint')}
        />
      )}
      {live && !listed && !paused && hiddenNote === null && (
        <Notice
          tone="pending"
          title={t('cook.standing.noArea')}
          message={t('cook.standing.noAreaHint')}
          action={edit}
        />
      )}
    </>
  );
}
