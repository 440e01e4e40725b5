import { isRunning } from '@tiffin/core';
import type { ReactNode } from 'react';
import { useToday } from '../../api/clock';
import { usePagedQuery } from '../../api/queries';
import { refreshScope } from '../../api/query-client';
import { useDiner } from '../../api/sessions';
import { QueryList } from '../../components/query-list';
import { useGo } from '../../components/routes';
import { useTranslation } from '../../i18n/i18n';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { AccountMenu } from './account-menu';
import { NextMeal } from './next-meal';
import { RequestCard } from './request-card';
import { useStatusAlerts } from './use-status-alerts';

export function MyPlanScreen(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const diner = useDiner();
  if (diner) return <Requests key={diner.id} phone={diner.phone} />;
  return (
    <Screen title={t('common.tabs.MyPlan')}>
      <NoPlans />
      <Button variant="quiet" label={t('plan.signInPrompt')} onPress={() => go.to('SignIn')} />
    </Screen>
  );
}

function NoPlans() {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <EmptyState
      drawing="tiffin"
      title={t('plan.empty')}
      message={t('plan.emptyMessage')}
      action={{ label: t('common.tabs.Browse'), icon: 'search', onPress: () => go.tab('Browse') }}
    />
  );
}

function Requests({ phone }: { phone: string }) {
  const { t } = useTranslation();
  const today = useToday();
  const query = usePagedQuery({
    key: ['diner', 'requests'],
    stored: true,
    call: (api, after) => api.GET('/requests', { params: { query: { after } } }),
    items: (page) => page.requests,
  });
  useStatusAlerts(query.data);
  const running = (query.data ?? [])
    .filter((request) => isRunning(request, today))
    .sort((a, b) => a.startDate.localeCompare(b.startDate));
  return (
    <QueryList
      title={t('common.tabs.MyPlan')}
      actions={<AccountMenu phone={phone} />}
      onRefresh={() => refreshScope('diner')}
      query={query}
      items={query.data}
      keyOf={(request) => request.id}
      renderItem={(request) => <RequestCard request={request} />}
      header={running.map((request) => (
        <NextMeal key={request.id} request={request} />
      ))}
      empty={<NoPlans />}
    />
  );
}
