import type { ErrorCode, FieldErrors } from '@tiffin/core';

/** The server's refusal, or `unreachable` when no answer of its own came. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode | 'unreachable',
    readonly status = 0,
    readonly fields: FieldErrors = {},
  ) {
    super(code);
  }
}

export const hasCode = (error: unknown, code: ApiError['code']): boolean =>
  error instanceof ApiError && error.code === code;

/** Whether the same call may work later, so that a stored copy is still worth showing. */
export const isTemporary = (error: unknown): boolean =>
  error instanceof ApiError && (error.status === 0 || error.status === 429 || error.status >= 500);
