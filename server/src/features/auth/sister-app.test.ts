import { dateAt } from '@tiffin/core';
import { once } from 'node:events';
import { createSisterApp } from '../../../../examples/sister-app/sister-app';
import { httpClient } from '../../../test/http';
import { afterTest, newCity, outcome } from '../../../test/jest';

test('a sister app knows the same user by the public key, from its own tokens only', async () => {
  // The example's library checks expiry against the real clock.
  const city = await newCity({
    env: { TIFFIN_SISTER_APPS: 'rooms, rides' },
    at: `${dateAt(Date.now())}T00:00`,
  });
  const sister = createSisterApp({ tiffinUrl: city.url, appId: 'rooms' });
  await once(sister.listen(0, '127.0.0.1'), 'listening');
  afterTest(() => sister.close().closeAllConnections());
  const visit = (token) =>
    httpClient(`http://127.0.0.1:${sister.address().port}`, token).call('GET /');

  const diner = await city.signIn();
  const { id: userId, phone } = diner;
  const exchange = async (app) => (await diner.ok('POST /auth/exchange', { app })).token;
  await city.ok('POST /auth/start', { phone });
  const direct = await city.ok('POST /auth/verify', {
    phone,
    code: await city.lastCode(phone),
    app: 'rooms',
  });
  for (const token of [direct.token, await exchange('rooms')])
    expect((await visit(token)).body).toEqual({ userId, phone });
  for (const token of [diner.token, await exchange('rides')])
    expect((await visit(token)).status).toBe(401);
  expect(await outcome(diner.call('POST /auth/exchange', { app: 'other' }))).toBe(
    '400 app:app_unknown',
  );
  expect((await city.ok('GET /.well-known/jwks.json')).keys[0]).not.toHaveProperty('d');
});
