import { isAllowedStart, mondayOf, statusOn, type IsoDate } from '@tiffin/core';
import { today, type Context } from '../../context';
import type { Trx } from '../../db/database';
import { prepared, preparedWrite } from '../../db/prepared';
import { invalid, Refusal } from '../../refusal';
import { liveKitchen } from '../catalogue/catalogue';
import { claimId } from '../limits/idempotency';
import { withKitchen } from '../listings/kitchens';
import { expireRequests } from './moves';
import { insertPending, priced, type PlanChoice } from './pending';
import type { DinerParty } from './rows';

export interface NewRequest extends PlanChoice {
  kitchenId: string;
  startDate: IsoDate;
  areaId: string;
  addressNotes: string;
  name: string;
}

const earlierRequests = prepared(
  (db, { userId, kitchenId }: { userId: string; kitchenId: string }) =>
    db
      .selectFrom('requests')
      .select(['status', 'startDate', 'lastDay'])
      .where('userId', '=', userId)
      .where('kitchenId', '=', kitchenId),
);

const countDemand = preparedWrite((db, cell: { week: IsoDate; areaId: string }) =>
  db
    .insertInto('demand')
    .values({ ...cell, requests: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(['week', 'areaId'])
        .doUpdateSet((eb) => ({ requests: eb('demand.requests', '+', 1) })),
    ),
);

/** Refuses while another request here is open, or an ended plan still delivers on the start date. */
async function checkNoOverlap(
  ctx: Context,
  trx: Trx,
  userId: string,
  { kitchenId, startDate }: NewRequest,
): Promise<void> {
  for (const request of await earlierRequests(trx, { userId, kitchenId })) {
    const status = statusOn(request, today(ctx));
    if (status === 'pending' || status === 'accepted' || (request.lastDay ?? '') >= startDate)
      throw new Refusal('duplicate_request');
    if (status !== request.status) await expireRequests(ctx, trx, userId);
  }
}

export const sendRequest = (
  ctx: Context,
  { user }: DinerParty,
  request: NewRequest,
  idempotencyKey?: string,
): Promise<string> =>
  withKitchen(ctx, request.kitchenId, async (trx, kitchen) => {
    const { id, replayed } = await claimId(ctx, trx, idempotencyKey, ['request', user.id, request]);
    if (replayed) return id;
    const { startDate, areaId, addressNotes, name } = request;
    const offer = await liveKitchen(trx, kitchen.id);
    if (!isAllowedStart(startDate, today(ctx))) throw invalid('startDate', 'start_date_range');
    if (!offer.areaIds.includes(areaId)) throw invalid('areaId', 'area_unavailable');
    const plan = priced(offer, request);
    await checkNoOverlap(ctx, trx, user.id, request);
    if (offer.full) throw new Refusal('kitchen_full');

    await insertPending(ctx, trx, kitchen, {
      id,
      userId: user.id,
      startDate,
      areaId,
      addressNotes,
      name,
      ...plan,
    });
    await countDemand(trx, { week: mondayOf(today(ctx)), areaId });
    return id;
  });
