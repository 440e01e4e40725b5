import { addDays } from '@tiffin/core';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { httpClient } from '../http';
import type { Stage } from './stage';

/** Clients that write without pause, and retry as the app does: with the same idempotency key. */
export async function startWriteLoad({ city, servers, db }: Stage) {
  const kitchens = [await city.listedKitchen(), await city.listedKitchen()];
  const diners = await Promise.all(Array.from({ length: 6 }, () => city.signIn()));
  const ownerTokens = await Promise.all(kitchens.map((kitchen) => kitchen.token()));
  const acknowledged = {
    requests: new Map(),
    skips: new Set(),
    kitchens: new Set(kitchens.map(({ id }) => id)),
    writes: 0,
    retries: 0,
  };
  let [running, turn] = [true, 0];

  async function write(token, endpoint, body = {}) {
    const headers = { 'idempotency-key': randomUUID() };
    for (let tries = 0; tries < 5000; tries += 1) {
      const { url } = servers[(turn += 1) % servers.length];
      const answer = await httpClient(url, token)
        .call(endpoint, body, headers)
        .catch(() => undefined);
      if (answer && answer.status !== 503) {
        // A move whose first reply was lost has already happened.
        assert.ok(
          answer.status < 300 || (tries > 0 && /^not_(pending|running)$/.test(answer.body.code)),
          `${endpoint}: ${JSON.stringify(answer.body)}`,
        );
        acknowledged.writes += 1;
        acknowledged.retries += Math.min(tries, 1);
        return answer.body;
      }
      await pause(20);
    }
    throw new Error(`${endpoint} never got through`);
  }

  async function client(diner, index) {
    const [kitchen, owner] = [kitchens[index % 2], ownerTokens[index % 2]];
    for (let round = index; running; round += 1) {
      const day = addDays(city.clock.today(), 5);
      const { id } = await write(
        diner.token,
        'POST /requests',
        city.requestBody(kitchen, { startDate: day }),
      );
      if (round % 2) await write(diner.token, `POST /requests/${id}/cancel`);
      else {
        await write(owner, `POST /requests/${id}/decision`, { decision: 'accept' });
        await write(diner.token, `PUT /requests/${id}/skips`, {
          from: day,
          to: addDays(day, 2),
          skipped: true,
        });
        await write(diner.token, `POST /requests/${id}/end`, { lastDay: addDays(day, -1) });
        acknowledged.skips.add(id);
      }
      acknowledged.requests.set(id, round % 2 ? 'cancelled' : 'ended');
      if (round % 5 !== 0) continue;
      const regular = await write(owner, `POST /kitchens/${kitchen.id}/regulars`, {
        name: randomUUID(),
        areaId: kitchen.listing.areaIds[0],
        meals: ['lunch'],
      });
      acknowledged.requests.set(regular.id, 'accepted');
      acknowledged.kitchens.add((await write(undefined, 'POST /kitchens', city.listing())).id);
    }
  }
  const clients = Promise.allSettled(diners.map(client));

  /** Stops, and checks that the database holds what was acknowledged, whole, and nothing else. */
  async function finish(besides = { requests: [], kitchens: [] }) {
    running = false;
    for (const [id, status] of besides.requests) acknowledged.requests.set(id, status);
    for (const id of besides.kitchens) acknowledged.kitchens.add(id);
    for (const result of await clients) if (result.status === 'rejected') throw result.reason;
    const all = (table) => db.selectFrom(table).selectAll().execute();
    const requests = await all('requests');
    assert.deepEqual(
      new Map(requests.map(({ id, status }) => [id, status])),
      acknowledged.requests,
    );
    assert.deepEqual(new Set((await all('kitchens')).map(({ id }) => id)), acknowledged.kitchens);
    assert.equal((await all('skips')).length, 3 * acknowledged.skips.size);
    assert.equal((await all('revisionAreas')).length, acknowledged.kitchens.size);
    assert.equal(
      (await all('demand')).reduce((sum, row) => sum + row.requests, 0),
      requests.filter(({ userId }) => userId).length,
    );
    return `${acknowledged.writes} writes acknowledged, ${acknowledged.retries} of them after a retry`;
  }

  return { finish, writes: () => acknowledged.writes };
}
