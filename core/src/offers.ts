import { defaultMeals, mealsServed, type Menu } from './menu';
import { planSizes, type Meal, type PlanSize } from './vocabulary';

export const priceKeys = { 1: 'priceOneMeal', 2: 'priceTwoMeal', 3: 'priceThreeMeal' } as const;
export type PriceKey = (typeof priceKeys)[PlanSize];
export type Prices = Partial<Record<PriceKey, number>>;

/** What a listing offers: its prices and its week. */
export type Offer = Prices & { menu: Menu };

export interface OfferedPlan {
  mealsPerDay: PlanSize;
  monthlyPrice: number;
}

/** Smallest first. */
export const offeredPlans = (prices: Prices): OfferedPlan[] =>
  planSizes.flatMap((mealsPerDay) => {
    const monthlyPrice = prices[priceKeys[mealsPerDay]];
    return monthlyPrice === undefined ? [] : [{ mealsPerDay, monthlyPrice }];
  });

export const lowestPrice = (prices: Prices): number =>
  Math.min(...offeredPlans(prices).map((plan) => plan.monthlyPrice));

export const largestPlan = (prices: Prices): number =>
  Math.max(0, ...offeredPlans(prices).map((plan) => plan.mealsPerDay));

/** Every meal that has a dish, padded to the largest plan. */
export const menuColumns = (offer: Offer): Meal[] =>
  defaultMeals(offer.menu, Math.max(mealsServed(offer.menu).length, largestPlan(offer)));

/** Rupees for one meal in a 30-day month, counting only the meals that the menu serves. */
export function approximateMealPrice(plan: OfferedPlan, menu: Menu): number {
  const planMeals = defaultMeals(menu, plan.mealsPerDay);
  const mealsInWeek = menu.filter((entry) => planMeals.includes(entry.meal)).length;
  return Math.round(plan.monthlyPrice / ((mealsInWeek * 30) / 7));
}

/** ₹1,20,000. Not Intl.NumberFormat, whose first use holds up the first cards on a slow phone. */
export const formatRupees = (amount: number): string =>
  `₹${String(amount).replace(/\d(?=(\d\d)*\d{3}$)/g, '$&,')}`;
