import rateLimit from '@fastify/rate-limit';
import { minuteMs } from '@tiffin/core';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../refusal';

/** Limits and logs each write. Reads get no hook, since every hook slows them. */
export async function watchWrites(app: FastifyInstance, perMinute: number): Promise<void> {
  await app.register(rateLimit, {
    global: false,
    max: perMinute,
    timeWindow: minuteMs,
    errorResponseBuilder: (_request, { ttl }) => new Refusal('rate_limited', { retryAfterMs: ttl }),
  });
  const limit = app.rateLimit();
  app.addHook('onRoute', (route) => {
    if (['GET', 'HEAD', 'OPTIONS'].includes(String(route.method))) return;
    route.onRequest = limit;
    route.onResponse = (_request, reply, done) => {
      // The pattern, not the address, so that nothing a caller typed reaches the log.
      app.log.info(
        {
          route: `${String(route.method)} ${route.url}`,
          status: reply.statusCode,
          ms: Math.round(reply.elapsedTime),
        },
        'write',
      );
      done();
    };
  });
}
