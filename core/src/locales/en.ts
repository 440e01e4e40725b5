import { account } from './en/account';
import { browse } from './en/browse';
import { common } from './en/common';
import { cook } from './en/cook';
import { csv } from './en/csv';
import { errors, fieldErrors } from './en/errors';
import { listing } from './en/listing';
import { plan } from './en/plan';
import { review } from './en/review';
import { sms } from './en/sms';

export const en = {
  common,
  browse,
  account,
  plan,
  listing,
  cook,
  review,
  errors,
  fieldErrors,
  sms,
  csv,
};
