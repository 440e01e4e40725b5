import {
  areaNames,
  formatRupees,
  listingChanges,
  planSizes,
  priceKeys,
  type Listing,
  type ListingChange,
} from '@tiffin/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import type { Area } from '../../api/kitchens';
import { formatPhone } from '../../i18n/format';
import { useTranslation } from '../../i18n/i18n';
import { Card } from '../../ui/card';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';

function labelOf(change: ListingChange): string {
  switch (change.field) {
    case 'menu':
      return t('listing.cell', {
        day: t(`common.day.${change.day}`),
        meal: t(`common.meal.${change.meal}`),
      });
    case 'priceOneMeal':
    case 'priceTwoMeal':
    case 'priceThreeMeal':
      return t('common.mealsPerDay', {
        count: planSizes.findIndex((size) => priceKeys[size] === change.field) + 1,
      });
    case 'name':
    case 'diet':
      return t(`listing.${change.field}`);
    case 'contactPhone':
      return t('listing.phone');
    case 'areaIds':
      return t('listing.areas');
    case 'fssaiNumber':
      return t('listing.fssai');
  }
}

/** What this side of the change said, as a diner would read it. */
function wordsOf(
  change: ListingChange,
  side: 'before' | 'after',
  listing: Listing,
  areas: readonly Area[] | undefined,
): string {
  if (change.field === 'areaIds') return areaNames(areas, listing.areaIds).join(', ');
  if (change.field === 'diet') return t(`common.diet.${listing.diet}`);
  if (change.field === 'contactPhone') return formatPhone(listing.contactPhone);
  const value = change[side];
  return typeof value === 'number' ? formatRupees(value) : (value ?? t('review.nothing'));
}

interface Props {
  before: Listing;
  after: Listing;
  areas: readonly Area[] | undefined;
}

export function ListingChanges({ before, after, areas }: Props): ReactNode {
  useTranslation();
  return (
    <Card testID="listing-changes">
      <Text preset="name" heading={2}>
        {t('review.changes', { name: before.name })}
      </Text>
      {listingChanges(before, after).map((change) => (
        <Stack key={labelOf(change)} gap={0}>
          <Text preset="label">{labelOf(change)}</Text>
          <Text preset="small" color="muted">
            {t('review.was', { value: wordsOf(change, 'before', before, areas) })}
          </Text>
          <Text color="success" style={{ fontWeight: '500' }}>
            {t('review.now', { value: wordsOf(change, 'after', after, areas) })}
          </Text>
        </Stack>
      ))}
    </Card>
  );
}
