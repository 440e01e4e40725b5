import { today, type Context } from '../../context';
import type { Trx } from '../../db/database';
import { prepared } from '../../db/prepared';
import { endOfTurn } from '../../end-of-turn';
import { stateFor } from '../../state-for';

/** Call in every transaction that changes what the public sees. */
export async function touchCatalogue(trx: Trx): Promise<void> {
  await trx
    .updateTable('service')
    .set((eb) => ({ catalogueVersion: eb('catalogueVersion', '+', 1) }))
    .execute();
}

const readVersion = prepared((db) => db.selectFrom('service').select('catalogueVersion'));

const waiting = stateFor((): { read?: Promise<string> } => ({}));

/**
 * Names the catalogue as it is today. Calls in one turn of the event loop share one read, which
 * starts after all of them arrived, so each sees every commit before it, from any process.
 */
export function catalogueEdition(ctx: Context): Promise<string> {
  const turn = waiting(ctx);
  return (turn.read ??= endOfTurn().then(async () => {
    turn.read = undefined;
    const [service] = await readVersion(ctx.db, {});
    return `${today(ctx)}/${String(service?.catalogueVersion)}`;
  }));
}
