/** Why a call was refused. Scripts read these, so a code never changes its meaning. */
export type ErrorCode =
  | 'invalid_input'
  | 'unauthenticated'
  | 'wrong_code'
  | 'wrong_manage_code'
  | 'not_reviewer'
  | 'not_found'
  | 'duplicate_request'
  | 'not_pending'
  | 'not_running'
  | 'price_changed'
  | 'revision_changed'
  | 'cutoff_passed'
  | 'outside_plan'
  | 'kitchen_full'
  | 'kitchen_hidden'
  | 'area_exists'
  | 'duplicate_regular'
  | 'too_many_regulars'
  | 'too_large'
  | 'too_many_rows'
  | 'too_many_attempts'
  | 'too_many_listings'
  | 'rate_limited'
  | 'unavailable'
  | 'internal';

/** What is wrong with one field. Schemas use these as their messages. */
export const fieldErrorCodes = [
  'required',
  'invalid',
  'too_short',
  'too_long',
  'phone_invalid',
  'code_invalid',
  'manage_code_invalid',
  'fssai_invalid',
  'price_invalid',
  'price_range',
  'price_required',
  'price_order',
  'area_required',
  'area_unavailable',
  'menu_too_few_days',
  'menu_duplicate',
  'date_invalid',
  'date_past',
  'date_too_far',
  'date_order',
  'start_date_range',
  'plan_not_offered',
  'plan_unchanged',
  'meals_required',
  'meals_mismatch',
  'app_unknown',
] as const;
export type FieldErrorCode = (typeof fieldErrorCodes)[number];

/** From a field's path, such as `menu.3.text`, to its fault. */
export type FieldErrors = Record<string, FieldErrorCode>;
