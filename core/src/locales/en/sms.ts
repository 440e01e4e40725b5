// Carriers deliver only the texts that the operator has registered, so a change here means
// registering that template again.
export const sms = {
  sign_in_code:
    '{{code}} is your Home Tiffin sign-in code. It works for 5 minutes. Do not share it.',
  kitchen_code:
    '{{code}} is the code to prove your kitchen number on Home Tiffin. Do not share it.',
  new_request: 'Home Tiffin: {{kitchen}} has a new request. Open My Kitchen to answer it.',
  listing_approved: 'Home Tiffin: the listing for {{kitchen}} is approved.',
  listing_rejected:
    'Home Tiffin: the listing for {{kitchen}} needs a change. Open My Kitchen to see why.',
  listing_hidden:
    'Home Tiffin: {{kitchen}} has been hidden from diners. Open My Kitchen to see why.',
  request_accepted: 'Home Tiffin: {{kitchen}} accepted your request. Meals start on {{date}}.',
  request_declined: 'Home Tiffin: {{kitchen}} could not take your request. See My Plan.',
  kitchen_closed:
    'Home Tiffin: {{kitchen}} is closed for some of your meals, {{dates}}. See My Plan.',
  kitchen_reopened:
    'Home Tiffin: {{kitchen}} is open again for your meals, {{dates}}. See My Plan.',
  plan_ended: 'Home Tiffin: {{kitchen}} has ended your plan. The last day is {{date}}.',
};
