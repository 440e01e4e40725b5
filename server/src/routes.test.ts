import { sql } from 'kysely';
import { httpClient } from '../test/http';
import { newCity, newKitchen, outcome } from '../test/jest';
import { routes } from './routes';

// Who may call what, written apart from the routes so that a new or loosened one fails here.
const allowed = {
  'visitor diner reviewer owner device sister holder': `GET /health, GET /service, GET /.well-known/jwks.json, POST /auth/start, POST /auth/verify,
    GET /areas, POST /areas/suggestions, GET /kitchens, GET /kitchens/:id, POST /kitchens, POST /kitchens/manage,
    POST /kitchens/phone/start, POST /kitchens/phone/verify`,
  'diner reviewer sister': 'GET /me',
  'diner reviewer': `PATCH /me, DELETE /me, POST /auth/logout, POST /auth/exchange, POST /requests, GET /requests, PATCH /requests/:id,
    POST /requests/:id/cancel, POST /requests/:id/change, GET /requests/:id/kitchen, POST /kitchens/:id/reports`,
  'diner reviewer owner':
    'GET /requests/:id, POST /requests/:id/end, PUT /requests/:id/skips, GET /requests/:id/tally, GET /requests/:id/coming',
  owner: `GET /kitchens/:id/manage, PATCH /kitchens/:id, DELETE /kitchens/:id, DELETE /kitchens/:id/edit, PATCH /kitchens/:id/settings,
    POST /kitchens/manage/logout, POST /kitchens/:id/verify-phone, GET /kitchens/:id/requests, POST /requests/:id/decision,
    GET /kitchens/:id/closures, PUT /kitchens/:id/closures, GET /kitchens/:id/sheet, GET /kitchens/:id/sheet.csv,
    POST /kitchens/:id/regulars, POST /kitchens/:id/regulars/import, PUT /regulars/:id, DELETE /regulars/:id`,
  device: 'POST /kitchens/manage/renew',
  holder: 'POST /kitchens/:id/manage-code',
  reviewer: `GET /review/queue, GET /review/kitchens, GET /review/kitchens/:id, POST /review/kitchens/:id/approve, POST /review/kitchens/:id/reject,
    POST /review/kitchens/:id/hide, POST /review/kitchens/:id/unhide, POST /review/kitchens/:id/dismiss-reports, GET /review/log,
    GET /review/overview, GET /review/reports, GET /review/areas, POST /review/areas, PATCH /review/areas/:id, DELETE /review/suggestions/:id`,
};
const rolesFor = new Map(
  Object.entries(allowed).flatMap(([roles, list]) =>
    list.split(/,\s+/).map((endpoint) => [endpoint, roles.split(' ')]),
  ),
);
const endpoints = routes.map(({ method, path }) => `${method} ${path}`);
// These would end the session under test. Their own tests cover who is let in.
const endsSession = ['DELETE /me', 'POST /auth/logout', 'POST /kitchens/manage/logout'];

async function phoneHolder(city, phone) {
  await city.ok('POST /kitchens/phone/start', { phone });
  return (await city.ok('POST /kitchens/phone/verify', { phone, code: await city.lastCode(phone) }))
    .token;
}

test('each role reaches exactly its own routes', async () => {
  expect([...rolesFor.keys()].sort()).toEqual([...endpoints].sort());
  const { city, kitchen, diner } = await newKitchen({}, { env: { TIFFIN_SISTER_APPS: 'rooms' } });
  const tokens = {
    visitor: undefined,
    sister: (await diner.ok('POST /auth/exchange', { app: 'rooms' })).token,
    holder: await phoneHolder(city, kitchen.phone),
    device: kitchen.deviceToken,
    owner: await kitchen.token(),
    diner: diner.token,
    reviewer: city.reviewer.token,
  };
  for (const [role, token] of Object.entries(tokens)) {
    for (const endpoint of endpoints) {
      const isAllowed = rolesFor.get(endpoint).includes(role);
      if (isAllowed && endsSession.includes(endpoint)) continue;
      const { status } = await httpClient(city.url, token).call(endpoint.replace(':id', 'nothing'));
      const refusal = role === 'diner' && endpoint.includes('/review/') ? 403 : 401;
      expect(`${role} ${endpoint} ${[401, 403, 500].includes(status) ? status : 'in'}`).toBe(
        `${role} ${endpoint} ${isAllowed ? 'in' : refusal}`,
      );
    }
  }
});

