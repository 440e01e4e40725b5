/** Every bound on input that both a form and a route enforce. Lengths are in code points. */
export const limits = {
  kitchenName: { min: 3, max: 60 },
  areaName: { min: 2, max: 40 },
  price: { min: 500, max: 20_000 },
  personName: 60,
  dish: 120,
  note: 300,
  menuDays: 5,
  areasPerKitchen: 50,
  /** A second request for an SMS code within this time sends nothing. */
  resendMs: 60_000,
  startDaysAhead: 60,
  /** How far ahead a skip, a closure or a last day may lie. */
  planningDaysAhead: 366,
  pastedMenu: 20_000,
  pastedRegulars: 1_000,
  regularsPerKitchen: 2_000,
} as const;
