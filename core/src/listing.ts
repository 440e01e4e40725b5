import * as v from 'valibot';
import { blankable, fssaiField, idField, phoneField, priceField, textField } from './fields';
import { limits } from './limits';
import { daysServed, tidyMenu } from './menu';
import { offeredPlans, priceKeys, type PriceKey, type Prices } from './offers';
import { days, diets, meals } from './vocabulary';

const menuField = v.pipe(
  v.array(
    v.object({
      day: v.picklist(days),
      meal: v.picklist(meals),
      text: textField({ max: limits.dish }),
    }),
  ),
  v.check(
    (menu) => new Set(menu.map(({ day, meal }) => day + meal)).size === menu.length,
    'menu_duplicate',
  ),
  v.transform((menu) => tidyMenu(menu)),
  v.check((menu) => daysServed(menu).length >= limits.menuDays, 'menu_too_few_days'),
);

/** Each field's own rule. `listingSchema` adds the rules between prices. */
export const listingFields = {
  name: textField(limits.kitchenName),
  contactPhone: phoneField,
  diet: v.picklist(diets, 'required'),
  areaIds: v.pipe(
    v.array(idField),
    v.nonEmpty('area_required'),
    v.maxLength(limits.areasPerKitchen, 'too_long'),
    v.transform((ids) => [...new Set(ids)]),
  ),
  priceOneMeal: blankable(priceField),
  priceTwoMeal: blankable(priceField),
  priceThreeMeal: blankable(priceField),
  menu: menuField,
  fssaiNumber: blankable(fssaiField),
};

const listingObject = v.object(listingFields);
export type Listing = v.InferOutput<typeof listingObject>;

/** Runs as soon as the three prices can be read, so its error does not wait for other fields. */
const priceRule = (
  key: PriceKey,
  holds: (prices: Prices) => boolean,
  fault: 'price_required' | 'price_order',
): v.BaseValidation<Listing, Listing, v.BaseIssue<unknown>> =>
  v.forward(
    v.partialCheck([['priceOneMeal'], ['priceTwoMeal'], ['priceThreeMeal']], holds, fault),
    [key],
  );

const costsMoreThanSmallerPlans =
  (size: 2 | 3) =>
  (prices: Prices): boolean =>
    offeredPlans(prices).every(
      (plan) =>
        plan.mealsPerDay >= size || plan.monthlyPrice < (prices[priceKeys[size]] ?? Infinity),
    );

export const listingSchema = v.pipe(
  listingObject,
  priceRule('priceOneMeal', (prices) => offeredPlans(prices).length > 0, 'price_required'),
  priceRule('priceTwoMeal', costsMoreThanSmallerPlans(2), 'price_order'),
  priceRule('priceThreeMeal', costsMoreThanSmallerPlans(3), 'price_order'),
);
