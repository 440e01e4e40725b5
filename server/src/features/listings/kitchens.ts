import type { Cutoffs } from '@tiffin/core';
import type { Selectable, Updateable } from 'kysely';
import type { Context } from '../../context';
import { holding, transact, type Db, type Trx } from '../../db/database';
import type { Tables } from '../../db/tables';
import { prepared } from '../../db/prepared';
import { notFound } from '../../refusal';

export type Kitchen = Selectable<Tables['kitchens']>;

export const cutoffsOf = (kitchen: Pick<Kitchen, 'cutoffs'>): Cutoffs =>
  JSON.parse(kitchen.cutoffs) as Cutoffs;

const withId = (db: Db, id: string) => db.selectFrom('kitchens').selectAll().where('id', '=', id);

export const findKitchen = (db: Db, id: string): Promise<Kitchen> =>
  withId(db, id).executeTakeFirstOrThrow(notFound);

const hold = prepared((trx, { id }: { id: string }) => holding(trx, withId(trx, id)));

/** Every write to a kitchen or its plans starts here, so they take turns on either engine. */
export async function lockKitchen(trx: Trx, id: string): Promise<Kitchen> {
  const [kitchen] = await hold(trx, { id });
  if (!kitchen) throw notFound();
  return kitchen;
}

/** One transaction on a kitchen that has not been removed. */
export const withKitchen = <T>(
  ctx: Context,
  id: string,
  work: (trx: Trx, kitchen: Kitchen) => Promise<T>,
): Promise<T> =>
  transact(ctx.db, async (trx) => {
    const kitchen = await lockKitchen(trx, id);
    if (kitchen.removedAt !== null) throw notFound();
    return work(trx, kitchen);
  });

export const updateKitchen = (
  ctx: Context,
  trx: Trx,
  id: string,
  changes: Updateable<Tables['kitchens']>,
): Promise<Kitchen> =>
  trx
    .updateTable('kitchens')
    .set({ ...changes, updatedAt: ctx.now() })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();

/** The name that diners know, or the one under review when there is none yet. */
export async function kitchenName(db: Db, kitchen: Kitchen): Promise<string> {
  const { name } = await db
    .selectFrom('revisions')
    .select('name')
    .where('id', '=', kitchen.liveRevisionId ?? kitchen.newestRevisionId)
    .executeTakeFirstOrThrow();
  return name;
}
