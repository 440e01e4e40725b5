import { cutoffAt, isInPlan, type Slot, type SlotRange } from '@tiffin/core';
import { today, type Context } from '../../context';
import { Refusal } from '../../refusal';
import { cutoffsOf } from '../listings/kitchens';
import { withRequest, type Party } from '../requests/rows';
import { changeablePart } from './ranges';
import { cookedIn, planOf } from './schedule';

/** Changes what still can be, and names the first meal of it. The owner is not bound by cut-offs. */
export const setSkips = (
  ctx: Context,
  party: Party,
  id: string,
  asked: SlotRange,
  skipped: boolean,
): Promise<Slot> =>
  withRequest(ctx, party, id, async (trx, request, kitchen) => {
    const plan = planOf(request);
    if (!plan) throw new Refusal('not_running');
    const range = changeablePart(asked, today(ctx));
    const cutoffs = cutoffsOf(kitchen);
    const inPlan = (await cookedIn(trx, kitchen.id, range)).filter((slot) => isInPlan(plan, slot));
    // Meals without a dish are marked too, in case the menu gains one while the diner is away.
    const open = inPlan.filter(
      (slot) => party.kind === 'owner' || cutoffAt(cutoffs, slot) > ctx.now(),
    );
    const first = open.find(({ dish }) => dish !== undefined) ?? open[0];
    if (!first) throw new Refusal(inPlan.length > 0 ? 'cutoff_passed' : 'outside_plan');

    if (skipped) {
      await trx
        .insertInto('skips')
        .values(open.map(({ date, meal }) => ({ requestId: id, date, meal })))
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    } else {
      await trx
        .deleteFrom('skips')
        .where('requestId', '=', id)
        .where((eb) =>
          eb(
            eb.refTuple('date', 'meal'),
            'in',
            open.map(({ date, meal }) => eb.tuple(date, meal)),
          ),
        )
        .execute();
    }
    return first;
  });
