import { useState, type ReactNode } from 'react';
import { closeKitchen } from '../../api/account';
import { useKitchenId } from '../../api/managed-kitchen';
import { useApiMutation } from '../../api/mutations';
import { ownerSession, useOwner } from '../../api/sessions';
import { Confirm } from '../../components/confirm';
import { useGo } from '../../components/routes';
import { useTranslation } from '../../i18n/i18n';
import { Card } from '../../ui/card';
import { Section } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { showToast } from '../../ui/toast';

/** The ways to leave this kitchen: on this device, or for good. */
export function KitchenAccess(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const id = useKitchenId();
  const leaveLabel = t(useOwner()?.deviceToken ? 'cook.kitchen.forget' : 'cook.kitchen.leave');
  const [asking, setAsking] = useState<'leave' | 'remove'>();
  const close = () => setAsking(undefined);
  const remove = useApiMutation({
    as: 'owner',
    // If the reply is lost, the owner's next read finds the kitchen gone and closes it here.
    refresh: [['browse'], ['owner']],
    call: (api) => api.DELETE('/kitchens/{id}', { params: { path: { id } } }),
    onSuccess() {
      go.tab('Browse');
      ownerSession.set(null);
      showToast(t('cook.kitchen.removed'));
    },
  });
  return (
    <Section title={t('cook.kitchen.access')}>
      <Card flush>
        <ListRow icon="key" title={t('cook.kitchen.newCode')} onPress={() => go.to('LostCode')} />
        <ListRow icon="swap" title={t('cook.kitchen.another')} onPress={() => go.to('Manage')} />
        <ListRow icon="sign-out" title={leaveLabel} onPress={() => setAsking('leave')} />
      </Card>
      <Card flush>
        <ListRow
          danger
          icon="trash"
          title={t('cook.kitchen.remove')}
          onPress={() => setAsking('remove')}
        />
      </Card>
      {asking === 'leave' && (
        <Confirm
          local
          title={leaveLabel}
          message={t('cook.kitchen.leaveMessage')}
          confirmLabel={leaveLabel}
          onConfirm={() => {
            go.tab('Browse');
            closeKitchen();
          }}
          onClose={close}
        />
      )}
      {asking === 'remove' && (
        <Confirm
          danger
          title={t('cook.kitchen.remove')}
          message={t('cook.kitchen.removeMessage')}
          confirmLabel={t('cook.kitchen.remove')}
          onConfirm={remove.mutateAsync}
          onClose={close}
        />
      )}
    </Section>
  );
}
