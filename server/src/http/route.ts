import type * as v from 'valibot';
import type { Context } from '../context';
import { parseOrRefuse } from '../refusal';
import type { Stored } from './answers';

export interface Diner {
  kind: 'diner';
  sessionId: string;
  /** When the session ends. */
  expiresAt: number;
  user: { id: string; phone: string; isReviewer: boolean };
}

export interface Owner {
  kind: 'owner';
  sessionId: string;
  kitchenId: string;
}

/** Who may call a route, and what its handler then knows of the caller. */
export interface Callers {
  anyone: null;
  /** Signed in here or in a sister app. */
  family: Diner;
  diner: Diner;
  reviewer: Diner;
  owner: Owner;
  /** A remembered device, whose token only renews the owner's. */
  device: Owner;
  /** Either side of a request. */
  party: Diner | Owner;
  /** Has just entered the code sent to a kitchen's phone. */
  phoneHolder: { kind: 'phoneHolder'; phone: string };
}
export type Access = keyof Callers;

type Schema = v.GenericSchema;
type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
type Output<S> = S extends Schema ? v.InferOutput<S> : undefined;

interface Call<Caller = unknown, Query = unknown, Body = unknown> {
  caller: Caller;
  /** The `:id` in the path. */
  id: string;
  query: Query;
  body: Body;
  idempotencyKey: string | undefined;
  /** The caller's network address. */
  address: () => string;
}

interface Contract<A = Access, Query = Schema, Body = Schema, Answer = Schema> {
  summary: string;
  access: A;
  query?: Query;
  body?: Body;
  /** Without one, success is 204. */
  answer?: Answer;
  /** Makes a row: success is 201, and `Idempotency-Key` is honoured. */
  creates?: true;
  /** The media type of a `Download`. */
  file?: string;
}

/** A route as data: the server, the OpenAPI document and the role matrix all read the same list. */
export interface Route extends Contract {
  method: Method;
  path: string;
  run: (ctx: Context, call: Call) => unknown;
}

type Handled<Answer> = Answer extends Schema ? v.InferInput<Answer> | Stored : unknown;

export function route<
  A extends Access,
  Query extends Schema | undefined = undefined,
  Body extends Schema | undefined = undefined,
  Answer extends Schema | undefined = undefined,
>(
  endpoint: `${Method} /${string}`,
  contract: Contract<A, Query, Body, Answer>,
  handle: (
    ctx: Context,
    call: Call<Callers[A], Output<Query>, Output<Body>>,
  ) => Promise<Handled<Answer>> | Handled<Answer>,
): Route {
  const [method, path] = endpoint.split(' ') as [Method, string];
  const { query, body } = contract;
  return {
    ...contract,
    method,
    path,
    run(ctx, call) {
      const parsed = {
        ...call,
        query: query && parseOrRefuse(query, call.query),
        body: body && parseOrRefuse(body, call.body ?? {}),
      };
      return handle(ctx, parsed as Parameters<typeof handle>[1]);
    },
  };
}

export const successStatus = (route: Route): number =>
  route.creates ? 201 : (route.answer ?? route.file) ? 200 : 204;
