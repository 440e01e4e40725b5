import type { Cutoffs, Language } from '@tiffin/core';
import type { Context } from '../../context';
import { toFlag } from '../../db/tables';
import { notFound } from '../../refusal';
import { isListed } from '../catalogue/listed';
import { touchCatalogue } from '../catalogue/version';
import { forgetClaims } from '../limits/idempotency';
import { signOutOwners } from '../manage/owner-sessions';
import { closeKitchensRequests } from '../requests/close-all';
import { cutoffsOf, updateKitchen, withKitchen } from './kitchens';
import { versionsOf, withdrawRevision } from './revisions';
import type { ManagedKitchen } from './wire';

export async function kitchenForOwner(ctx: Context, id: string): Promise<ManagedKitchen> {
  const kitchen = await ctx.db
    .selectFrom('kitchens')
    .selectAll()
    .select((eb) => eb.parens(isListed(eb)).as('listed'))
    .where('id', '=', id)
    .where('removedAt', 'is', null)
    .executeTakeFirstOrThrow(notFound);
  const { newest, live } = await versionsOf(ctx.db, kitchen);
  return {
    id,
    revisionId: newest.id,
    // Withdrawn only if an edit replaced it between the two reads, and that edit is pending.
    status: newest.status === 'withdrawn' ? 'pending' : newest.status,
    reviewNote: newest.reviewNote,
    listing: newest.listing,
    live: live?.listing ?? null,
    listed: Boolean(kitchen.listed),
    hiddenNote: kitchen.hiddenNote,
    paused: kitchen.paused === 1,
    full: kitchen.full === 1,
    cutoffs: cutoffsOf(kitchen),
    phone: kitchen.phone,
    phoneVerified: kitchen.verifiedPhone === kitchen.phone,
  };
}

/** These apply at once, without review, so none of them is free text. */
export const changeSettings = (
  ctx: Context,
  id: string,
  settings: { paused?: boolean; full?: boolean; cutoffs?: Cutoffs; language?: Language },
): Promise<void> =>
  withKitchen(ctx, id, async (trx, kitchen) => {
    const { language, ...visible } = settings;
    await updateKitchen(ctx, trx, id, {
      language,
      paused: toFlag(visible.paused ?? kitchen.paused === 1),
      full: toFlag(visible.full ?? kitchen.full === 1),
      cutoffs: visible.cutoffs && JSON.stringify(visible.cutoffs),
    });
    if (Object.keys(visible).length > 0) await touchCatalogue(trx);
  });

export const removeKitchen = (ctx: Context, id: string): Promise<void> =>
  withKitchen(ctx, id, async (trx, kitchen) => {
    await closeKitchensRequests(ctx, trx, kitchen);
    await withdrawRevision(trx, kitchen.newestRevisionId);
    await signOutOwners(trx, id);
    await forgetClaims(trx, id);
    await trx.deleteFrom('reports').where('kitchenId', '=', id).execute();
    await updateKitchen(ctx, trx, id, { removedAt: ctx.now() });
    await touchCatalogue(trx);
  });
