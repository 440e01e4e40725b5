import { dayMs, hourMs, minuteMs } from '@tiffin/core';
import { createSigner } from 'fast-jwt';
import { httpClient } from '../../../test/http';
import { newCity, newKitchen, outcome, race } from '../../../test/jest';
import { generateKeys, publicHalf } from '../../keys';
import { setReviewer } from './users';

const phone = '+919876500001';
const start = (city, to = phone) => outcome(city.call('POST /auth/start', { phone: to }));
const verify = (city, code) => city.call('POST /auth/verify', { phone, code });

test('a code works once, for five minutes, and as typed', async () => {
  const city = await newCity();
  await start(city, '098765-00001');
  const code = await city.lastCode(phone);
  expect((await verify(city, `${code.slice(0, 3)} ${code.slice(3)}`)).body.user).toMatchObject({
    phone,
    isReviewer: false,
  });
  expect(await outcome(verify(city, code))).toBe('401 wrong_code');
  await start(city);
  city.clock.advance(5 * minuteMs);
  expect(await outcome(verify(city, await city.lastCode(phone)))).toBe('401 wrong_code');
});

test('a live code is not readable in the database', async () => {
  const city = await newCity();
  await start(city);
  const rows = await Promise.all(
    ['codes', 'outbox'].map((table) => city.ctx.db.selectFrom(table).selectAll().execute()),
  );
  expect(JSON.stringify(rows)).not.toMatch(new RegExp(`\\b${await city.lastCode(phone)}\\b`));
});

test('123456 works in the demo alone, where a phone keeps its id', async () => {
  expect(await outcome(verify(await newCity(), '123456'))).toBe('401 wrong_code');
  const [one, two] = [await newCity({ mode: 'demo' }), await newCity({ mode: 'demo' })];
  const { id } = (await verify(one, '123456')).body.user;
  expect((await verify(two, '123456')).body.user.id).toBe(id);
  expect(one.reviewer.id).not.toBe(id);
});

test('a second start within a minute sends nothing, and the earlier code outlives a resend', async () => {
  const city = await newCity();
  expect(await race(5, () => city.call('POST /auth/start', { phone }))).toEqual({ 200: 5 });
  const first = await city.lastCode(phone);
  expect(await city.messagesTo(phone)).toHaveLength(1);
  city.clock.advance(minuteMs);
  await start(city);
  expect(await city.messagesTo(phone)).toHaveLength(2);
  expect(await outcome(verify(city, first))).toBe('200');
});

test('of twenty simultaneous wrong codes five are evaluated, and a resend resets nothing', async () => {
  const city = await newCity();
  expect(await race(20, () => verify(city, '123456'))).toEqual({
    '401 wrong_code': 5,
    '429 too_many_attempts': 15,
  });
  await start(city);
  const blocked = await verify(city, await city.lastCode(phone));
  expect([blocked.body.message, blocked.headers.get('retry-after')]).toEqual([
    'Try again later.',
    '3600',
  ]);
  for (let hour = 1; hour < 4; hour += 1) {
    city.clock.advance(hourMs);
    expect(await race(5, () => verify(city, '123456'))).toEqual({ '401 wrong_code': 5 });
  }
  city.clock.advance(hourMs);
  expect(await outcome(verify(city, '123456'))).toBe('429 too_many_attempts');
});

test('a phone gets 5 codes an hour and 10 a day', async () => {
  const city = await newCity();
  const sent = [];
  for (let hour = 0; hour < 3; hour += 1) {
    for (let turn = 0; turn < 6; turn += 1) {
      await start(city);
      city.clock.advance(minuteMs);
    }
    sent.push((await city.messagesTo(phone)).length);
    city.clock.advance(hourMs);
  }
  expect(sent).toEqual([5, 10, 10]);
});

