import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { Context } from './context';
import { authenticate } from './features/auth/authenticate';
import { sendError } from './http/errors';
import { openApiDocument } from './http/openapi';
import { serveRoutes } from './http/serve-routes';
import { notFound } from './refusal';
import { routes } from './routes';

export async function buildApp(ctx: Context): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = ctx.log;
  const app = Fastify({
    loggerInstance,
    disableRequestLogging: true,
    bodyLimit: 256 * 1024,
    trustProxy: ctx.settings.trustProxy,
    frameworkErrors: sendError,
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => {
    if (ctx.settings.webDir && request.headers.accept?.includes('text/html'))
      return reply.sendFile('index.html');
    throw notFound();
  });

  // Clients send the JSON header on calls that have no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      void parseJson(request, body || '{}', done);
    },
  );

  serveRoutes(app, ctx, routes, authenticate);
  app.get('/openapi.json', () => openApiDocument(routes));
  if (ctx.settings.webDir)
    await app.register(import('@fastify/static'), {
      root: ctx.settings.webDir,
      preCompressed: true,
    });
  return app;
}
