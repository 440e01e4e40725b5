import type { Language } from '@tiffin/core';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { today, type Context } from '../context';
import { activeAreas } from '../features/areas/areas';
import { listedCards } from '../features/catalogue/catalogue';
import type { KitchenDetail } from '../features/catalogue/wire';
import { aboutService } from '../features/service/about';
import { Refusal } from '../refusal';
import { stateFor } from '../state-for';

/** In the web build: the app bundled for Node, from app/src/still.tsx. It loads on first use. */
export const stillFile = 'still.cjs';

// Each takes about 20 ms, and a crawler would otherwise take all of the server's time.
export const stillsPerSecond = 10;
const drawn = stateFor(() => ({ second: 0, count: 0 }));

function countStill(ctx: Context): void {
  const state = drawn(ctx);
  const second = Math.floor(ctx.now() / 1000);
  if (state.second !== second) Object.assign(state, { second, count: 0 });
  if ((state.count += 1) > stillsPerSecond) throw new Refusal('rate_limited');
}

/** The app's first screen as markup, shown until its code arrives: this kitchen, or else Browse. */
export async function drawStill(
  ctx: Context,
  root: string,
  language: Language,
  kitchen: KitchenDetail | undefined,
): Promise<string> {
  countStill(ctx);
  const file = join(root, stillFile);
  const app = createRequire(file)(file) as { drawStill: (scene: object) => Promise<string> };
  return app.drawStill({
    language,
    service: aboutService(ctx),
    areas: { areas: await activeAreas(ctx.db) },
    ...(kitchen
      ? { path: `/kitchen/${kitchen.id}`, kitchen }
      : { path: '/', kitchens: { date: today(ctx), kitchens: await listedCards(ctx) } }),
  });
}