test('part of the budget is kept for known phones, and the answers do not show it', async () => {
  const city = await newCity({ env: { TIFFIN_CODES_PER_DAY: '10' } });
  for (let count = 0; count < 6; count += 1) await start(city, city.newPhone());
  expect([await start(city), await start(city, city.reviewer.phone)]).toEqual(['200', '200']);
  expect([
    (await city.messagesTo(phone)).length,
    (await city.messagesTo(city.reviewer.phone)).length,
  ]).toEqual([0, 2]);
});

test("one network address cannot spend the day's codes", async () => {
  const city = await newCity({
    env: { TIFFIN_CODES_PER_DAY: '300', TIFFIN_TRUST_PROXY: '127.0.0.1' },
  });
  const from = (address) =>
    city.call('POST /auth/start', { phone: city.newPhone() }, { 'x-forwarded-for': address });
  for (let count = 0; count < 100; count += 1) expect(await outcome(from('192.0.2.1'))).toBe('200');
  expect([await outcome(from('192.0.2.1')), await outcome(from('192.0.2.2'))]).toEqual([
    '429 too_many_attempts',
    '200',
  ]);
});

test('sign-out, a revoked flag and 90 days each act at once', async () => {
  const city = await newCity();
  const diner = await city.signIn();
  await diner.ok('POST /auth/logout');
  expect(await outcome(diner.call('GET /me'))).toBe('401 unauthenticated');
  await setReviewer(city.ctx, city.reviewer.phone, false);
  expect(await outcome(city.reviewer.call('GET /review/queue'))).toBe('403 not_reviewer');
  city.clock.advance(90 * dayMs - 1000);
  expect(await outcome(city.reviewer.call('GET /me'))).toBe('200');
  city.clock.advance(1000);
  expect(await outcome(city.reviewer.call('GET /me'))).toBe('401 unauthenticated');
});

test('a token with another key, algorithm, issuer, audience or type opens nothing', async () => {
  const city = await newCity();
  const claims = JSON.parse(Buffer.from(city.reviewer.token.split('.')[1], 'base64url').toString());
  const signed = (changes, key = city.ctx.keys.signingKey, algorithm = 'ES256') =>
    createSigner({ key, algorithm })({ ...claims, ...changes });
  const status = async (token) => (await httpClient(city.url, token).call('GET /me')).status;
  expect(await status(signed({}))).toBe(200);
  const forged = [
    signed({}, generateKeys().signingKey),
    signed({}, publicHalf(city.ctx.keys).pem.replaceAll('-', ''), 'HS256'),
    signed({}, '', 'none'),
    signed({ iss: 'other' }),
    signed({ aud: 'other' }),
    signed({ type: 'manage' }),
  ];
  expect(await Promise.all(forged.map(status))).toEqual(forged.map(() => 401));
});

test('deleting an account erases the diner, and tells the cook that a customer left', async () => {
  const { city, kitchen, diner } = await newKitchen();
  const plan = await city.acceptedPlan(diner, kitchen, { name: 'Sample diner' });
  await diner.ok(`PUT /requests/${plan.id}/skips`, {
    from: '2027-01-14',
    to: '2027-01-15',
    skipped: true,
  });
  await diner.ok(`POST /kitchens/${kitchen.id}/reports`, { reason: 'other' });
  await city.ok('POST /auth/start', { phone: diner.phone });
  await diner.ok('DELETE /me');

  expect(await outcome(diner.call('GET /me'))).toBe('401 unauthenticated');
  const tables = (await city.ctx.db.introspection.getTables()).filter(
    ({ name }) => name !== 'attempts',
  );
  const left = JSON.stringify(
    await Promise.all(tables.map(({ name }) => city.ctx.db.selectFrom(name).selectAll().execute())),
  );
  for (const trace of [diner.id, diner.phone, plan.id, 'Sample diner', 'Sample PG'])
    expect(left).not.toContain(trace);
  const sheet = await kitchen.ok(`GET /kitchens/${kitchen.id}/sheet?date=2027-01-12`);
  expect([sheet.meals[1].count, sheet.departures]).toMatchObject([
    0,
    [{ areaName: 'College Road', meals: ['lunch'] }],
  ]);
});
