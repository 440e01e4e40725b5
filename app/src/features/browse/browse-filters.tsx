import { memo, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { Area } from '../../api/kitchens';
import { toggled } from '../../components/choice-chips';
import { dietOptions } from '../../components/diet-mark';
import { useTranslation } from '../../i18n/i18n';
import { Chip } from '../../ui/chip';
import { Row, Stack } from '../../ui/layout';
import { Segmented } from '../../ui/segmented';
import { size } from '../../ui/theme';
import { browseChoices, type BrowseChoices } from './browse-choices';

/** Memoised, so that a keystroke in search draws no chip again. */
export const BrowseFilters = memo(function BrowseFilters({
  areas = [],
  choices,
}: {
  areas: readonly Area[] | undefined;
  choices: BrowseChoices;
}): ReactNode {
  const { t } = useTranslation();
  const { areaIds } = choices;
  const choose = (change: Partial<BrowseChoices>) => browseChoices.set({ ...choices, ...change });
  return (
    <Stack gap={4}>
      <Segmented
        label={t('browse.diet')}
        value={choices.diet}
        onChange={(diet) => choose({ diet })}
        options={[{ value: undefined, label: t('browse.all') }, ...dietOptions()]}
      />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        style={{ marginHorizontal: -size.gutter }}
      >
        <Row role="group" aria-label={t('browse.areas')} style={{ paddingHorizontal: size.gutter }}>
          <Chip
            label={t('browse.all')}
            selected={areaIds.length === 0}
            onPress={() => choose({ areaIds: [] })}
          />
          {areas.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              selected={areaIds.includes(id)}
              onPress={() => choose({ areaIds: toggled(areaIds, id) })}
            />
          ))}
        </Row>
      </ScrollView>
    </Stack>
  );
});
