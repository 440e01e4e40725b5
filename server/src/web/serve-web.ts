import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import { idField, languages, type Language } from '@tiffin/core';
import type { FastifyInstance } from 'fastify';
import Negotiator from 'negotiator';
import * as v from 'valibot';
import type { Context } from '../context';
import { sendStored } from '../http/send-stored';
import { notFound, Refusal } from '../refusal';
import { routes } from '../routes';
import { firstPage } from './pages';
import { stillFile } from './stills';

const apiRoots = new Set(routes.map(({ path }) => path.split('/')[1]));

const directives = {
  defaultSrc: ["'self'"],
  // react-native-web writes its styles at run time.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:'],
  baseUri: ["'none'"],
  objectSrc: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

/** Serves the web app's files, and its page at each of its addresses. */
export async function serveWeb(
  app: FastifyInstance,
  { ctx, root }: { ctx: Context; root: string },
): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives },
    strictTransportSecurity: { includeSubDomains: false },
  });
  await app.register(fastifyStatic, {
    root,
    serve: false,
    preCompressed: true,
    cacheControl: false,
  });

  for (const path of ['/', '/kitchen/:id']) {
    app.get<{ Params: { id?: string } }>(path, async (request, reply) => {
      const language = (new Negotiator(request).language(languages) ?? 'en') as Language;
      try {
        const { id } = request.params;
        if (!v.is(v.optional(idField), id)) throw notFound();
        const page = await firstPage(ctx, root, id, language);
        return sendStored(page, reply, 'accept-encoding, accept-language');
      } catch (err) {
        if (!(err instanceof Refusal)) ctx.log.error({ err }, 'first screen not drawn');
        // The app itself says what is wrong, or shows its stored copy.
        return reply.header('cache-control', 'no-cache').sendFile('index.html');
      }
    });
  }

  app.get<{ Params: { '*': string } }>('/*', ({ params: { '*': path } }, reply) => {
    if (apiRoots.has(path.split('/')[0]) || path.endsWith(stillFile)) throw notFound();
    // Files under _expo have their hash in their name.
    reply.header(
      'cache-control',
      path.startsWith('_expo/') ? 'public, max-age=31536000, immutable' : 'no-cache',
    );
    return reply.sendFile(/^[\w/@.-]+\.\w+$/.test(path) ? path : 'index.html');
  });
}
