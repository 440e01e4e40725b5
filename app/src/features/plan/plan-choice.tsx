import {
  defaultMeals,
  menuColumns,
  offeredPlans,
  planSizes,
  priceKeys,
  type Meal,
  type Offer,
  type PlanSize,
} from '@tiffin/core';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { MealChips } from '../../components/choice-chips';
import type { BoundField } from '../../components/form-fields';
import { Price } from '../../components/price';
import { useTranslation } from '../../i18n/i18n';
import { Field } from '../../ui/field';
import { Stack } from '../../ui/layout';
import { Radio } from '../../ui/toggles';

export interface PlanChoice {
  mealsPerDay: PlanSize;
  meals: Meal[];
}

export const choiceOf = (offer: Offer, mealsPerDay: PlanSize): PlanChoice => ({
  mealsPerDay,
  meals: defaultMeals(offer.menu, mealsPerDay),
});

/** A choice that this kitchen offers, with the price that the screen shows for it. */
export const planChoiceSchema = (
  offer: Offer,
): v.GenericSchema<PlanChoice, PlanChoice & { expectedMonthlyPrice?: number }> =>
  v.pipe(
    v.object({
      mealsPerDay: v.picklist(planSizes),
      meals: v.array(v.picklist(menuColumns(offer))),
    }),
    v.check(({ mealsPerDay }) => offer[priceKeys[mealsPerDay]] !== undefined, 'plan_not_offered'),
    v.check(({ mealsPerDay, meals }) => meals.length === mealsPerDay, 'meals_mismatch'),
    v.transform((choice) => ({
      ...choice,
      expectedMonthlyPrice: offer[priceKeys[choice.mealsPerDay]],
    })),
  );

export function PlanPicker({
  offer,
  value,
  onPick,
  error,
}: BoundField<PlanChoice> & { offer: Offer }): ReactNode {
  const { t } = useTranslation();
  const columns = menuColumns(offer);
  const { mealsPerDay } = value;
  return (
    <>
      <Field label={t('plan.subscribe.plan')}>
        <Stack gap={8} role="radiogroup" aria-label={t('plan.subscribe.plan')}>
          {offeredPlans(offer).map((plan) => (
            <Radio
              boxed
              key={plan.mealsPerDay}
              label={t('common.mealsPerDay', { count: plan.mealsPerDay })}
              end={<Price amount={plan.monthlyPrice} />}
              checked={plan.mealsPerDay === mealsPerDay}
              onChange={() => onPick(choiceOf(offer, plan.mealsPerDay))}
            />
          ))}
        </Stack>
      </Field>
      <MealChips
        label={t('plan.subscribe.whichMeals')}
        offered={columns}
        value={value.meals}
        error={error}
        // One meal too many takes the place of the one chosen first.
        onPick={(meals) => onPick({ mealsPerDay, meals: meals.slice(-mealsPerDay) })}
      />
    </>
  );
}
