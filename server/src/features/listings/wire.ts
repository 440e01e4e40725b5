import { cutoffsSchema, days, diets, listingStatuses } from '@tiffin/core';
import * as v from 'valibot';
import { flag, integer, meal, named, optionalText, text } from '../../http/wire';

export const listing = named(
  'Listing',
  v.object({
    name: text,
    contactPhone: text,
    diet: v.picklist(diets),
    areaIds: v.array(text),
    priceOneMeal: v.optional(integer),
    priceTwoMeal: v.optional(integer),
    priceThreeMeal: v.optional(integer),
    menu: v.array(v.object({ day: v.picklist(days), meal, text })),
    fssaiNumber: v.optional(text),
  }),
);

export const cutoffs = named('Cutoffs', cutoffsSchema);

export const managedKitchen = named(
  'ManagedKitchen',
  v.object({
    id: text,
    revisionId: text,
    status: v.picklist(listingStatuses),
    reviewNote: optionalText,
    listing,
    live: v.nullable(listing),
    listed: flag,
    hiddenNote: optionalText,
    paused: flag,
    full: flag,
    cutoffs,
    phone: v.pipe(text, v.description('The number that opens the kitchen')),
    phoneVerified: flag,
  }),
);
export type ManagedKitchen = v.InferOutput<typeof managedKitchen>;
