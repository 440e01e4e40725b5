import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import Negotiator from 'negotiator';
import { encodings, type Encoding, type Stored } from './answers';

const publicHeaders = {
  // Kept by the client, but checked on every use: an unchanged answer costs a 304.
  'cache-control': 'no-cache',
  'x-content-type-options': 'nosniff',
};

// Clients send few different headers, so each is read once.
const encodingFor = new LRUCache<string, Encoding>({
  max: 50,
  memoMethod(header) {
    const accepted = new Negotiator({ headers: { 'accept-encoding': header } });
    return encodings.find((name) => accepted.encoding([name])) ?? 'identity';
  },
});

/** Sets the reply's headers, and gives its body. `vary` names the headers that chose it. */
export function sendStored(
  stored: Stored,
  reply: FastifyReply,
  vary = 'accept-encoding',
): Buffer | undefined {
  const { headers } = reply.request;
  reply.headers(publicHeaders).type(stored.type).header('etag', stored.etag).header('vary', vary);
  if (headers['if-none-match'] === stored.etag) return void reply.code(304);
  const encoding = encodingFor.memo(headers['accept-encoding'] ?? '');
  if (encoding !== 'identity') reply.header('content-encoding', encoding);
  return stored.body(encoding);
}
