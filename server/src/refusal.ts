import { fieldErrorsOf, type ErrorCode, type FieldErrorCode, type FieldErrors } from '@tiffin/core';
import * as v from 'valibot';

/** A call that is turned down. It is thrown, not returned, so that its transaction rolls back. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: { fields?: FieldErrors; retryAfterMs?: number } = {},
  ) {
    super(code);
  }
}

export const invalid = (field: string, fault: FieldErrorCode): Refusal =>
  new Refusal('invalid_input', { fields: { [field]: fault } });

export const notFound = (): Refusal => new Refusal('not_found');

export function parseOrRefuse<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
): v.InferOutput<Schema> {
  const parsed = v.safeParse(schema, input);
  // A hostile body can hold thousands of faults; a form has a few dozen fields.
  if (!parsed.success)
    throw new Refusal('invalid_input', { fields: fieldErrorsOf(parsed.issues.slice(0, 50)) });
  return parsed.output;
}
