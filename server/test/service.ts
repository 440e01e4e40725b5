import { dateAt } from '@tiffin/core';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pino } from 'pino';
import { buildApp } from '../src/app';
import { openContext } from '../src/open-context';
import { readSettings } from '../src/settings';
import { unseal } from '../src/sms/outbox';
import { httpClient } from './http';
import postgres from './postgres.cjs';

/** Monday 11 January 2027, 08:00 in India: before lunch's cut-off and after breakfast's. */
const monday = '2027-01-11T08:00';

const inIndia = (time: string) => Date.parse(`${time}+05:30`);

function stoppedClock(start: string) {
  let now = inIndia(start);
  return {
    now: () => now,
    today: () => dateAt(now),
    /** Takes a time in India, such as `2027-01-12T09:01`. */
    set: (time: string) => void (now = inIndia(time)),
    advance: (ms: number) => void (now += ms),
  };
}

/** Settings for a new data folder and, in jest's `postgres` project, a new database. */
export const freshStorage = async () => ({
  TIFFIN_DATA_DIR: mkdtempSync(join(tmpdir(), 'tiffin-test-')),
  DATABASE_URL: globalThis.onPostgres
    ? await postgres.createDatabase(process.env.TEST_CLUSTER_URL)
    : undefined,
});

/** The real server on a database of its own, with a clock that moves only when told. */
export async function startService({
  mode = 'production' as 'production' | 'demo',
  env = {} as Record<string, string>,
  at = monday,
} = {}) {
  const storage = await freshStorage();
  const settings = readSettings(mode, {
    ...storage,
    TIFFIN_WRITES_PER_MINUTE: '100000',
    ...env,
  });
  const clock = stoppedClock(at);
  const ctx = await openContext({ settings, now: clock.now, log: pino({ level: 'error' }) });
  const app = await buildApp(ctx);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    url,
    storage,
    ctx,
    clock,
    ...httpClient(url),
    /** What the outbox holds for a phone, oldest first. No worker drains it here. */
    async messagesTo(phone: string) {
      const rows = await ctx.db
        .selectFrom('outbox')
        .selectAll()
        .where('recipient', '=', phone)
        .orderBy('id')
        .execute();
      return rows.map((row) => ({ ...row, vars: unseal(ctx.keys, row.sealedVars) }));
    },
    async stop() {
      app.server.closeAllConnections();
      await app.close();
      await ctx.db.destroy();
      rmSync(storage.TIFFIN_DATA_DIR, { recursive: true, force: true });
    },
  };
}

export type Service = Awaited<ReturnType<typeof startService>>;
