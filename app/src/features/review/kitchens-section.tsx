import { useEffect, useState, type ReactNode } from 'react';
import { usePagedQuery } from '../../api/queries';
import { QueryList } from '../../components/query-list';
import { useGo } from '../../components/routes';
import { formatPhone } from '../../i18n/format';
import { useTranslation } from '../../i18n/i18n';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import type { FrameProps } from '../../ui/screen-frame';
import { SearchField } from '../../ui/search-field';
import { Text } from '../../ui/text';
import { Standing } from './standing';

const typingPauseMs = 250;

export function KitchensSection(frame: FrameProps): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const [typed, setTyped] = useState('');
  const [q, setQ] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQ(typed), typingPauseMs);
    return () => clearTimeout(timer);
  }, [typed]);
  const query = usePagedQuery({
    key: ['reviewer', 'kitchens', q],
    keepPrevious: true,
    call: (api, after) => api.GET('/review/kitchens', { params: { query: { q, after } } }),
    items: (page) => page.listings,
  });
  return (
    <QueryList
      {...frame}
      query={query}
      items={query.data}
      keyOf={({ kitchenId }) => kitchenId}
      header={<SearchField label={t('review.search')} value={typed} onChangeText={setTyped} />}
      renderItem={(kitchen) => (
        <Card gap={4} onPress={() => go.to('ReviewKitchen', { id: kitchen.kitchenId })}>
          <Text preset="name">{kitchen.listing.name}</Text>
          <Text preset="small" color="muted">
            {formatPhone(kitchen.listing.contactPhone)}
          </Text>
          <Standing kitchen={kitchen} />
        </Card>
      )}
      empty={<EmptyState drawing="search" title={t('review.noMatch')} />}
    />
  );
}
