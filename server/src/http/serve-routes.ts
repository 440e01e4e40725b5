import { idField } from '@tiffin/core';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as v from 'valibot';
import type { Context } from '../context';
import { notFound } from '../refusal';
import { Download, StoredJson } from './answers';
import { successStatus, type Access, type Callers, type Route } from './route';

export type Authenticate = (
  ctx: Context,
  access: Exclude<Access, 'anyone'>,
  token: string,
) => Promise<Callers[Access]>;

const privateHeaders = { 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' };
const publicHeaders = {
  // Kept by the client, but checked on every use: an unchanged answer costs a 304.
  'cache-control': 'no-cache',
  'content-type': 'application/json; charset=utf-8',
  'x-content-type-options': 'nosniff',
  vary: 'accept-encoding',
};

async function sendStored(
  stored: StoredJson,
  { headers }: FastifyRequest,
  reply: FastifyReply,
): Promise<Buffer | undefined> {
  reply.headers(publicHeaders).header('etag', stored.etag);
  if (headers['if-none-match'] === stored.etag) return void reply.code(304);
  const encoding = (['br', 'gzip'] as const).find((name) =>
    headers['accept-encoding']?.includes(name),
  );
  if (!encoding || stored.bytes.length < 512) return stored.bytes;
  reply.header('content-encoding', encoding);
  return stored.compressed(encoding);
}

/** Guard, then schema, then use case, for each route. */
export function serveRoutes(
  app: FastifyInstance,
  ctx: Context,
  routes: readonly Route[],
  authenticate: Authenticate,
): void {
  for (const route of routes) {
    const { access } = route;
    const hasId = route.path.includes(':id');
    const isKitchenPath = route.path.startsWith('/kitchens/:id');
    app.route<{ Params: { id: string }; Headers: { 'idempotency-key'?: string } }>({
      method: route.method,
      url: route.path,
      async handler(request, reply) {
        const {
          headers,
          params: { id },
          query,
          body,
        } = request;
        const token = /^Bearer (.+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';
        const caller = access === 'anyone' ? null : await authenticate(ctx, access, token);
        if (hasId && !v.is(idField, id)) throw notFound();
        if (isKitchenPath && caller?.kind === 'owner' && caller.kitchenId !== id) throw notFound();

        const answer = await route.run(ctx, {
          caller,
          id,
          query,
          body,
          idempotencyKey: headers['idempotency-key'],
          address: () => request.ip,
        });
        if (answer instanceof StoredJson) return sendStored(answer, request, reply);
        reply.code(successStatus(route)).headers(privateHeaders);
        if (!(answer instanceof Download)) return answer;
        reply
          .type(`${route.file ?? ''}; charset=utf-8`)
          .header('content-disposition', `attachment; filename="${answer.fileName}"`);
        return answer.content;
      },
    });
  }
}
