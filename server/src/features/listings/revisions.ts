import { plainFields, type Listing, type MenuEntry } from '@tiffin/core';
import { sql, type AliasedRawBuilder, type Selectable } from 'kysely';
import type { Context } from '../../context';
import type { Db, Trx } from '../../db/database';
import type { Tables } from '../../db/tables';

type Row = Selectable<Tables['revisions']>;

export const listingColumns = [...plainFields, 'menu'] as const;

const areaIdsFrom = (minActive: 0 | 1): AliasedRawBuilder<string | null, 'areaIds'> =>
  sql<string | null>`(
    select string_agg("areaId", ',' order by "position")
    from "revisionAreas" join "areas" on "areas"."id" = "areaId"
    where "revisionId" = "revisions"."id" and "active" >= ${sql.lit(minActive)}
  )`.as('areaIds');

export const activeAreaIds = areaIdsFrom(1);
const allAreaIds = areaIdsFrom(0);

export const parseMenu = (json: string): MenuEntry[] => JSON.parse(json) as MenuEntry[];

export const toListing = (
  row: Pick<Row, (typeof listingColumns)[number]> & { areaIds: string | null },
): Listing => ({
  name: row.name,
  contactPhone: row.contactPhone,
  diet: row.diet,
  areaIds: row.areaIds?.split(',') ?? [],
  priceOneMeal: row.priceOneMeal ?? undefined,
  priceTwoMeal: row.priceTwoMeal ?? undefined,
  priceThreeMeal: row.priceThreeMeal ?? undefined,
  menu: parseMenu(row.menu),
  fssaiNumber: row.fssaiNumber ?? undefined,
});

export interface Revision extends Pick<Row, 'id' | 'status' | 'reviewNote' | 'createdAt'> {
  listing: Listing;
}

export interface Versions {
  newest: Revision;
  live: Revision | undefined;
}

type Pointers = Pick<Tables['kitchens'], 'newestRevisionId' | 'liveRevisionId'>;

/** Reads the revisions of many kitchens at once, and gives a look-up for each. */
export async function loadVersions(
  db: Db,
  kitchens: readonly Pointers[],
): Promise<(kitchen: Pointers) => Versions> {
  const ids = kitchens.flatMap(({ newestRevisionId, liveRevisionId }) => [
    newestRevisionId,
    liveRevisionId ?? newestRevisionId,
  ]);
  const rows = await db
    .selectFrom('revisions')
    .select(['id', 'status', 'reviewNote', 'createdAt', ...listingColumns, allAreaIds])
    // PostgreSQL refuses an empty list.
    .where('id', 'in', ['', ...ids])
    .execute();
  const byId = new Map(rows.map((row) => [row.id, { ...row, listing: toListing(row) }]));
  return ({ newestRevisionId, liveRevisionId }) => {
    const newest = byId.get(newestRevisionId);
    if (!newest) throw new Error(`Revision ${newestRevisionId} is missing.`);
    return { newest, live: byId.get(liveRevisionId ?? '') };
  };
}

export const versionsOf = async (db: Db, kitchen: Pointers): Promise<Versions> =>
  (await loadVersions(db, [kitchen]))(kitchen);

export async function insertRevision(
  ctx: Context,
  trx: Trx,
  ids: { id: string; kitchenId: string },
  { areaIds, menu, ...fields }: Listing,
): Promise<void> {
  await trx
    .insertInto('revisions')
    .values({
      ...ids,
      ...fields,
      menu: JSON.stringify(menu),
      status: 'pending',
      createdAt: ctx.now(),
    })
    .execute();
  await trx
    .insertInto('revisionAreas')
    .values(areaIds.map((areaId, position) => ({ revisionId: ids.id, areaId, position })))
    .execute();
}

/** Takes a revision out of the review queue, if it is there. */
export async function withdrawRevision(trx: Trx, id: string): Promise<void> {
  await trx
    .updateTable('revisions')
    .set({ status: 'withdrawn' })
    .where('id', '=', id)
    .where('status', '=', 'pending')
    .execute();
}
