import * as v from 'valibot';
import { addDays, type IsoDate } from './dates';
import {
  blankable,
  dateField,
  idField,
  mealsField,
  noteField,
  phoneField,
  textField,
} from './fields';
import { limits } from './limits';
import { planSizes } from './vocabulary';

/** The plan that a diner picks, in a new request or as a change to a running plan. */
export const planChoiceFields = {
  mealsPerDay: v.picklist(planSizes),
  meals: v.optional(mealsField),
  /** The price that the diner saw. */
  expectedMonthlyPrice: v.optional(v.pipe(v.number(), v.safeInteger())),
};

export const requestFields = {
  ...planChoiceFields,
  kitchenId: idField,
  startDate: dateField,
  areaId: v.pipe(v.string('area_required'), v.nonEmpty('area_required'), idField),
  addressNotes: v.optional(noteField, ''),
  name: v.optional(textField({ max: limits.personName }), ''),
};

export const startDateRange = (today: IsoDate): { min: IsoDate; max: IsoDate } => ({
  min: addDays(today, 1),
  max: addDays(today, limits.startDaysAhead),
});

export function isAllowedStart(date: IsoDate, today: IsoDate): boolean {
  const { min, max } = startDateRange(today);
  return date >= min && date <= max;
}

/** The furthest day for a skip, a closed day or a plan's end. */
export const lastPlannableDay = (today: IsoDate): IsoDate =>
  addDays(today, limits.planningDaysAhead);

/** Someone who eats from a kitchen without an account. The cook keeps these herself. */
export const regularFields = {
  name: textField({ min: 1, max: limits.personName }),
  phone: blankable(phoneField),
  areaId: requestFields.areaId,
  address: v.optional(noteField, ''),
  meals: mealsField,
};
