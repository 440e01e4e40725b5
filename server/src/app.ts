import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { Context } from './context';
import { authenticate } from './features/auth/authenticate';
import { sendError } from './http/errors';
import { serveRoutes } from './http/serve-routes';
import { watchWrites } from './http/watch-writes';
import { notFound } from './refusal';
import { routes } from './routes';
import { serveWeb } from './web/serve-web';

function unused(): never {
  throw new Error('No route has a JSON Schema.');
}

export async function buildApp(ctx: Context): Promise<FastifyInstance> {
  const { settings } = ctx;
  const loggerInstance: FastifyBaseLogger = ctx.log;
  const app = Fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (logger) => logger,
    // Routes bring their own parser and serialiser, so Fastify's compilers need never load.
    schemaController: { compilersFactory: { buildValidator: unused, buildSerializer: unused } },
    bodyLimit: 256 * 1024,
    requestTimeout: 30_000,
    trustProxy: settings.trustProxy.length > 0 && settings.trustProxy,
    frameworkErrors: sendError,
    // A call that arrives while the server stops is still answered.
    return503OnClosing: false,
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(notFound(), request, reply));

  // Clients send the JSON header on calls that have no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      void parseJson(request, body || '{}', done);
    },
  );

  if (settings.allowedOrigins.length > 0) {
    await app.register(import('@fastify/cors'), {
      origin: settings.allowedOrigins,
      methods: [...new Set(routes.map(({ method }) => method))],
      exposedHeaders: ['retry-after'],
    });
  }
  await watchWrites(app, settings.writesPerMinute);
  serveRoutes(app, ctx, routes, authenticate);
  let document: object | undefined;
  app.get(
    '/openapi.json',
    async () => (document ??= (await import('./http/openapi')).openApiDocument(routes)),
  );
  if (settings.webDir) await app.register(serveWeb, { ctx, root: settings.webDir });
  return app;
}
