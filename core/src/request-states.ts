import { addDays, type IsoDate } from './dates';
import type { RequestStatus } from './vocabulary';

interface RequestState {
  status: RequestStatus;
  startDate: IsoDate;
  lastDay: IsoDate | null;
}

/** A pending request that starts before this day has expired. */
export const earliestPendingStart = (today: IsoDate): IsoDate => addDays(today, -3);

/** The stored status, with the expiry that the clock has brought since. */
export const statusOn = (request: RequestState, today: IsoDate): RequestStatus =>
  request.status === 'pending' && request.startDate < earliestPendingStart(today)
    ? 'expired'
    : request.status;

/** `active` and `ending` follow from the date, and are never stored. */
export type ShownStatus = RequestStatus | 'active' | 'ending';

export function shownStatus(request: RequestState, today: IsoDate): ShownStatus {
  if (request.status === 'accepted' && request.startDate <= today) return 'active';
  if (request.lastDay !== null && request.lastDay >= today) return 'ending';
  return statusOn(request, today);
}

/** Whether meals are still to come. */
export const isRunning = (request: RequestState, today: IsoDate): boolean =>
  ['accepted', 'active', 'ending'].includes(shownStatus(request, today));

/** Whether the kitchen may still see the diner's phone and notes: up to 30 days past the last day. */
export function ownerSeesContact(request: RequestState, today: IsoDate): boolean {
  if (request.lastDay !== null) return today < addDays(request.lastDay, 30);
  return ['pending', 'accepted'].includes(statusOn(request, today));
}
