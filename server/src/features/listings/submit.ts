import {
  defaultCutoffs,
  listingChanges,
  listingSchema,
  matchKey,
  type Language,
  type Listing,
} from '@tiffin/core';
import type { Context } from '../../context';
import { transact, type Trx } from '../../db/database';
import { newId } from '../../db/ids';
import { invalid, parseOrRefuse, Refusal } from '../../refusal';
import { activeAreas } from '../areas/areas';
import { countOrRefuse } from '../limits/counters';
import { claimId } from '../limits/idempotency';
import { policies } from '../limits/policies';
import { newManageCode } from '../manage/manage-codes';
import { updateKitchen, withKitchen, type Kitchen } from './kitchens';
import { insertRevision, versionsOf, withdrawRevision } from './revisions';

/** An area that has been deactivated since the kitchen chose it does not block her edit. */
async function checkAreas(
  trx: Trx,
  listing: Listing,
  alreadyServed: readonly string[] = [],
): Promise<void> {
  const allowed = new Set([...(await activeAreas(trx)).map(({ id }) => id), ...alreadyServed]);
  if (!listing.areaIds.every((id) => allowed.has(id))) throw invalid('areaIds', 'area_unavailable');
}

export async function submitListing(
  ctx: Context,
  listing: Listing,
  { language = 'en', idempotencyKey }: { language?: Language; idempotencyKey?: string } = {},
): Promise<{ id: string; manageCode: string }> {
  const { manageCode, manageCodeHash } = await newManageCode();
  return transact(ctx.db, async (trx) => {
    const { id, replayed } = await claimId(ctx, trx, idempotencyKey, ['listing', listing]);
    if (replayed) {
      // The first code was lost with its reply, and only its hash is kept.
      await updateKitchen(ctx, trx, id, { manageCodeHash });
      return { id, manageCode };
    }
    const now = ctx.now();
    await checkAreas(trx, listing);
    await countOrRefuse(trx, policies.listings, listing.contactPhone, now, 'too_many_listings');
    const newestRevisionId = newId();
    await trx
      .insertInto('kitchens')
      .values({
        id,
        phone: listing.contactPhone,
        nameKey: matchKey(listing.name),
        manageCodeHash,
        newestRevisionId,
        cutoffs: JSON.stringify(defaultCutoffs),
        language,
        createdAt: now,
        updatedAt: now,
      })
      .execute();
    await insertRevision(ctx, trx, { id: newestRevisionId, kitchenId: id }, listing);
    return { id, manageCode };
  });
}

async function returnToLive(ctx: Context, trx: Trx, kitchen: Kitchen): Promise<void> {
  if (kitchen.liveRevisionId === null) throw new Refusal('revision_changed');
  await withdrawRevision(trx, kitchen.newestRevisionId);
  await updateKitchen(ctx, trx, kitchen.id, { newestRevisionId: kitchen.liveRevisionId });
}

export const withdrawEdit = (ctx: Context, kitchenId: string): Promise<void> =>
  withKitchen(ctx, kitchenId, (trx, kitchen) => returnToLive(ctx, trx, kitchen));

export const editListing = (
  ctx: Context,
  kitchenId: string,
  { baseRevisionId, ...edit }: Partial<Listing> & { baseRevisionId?: string },
): Promise<void> =>
  withKitchen(ctx, kitchenId, async (trx, kitchen) => {
    const { newest, live } = await versionsOf(trx, kitchen);
    const listing = parseOrRefuse(listingSchema, { ...newest.listing, ...edit });
    // Before the check of the base, so that a retry after a lost reply succeeds.
    if (listingChanges(newest.listing, listing).length === 0) return;
    if (baseRevisionId !== undefined && baseRevisionId !== newest.id)
      throw new Refusal('revision_changed');
    if (live && listingChanges(live.listing, listing).length === 0)
      return returnToLive(ctx, trx, kitchen);

    await checkAreas(trx, listing, newest.listing.areaIds);
    await countOrRefuse(trx, policies.edits, kitchenId, ctx.now(), 'rate_limited');
    const id = newId();
    await withdrawRevision(trx, newest.id);
    await insertRevision(ctx, trx, { id, kitchenId }, listing);
    await updateKitchen(ctx, trx, kitchenId, {
      newestRevisionId: id,
      nameKey: matchKey((live?.listing ?? listing).name),
    });
  });
