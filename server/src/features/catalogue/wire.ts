import { diets } from '@tiffin/core';
import * as v from 'valibot';
import { date, flag, integer, named, text } from '../../http/wire';
import { cutoffs, listing } from '../listings/wire';

const dish = v.optional(text);

const card = named(
  'KitchenCard',
  v.object({
    id: text,
    name: text,
    diet: v.picklist(diets),
    areaIds: v.array(text),
    lowestPrice: integer,
    full: flag,
    dishes: v.pipe(
      v.object({ breakfast: dish, lunch: dish, dinner: dish }),
      v.description("On the answer's `date`"),
    ),
  }),
);
export type Card = v.InferOutput<typeof card>;

export const cards = v.object({ date, kitchens: v.array(card) });

export const kitchenDetail = named(
  'Kitchen',
  v.object({ id: text, ...listing.entries, full: flag, phoneVerified: flag, cutoffs }),
);
export type KitchenDetail = v.InferOutput<typeof kitchenDetail>;
