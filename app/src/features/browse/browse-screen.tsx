import { areaNames, meals } from '@tiffin/core';
import { memo, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useToday } from '../../api/clock';
import { useAreas, useKitchens, type Area, type KitchenSummary } from '../../api/kitchens';
import { useService } from '../../api/service';
import { KitchenCard } from '../../components/kitchen-card';
import { LanguageButton } from '../../components/language-button';
import { PrivacyLink } from '../../components/privacy-link';
import { QueryList } from '../../components/query-list';
import { useGo } from '../../components/routes';
import { useTranslation } from '../../i18n/i18n';
import { useStore } from '../../platform/store';
import { Chip } from '../../ui/chip';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/layout';
import { SearchField } from '../../ui/search-field';
import { Text } from '../../ui/text';
import { browseChoices } from './browse-choices';
import { BrowseFilters } from './browse-filters';
import { useMatches } from './use-matches';

export function BrowseScreen(): ReactNode {
  const { t } = useTranslation();
  const demo = useService()?.demo;
  const today = useToday();
  const list = useKitchens();
  const areasQuery = useAreas();
  const areas = areasQuery.data?.areas;
  const saved = useStore(browseChoices);
  const [search, setSearch] = useState('');

  // A remembered area that has since been deactivated has no chip to turn it off.
  const choices = useMemo(
    () => ({
      ...saved,
      areaIds: saved.areaIds.filter((id) => areas?.some((area) => area.id === id)),
    }),
    [saved, areas],
  );
  const kitchens = useMemo(() => {
    const all = list.data?.kitchens ?? [];
    return list.data?.date === today ? all : all.map((kitchen) => ({ ...kitchen, dishes: {} }));
  }, [list.data, today]);
  const matches = useMatches(kitchens, choices, useDeferredValue(search));

  function clearFilters() {
    setSearch('');
    browseChoices.set({ areaIds: [], cheapestFirst: choices.cheapestFirst });
  }

  return (
    <QueryList
      title={t('common.appName')}
      subtitle={t(demo ? 'browse.demoTagline' : 'browse.tagline')}
      actions={<LanguageButton />}
      onRefresh={() => Promise.all([list.refetch(), areasQuery.refetch()])}
      query={list}
      items={matches}
      keyOf={(kitchen) => kitchen.id}
      renderItem={(kitchen) => <BrowseCard kitchen={kitchen} areas={areas} />}
      header={
        <>
          <SearchField label={t('browse.search')} value={search} onChangeText={setSearch} />
          <BrowseFilters areas={areas} choices={choices} />
          {matches.length > 0 && (
            <Row wrap spread style={{ marginTop: -12, marginBottom: -8, rowGap: 0 }}>
              <Text preset="label" color="muted" aria-live="polite">
                {t('browse.count', { count: matches.length })}
              </Text>
              <Chip
                plain
                icon="sort"
                label={t('browse.cheapestFirst')}
                selected={choices.cheapestFirst}
                onPress={() =>
                  browseChoices.set({ ...choices, cheapestFirst: !choices.cheapestFirst })
                }
              />
            </Row>
          )}
        </>
      }
      empty={
        <EmptyState
          drawing="search"
          title={t('browse.empty')}
          action={{ label: t('browse.clearFilters'), variant: 'secondary', onPress: clearFilters }}
        />
      }
      after={<PrivacyLink />}
    />
  );
}

const BrowseCard = memo(function BrowseCard({
  kitchen,
  areas,
}: {
  kitchen: KitchenSummary;
  areas: Area[] | undefined;
}) {
  const go = useGo();
  return (
    <KitchenCard
      kitchen={kitchen}
      areaNames={areaNames(areas, kitchen.areaIds)}
      dishes={meals.flatMap((meal) => kitchen.dishes[meal] ?? [])}
      onPress={() => go.to('Kitchen', { id: kitchen.id })}
    />
  );
});
