import { inMealOrder, type IsoDate, type Meal } from '@tiffin/core';
import type { Selectable, Updateable } from 'kysely';
import type { Context } from '../../context';
import { transact, type Db, type Trx } from '../../db/database';
import type { Tables } from '../../db/tables';
import type { Diner, Owner } from '../../http/route';
import { notFound } from '../../refusal';
import { lockKitchen, type Kitchen } from '../listings/kitchens';

export type RequestRow = Selectable<Tables['requests']>;
export type RequestChanges = Updateable<Tables['requests']>;

export type DinerParty = Pick<Diner, 'kind' | 'user'>;
/** Either side of a request. */
export type Party = DinerParty | Pick<Owner, 'kind' | 'kitchenId'>;

export const mealsOf = (row: { meals: string }): Meal[] => inMealOrder(row.meals.split(','));

export const mealColumns = (meals: readonly Meal[]): Pick<RequestRow, 'meals' | 'mealsPerDay'> => ({
  meals: meals.join(),
  mealsPerDay: meals.length as RequestRow['mealsPerDay'],
});

export const endingOn = (lastDay: IsoDate): RequestChanges => ({
  status: 'ended',
  lastDay,
  closedOn: lastDay,
});

export type Holder = { userId: string } | { kitchenId: string };

export const holderOf = (party: Party): Holder =>
  party.kind === 'diner' ? { userId: party.user.id } : { kitchenId: party.kitchenId };

/** The condition that a request is this party's own. Anyone else's is 404. */
export const belongsTo = (
  holder: Holder,
): ['requests.userId' | 'requests.kitchenId', '=', string] =>
  'userId' in holder
    ? ['requests.userId', '=', holder.userId]
    : ['requests.kitchenId', '=', holder.kitchenId];

export const findRequest = (db: Db, party: Party, id: string): Promise<RequestRow> =>
  db
    .selectFrom('requests')
    .selectAll()
    .where('id', '=', id)
    .where(...belongsTo(holderOf(party)))
    .executeTakeFirstOrThrow(notFound);

/** One transaction on a request, read afresh once its kitchen is held. */
export const withRequest = <T>(
  ctx: Context,
  party: Party,
  id: string,
  work: (trx: Trx, request: RequestRow, kitchen: Kitchen) => Promise<T>,
): Promise<T> =>
  transact(ctx.db, async (trx) => {
    const kitchen = await lockKitchen(trx, (await findRequest(trx, party, id)).kitchenId);
    return work(trx, await findRequest(trx, party, id), kitchen);
  });

export async function updateRequest(
  ctx: Context,
  trx: Trx,
  id: string,
  changes: RequestChanges,
): Promise<void> {
  await trx
    .updateTable('requests')
    .set({ ...changes, updatedAt: ctx.now() })
    .where('id', '=', id)
    .execute();
}
