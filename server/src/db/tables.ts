import type {
  Diet,
  IsoDate,
  Language,
  ListingStatus,
  Meal,
  PlanSize,
  ReportReason,
  RequestStatus,
  ReviewAction,
} from '@tiffin/core';
import type { Generated } from 'kysely';

// Only types that SQLite and PostgreSQL store alike: text, and integers for flags and instants.
export type Flag = 0 | 1;
type Instant = number;
type Json = string;

export const toFlag = (value: boolean): Flag => (value ? 1 : 0);

export type Mode = 'demo' | 'production';
export type CodePurpose = 'sign_in_code' | 'kitchen_code';

export interface Tables {
  /** One row. `catalogueVersion` rises with each change that the public can see. */
  service: { id: 1; mode: Mode; keyFingerprint: string; catalogueVersion: number };
  users: {
    id: string;
    phone: string;
    isReviewer: Flag;
    language: Language;
    createdAt: Instant;
    signedInAt: Instant | null;
  };
  sessions: { id: string; userId: string; expiresAt: Instant };
  codes: { id: string; phone: string; purpose: CodePurpose; hash: string; expiresAt: Instant };
  attempts: { key: string; turn: number; at: Instant; counted: Flag; expiresAt: Instant };
  idempotencyKeys: { hash: string; createdId: string; expiresAt: Instant };
  outbox: {
    id: string;
    recipient: string;
    /** Set on a cook's messages, which outlive her account as a diner. */
    kitchenId: string | null;
    template: string;
    language: Language;
    sealedVars: string;
    /** Lower goes first. */
    priority: number;
    status: 'queued' | 'sent' | 'failed' | 'expired';
    tries: Generated<number>;
    lastError: string | null;
    notBefore: Instant;
    expiresAt: Instant;
    createdAt: Instant;
    finishedAt: Instant | null;
  };
  areas: { id: string; name: string; nameKey: string; active: Flag };
  areaSuggestions: { id: string; name: string; nameKey: string; count: number };
  kitchens: {
    id: string;
    /** The number that opens the kitchen. An edit changes it only once approved. */
    phone: string;
    verifiedPhone: string | null;
    /** The name as the reviewers' search matches it. */
    nameKey: string;
    manageCodeHash: string;
    newestRevisionId: string;
    liveRevisionId: string | null;
    hiddenNote: string | null;
    paused: Generated<Flag>;
    full: Generated<Flag>;
    cutoffs: Json;
    language: Language;
    /** When the latest message about new requests went, or will go. */
    nudgedAt: Generated<Instant>;
    createdAt: Instant;
    updatedAt: Instant;
    removedAt: Instant | null;
  };
  /** Only the review's outcome ever changes in a row. */
  revisions: {
    id: string;
    kitchenId: string;
    name: string;
    contactPhone: string;
    diet: Diet;
    priceOneMeal: number | null;
    priceTwoMeal: number | null;
    priceThreeMeal: number | null;
    fssaiNumber: string | null;
    menu: Json;
    status: ListingStatus | 'withdrawn';
    reviewNote: string | null;
    liveFrom: IsoDate | null;
    createdAt: Instant;
  };
  revisionAreas: { revisionId: string; areaId: string; position: number };
  ownerSessions: { id: string; kitchenId: string; expiresAt: Instant };
  hiddenSpells: { id: string; kitchenId: string; from: IsoDate; until: IsoDate | null };
  closures: { kitchenId: string; date: IsoDate; meal: Meal };
  /** A diner's request, and the plan that it becomes. A regular's plan has no user and no price. */
  requests: {
    id: string;
    kitchenId: string;
    userId: string | null;
    regularPhone: string | null;
    name: string;
    mealsPerDay: PlanSize;
    /** Comma-separated. */
    meals: string;
    monthlyPrice: number | null;
    startDate: IsoDate;
    areaId: string;
    addressNotes: string;
    status: RequestStatus;
    declineReason: string | null;
    /** The plan that this one takes over from. */
    replacesId: string | null;
    firstDate: IsoDate | null;
    firstMeal: Meal | null;
    lastDay: IsoDate | null;
    /** The day from which it serves no more meals. Housekeeping counts from here. */
    closedOn: IsoDate | null;
    createdAt: Instant;
    updatedAt: Instant;
  };
  skips: { requestId: string; date: IsoDate; meal: Meal };
  /** That a customer erased their account, with nothing that names them. */
  departures: { id: string; kitchenId: string; areaId: string; meals: string; date: IsoDate };
  /** Counted as requests arrive, so that the overview never reads the requests themselves. */
  demand: { week: IsoDate; areaId: string; requests: number };
  reports: {
    id: string;
    kitchenId: string;
    userId: string;
    reason: ReportReason;
    note: string;
    createdAt: Instant;
  };
  reviewLog: {
    id: string;
    reviewerId: string | null;
    action: ReviewAction;
    kitchenId: string | null;
    /** The kitchen's or area's name at the time. */
    subject: string;
    note: string | null;
    createdAt: Instant;
  };
}
