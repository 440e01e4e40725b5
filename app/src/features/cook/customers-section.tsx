import { useIsFocused } from '@react-navigation/native';
import { matchKey, searchFor } from '@tiffin/core';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useKitchenRequests } from '../../api/cook-requests';
import type { PlanRequest } from '../../api/plans';
import { QueryList } from '../../components/query-list';
import { useGo } from '../../components/routes';
import { StatusChip } from '../../components/status-chip';
import { formatMeals } from '../../i18n/format';
import { useTranslation } from '../../i18n/i18n';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import type { FrameProps } from '../../ui/screen-frame';
import { SearchField } from '../../ui/search-field';
import { Text } from '../../ui/text';
import { customerName } from './customer-name';
import { RegularSheet } from './regular-sheet';

const searchFrom = 8;
const alphabet = new Intl.Collator('en', { numeric: true });

/** Every page, since the list is sorted and searched here. It rests while another screen is in front. */
function useCustomers(search: string) {
  const focused = useIsFocused();
  const query = useKitchenRequests('running', focused);
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  useEffect(() => {
    if (focused && hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [focused, data, hasNextPage, isFetching, isError, fetchNextPage]);

  const sorted = useMemo(
    () =>
      data
        ?.map((plan) => ({
          plan,
          words: matchKey([plan.name, plan.dinerPhone, plan.areaName, plan.addressNotes].join(' ')),
        }))
        .sort((a, b) => alphabet.compare(a.plan.name, b.plan.name)),
    [data],
  );
  const isFound = searchFor(search);
  const found = sorted?.filter(({ words }) => isFound(words));
  return { query, customers: found?.map(({ plan }) => plan) };
}

function CustomerRow({ plan }: { plan: PlanRequest }) {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <Card
      testID="customer"
      style={{ paddingVertical: 10 }}
      onPress={() => go.to('Customer', { id: plan.id })}
    >
      <Row>
        <Stack gap={0} grow>
          <Row wrap style={{ rowGap: 0 }}>
            <Text bold>{customerName(plan.name, plan.dinerPhone)}</Text>
            {plan.userId !== null && <Badge tone="accent" label={t('cook.customers.onApp')} />}
            {plan.lastDay !== null && <StatusChip request={plan} />}
          </Row>
          <Text preset="small" color="muted">
            {formatMeals(plan.meals)} · {plan.areaName}
          </Text>
        </Stack>
        <Icon name="chevron-right" size={18} color="muted" />
      </Row>
    </Card>
  );
}

export function CustomersSection(frame: FrameProps): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const [search, setSearch] = useState('');
  const [adding, setAdding] = useState(false);
  const { query, customers } = useCustomers(search);
  const total = query.data?.length ?? 0;
  return (
    <>
      <QueryList
        {...frame}
        query={query}
        items={customers}
        gap={6}
        keyOf={({ id }) => id}
        header={
          <>
            <Row wrap>
              <Button
                grow
                compact
                icon="plus"
                label={t('cook.customers.add')}
                onPress={() => setAdding(true)}
              />
              <Button
                grow
                compact
                variant="secondary"
                icon="paste"
                label={t('cook.customers.paste')}
                onPress={() => go.to('PasteRegulars')}
              />
            </Row>
            {(total >= searchFrom || search !== '') && (
              <SearchField
                label={t('cook.customers.search')}
                value={search}
                onChangeText={setSearch}
              />
            )}
            {customers && customers.length > 0 && (
              <Text preset="label" color="muted" heading={2}>
                {t('cook.customers.count', { count: customers.length })}
              </Text>
            )}
          </>
        }
        renderItem={(plan) => <CustomerRow plan={plan} />}
        empty={
          total > 0 ? (
            <EmptyState drawing="search" title={t('cook.customers.noMatch')} />
          ) : (
            <EmptyState
              drawing="tiffin"
              title={t('cook.customers.none')}
              message={t('cook.customers.noneHint')}
            />
          )
        }
      />
      {adding && <RegularSheet onClose={() => setAdding(false)} />}
    </>
  );
}
