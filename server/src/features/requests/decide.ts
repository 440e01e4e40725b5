import { firstSlotOf, statusOn, type IsoDate } from '@tiffin/core';
import { today, type Context } from '../../context';
import type { Trx } from '../../db/database';
import { Refusal } from '../../refusal';
import { cutoffsOf, type Kitchen } from '../listings/kitchens';
import { smsDate, tellDiner } from '../notices/notices';
import { takeOver } from './change';
import { move } from './moves';
import { findRequest, mealsOf, withRequest, type Party, type RequestRow } from './rows';

export const cancelRequest = (ctx: Context, diner: Party, id: string): Promise<void> =>
  withRequest(ctx, diner, id, (trx) =>
    move(ctx, trx, id, 'pending', { status: 'cancelled', closedOn: today(ctx) }),
  );

export async function decline(
  ctx: Context,
  trx: Trx,
  kitchen: Kitchen,
  request: RequestRow,
  reason = '',
): Promise<void> {
  await move(ctx, trx, request.id, 'pending', {
    status: 'declined',
    closedOn: today(ctx),
    declineReason: reason || null,
  });
  await tellDiner(ctx, trx, kitchen, request.userId, { template: 'request_declined' });
}

export const declineRequest = (
  ctx: Context,
  owner: Party,
  id: string,
  reason?: string,
): Promise<void> =>
  withRequest(ctx, owner, id, (trx, request, kitchen) =>
    decline(ctx, trx, kitchen, request, reason),
  );

async function beginPlan(
  ctx: Context,
  trx: Trx,
  request: RequestRow,
  kitchen: Kitchen,
): Promise<IsoDate> {
  const first = firstSlotOf({ ...request, meals: mealsOf(request) }, cutoffsOf(kitchen), ctx.now());
  await move(ctx, trx, request.id, 'pending', {
    status: 'accepted',
    firstDate: first.date,
    firstMeal: first.meal,
  });
  return first.date;
}

export const acceptRequest = (ctx: Context, owner: Party, id: string): Promise<void> =>
  withRequest(ctx, owner, id, async (trx, request, kitchen) => {
    if (statusOn(request, today(ctx)) !== 'pending') throw new Refusal('not_pending');
    if (kitchen.hiddenNote !== null) throw new Refusal('kitchen_hidden');
    const firstDay =
      request.replacesId === null
        ? await beginPlan(ctx, trx, request, kitchen)
        : await takeOver(ctx, trx, request, await findRequest(trx, owner, request.replacesId));
    await tellDiner(ctx, trx, kitchen, request.userId, {
      template: 'request_accepted',
      date: smsDate(firstDay),
    });
  });
