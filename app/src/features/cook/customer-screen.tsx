import { isRunning } from '@tiffin/core';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../api/clock';
import { useApiMutation } from '../../api/mutations';
import { useRequest, type PlanRequest } from '../../api/plans';
import { refreshScope } from '../../api/query-client';
import { Confirm } from '../../components/confirm';
import { EndPlanSheet } from '../../components/end-plan-sheet';
import { PlanMonth } from '../../components/plan-month';
import { QueryState } from '../../components/query-state';
import { RequestFacts } from '../../components/request-facts';
import { useGo, useParams } from '../../components/routes';
import { AwaySheet } from '../../components/skips';
import { StatusChip } from '../../components/status-chip';
import { useTranslation } from '../../i18n/i18n';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { showToast } from '../../ui/toast';
import { CustomerHeading } from './customer-heading';
import { RegularSheet } from './regular-sheet';

export function CustomerScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useRequest('owner', useParams<'Customer'>().id);
  return (
    <Screen
      title={t(query.data?.userId === null ? 'cook.customers.regular' : 'cook.unnamed')}
      onRefresh={() => refreshScope('owner')}
    >
      <QueryState query={query}>
        {(plan) => (
          <>
            <Card>
              <CustomerHeading request={plan} />
              <RequestFacts request={plan} />
              <StatusChip request={plan} />
            </Card>
            <PlanMonth key={plan.id} party="owner" request={plan} />
            <Actions plan={plan} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function Actions({ plan }: { plan: PlanRequest }) {
  const { t } = useTranslation();
  const go = useGo();
  const { id, name, replacesId } = plan;
  const running = isRunning(plan, useToday());
  const isRegular = plan.userId === null;
  const [sheet, setSheet] = useState<'away' | 'edit' | 'end' | 'delete'>();
  const close = () => setSheet(undefined);
  const erase = useApiMutation({
    as: 'owner',
    // The list and the sheet refresh as she returns to them. This screen would only get a 404.
    refresh: [],
    call: (api) => api.DELETE('/regulars/{id}', { params: { path: { id } } }),
    onSuccess() {
      go.tab('MyKitchen', { section: 'customers' });
      showToast(t('cook.customers.deleted', { name }));
    },
  });
  if (!running && !isRegular && replacesId === null) return null;

  return (
    <Card flush>
      {running && (
        <ListRow
          icon="suitcase"
          title={t('cook.customers.away')}
          onPress={() => setSheet('away')}
        />
      )}
      {running && isRegular && (
        <ListRow icon="edit" title={t('cook.customers.edit')} onPress={() => setSheet('edit')} />
      )}
      {replacesId !== null && (
        <ListRow
          icon="history"
          title={t('cook.customers.earlierPlan')}
          onPress={() => go.replace('Customer', { id: replacesId })}
        />
      )}
      {plan.status === 'accepted' && (
        <ListRow icon="calendar-off" title={t('plan.end')} onPress={() => setSheet('end')} />
      )}
      {isRegular && (
        <ListRow
          danger
          icon="trash"
          title={t('cook.customers.delete')}
          onPress={() => setSheet('delete')}
        />
      )}

      {sheet === 'away' && <AwaySheet party="owner" request={plan} onClose={close} />}
      {sheet === 'end' && plan.status === 'accepted' && (
        <EndPlanSheet party="owner" requestId={id} onClose={close} />
      )}
      {sheet === 'edit' && (
        <RegularSheet
          regular={plan}
          onClose={close}
          onSaved={(saved) => {
            if (saved.id !== id) go.replace('Customer', { id: saved.id });
          }}
        />
      )}
      {sheet === 'delete' && (
        <Confirm
          danger
          title={t('cook.customers.deleteTitle', { name })}
          message={t('cook.customers.deleteMessage')}
          confirmLabel={t('cook.customers.delete')}
          onConfirm={erase.mutateAsync}
          onClose={close}
        />
      )}
    </Card>
  );
}
