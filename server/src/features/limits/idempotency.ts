import { hourMs } from '@tiffin/core';
import type { Context } from '../../context';
import type { Trx } from '../../db/database';
import { newId } from '../../db/ids';
import { preparedWrite } from '../../db/prepared';
import { keyedHash } from '../../keys';

const claim = preparedWrite(
  (
    db,
    { hash, now, ...row }: { hash: string; now: number; createdId: string; expiresAt: number },
  ) =>
    db
      .insertInto('idempotencyKeys')
      .values({ hash, ...row })
      .onConflict((conflict) =>
        conflict.column('hash').doUpdateSet(row).where('idempotencyKeys.expiresAt', '<=', now),
      ),
);

/**
 * The id for a new row, or the id that the same call got within the hour. `call` is the action,
 * its caller and its body. The claim rolls back with its transaction, so only successes are kept.
 */
export async function claimId(
  ctx: Context,
  trx: Trx,
  key: string | undefined,
  call: unknown[],
): Promise<{ id: string; replayed: boolean }> {
  const id = newId();
  if (!key) return { id, replayed: false };
  const hash = keyedHash(ctx.keys, 'idempotency', key, JSON.stringify(call)).toString('base64url');
  const claimed = await claim(trx, {
    hash,
    now: ctx.now(),
    createdId: id,
    expiresAt: ctx.now() + hourMs,
  });
  if (claimed) return { id, replayed: false };
  const earlier = await trx
    .selectFrom('idempotencyKeys')
    .select('createdId')
    .where('hash', '=', hash)
    .executeTakeFirstOrThrow();
  return { id: earlier.createdId, replayed: true };
}

export async function forgetClaims(trx: Trx, createdId: string): Promise<void> {
  await trx.deleteFrom('idempotencyKeys').where('createdId', '=', createdId).execute();
}
