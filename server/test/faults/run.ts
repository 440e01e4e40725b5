// Faults, against the built command: npm run faults [-- --long]
import fc from 'fast-check';
import { sql } from 'kysely';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { after, test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { transact } from '../../src/db/database';
import { generateKeys } from '../../src/keys';
import { httpClient } from '../http';
import { outcome, race } from '../outcomes';
import postgres from '../postgres.cjs';
import { eventually } from '../provider';
import { sendBadRequests } from './bad-requests';
import { setStage, type Stage } from './stage';
import { startWriteLoad } from './write-load';

const long = process.argv.includes('--long');
const cluster = postgres.hasPostgres() ? await postgres.startCluster() : undefined;
after(() => cluster?.remove());
const needsPostgres = { skip: !cluster && 'PostgreSQL is not installed' };

/** While `during` runs its check, writes get 503. Afterwards they work, with no restart. */
async function outage(
  t,
  { city }: Stage,
  during: (check: () => Promise<void>) => Promise<unknown>,
) {
  const write = () => outcome(city.call('POST /areas/suggestions', { name: 'Lake View' }));
  await during(async () => {
    const start = performance.now();
    assert.deepEqual(
      await Promise.all([write(), write(), write()]),
      Array(3).fill('503 unavailable'),
    );
    t.diagnostic(`503 after ${Math.round(performance.now() - start)} ms`);
  });
  await eventually(async () => (await write()) === '201');
}

for (const [engine, on, options] of [
  ['SQLite', undefined, {}],
  ['PostgreSQL', cluster, needsPostgres],
] as const) {
  test(
    `${engine}: SIGKILL under load loses no acknowledged write and repeats none`,
    options,
    async (t) => {
      const stage = await setStage(t, on);
      const load = await startWriteLoad(stage);
      for (const writes of fc.sample(fc.noBias(fc.integer({ min: 5, max: 60 })), {
        seed: 7,
        numRuns: long ? 200 : 5,
      })) {
        const target = load.writes() + writes;
        await eventually(() => load.writes() >= target);
        await stage.servers[0].stop('SIGKILL');
        stage.servers[0] = await stage.tiffin.serve();
      }
      t.diagnostic(await load.finish());
    },
  );

  test(
    `${engine}: a locked database refuses writes, and still serves reads`,
    options,
    async (t) => {
      const stage = await setStage(t, on);
      await outage(t, stage, (check) =>
        transact(stage.db, async (trx) => {
          if (on) await sql`lock table "areaSuggestions" in exclusive mode`.execute(trx);
          await Promise.all([check(), stage.city.reviewer.ok('GET /me')]);
        }),
      );
    },
  );

  test(
    `${engine}: bad requests cause no 500, crash or leak under a memory cap`,
    options,
    async (t) => {
      const stage = await setStage(t, on, { env: { NODE_OPTIONS: '--max-old-space-size=96' } });
      t.diagnostic(JSON.stringify(await sendBadRequests(stage, long ? 100_000 : 2000)));
      await stage.city.ok('GET /health');
    },
  );
}

test(
  'SQLite: a database that cannot grow',
  { skip: process.platform !== 'linux' && 'needs prlimit' },
  async (t) => {
    const stage = await setStage(t, undefined);
    const limitFiles = (bytes) =>
      execFileSync('prlimit', [`--pid=${stage.servers[0].pid}`, `--fsize=${bytes}:`]);
    await outage(t, stage, async (check) => {
      limitFiles(0);
      await check();
      limitFiles('unlimited');
    });
  },
);

test('PostgreSQL: a database that crashes and restarts under load', needsPostgres, async (t) => {
  const stage = await setStage(t, cluster);
  const load = await startWriteLoad(stage);
  await eventually(() => load.writes() > 30);
  await outage(t, stage, async (check) => {
    cluster.crash();
    await check().finally(cluster.start);
  });
  t.diagnostic(await load.finish());
});

test('a provider that is down, slow or talks nonsense blocks no call and loses no message', async (t) => {
  const { city, provider } = await setStage(t, undefined);
  const slow = () => new Promise(() => undefined);
  const faults = new Map(
    [() => [], () => [502, '\0<html>'], ...(long ? [slow] : [])].map((fault) => [
      city.newPhone(),
      fault,
    ]),
  );
  const delivered = new Set();
  provider.answer = ({ body }) => {
    const { to } = JSON.parse(body);
    const fault = faults.get(to);
    if (!faults.delete(to)) delivered.add(to);
    return fault?.() ?? [200];
  };
  const phones = [...faults.keys()];
  for (const phone of phones) await city.ok('POST /auth/start', { phone });
  await eventually(() => phones.every((phone) => delivered.has(phone)));
});

test(
  'PostgreSQL: three processes act as one, also while one is killed',
  needsPostgres,
  async (t) => {
    const stage = await setStage(t, cluster, { processes: 3 });
    const { city, servers, provider, tiffin } = stage;
    const on = (index, token = undefined) => httpClient(servers[index % 3].url, token);
    const load = await startWriteLoad(stage);
    await eventually(() => load.writes() > 50);
    await servers[2].stop('SIGKILL');

    const kitchen = await city.submittedKitchen();
    assert.equal(await outcome(on(1).call(`GET /kitchens/${kitchen.id}`)), '404 not_found');
    const isListed = async () =>
      (await on(1).ok('GET /kitchens')).kitchens.some(({ id }) => id === kitchen.id);
    assert.equal(await isListed(), false);
    await kitchen.approve();
    assert.equal(await isListed(), true);
    servers[2] = await tiffin.serve();

    const diner = await city.signIn();
    assert.deepEqual(
      await race(21, (index) =>
        on(index, diner.token).call('POST /requests', city.requestBody(kitchen)),
      ),
      { 201: 1, '409 duplicate_request': 20 },
    );
    const [{ id }] = (await diner.ok('GET /requests')).requests;
    const owner = await kitchen.token();
    assert.deepEqual(
      await race(9, (index) =>
        on(index, owner).call(`POST /requests/${id}/decision`, { decision: 'accept' }),
      ),
      { 200: 1, '409 not_pending': 8 },
    );
    assert.equal((await on(2, diner.token).ok(`GET /requests/${id}`)).status, 'accepted');
    assert.deepEqual(
      await race(21, (index) =>
        on(index).call('POST /kitchens/manage', { phone: kitchen.phone, code: 'AAAAAAAA' }),
      ),
      { '401 wrong_manage_code': 5, '429 too_many_attempts': 16 },
    );

    const accepted = () =>
      provider
        .messages()
        .filter(({ to, template }) => to === diner.phone && template === 'request_accepted');
    await eventually(() => accepted().length > 0);
    t.diagnostic(await load.finish({ requests: [[id, 'accepted']], kitchens: [kitchen.id] }));
    assert.equal(accepted().length, 1);
    await assert.rejects(
      tiffin.serve(['serve'], { TIFFIN_KEYS: JSON.stringify(generateKeys()) }),
      /other keys/,
    );
  },
);

test(
  'a flood of manage-code guesses slows browsing by less than half',
  { skip: !long && 'timed, so in the long form only' },
  async (t) => {
    const { city } = await setStage(t, undefined);
    await city.listedKitchen();
    async function forSeconds(clients, call) {
      let [count, running] = [0, true];
      const loops = Array.from({ length: clients }, async () => {
        for (; running; count += 1) await call();
      });
      await pause(4000);
      running = false;
      await Promise.all(loops);
      return count;
    }
    const browse = () => forSeconds(8, () => city.ok('GET /kitchens'));
    await browse();
    const calm = await browse();
    const [flooded] = await Promise.all([
      browse(),
      forSeconds(64, () =>
        city.call('POST /kitchens/manage', { phone: city.newPhone(), code: 'AAAAAAAA' }),
      ),
    ]);
    t.diagnostic(`browsing keeps ${(flooded / calm).toFixed(2)} of its speed`);
    assert.ok(flooded > calm / 2);
  },
);
