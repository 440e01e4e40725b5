import { dayOf, lowestPrice, matchesFilter, type KitchenFilter } from '@tiffin/core';
import { today, type Context } from '../../context';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import { Stored } from '../../http/answers';
import { notFound } from '../../refusal';
import { activeAreas } from '../areas/areas';
import { cutoffsOf } from '../listings/kitchens';
import { activeAreaIds, listingColumns, toListing } from '../listings/revisions';
import { catalogueCache, publicAnswer } from './cache';
import { isListed, isListedOrPaused } from './listed';
import type { Card, KitchenDetail } from './wire';

const liveKitchens = (db: Db) =>
  db
    .selectFrom('kitchens')
    .innerJoin('revisions', 'revisions.id', 'kitchens.liveRevisionId')
    .select(['kitchens.id', 'full', ...listingColumns, activeAreaIds]);

const readLive = prepared((db, { id, evenIfPaused }: { id: string; evenIfPaused?: true }) =>
  liveKitchens(db)
    .select(['cutoffs', 'verifiedPhone'])
    .where('kitchens.id', '=', id)
    .where(evenIfPaused ? isListedOrPaused : isListed),
);

/** The live listing of a listed kitchen, with its active areas. */
export async function liveKitchen(
  db: Db,
  id: string,
  options?: { evenIfPaused: true },
): Promise<KitchenDetail> {
  const [row] = await readLive(db, { id, ...options });
  if (!row) throw notFound();
  return {
    id,
    ...toListing(row),
    full: row.full === 1,
    phoneVerified: row.verifiedPhone === row.contactPhone,
    cutoffs: cutoffsOf(row),
  };
}

const rememberCards = catalogueCache<Card[]>(1, () => 1);

export const listedCards = (ctx: Context): Promise<Card[]> =>
  rememberCards(ctx, 'all', async () => {
    const day = dayOf(today(ctx));
    const rows = await liveKitchens(ctx.db).where(isListed).orderBy('kitchens.id').execute();
    return rows.map((row) => {
      const { name, diet, areaIds, menu, ...prices } = toListing(row);
      const dishes = Object.fromEntries(
        menu.filter((entry) => entry.day === day).map(({ meal, text }) => [meal, text]),
      );
      return {
        id: row.id,
        name,
        diet,
        areaIds,
        lowestPrice: lowestPrice(prices),
        full: row.full === 1,
        dishes,
      };
    });
  });

const publicJson = (ctx: Context, key: string, build: () => Promise<unknown>): Promise<Stored> =>
  publicAnswer(ctx, key, async () => new Stored('application/json', JSON.stringify(await build())));

export const browseAnswer = (ctx: Context, filter: KitchenFilter): Promise<Stored> =>
  publicJson(ctx, `browse ${filter.diet ?? ''} ${filter.areaIds.join()}`, async () => ({
    date: today(ctx),
    kitchens: (await listedCards(ctx)).filter((card) => matchesFilter(card, filter)),
  }));

export const kitchenAnswer = (ctx: Context, id: string): Promise<Stored> =>
  publicJson(ctx, `kitchen ${id}`, () => liveKitchen(ctx.db, id));

export const areasAnswer = (ctx: Context): Promise<Stored> =>
  publicJson(ctx, 'areas', async () => ({ areas: await activeAreas(ctx.db) }));
