import { days, inMealOrder, meals, type Day, type Meal } from './vocabulary';

export interface MenuEntry {
  day: Day;
  meal: Meal;
  text: string;
}

export type Menu = readonly MenuEntry[];

export const dishFor = (menu: Menu, day: Day, meal: Meal): string | undefined =>
  menu.find((entry) => entry.day === day && entry.meal === meal)?.text;

/** The week's dishes in order, without the empty cells. */
export const tidyMenu = (menu: Menu): MenuEntry[] =>
  days.flatMap((day) =>
    meals.flatMap((meal) => {
      const text = dishFor(menu, day, meal);
      return text ? [{ day, meal, text }] : [];
    }),
  );

export const daysServed = (menu: Menu): Day[] =>
  days.filter((day) => menu.some((entry) => entry.day === day));

export const mealsServed = (menu: Menu): Meal[] => inMealOrder(menu.map((entry) => entry.meal));

const mostWantedFirst: readonly Meal[] = ['lunch', 'dinner', 'breakfast'];

/** The meals of a plan whose diner has not chosen: those with dishes first. */
export function defaultMeals(menu: Menu, count: number): Meal[] {
  const served = mealsServed(menu);
  const ranked = [
    ...mostWantedFirst.filter((meal) => served.includes(meal)),
    ...mostWantedFirst.filter((meal) => !served.includes(meal)),
  ];
  return inMealOrder(ranked.slice(0, count));
}
