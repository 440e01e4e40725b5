import type { Language } from '@tiffin/core';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from '../context';
import { activeAreas } from '../features/areas/areas';
import { publicAnswer } from '../features/catalogue/cache';
import { liveKitchen } from '../features/catalogue/catalogue';
import { Stored } from '../http/answers';
import { Refusal } from '../refusal';
import { withLinkPreview } from './link-preview';
import { drawStill } from './stills';

/**
 * The app's page for Browse, or for the kitchen with this id. With a language it has a still,
 * unless too many are being drawn.
 */
export const firstPage = (
  ctx: Context,
  root: string,
  id: string | undefined,
  language?: Language,
): Promise<Stored> =>
  publicAnswer(ctx, `page ${language ?? ''} ${id ?? ''}`, async () => {
    const kitchen = id === undefined ? undefined : await liveKitchen(ctx.db, id);
    const still = language ? await drawStill(ctx, root, language, kitchen) : '';
    const plain = await readFile(join(root, 'index.html'), 'utf8');
    const page = kitchen
      ? withLinkPreview(plain, kitchen, await activeAreas(ctx.db), ctx.settings.publicUrl)
      : plain;
    return new Stored(
      'text/html',
      page.replace('<div id="root">', (appRoot) => still + appRoot),
    );
  }).catch((error: unknown) => {
    if (error instanceof Refusal && error.code === 'rate_limited') return firstPage(ctx, root, id);
    throw error;
  });
