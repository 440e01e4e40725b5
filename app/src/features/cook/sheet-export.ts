import { localPhone } from '@tiffin/core';
import { t } from 'i18next';
import type { DaySheet, Delivery, SheetMeal } from '../../api/cook-sheet';
import { formatFullDate } from '../../i18n/format';

export const mealsOnMenu = (sheet: DaySheet): SheetMeal[] =>
  sheet.meals.filter(({ dish }) => dish !== null);

export function byArea(deliveries: readonly Delivery[]): [area: string, people: Delivery[]][] {
  const areas = new Map<string, Delivery[]>();
  for (const delivery of deliveries) {
    const people = areas.get(delivery.areaName) ?? [];
    people.push(delivery);
    areas.set(delivery.areaName, people);
  }
  return [...areas];
}

export const mealHeading = ({ meal, closed, count, dish }: SheetMeal): string =>
  `${t('cook.today.mealCount', {
    meal: t(`common.meal.${meal}`),
    number: closed ? t('cook.today.closed') : count,
  })} · ${dish ?? ''}`;

export const cellsOf = ({ name, address, phone }: Delivery): string[] => [
  name || t('cook.unnamed'),
  address ?? '',
  phone ? localPhone(phone) : '',
];

/** For WhatsApp, as to whoever does the delivery round. */
export function sheetText(sheet: DaySheet): string {
  const blocks = mealsOnMenu(sheet).flatMap((meal) => [
    mealHeading(meal),
    ...byArea(meal.deliveries).map(([area, people]) =>
      [
        `${area} (${people.length})`,
        ...people.map(
          (person, index) => `${index + 1}. ${cellsOf(person).filter(Boolean).join(' · ')}`,
        ),
      ].join('\n'),
    ),
  ]);
  return [`${sheet.kitchenName}\n${formatFullDate(sheet.date)}`, ...blocks].join('\n\n');
}
