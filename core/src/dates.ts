import { days, type Day } from './vocabulary';

/** A calendar day in India, as `YYYY-MM-DD`. These sort and compare as strings. */
export type IsoDate = string;

export const minuteMs = 60_000;
export const hourMs = 60 * minuteMs;
export const dayMs = 24 * hourMs;

// India has no daylight saving, and Hermes has thrown on `timeZone: 'Asia/Kolkata'`.
const indiaOffsetMs = 5.5 * hourMs;

const two = (number: number): string => (number < 10 ? `0${number}` : String(number));

// Not by toISOString, which is six times slower: every list and calendar runs through these.
function utcDate(ms: number): IsoDate {
  const date = new Date(ms);
  return `${date.getUTCFullYear()}-${two(date.getUTCMonth() + 1)}-${two(date.getUTCDate())}`;
}
const utcTime = (ms: number): string =>
  `${two(Math.floor(ms / hourMs) % 24)}:${two(Math.floor(ms / minuteMs) % 60)}`;

/** ISO 8601, in UTC. */
export const toInstant = (ms: number): string =>
  `${utcDate(ms)}T${utcTime(ms)}:${two(Math.floor(ms / 1000) % 60)}.${String(ms % 1000).padStart(3, '0')}Z`;

export const dateAt = (instant: number): IsoDate => utcDate(instant + indiaOffsetMs);

/** The time of day in India, as `HH:mm`. */
export const timeAt = (instant: number): string => utcTime(instant + indiaOffsetMs);

export const instantOf = (date: IsoDate, time = '00:00'): number =>
  Date.parse(`${date}T${time}:00Z`) - indiaOffsetMs;

export function isIsoDate(text: string): boolean {
  const ms = /^2\d{3}-\d\d-\d\d$/.test(text) ? Date.parse(text) : NaN;
  return !Number.isNaN(ms) && utcDate(ms) === text;
}

export const addDays = (date: IsoDate, count: number): IsoDate =>
  utcDate(Date.parse(date) + count * dayMs);

export const daysBetween = (from: IsoDate, to: IsoDate): number =>
  (Date.parse(to) - Date.parse(from)) / dayMs;

export const laterOf = (a: IsoDate, b: IsoDate): IsoDate => (a > b ? a : b);

/** Both ends are included. */
export const datesFrom = (from: IsoDate, to: IsoDate): IsoDate[] =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));

const daysSinceMonday = (date: IsoDate): number => (new Date(date).getUTCDay() + 6) % 7;

export const dayOf = (date: IsoDate): Day => days[daysSinceMonday(date)] as Day;

export const mondayOf = (date: IsoDate): IsoDate => addDays(date, -daysSinceMonday(date));

/** A day that the target month lacks becomes its last. */
export function addMonths(date: IsoDate, count: number): IsoDate {
  const start = new Date(date);
  const dayInMonth = (months: number, day: number): number =>
    Date.UTC(start.getUTCFullYear(), start.getUTCMonth() + months, day);
  return utcDate(Math.min(dayInMonth(count, start.getUTCDate()), dayInMonth(count + 1, 0)));
}

/** The plan month that holds `date`: from the start day to the day before it recurs. */
export function planMonth(startDate: IsoDate, date: IsoDate): { from: IsoDate; to: IsoDate } {
  const monthIndex = (day: IsoDate): number =>
    Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));
  const apart = monthIndex(date) - monthIndex(startDate);
  const elapsed = Math.max(0, addMonths(startDate, apart) > date ? apart - 1 : apart);
  return {
    from: addMonths(startDate, elapsed),
    to: addDays(addMonths(startDate, elapsed + 1), -1),
  };
}
