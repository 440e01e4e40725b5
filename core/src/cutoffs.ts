import * as v from 'valibot';
import { addDays, instantOf } from './dates';
import type { Slot } from './slots';

const cutoff = v.object({
  dayBefore: v.boolean(),
  time: v.pipe(v.string(), v.regex(/^([01]\d|2[0-3]):[0-5]\d$/)),
});

export const cutoffsSchema = v.object({ breakfast: cutoff, lunch: cutoff, dinner: cutoff });
export type Cutoffs = v.InferOutput<typeof cutoffsSchema>;

export const defaultCutoffs: Cutoffs = {
  breakfast: { dayBefore: true, time: '21:00' },
  lunch: { dayBefore: false, time: '09:00' },
  dinner: { dayBefore: false, time: '16:00' },
};

/** The instant from which a diner can no longer skip or restore that meal. */
export function cutoffAt(cutoffs: Cutoffs, { date, meal }: Slot): number {
  const { dayBefore, time } = cutoffs[meal];
  return instantOf(dayBefore ? addDays(date, -1) : date, time);
}
