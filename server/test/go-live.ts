import { timeAt } from '@tiffin/core';
import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { cityServedBy, tiffinCommand } from './command';
import { httpClient } from './http';
import { eventually, startProvider } from './provider';
import { freshStorage } from './service';

/** From an empty folder to an accepted request, then a restore. Runs on any build of the command. */
export async function goLive(program?: string[]) {
  const provider = await startProvider();
  const [first, second] = [await freshStorage(), await freshStorage()];
  const [tiffin, restored] = [first, second].map((storage) =>
    tiffinCommand({ ...storage, ...provider.env }, program),
  );
  const backup = join(first.TIFFIN_DATA_DIR, 'by-hand.db');
  const servers = [];
  try {
    await tiffin.setUp();
    servers.push(await tiffin.serve());
    const city = await cityServedBy(servers[0], provider);
    assert.match(await city.ok('GET /'), /<div id="root">/);
    assert.equal(
      (await city.call('POST /auth/verify', { phone: city.newPhone(), code: '123456' })).status,
      401,
    );
    const kitchen = await city.listedKitchen();
    const diner = await city.signIn();
    const request = await city.pendingRequest(diner, kitchen);
    assert.equal((await tiffin.run('backup', backup)).code, 0);
    await kitchen.ok(`POST /requests/${request.id}/decision`, { decision: 'accept' });
    const expected = [
      [kitchen.phone, 'listing_approved'],
      [diner.phone, 'request_accepted'],
    ];
    // The cook's message about a request is held at night.
    if (timeAt(Date.parse(request.createdAt)) > '07:00' && timeAt(Date.now()) < '22:00')
      expected.push([kitchen.phone, 'new_request']);
    for (const [to, template] of expected) {
      await eventually(() =>
        provider.messages().some((sms) => sms.to === to && sms.template === template),
      );
    }
    await eventually(async () => /Last backup: 2/.test((await tiffin.run('status')).output));
    assert.match((await tiffin.run('restore', backup)).output, /running/);
    assert.equal(await servers[0].stop(), 0);
    const secrets = [
      diner.token,
      diner.phone.slice(3),
      kitchen.manageCode,
      ...provider.messages().flatMap(({ vars }) => (vars.code ? `"${vars.code}` : [])),
    ];
    assert.deepEqual(
      secrets.filter((secret) => servers[0].output().includes(secret)),
      [],
    );

    assert.equal((await restored.run('restore', backup)).code, 0);
    servers.push(await restored.serve());
    assert.equal(
      (await httpClient(servers[1].url, diner.token).ok(`GET /requests/${request.id}`)).status,
      'pending',
    );
    await servers[1].ok('POST /kitchens/manage', {
      phone: kitchen.phone,
      code: kitchen.manageCode,
    });
  } finally {
    await Promise.all(servers.map((server) => server.stop()));
    provider.stop();
    for (const { TIFFIN_DATA_DIR } of [first, second])
      rmSync(TIFFIN_DATA_DIR, { recursive: true, force: true });
  }
}
