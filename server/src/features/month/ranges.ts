import { lastPlannableDay, laterOf, type IsoDate, type SlotRange } from '@tiffin/core';
import { invalid, Refusal } from '../../refusal';

export function checkNotTooFar(field: string, date: IsoDate, today: IsoDate): void {
  if (date > lastPlannableDay(today)) throw invalid(field, 'date_too_far');
}

/** The part of a range from today on. The past never changes. */
export function changeablePart({ from, to, meals }: SlotRange, today: IsoDate): SlotRange {
  if (to < from) throw invalid('to', 'date_order');
  if (to < today) throw new Refusal('cutoff_passed');
  checkNotTooFar('to', to, today);
  return { from: laterOf(from, today), to, meals };
}
