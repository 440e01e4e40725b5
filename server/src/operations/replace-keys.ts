import type { Context } from '../context';
import { transact, type Db } from '../db/database';
import { fingerprint, generateKeys, readKeys, saveKeys, type Keys } from '../keys';
import { seal, unseal } from '../sms/outbox';

const recordedFingerprint = async (db: Db): Promise<string> =>
  (await db.selectFrom('service').select('keyFingerprint').executeTakeFirstOrThrow())
    .keyFingerprint;

/** Signs everyone out. Manage codes do not depend on the keys, so they keep working. */
export async function replaceKeys(ctx: Context): Promise<Keys> {
  const keys = generateKeys();
  await transact(ctx.db, async (trx) => {
    const keyFingerprint = await recordedFingerprint(trx);
    await trx
      .updateTable('service')
      .set({ keyFingerprint: fingerprint(keys) })
      .execute();
    for (const table of ['sessions', 'ownerSessions', 'codes'] as const)
      await trx.deleteFrom(table).execute();
    // Waiting notices can be sealed again only if the old keys are still here.
    if (keyFingerprint !== fingerprint(ctx.keys)) return;
    for (const { id, sealedVars } of await trx
      .selectFrom('outbox')
      .select(['id', 'sealedVars'])
      .where('status', '=', 'queued')
      .execute()) {
      await trx
        .updateTable('outbox')
        .set({ sealedVars: seal(keys, unseal(ctx.keys, sealedVars)) })
        .where('id', '=', id)
        .execute();
    }
  });
  saveKeys(ctx.settings.dataDir, keys);
  return keys;
}

/** Lets a running server drop a leaked key without a restart. */
export async function followKeys(ctx: Context): Promise<void> {
  const keyFingerprint = await recordedFingerprint(ctx.db);
  if (keyFingerprint === fingerprint(ctx.keys)) return;
  const keys = readKeys(ctx.settings);
  if (keyFingerprint !== fingerprint(keys))
    throw new Error('The keys were replaced. Give this process the new ones.');
  ctx.keys = keys;
}
