import { isRunning } from '@tiffin/core';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../api/clock';
import { useRequest, type PlanRequest } from '../../api/plans';
import { refreshScope } from '../../api/query-client';
import { EndPlanSheet } from '../../components/end-plan-sheet';
import { PlanMonth } from '../../components/plan-month';
import { QueryState } from '../../components/query-state';
import { RequestFacts } from '../../components/request-facts';
import { useParams } from '../../components/routes';
import { AwaySheet } from '../../components/skips';
import { StatusChip } from '../../components/status-chip';
import { useTranslation } from '../../i18n/i18n';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { AddressSheet } from './address-sheet';
import { ChangeSheet } from './change-sheet';

export function PlanScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const query = useRequest('diner', useParams<'Plan'>().id);
  return (
    <Screen
      title={t('common.tabs.MyPlan')}
      subtitle={query.data?.kitchenName}
      onRefresh={() => refreshScope('diner')}
    >
      <QueryState query={query}>
        {(request) => (
          <>
            <PlanMonth party="diner" request={request} />
            {isRunning(request, today) && <Changes request={request} />}
            <Card>
              <StatusChip request={request} />
              <RequestFacts request={request} />
            </Card>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function Changes({ request }: { request: PlanRequest }) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'away' | 'address' | 'change' | 'end'>();
  const close = () => setSheet(undefined);
  return (
    <Card flush>
      <ListRow
        icon="suitcase"
        title={t('plan.away')}
        detail={t('plan.awayHint')}
        onPress={() => setSheet('away')}
      />
      <ListRow icon="pin" title={t('plan.editAddress')} onPress={() => setSheet('address')} />
      {request.status === 'accepted' && (
        <>
          <ListRow
            icon="swap"
            title={t('plan.change')}
            detail={t('plan.changeHint')}
            onPress={() => setSheet('change')}
          />
          <ListRow
            danger
            icon="calendar-off"
            title={t('plan.end')}
            onPress={() => setSheet('end')}
          />
        </>
      )}
      {sheet === 'away' && <AwaySheet party="diner" request={request} onClose={close} />}
      {sheet === 'address' && <AddressSheet request={request} onClose={close} />}
      {sheet === 'change' && <ChangeSheet request={request} onClose={close} />}
      {sheet === 'end' && request.status === 'accepted' && (
        <EndPlanSheet party="diner" requestId={request.id} onClose={close} />
      )}
    </Card>
  );
}
