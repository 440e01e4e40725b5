import { dayOf, lowestPrice, matchesFilter, type Day, type KitchenFilter } from '@tiffin/core';
import { today, type Context } from '../../context';
import type { Db } from '../../db/database';
import { readPage } from '../../db/paging';
import { prepared } from '../../db/prepared';
import type { Flag } from '../../db/tables';
import type { Stored } from '../../http/answers';
import { notFound } from '../../refusal';
import { activeAreas } from '../areas/areas';
import { cutoffsOf } from '../listings/kitchens';
import { activeAreaIds, listingColumns, toListing } from '../listings/revisions';
import { catalogueCache, publicJson } from './cache';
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

function toCard(row: Parameters<typeof toListing>[0] & { id: string; full: Flag }, day: Day): Card {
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
}

const rememberCards = catalogueCache<Card[]>(1, () => 1);

export const listedCards = (ctx: Context): Promise<Card[]> =>
  rememberCards(ctx, 'all', async () => {
    const day = dayOf(today(ctx));
    const listed = liveKitchens(ctx.db).where(isListed);
    const cards: Card[] = [];
    // A page at a time, so that a large city's menus are never all in memory.
    for (let after: string | null | undefined; after !== null;) {
      const { rows, next } = await readPage(listed, {
        by: 'kitchens.id',
        after,
        oldestFirst: true,
      });
      cards.push(...rows.map((row) => toCard(row, day)));
      after = next;
    }
    return cards;
  });

export const browseAnswer = (ctx: Context, filter: KitchenFilter): Promise<Stored> =>
  publicJson(ctx, `browse ${filter.diet ?? ''} ${filter.areaIds.join()}`, async () => ({
    date: today(ctx),
    kitchens: (await listedCards(ctx)).filter((card) => matchesFilter(card, filter)),
  }));

export const kitchenAnswer = (ctx: Context, id: string): Promise<Stored> =>
  publicJson(ctx, `kitchen ${id}`, () => liveKitchen(ctx.db, id));

export const areasAnswer = (ctx: Context): Promise<Stored> =>
  publicJson(ctx, 'areas', async () => ({ areas: await activeAreas(ctx.db) }));
