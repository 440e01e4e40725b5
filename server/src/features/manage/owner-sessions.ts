import { dayMs, minuteMs } from '@tiffin/core';
import type { Context } from '../../context';
import { transact, type Trx } from '../../db/database';
import { newId } from '../../db/ids';
import type { Owner } from '../../http/route';
import { Refusal } from '../../refusal';
import { ownApp, signToken } from '../auth/tokens';
import { countOrRefuse, uncount } from '../limits/counters';
import { policies } from '../limits/policies';
import { withKitchen } from '../listings/kitchens';
import { matchManageCode } from './manage-codes';

const lifetimes = { manage: 30 * minuteMs, device: 90 * dayMs };

export const ownerToken = (
  ctx: Context,
  type: keyof typeof lifetimes,
  { kitchenId, sessionId }: Omit<Owner, 'kind'>,
): string =>
  signToken(
    ctx,
    { type, aud: ownApp, sub: kitchenId, sid: sessionId },
    ctx.now() + lifetimes[type],
  );

export interface OwnerSession {
  kitchenId: string;
  token: string;
  deviceToken: string | null;
}

export async function startOwnerSession(
  ctx: Context,
  trx: Trx,
  kitchenId: string,
  remember: boolean,
): Promise<OwnerSession> {
  const owner = { kitchenId, sessionId: newId() };
  await trx
    .insertInto('ownerSessions')
    .values({
      id: owner.sessionId,
      kitchenId,
      expiresAt: ctx.now() + lifetimes[remember ? 'device' : 'manage'],
    })
    .execute();
  return {
    kitchenId,
    token: ownerToken(ctx, 'manage', owner),
    deviceToken: remember ? ownerToken(ctx, 'device', owner) : null,
  };
}

export async function openKitchen(
  ctx: Context,
  { phone, code, remember }: { phone: string; code: string; remember: boolean },
): Promise<OwnerSession> {
  // Counted in its own transaction before the slow hash, so simultaneous guesses cannot slip by.
  const attempt = await transact(ctx.db, (trx) =>
    countOrRefuse(trx, policies.wrongManageCodes, phone, ctx.now(), 'too_many_attempts'),
  );
  const kitchens = await ctx.db
    .selectFrom('kitchens')
    .select(['id', 'manageCodeHash'])
    .where('phone', '=', phone)
    .where('removedAt', 'is', null)
    .execute();
  const match = await matchManageCode(kitchens, code).catch(async (error: unknown) => {
    // Too busy to compare, which is no wrong try.
    await transact(ctx.db, (trx) => uncount(trx, attempt));
    throw error;
  });
  if (!match) throw new Refusal('wrong_manage_code');
  return withKitchen(ctx, match.id, async (trx, kitchen) => {
    // The code may have been replaced while it was being hashed.
    if (kitchen.manageCodeHash !== match.manageCodeHash) throw new Refusal('wrong_manage_code');
    await uncount(trx, attempt);
    return startOwnerSession(ctx, trx, match.id, remember);
  });
}

export async function closeOwnerSession(ctx: Context, sessionId: string): Promise<void> {
  await transact(ctx.db, (trx) =>
    trx.deleteFrom('ownerSessions').where('id', '=', sessionId).execute(),
  );
}

export async function signOutOwners(trx: Trx, kitchenId: string): Promise<void> {
  await trx.deleteFrom('ownerSessions').where('kitchenId', '=', kitchenId).execute();
}
