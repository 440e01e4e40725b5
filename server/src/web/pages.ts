import type { Language } from '@tiffin/core';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { today, type Context } from '../context';
import { activeAreas } from '../features/areas/areas';
import { publicAnswer } from '../features/catalogue/cache';
import { listedCards, liveKitchen } from '../features/catalogue/catalogue';
import { aboutService } from '../features/service/about';
import { Stored } from '../http/answers';
import { withLinkPreview } from './link-preview';

/** In the web build: the app bundled for Node, from app/src/still.tsx. It loads on first use. */
export const stillFile = 'still.cjs';

function drawStill(root: string, scene: object): Promise<string> {
  const file = join(root, stillFile);
  const app = createRequire(file)(file) as { drawStill: (scene: object) => Promise<string> };
  return app.drawStill(scene);
}

/** The app's page with a still of its first screen: Browse, or the kitchen with this id. */
export const firstPage = (
  ctx: Context,
  root: string,
  language: Language,
  id?: string,
): Promise<Stored> =>
  publicAnswer(ctx, `page ${language} ${id ?? ''}`, async () => {
    const kitchen = id === undefined ? undefined : await liveKitchen(ctx.db, id);
    const areas = await activeAreas(ctx.db);
    const still = await drawStill(root, {
      language,
      service: aboutService(ctx),
      areas: { areas },
      ...(kitchen
        ? { path: `/kitchen/${kitchen.id}`, kitchen }
        : { path: '/', kitchens: { date: today(ctx), kitchens: await listedCards(ctx) } }),
    });
    const plain = await readFile(join(root, 'index.html'), 'utf8');
    const page = kitchen ? withLinkPreview(plain, kitchen, areas, ctx.settings.publicUrl) : plain;
    return new Stored(
      'text/html',
      page.replace('<div id="root">', (appRoot) => still + appRoot),
    );
  });
