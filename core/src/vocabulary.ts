export const days = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export type Day = (typeof days)[number];

/** In the order that they are eaten. */
export const meals = ['breakfast', 'lunch', 'dinner'] as const;
export type Meal = (typeof meals)[number];

export const diets = ['veg', 'nonveg'] as const;
export type Diet = (typeof diets)[number];

export const planSizes = [1, 2, 3] as const;
export type PlanSize = (typeof planSizes)[number];

export const listingStatuses = ['pending', 'approved', 'rejected'] as const;
export type ListingStatus = (typeof listingStatuses)[number];

export const requestStatuses = [
  'pending',
  'accepted',
  'declined',
  'cancelled',
  'expired',
  'ended',
] as const;
export type RequestStatus = (typeof requestStatuses)[number];

export const reportReasons = [
  'unreachable',
  'wrong_details',
  'food_safety',
  'not_a_kitchen',
  'other',
] as const;
export type ReportReason = (typeof reportReasons)[number];

export const reviewActions = [
  'approved',
  'rejected',
  'hidden',
  'unhidden',
  'reports_dismissed',
  'area_added',
  'area_renamed',
  'area_deactivated',
  'area_reactivated',
] as const;
export type ReviewAction = (typeof reviewActions)[number];

/** The given meals, each once, in the order that they are eaten. */
export const inMealOrder = (chosen: readonly string[]): Meal[] =>
  meals.filter((meal) => chosen.includes(meal));
