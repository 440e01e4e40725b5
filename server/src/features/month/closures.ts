import { meals, slotKey, slotsIn, type Slot, type SlotRange } from '@tiffin/core';
import { today, type Context } from '../../context';
import type { Trx } from '../../db/database';
import { withKitchen, type Kitchen } from '../listings/kitchens';
import { smsDate, tellDiner } from '../notices/notices';
import { changeablePart } from './ranges';
import { cookedIn, customersIn } from './schedule';

const close = (trx: Trx, kitchenId: string, range: SlotRange): Promise<Slot[]> =>
  trx
    .insertInto('closures')
    .values(slotsIn(range).map((slot) => ({ kitchenId, ...slot })))
    .onConflict((conflict) => conflict.doNothing())
    .returning(['date', 'meal'])
    .execute();

const reopen = (trx: Trx, kitchenId: string, range: SlotRange): Promise<Slot[]> =>
  trx
    .deleteFrom('closures')
    .where('kitchenId', '=', kitchenId)
    .where('date', '>=', range.from)
    .where('date', '<=', range.to)
    .where('meal', 'in', range.meals ?? meals)
    .returning(['date', 'meal'])
    .execute();

/** Tells only the diners who lose or regain a meal that they had not skipped. */
async function tellDiners(
  ctx: Context,
  trx: Trx,
  kitchen: Kitchen,
  range: SlotRange,
  changed: Slot[],
  template: 'kitchen_closed' | 'kitchen_reopened',
): Promise<void> {
  const keys = new Set(changed.map(slotKey));
  const ifOpen = (await cookedIn(trx, kitchen.id, range))
    .filter((slot) => keys.has(slotKey(slot)))
    .map((slot) => ({ ...slot, closed: false }));
  for (const customer of await customersIn(trx, kitchen.id, range, ifOpen)) {
    const days = customer.meals
      .filter(({ state }) => state === 'due')
      .map(({ date }) => smsDate(date));
    const dates = [...new Set([days[0], days.at(-1)])].join(' - ');
    if (days.length > 0)
      await tellDiner(ctx, trx, kitchen, customer.request.userId, { template, dates });
  }
}

export const setClosures = (
  ctx: Context,
  kitchenId: string,
  asked: SlotRange,
  closed: boolean,
): Promise<void> =>
  withKitchen(ctx, kitchenId, async (trx, kitchen) => {
    const range = changeablePart(asked, today(ctx));
    const changed = await (closed ? close : reopen)(trx, kitchenId, range);
    // A hidden kitchen's days are closed either way.
    if (kitchen.hiddenNote === null)
      await tellDiners(
        ctx,
        trx,
        kitchen,
        range,
        changed,
        closed ? 'kitchen_closed' : 'kitchen_reopened',
      );
  });

export async function comingClosures(ctx: Context, kitchenId: string): Promise<Slot[]> {
  const slots = await ctx.db
    .selectFrom('closures')
    .select(['date', 'meal'])
    .where('kitchenId', '=', kitchenId)
    .where('date', '>=', today(ctx))
    .execute();
  return slots.sort((a, b) => (slotKey(a) < slotKey(b) ? -1 : 1));
}
