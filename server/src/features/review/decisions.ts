import { matchKey, type ReviewAction } from '@tiffin/core';
import type { Updateable } from 'kysely';
import { today, type Context } from '../../context';
import type { Trx } from '../../db/database';
import { newId } from '../../db/ids';
import type { Tables } from '../../db/tables';
import { Refusal } from '../../refusal';
import { touchCatalogue } from '../catalogue/version';
import { updateKitchen, withKitchen, type Kitchen } from '../listings/kitchens';
import { versionsOf } from '../listings/revisions';
import { tellCook } from '../notices/notices';
import { logDecision } from './log';

export interface Decision {
  reviewerId: string;
  kitchenId: string;
  note?: string;
}

/** One transaction on the kitchen, logged unless `act` finds nothing to do and returns false. */
const decide = (
  ctx: Context,
  { reviewerId, kitchenId, note }: Decision,
  action: ReviewAction,
  act: (trx: Trx, kitchen: Kitchen) => Promise<boolean>,
): Promise<void> =>
  withKitchen(ctx, kitchenId, async (trx, kitchen) => {
    if (!(await act(trx, kitchen))) return;
    const { newest } = await versionsOf(trx, kitchen);
    await logDecision(ctx, trx, {
      reviewerId,
      kitchenId,
      note,
      action,
      subject: newest.listing.name,
    });
  });

/** Wins only if the revision that the reviewer read is still the one waiting. */
const settleRevision = (
  trx: Trx,
  kitchenId: string,
  id: string,
  outcome: Updateable<Tables['revisions']>,
) =>
  trx
    .updateTable('revisions')
    .set(outcome)
    .where('id', '=', id)
    .where('kitchenId', '=', kitchenId)
    .where('status', '=', 'pending')
    .returning(['name', 'contactPhone'])
    .executeTakeFirstOrThrow(() => new Refusal('revision_changed'));

export const approve = (ctx: Context, decision: Decision, revisionId: string): Promise<void> =>
  decide(ctx, decision, 'approved', async (trx, { id }) => {
    const { name, contactPhone } = await settleRevision(trx, id, revisionId, {
      status: 'approved',
      liveFrom: today(ctx),
    });
    const kitchen = await updateKitchen(ctx, trx, id, {
      liveRevisionId: revisionId,
      phone: contactPhone,
      nameKey: matchKey(name),
    });
    await tellCook(ctx, trx, kitchen, { template: 'listing_approved' });
    await touchCatalogue(trx);
    return true;
  });

export const reject = (
  ctx: Context,
  decision: Required<Decision>,
  revisionId: string,
): Promise<void> =>
  decide(ctx, decision, 'rejected', async (trx, kitchen) => {
    await settleRevision(trx, kitchen.id, revisionId, {
      status: 'rejected',
      reviewNote: decision.note,
    });
    await tellCook(ctx, trx, kitchen, { template: 'listing_rejected' });
    return true;
  });

async function closeReports(trx: Trx, { id }: Kitchen): Promise<boolean> {
  const { numDeletedRows } = await trx
    .deleteFrom('reports')
    .where('kitchenId', '=', id)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export const dismissReports = (ctx: Context, decision: Decision): Promise<void> =>
  decide(ctx, decision, 'reports_dismissed', closeReports);

export const hide = (ctx: Context, decision: Required<Decision>): Promise<void> =>
  decide(ctx, decision, 'hidden', async (trx, kitchen) => {
    if (kitchen.hiddenNote === decision.note) return false;
    if (kitchen.hiddenNote === null) {
      await trx
        .insertInto('hiddenSpells')
        .values({ id: newId(), kitchenId: kitchen.id, from: today(ctx) })
        .execute();
      await tellCook(ctx, trx, kitchen, { template: 'listing_hidden' });
    }
    await updateKitchen(ctx, trx, kitchen.id, { hiddenNote: decision.note });
    await closeReports(trx, kitchen);
    await touchCatalogue(trx);
    return true;
  });

export const unhide = (ctx: Context, decision: Decision): Promise<void> =>
  decide(ctx, decision, 'unhidden', async (trx, { id, hiddenNote }) => {
    if (hiddenNote === null) return false;
    await trx
      .updateTable('hiddenSpells')
      .set({ until: today(ctx) })
      .where('kitchenId', '=', id)
      .where('until', 'is', null)
      .execute();
    await updateKitchen(ctx, trx, id, { hiddenNote: null });
    await touchCatalogue(trx);
    return true;
  });
