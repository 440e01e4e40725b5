import { dayMs, hourMs, limits } from '@tiffin/core';
import type { Settings } from '../../settings';

export interface Policy {
  name: string;
  /** Each is a sliding window, and all must have room. */
  windows: readonly { max: number; ms: number }[];
  /** A full window stays shut for its whole length from the attempt that filled it. */
  locksOut?: true;
}

const perHour = (max: number) => ({ max, ms: hourMs });
const perDay = (max: number) => ({ max, ms: dayMs });

export const policies = {
  wrongSmsCodes: { name: 'wrong-sms-code', windows: [perHour(5), perDay(20)] },
  wrongManageCodes: { name: 'wrong-manage-code', windows: [perHour(5)], locksOut: true },
  resends: { name: 'resend', windows: [{ max: 1, ms: limits.resendMs }] },
  codesToPhone: { name: 'codes-to-phone', windows: [perHour(5), perDay(10)] },
  noticesToPhone: { name: 'notices-to-phone', windows: [perDay(20)] },
  listings: { name: 'listings', windows: [perDay(3)] },
  edits: { name: 'edits', windows: [perDay(100)] },
  reports: { name: 'reports', windows: [perDay(5)] },
} satisfies Record<string, Policy>;

/** The subject of a limit on the whole service. */
export const everyone = '*';

/** What the whole service may send in a day. */
export const budgets = (
  settings: Settings,
): Record<'codes' | 'codesToNewPhones' | 'codesFromAddress' | 'notices', Policy> => ({
  codes: { name: 'code-budget', windows: [perDay(settings.codesPerDay)] },
  // The rest is kept for phones that have signed in, so strangers cannot lock them out.
  codesToNewPhones: {
    name: 'new-phone-budget',
    windows: [perDay(Math.ceil(settings.codesPerDay * 0.7))],
  },
  // So that one address cannot spend the day's codes. Loose, because a hostel shares one.
  codesFromAddress: {
    name: 'address-budget',
    windows: [perDay(Math.max(100, Math.ceil(settings.codesPerDay / 3)))],
  },
  notices: { name: 'notice-budget', windows: [perDay(settings.noticesPerDay)] },
});
