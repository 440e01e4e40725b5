import { days, diets } from '@tiffin/core';
import * as v from 'valibot';
import { integer, meal, named, text } from '../../http/wire';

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
