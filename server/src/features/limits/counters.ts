import type { ErrorCode } from '@tiffin/core';
import { sql } from 'kysely';
import type { Db, Trx } from '../../db/database';
import { prepared, preparedWrite } from '../../db/prepared';
import type { Tables } from '../../db/tables';
import { Refusal } from '../../refusal';
import type { Policy } from './policies';

export interface Attempt {
  key: string;
  turn: number;
}

const keyOf = (policy: Policy, subject: string): string => `${policy.name}:${subject}`;

const latest = (db: Db, key: string) =>
  db
    .selectFrom('attempts')
    .select(['turn', 'at'])
    .where('key', '=', key)
    .orderBy('turn', 'desc')
    .limit(sql.lit(1));
const lastTurn = prepared((db, { key }: { key: string }) => latest(db, key));
const earlierCounted = prepared((db, { key, skip }: { key: string; skip: number }) =>
  latest(db, key).where('counted', '=', 1).offset(skip),
);
const takeTurn = preparedWrite((db, row: Tables['attempts']) =>
  db
    .insertInto('attempts')
    .values(row)
    .onConflict((conflict) => conflict.doNothing()),
);

/** The time of the `nth` most recent attempt that counts. */
async function timeOf(db: Db, key: string, nth: number): Promise<number> {
  const [row] = await earlierCounted(db, { key, skip: nth - 1 });
  return row?.at ?? -Infinity;
}

async function opensAt(db: Db, policy: Policy, key: string): Promise<number> {
  let opens = -Infinity;
  for (const { max, ms } of policy.windows) {
    const oldest = await timeOf(db, key, max);
    const newest = policy.locksOut ? await timeOf(db, key, 1) : oldest;
    opens = Math.max(opens, (newest - oldest < ms ? newest : oldest) + ms);
  }
  return opens;
}

/**
 * Counts one attempt if the policy has room, or says how long to wait.
 * Exact across processes: each attempt takes the next turn, and the primary key gives a turn to
 * one caller only, so whoever loses it looks again.
 */
async function count(
  trx: Trx,
  policy: Policy,
  subject: string,
  now: number,
): Promise<Attempt | { waitMs: number }> {
  const key = keyOf(policy, subject);
  const keptMs = Math.max(...policy.windows.map(({ ms }) => ms)) * (policy.locksOut ? 2 : 1);
  for (;;) {
    const [last] = await lastTurn(trx, { key });
    const waitMs = last ? (await opensAt(trx, policy, key)) - now : 0;
    if (waitMs > 0) return { waitMs };
    const attempt = { key, turn: (last?.turn ?? 0) + 1 };
    if (await takeTurn(trx, { at: now, counted: 1, expiresAt: now + keptMs, ...attempt }))
      return attempt;
  }
}

export const tryCount = async (...attempt: Parameters<typeof count>): Promise<boolean> =>
  'turn' in (await count(...attempt));

export async function countOrRefuse(
  trx: Trx,
  policy: Policy,
  subject: string,
  now: number,
  code: ErrorCode,
): Promise<Attempt> {
  const outcome = await count(trx, policy, subject, now);
  if ('waitMs' in outcome) throw new Refusal(code, { retryAfterMs: outcome.waitMs });
  return outcome;
}

/** Takes back one attempt. Its row stays, so that its turn is never given out again. */
export async function uncount(trx: Trx, { key, turn }: Attempt): Promise<void> {
  await trx
    .updateTable('attempts')
    .set({ counted: 0 })
    .where('key', '=', key)
    .where('turn', '=', turn)
    .execute();
}

export async function resetCount(trx: Trx, policy: Policy, subject: string): Promise<void> {
  await trx
    .updateTable('attempts')
    .set({ counted: 0 })
    .where('key', '=', keyOf(policy, subject))
    .execute();
}

/** How many more attempts the policy's tightest window allows now. */
export async function remaining(
  db: Db,
  policy: Policy,
  subject: string,
  now: number,
): Promise<number> {
  const attempts = await db
    .selectFrom('attempts')
    .select('at')
    .where('key', '=', keyOf(policy, subject))
    .where('counted', '=', 1)
    .execute();
  return Math.max(
    0,
    Math.min(
      ...policy.windows.map(
        ({ max, ms }) => max - attempts.filter(({ at }) => at > now - ms).length,
      ),
    ),
  );
}
