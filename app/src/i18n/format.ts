import {
  dateAt,
  dayOf,
  daysBetween,
  localPhone,
  timeAt,
  type IsoDate,
  type Meal,
  type Slot,
} from '@tiffin/core';
import { t } from 'i18next';

// These read the current language, so a component that calls one must also call useTranslation.
// Names come from the catalogue, since phones differ in the locales that their Intl knows.

/** +91 98765 43210 */
export const formatPhone = (phone: string): string => `+91 ${localPhone(phone)}`;

const monthName = (date: IsoDate, names: string) =>
  names.split(',')[Number(date.slice(5, 7)) - 1] ?? '';

/** February 2027 */
export const formatMonth = (date: IsoDate): string =>
  `${monthName(date, t('common.months'))} ${date.slice(0, 4)}`;

/** 9 Feb */
export const formatDate = (date: IsoDate): string =>
  `${Number(date.slice(8))} ${monthName(date, t('common.monthsShort'))}`;

/** Tue, 9 Feb */
export const formatDay = (date: IsoDate): string =>
  `${t(`common.dayShort.${dayOf(date)}`)}, ${formatDate(date)}`;

/** Tuesday, 9 February 2027 */
export const formatFullDate = (date: IsoDate): string =>
  `${t(`common.day.${dayOf(date)}`)}, ${Number(date.slice(8))} ${formatMonth(date)}`;

/** Yesterday, Today or Tomorrow, and otherwise as `formatDay`. */
export function formatRelativeDay(date: IsoDate, today: IsoDate): string {
  const word = (['yesterday', 'today', 'tomorrow'] as const)[daysBetween(today, date) + 1];
  return word ? t(`common.${word}`) : formatDay(date);
}

/** `16:00` as 4:00 pm. Indian languages name four parts of the day, not two. */
export function formatTime(time: string): string {
  const hour = Number(time.slice(0, 2));
  const part = hour < 12 ? 'morning' : hour < 16 ? 'afternoon' : hour < 20 ? 'evening' : 'night';
  return t(`common.time.${part}`, { time: `${hour % 12 || 12}${time.slice(2)}` });
}

/** 9 Feb, 4:00 pm, in India. */
export function formatInstant(iso: string): string {
  const instant = Date.parse(iso);
  return `${formatDate(dateAt(instant))}, ${formatTime(timeAt(instant))}`;
}

/** A, B and C */
export function formatList(items: readonly string[]): string {
  const last = items.at(-1) ?? '';
  return items.length < 2
    ? last
    : t('common.listEnd', { most: items.slice(0, -1).join(', '), last });
}

/** Lunch and Dinner */
export const formatMeals = (meals: readonly Meal[]): string =>
  formatList(meals.map((meal) => t(`common.meal.${meal}`)));

/** Tomorrow · Lunch */
export const formatSlot = ({ date, meal }: Slot, today: IsoDate): string =>
  t('common.slot', { day: formatRelativeDay(date, today), meal: t(`common.meal.${meal}`) });

/** 9 Feb to 12 Feb, or one date where they are the same. */
export const formatRange = ({ from, to }: { from: IsoDate; to: IsoDate }): string =>
  from === to
    ? formatDate(from)
    : t('common.dateRange', { from: formatDate(from), to: formatDate(to) });
