import { laterOf } from '@tiffin/core';
import type { ReactNode } from 'react';
import { useKitchenRequests, useWaitingRequests } from '../../api/cook-requests';
import type { PlanRequest } from '../../api/plans';
import { ErrorNotice } from '../../components/errors';
import { QueryList } from '../../components/query-list';
import { NoAnswer } from '../../components/query-state';
import { useGo } from '../../components/routes';
import { StatusChip } from '../../components/status-chip';
import { formatMeals, formatRange } from '../../i18n/format';
import { useTranslation } from '../../i18n/i18n';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Row, Section, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import type { FrameProps } from '../../ui/screen-frame';
import { Text } from '../../ui/text';
import { customerName } from './customer-name';
import { WaitingCard } from './waiting-card';

function PastCard({ request }: { request: PlanRequest }) {
  const { t } = useTranslation();
  const go = useGo();
  const { id, startDate, lastDay, declineReason } = request;
  const dates = formatRange({ from: startDate, to: laterOf(startDate, lastDay ?? startDate) });
  return (
    <Card gap={4} onPress={lastDay === null ? undefined : () => go.to('Customer', { id })}>
      <Row spread wrap>
        <Text bold>{customerName(request.name, request.dinerPhone)}</Text>
        <StatusChip request={request} />
      </Row>
      <Text preset="small" color="muted">
        {[formatMeals(request.meals), request.areaName, dates].join(' · ')}
      </Text>
      {declineReason ? (
        <Text preset="small">{t('cook.requests.reasonGiven', { reason: declineReason })}</Text>
      ) : null}
      {lastDay !== null && (
        <Text preset="label" color="accent">
          {t('cook.requests.month')}
        </Text>
      )}
    </Card>
  );
}

/** Those that wait, then the past ones a page at a time. */
export function RequestsSection(frame: FrameProps): ReactNode {
  const { t } = useTranslation();
  const waitingQuery = useWaitingRequests();
  const pastQuery = useKitchenRequests('past');
  if (!waitingQuery.data)
    return (
      <Screen {...frame}>
        <NoAnswer query={waitingQuery} />
      </Screen>
    );

  const { requests: waiting, next } = waitingQuery.data;
  const past = pastQuery.data ?? [];
  const { hasNextPage, isFetching, fetchNextPage } = pastQuery;
  const { data, error, dataUpdatedAt, refetch } = waitingQuery;
  const none = { title: t('cook.requests.none'), message: t('cook.requests.noneHint') };
  return (
    <QueryList
      {...frame}
      query={{ data, error, dataUpdatedAt, refetch, hasNextPage, isFetching, fetchNextPage }}
      items={[...waiting, ...past]}
      keyOf={({ id, status }) => `${id}/${status}`}
      header={
        <>
          {waiting.length > 0 && (
            <Section
              title={t('cook.requests.waiting')}
              hint={next ? t('cook.requests.more') : ''}
            />
          )}
          {waiting.length === 0 && past.length > 0 && <Notice icon="inbox" {...none} />}
        </>
      }
      renderItem={(request) =>
        request.status === 'pending' ? (
          <WaitingCard request={request} />
        ) : (
          <Stack>
            {request === past[0] && <Section title={t('cook.requests.past')} />}
            <PastCard request={request} />
          </Stack>
        )
      }
      after={<ErrorNotice error={error ? undefined : pastQuery.error} />}
      empty={<EmptyState drawing="done" {...none} />}
    />
  );
}
