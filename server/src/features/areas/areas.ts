import { matchKey } from '@tiffin/core';
import type { Context } from '../../context';
import { transact, type Db, type Trx } from '../../db/database';
import { toFlag } from '../../db/tables';
import { notFound, Refusal } from '../../refusal';
import { touchCatalogue } from '../catalogue/version';
import { claimId } from '../limits/idempotency';
import { logDecision } from '../review/log';

export interface Area {
  id: string;
  name: string;
  active: boolean;
}

export async function allAreas(db: Db): Promise<Area[]> {
  const rows = await db.selectFrom('areas').selectAll().execute();
  // Sorted here, because the two engines order text differently.
  return rows
    .sort((a, b) => (a.nameKey < b.nameKey ? -1 : 1))
    .map(({ id, name, active }) => ({ id, name, active: active === 1 }));
}

export const activeAreas = async (db: Db): Promise<Omit<Area, 'active'>[]> =>
  (await allAreas(db)).filter(({ active }) => active).map(({ id, name }) => ({ id, name }));

/** The catalogue's row is updated first, so that changes to areas take turns. */
async function claimName(
  trx: Trx,
  id: string,
  name: string,
): Promise<{ name: string; nameKey: string }> {
  const nameKey = matchKey(name);
  await touchCatalogue(trx);
  const taken = await trx
    .selectFrom('areas')
    .select('id')
    .where('nameKey', '=', nameKey)
    .where('id', '!=', id)
    .executeTakeFirst();
  if (taken) throw new Refusal('area_exists');
  await trx.deleteFrom('areaSuggestions').where('nameKey', '=', nameKey).execute();
  return { name, nameKey };
}

/** `reviewerId` is null for the operator's command. */
export const addArea = (
  ctx: Context,
  reviewerId: string | null,
  name: string,
  idempotencyKey?: string,
): Promise<string> =>
  transact(ctx.db, async (trx) => {
    const { id, replayed } = await claimId(ctx, trx, idempotencyKey, ['area', reviewerId, name]);
    if (replayed) return id;
    await trx
      .insertInto('areas')
      .values({ id, active: 1, ...(await claimName(trx, id, name)) })
      .execute();
    await logDecision(ctx, trx, { reviewerId, action: 'area_added', subject: name });
    return id;
  });

export const changeArea = (
  ctx: Context,
  reviewerId: string,
  id: string,
  changes: Partial<Omit<Area, 'id'>>,
): Promise<Area> =>
  transact(ctx.db, async (trx) => {
    const before = await trx
      .selectFrom('areas')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow(notFound);
    const { name = before.name, active = before.active === 1 } = changes;
    await trx
      .updateTable('areas')
      .set({ active: toFlag(active), ...(await claimName(trx, id, name)) })
      .where('id', '=', id)
      .execute();
    if (name !== before.name)
      await logDecision(ctx, trx, {
        reviewerId,
        action: 'area_renamed',
        subject: name,
        note: before.name,
      });
    if (toFlag(active) !== before.active)
      await logDecision(ctx, trx, {
        reviewerId,
        action: active ? 'area_reactivated' : 'area_deactivated',
        subject: name,
      });
    return { id, name, active };
  });
