import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import { idField } from '@tiffin/core';
import type { FastifyInstance } from 'fastify';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import * as v from 'valibot';
import type { Context } from '../context';
import { activeAreas } from '../features/areas/areas';
import { liveKitchen } from '../features/catalogue/catalogue';
import { notFound } from '../refusal';
import { routes } from '../routes';
import { kitchenPage } from './kitchen-page';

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

  app.get<{ Params: { id: string } }>('/kitchen/:id', async ({ params: { id } }, reply) => {
    reply.header('cache-control', 'no-cache');
    const page = await readFile(join(root, 'index.html'), 'utf8');
    // Without the kitchen, the app itself says why.
    const kitchen = v.is(idField, id)
      ? await liveKitchen(ctx.db, id).catch(() => undefined)
      : undefined;
    const areas = kitchen
      ? (await activeAreas(ctx.db)).filter((area) => kitchen.areaIds.includes(area.id))
      : [];
    reply.type('text/html; charset=utf-8');
    return kitchen
      ? kitchenPage(
          page,
          kitchen,
          areas.map(({ name }) => name),
          ctx.settings.publicUrl,
        )
      : page;
  });

  app.get<{ Params: { '*': string } }>('/*', ({ params: { '*': path } }, reply) => {
    if (apiRoots.has(path.split('/')[0])) throw notFound();
    // Files under _expo have their hash in their name.
    reply.header(
      'cache-control',
      path.startsWith('_expo/') ? 'public, max-age=31536000, immutable' : 'no-cache',
    );
    return reply.sendFile(/^[\w/@.-]+\.\w+$/.test(path) ? path : 'index.html');
  });
}
