/** Each registered template and its variables. Their words are in core's locales. */
export interface TemplateVars {
  sign_in_code: { code: string };
  kitchen_code: { code: string };
  new_request: { kitchen: string };
  listing_approved: { kitchen: string };
  listing_rejected: { kitchen: string };
  listing_hidden: { kitchen: string };
  request_accepted: { kitchen: string; date: string };
  request_declined: { kitchen: string };
  kitchen_closed: { kitchen: string; dates: string };
  kitchen_reopened: { kitchen: string; dates: string };
  plan_ended: { kitchen: string; date: string };
}
export type Template = keyof TemplateVars;
