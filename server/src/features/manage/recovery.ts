import { minuteMs } from '@tiffin/core';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { notFound } from '../../refusal';
import { sendCode, withCode, type CodeOrder } from '../auth/sms-codes';
import { ownApp, signToken } from '../auth/tokens';
import { touchCatalogue } from '../catalogue/version';
import { forgetClaims } from '../limits/idempotency';
import { findKitchen, updateKitchen, withKitchen } from '../listings/kitchens';
import { newManageCode } from './manage-codes';
import { signOutOwners, startOwnerSession, type OwnerSession } from './owner-sessions';

const purpose = 'kitchen_code';

const kitchensOn = (db: Db, phone: string): Promise<{ id: string; name: string }[]> =>
  db
    .selectFrom('kitchens')
    .innerJoin('revisions', 'revisions.id', 'kitchens.newestRevisionId')
    .select(['kitchens.id', 'name'])
    .where('phone', '=', phone)
    .where('removedAt', 'is', null)
    .orderBy('kitchens.id')
    .execute();

export async function sendKitchenCode(
  ctx: Context,
  order: Omit<CodeOrder, 'purpose'>,
): Promise<void> {
  await sendCode(ctx, {
    ...order,
    purpose,
    wanted: (await kitchensOn(ctx.db, order.phone)).length > 0,
  });
}

/** Marks no kitchen as verified yet: the number's holder may not be the one who listed it. */
export const provePhone = (
  ctx: Context,
  phone: string,
  code: string,
): Promise<{ token: string; kitchens: { id: string; name: string }[] }> =>
  withCode(ctx, { purpose, phone }, code, async (trx) => ({
    token: signToken(ctx, { type: 'phone', aud: ownApp, sub: phone }, ctx.now() + 10 * minuteMs),
    kitchens: await kitchensOn(trx, phone),
  }));

export async function replaceManageCode(
  ctx: Context,
  kitchenId: string,
  phone: string,
  remember: boolean,
): Promise<OwnerSession & { manageCode: string }> {
  const { manageCode, manageCodeHash } = await newManageCode();
  return withKitchen(ctx, kitchenId, async (trx, kitchen) => {
    if (kitchen.phone !== phone) throw notFound();
    await updateKitchen(ctx, trx, kitchenId, { manageCodeHash, verifiedPhone: phone });
    await signOutOwners(trx, kitchenId);
    // A replayed listing would hand whoever submitted it a fresh code.
    await forgetClaims(trx, kitchenId);
    await touchCatalogue(trx);
    return { manageCode, ...(await startOwnerSession(ctx, trx, kitchenId, remember)) };
  });
}

export async function verifyKitchenPhone(
  ctx: Context,
  kitchenId: string,
  code: string,
): Promise<void> {
  const { phone } = await findKitchen(ctx.db, kitchenId);
  await withCode(ctx, { purpose, phone }, code, async (trx) => {
    await updateKitchen(ctx, trx, kitchenId, { verifiedPhone: phone });
    await touchCatalogue(trx);
  });
}
