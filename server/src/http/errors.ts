import type { ErrorCode } from '@tiffin/core';
import { en } from '@tiffin/core/locales/en';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { faultOf } from '../db/faults';
import { Refusal } from '../refusal';

const statuses: Record<ErrorCode, number> = {
  invalid_input: 400,
  unauthenticated: 401,
  wrong_code: 401,
  wrong_manage_code: 401,
  not_reviewer: 403,
  not_found: 404,
  duplicate_request: 409,
  not_pending: 409,
  not_running: 409,
  price_changed: 409,
  revision_changed: 409,
  cutoff_passed: 409,
  outside_plan: 409,
  kitchen_full: 409,
  kitchen_hidden: 409,
  area_exists: 409,
  duplicate_regular: 409,
  too_many_regulars: 409,
  too_large: 413,
  too_many_rows: 413,
  too_many_attempts: 429,
  too_many_listings: 429,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
};

export const errorCodes = Object.keys(statuses) as ErrorCode[];

function asRefusal(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  const fault = faultOf(error);
  if (fault === 'row_gone') return new Refusal('not_found');
  if (fault) return new Refusal('unavailable', { retryAfterMs: 2000 });
  // What is left with a 4xx status is Fastify's own refusal of a URL or a body.
  const status = error.statusCode ?? 500;
  return new Refusal(status === 413 ? 'too_large' : status < 500 ? 'invalid_input' : 'internal');
}

export function sendError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, details } = asRefusal(error);
  if (statuses[code] >= 500)
    request.log.error({ err: error, route: request.routeOptions.url }, code);
  if (details.retryAfterMs !== undefined)
    reply.header('retry-after', Math.ceil(details.retryAfterMs / 1000));
  reply
    .code(statuses[code])
    .header('cache-control', 'no-store')
    .send({ code, message: en.errors[code], fields: details.fields });
}
