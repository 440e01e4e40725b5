import type { ErrorCode, FieldErrors } from '@tiffin/core';
import { err, ok, type Result } from 'neverthrow';
import createClient, { type Client } from 'openapi-fetch';
import { serverUrl } from '../platform/address';
import { ApiError, hasCode } from './api-error';
import type { paths } from './schema.gen';
import type { Scope } from './scope';
import { dinerSession, ownerSession, type OwnerSession } from './sessions';

export type Api = Client<paths>;
export type Reply<T> = Promise<{ data?: T; error?: unknown; response: Response }>;
export type Call<T> = (api: Api) => Reply<T>;

const timeoutMs = 15_000;

const isRefusal = (body: unknown): body is { code: ErrorCode; fields?: FieldErrors } =>
  typeof body === 'object' && body !== null && 'code' in body;

/** One call with this bearer token. Every way that it can fail comes back as an `ApiError`. */
export async function sendWith<T>(
  token: string | undefined,
  call: Call<T>,
  idempotencyKey?: string,
): Promise<Result<T, ApiError>> {
  const api = createClient<paths>({
    baseUrl: serverUrl,
    headers: { Authorization: token && `Bearer ${token}`, 'Idempotency-Key': idempotencyKey },
    fetch: (request) => fetch(request, { signal: AbortSignal.timeout(timeoutMs) }),
  });
  try {
    const { data, error, response } = await call(api);
    if (response.ok) return ok(data as T);
    // Any other answer is a proxy's or a Wi-Fi login page's.
    if (isRefusal(error)) return err(new ApiError(error.code, response.status, error.fields));
    return err(new ApiError(response.status === 503 ? 'unavailable' : 'unreachable'));
  } catch {
    return err(new ApiError('unreachable'));
  }
}

// Only the server's own word ends a session. A time-out signs nobody out.
const isSignedOut = (result: Result<unknown, ApiError>) =>
  result.isErr() && hasCode(result.error, 'unauthenticated');

async function sendAsDiner<T>(call: Call<T>, idempotencyKey?: string) {
  const token = dinerSession.get()?.token;
  const result = await sendWith(token, call, idempotencyKey);
  if (isSignedOut(result) && dinerSession.get()?.token === token) dinerSession.set(null);
  return result;
}

/** Calls that find the same manage token expired share one renewal. */
const renewals = new WeakMap<OwnerSession, Promise<Result<string, ApiError>>>();

async function renew(session: OwnerSession): Promise<Result<string, ApiError>> {
  const result = await sendWith(session.deviceToken ?? undefined, (api) =>
    api.POST('/kitchens/manage/renew'),
  );
  renewals.delete(session);
  if (ownerSession.get() === session) {
    if (result.isOk()) ownerSession.set({ ...session, token: result.value.token });
    else if (isSignedOut(result)) ownerSession.set(null);
  }
  return result.map(({ token }) => token);
}

async function sendAsOwner<T>(
  call: Call<T>,
  idempotencyKey?: string,
): Promise<Result<T, ApiError>> {
  const session = ownerSession.get();
  const result = await sendWith(session?.token, call, idempotencyKey);
  if (!session || !isSignedOut(result)) return result;

  const renewal = renewals.get(session) ?? renew(session);
  renewals.set(session, renewal);
  const token = await renewal;
  return token.isOk() ? sendWith(token.value, call, idempotencyKey) : err(token.error);
}

/** One call with the token that belongs to this scope. */
export function send<T>(
  scope: Scope,
  call: Call<T>,
  idempotencyKey?: string,
): Promise<Result<T, ApiError>> {
  if (scope === 'owner') return sendAsOwner(call, idempotencyKey);
  if (scope === 'diner' || scope === 'reviewer') return sendAsDiner(call, idempotencyKey);
  return sendWith(undefined, call, idempotencyKey);
}

/** For TanStack Query, which would take a returned `err` for a success. */
export function orThrow<T>(result: Result<T, ApiError>): T {
  if (result.isErr()) throw result.error;
  return result.value;
}