test("someone else's id is 404 on every private route", async () => {
  const { city, kitchen, diner } = await newKitchen();
  const plan = await city.acceptedPlan(diner, kitchen);
  const details = { name: 'Sample', areaId: plan.areaId, meals: ['lunch'] };
  const regular = await kitchen.ok(`POST /kitchens/${kitchen.id}/regulars`, details);
  const rival = await city.listedKitchen();
  const holder = httpClient(city.url, await phoneHolder(city, rival.phone));
  const strangers = {
    diner: [city.reviewer],
    owner: [rival],
    party: [city.reviewer, rival],
    phoneHolder: [holder],
  };
  const ids = { kitchens: kitchen.id, requests: plan.id, regulars: regular.id };
  const day = plan.startDate;
  const body = {
    ...details,
    addressNotes: '',
    decision: 'accept',
    lastDay: day,
    from: day,
    to: day,
    skipped: true,
    mealsPerDay: 1,
  };

  const guarded = routes.filter(
    ({ path, access }) => path.includes(':id') && access in strangers && !path.endsWith('/reports'),
  );
  expect(guarded.length).toBeGreaterThan(20);
  for (const { method, path, access } of guarded) {
    for (const stranger of strangers[access]) {
      const call = stranger.call(
        `${method} ${path.replace(':id', ids[path.split('/')[1]])}`,
        method === 'GET' ? undefined : body,
      );
      expect(`${method} ${path} ${await outcome(call)}`).toBe(`${method} ${path} 404 not_found`);
    }
  }
});

test.each([
  ['broken JSON', '{"phone":', 'application/json', 400, 'invalid_input'],
  ['a list for an object', '[]', 'application/json', 400, 'invalid_input'],
  ['a poisoned prototype', '{"__proto__":{}}', 'application/json', 400, 'invalid_input'],
  ['a form', 'phone=9800000001', 'application/x-www-form-urlencoded', 400, 'invalid_input'],
  [
    'over 256 KB',
    JSON.stringify({ phone: 'x'.repeat(262_144) }),
    'application/json',
    413,
    'too_large',
  ],
])('refuses %s', async (_kind, body, type, status, code) => {
  const city = await newCity();
  const response = await fetch(`${city.url}/auth/start`, {
    method: 'POST',
    body,
    headers: { 'content-type': type },
  });
  expect([response.status, (await response.json()).code]).toEqual([status, code]);
});

test('private answers are never stored, and public ones are checked by tag', async () => {
  const { city, kitchen, diner } = await newKitchen();
  expect((await diner.call('GET /requests')).headers.get('cache-control')).toBe('no-store');
  const tag = { 'if-none-match': (await city.call('GET /kitchens')).headers.get('etag') };
  expect((await city.call('GET /kitchens', undefined, tag)).status).toBe(304);
  await kitchen.ok(`PATCH /kitchens/${kitchen.id}/settings`, { full: true });
  expect((await city.call('GET /kitchens', undefined, tag)).body.kitchens[0].full).toBe(true);
});

test('writes are limited by address, which only a trusted proxy can name', async () => {
  const write = (city, address) =>
    outcome(city.call('POST /auth/start', {}, { 'x-forwarded-for': address }));
  const direct = await newCity({ env: { TIFFIN_WRITES_PER_MINUTE: '3' } });
  expect([await write(direct, '192.0.2.1'), await write(direct, '192.0.2.2')]).toEqual([
    '400 phone:required',
    '429 rate_limited',
  ]);
  expect(await outcome(direct.call('GET /kitchens'))).toBe('200');
  const proxied = await newCity({
    env: { TIFFIN_WRITES_PER_MINUTE: '3', TIFFIN_TRUST_PROXY: '127.0.0.1' },
  });
  expect([await write(proxied, '192.0.2.1'), await write(proxied, '192.0.2.2')]).toEqual([
    '400 phone:required',
    '400 phone:required',
  ]);
});

test('the OpenAPI document has every route', async () => {
  const { paths } = await (await newCity()).ok('GET /openapi.json');
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(routes.length);
});

test('a fault of our own tells the caller nothing', async () => {
  const city = await newCity();
  city.ctx.log.level = 'silent';
  await sql`drop table "areaSuggestions"`.execute(city.ctx.db);
  const { status, body } = await city.call('POST /areas/suggestions', { name: 'Lake View' });
  expect([status, body]).toEqual([
    500,
    { code: 'internal', message: 'Something went wrong on our side. Try again.' },
  ]);
});
