import {
  days,
  diets,
  dishFor,
  localPhone,
  meals,
  type Listing,
  type Menu,
  type MenuEntry,
} from '@tiffin/core';
import { t } from 'i18next';
import * as v from 'valibot';
import type { SchemaForm } from '../../components/use-schema-form';

/** A listing as it is typed: all text, and every cell of the menu present. */
export const listingShape = v.object({
  name: v.string(),
  contactPhone: v.string(),
  diet: v.nullable(v.picklist(diets)),
  areaIds: v.array(v.string()),
  priceOneMeal: v.string(),
  priceTwoMeal: v.string(),
  priceThreeMeal: v.string(),
  menu: v.pipe(
    v.array(v.object({ day: v.picklist(days), meal: v.picklist(meals), text: v.string() })),
    v.length(days.length * meals.length),
  ),
  fssaiNumber: v.string(),
  /** The revision that an edit began from, so that an old draft cannot undo a newer edit. */
  baseRevisionId: v.optional(v.string()),
});

export type ListingValues = v.InferOutput<typeof listingShape>;
export type ListingForm = SchemaForm<ListingValues>;

export const allCells = (menu: Menu): MenuEntry[] =>
  days.flatMap((day) => meals.map((meal) => ({ day, meal, text: dishFor(menu, day, meal) ?? '' })));

export const valuesOf = (listing?: Listing): ListingValues => ({
  name: listing?.name ?? '',
  contactPhone: listing ? localPhone(listing.contactPhone) : '',
  diet: listing?.diet ?? null,
  areaIds: listing?.areaIds ?? [],
  priceOneMeal: String(listing?.priceOneMeal ?? ''),
  priceTwoMeal: String(listing?.priceTwoMeal ?? ''),
  priceThreeMeal: String(listing?.priceThreeMeal ?? ''),
  menu: allCells(listing?.menu ?? []),
  fssaiNumber: listing?.fssaiNumber ?? '',
});

export const listingLabels = (): Partial<Record<keyof ListingValues, string>> => ({
  name: t('listing.name'),
  contactPhone: t('listing.phone'),
  diet: t('listing.diet'),
  areaIds: t('listing.areas'),
  fssaiNumber: t('listing.fssai'),
  priceOneMeal: t('listing.prices'),
  priceTwoMeal: t('listing.prices'),
  priceThreeMeal: t('listing.prices'),
  menu: t('listing.menu'),
});
