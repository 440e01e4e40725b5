import { dayMs, minuteMs } from '@tiffin/core';
import type { Context } from '../context';
import { remaining } from '../features/limits/counters';
import { budgets, everyone } from '../features/limits/policies';
import { dailyBackups } from './backup-names';

export interface Finding {
  ok: boolean;
  text: string;
}

async function messageFindings({ db, now }: Context): Promise<Finding[]> {
  const rows = await db
    .selectFrom('outbox')
    .select(['status', 'lastError', 'notBefore'])
    .where((eb) => eb('finishedAt', 'is', null).or('finishedAt', '>', now() - dayMs))
    .orderBy('id')
    .execute();
  const queued = rows.filter(({ status }) => status === 'queued');
  const stuck = queued.filter(
    ({ lastError, notBefore }) => lastError !== null || notBefore < now() - minuteMs,
  );
  const lost = rows.filter(({ status }) => status === 'failed' || status === 'expired');
  const cause = (some: typeof rows): string =>
    some.at(-1)?.lastError ? ` (last error: ${some.at(-1)?.lastError ?? ''})` : '';
  return [
    {
      ok: stuck.length === 0,
      text: `Messages waiting: ${queued.length}, of which stuck: ${stuck.length}${cause(stuck)}`,
    },
    {
      ok: lost.length === 0,
      text: `Messages failed or expired in the last day: ${lost.length}${cause(lost)}`,
    },
  ];
}

async function budgetFindings({ db, now, settings }: Context): Promise<Finding[]> {
  const { codes, codesToNewPhones, notices } = budgets(settings);
  return Promise.all(
    Object.entries({ codes, 'codes to new phones': codesToNewPhones, notices }).map(
      async ([name, policy]) => {
        const left = await remaining(db, policy, everyone, now());
        return { ok: left > 0, text: `SMS budget left for ${name}: ${left}` };
      },
    ),
  );
}

async function backupFinding({ db, now, settings }: Context): Promise<Finding> {
  if (settings.databaseUrl) return { ok: true, text: "Last backup: see PostgreSQL's own tools" };
  if (settings.mode === 'demo') return { ok: true, text: 'Last backup: the demo takes none' };
  const last = dailyBackups(settings)[0]?.at;
  // A service with nothing in it yet has missed no backup.
  const first = await db
    .selectFrom('users')
    .select((eb) => eb.fn.min<number | null>('createdAt').as('at'))
    .executeTakeFirst();
  return {
    ok: now() - (last ?? first?.at ?? now()) < 1.5 * dayMs,
    text: `Last backup: ${last === undefined ? 'none yet' : new Date(last).toISOString()}`,
  };
}

/** What can go wrong without anyone noticing. */
export const serviceStatus = async (ctx: Context): Promise<Finding[]> => [
  ...(await messageFindings(ctx)),
  ...(await budgetFindings(ctx)),
  await backupFinding(ctx),
];
