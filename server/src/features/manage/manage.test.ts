import { dayMs, minuteMs } from '@tiffin/core';
import { httpClient } from '../../../test/http';
import { newCity, newKitchen, outcome, race } from '../../../test/jest';

const open = (city, phone, code) => city.call('POST /kitchens/manage', { phone, code });

test('phone and code pick one kitchen, in any case and with look-alikes', async () => {
  const { city, kitchen } = await newKitchen();
  const second = await city.submittedKitchen({ contactPhone: kitchen.phone });
  const typed = second.manageCode
    .toLowerCase()
    .replaceAll('0', 'o')
    .replaceAll('1', 'l')
    .replace(/^.{4}/, '$& ');
  expect((await open(city, kitchen.phone, typed)).body).toMatchObject({
    kitchenId: second.id,
    deviceToken: null,
  });
});

test('the fifth wrong code blocks for an hour from then, but not a remembered device', async () => {
  const { city, kitchen } = await newKitchen();
  const attempt = (code) => outcome(open(city, kitchen.phone, code));
  for (let tries = 0; tries < 4; tries += 1) await attempt('AAAAAAAA');
  expect(await attempt(kitchen.manageCode)).toBe('200');
  city.clock.advance(50 * minuteMs);
  expect(await attempt('AAAAAAAA')).toBe('401 wrong_manage_code');
  city.clock.advance(59 * minuteMs);
  expect(await attempt(kitchen.manageCode)).toBe('429 too_many_attempts');
  expect(await outcome(kitchen.call(`GET /kitchens/${kitchen.id}/manage`))).toBe('200');
  city.clock.advance(minuteMs);
  expect(await attempt(kitchen.manageCode)).toBe('200');
});

test('of twenty simultaneous guesses five are evaluated, whether or not the phone is known', async () => {
  const { city, kitchen } = await newKitchen();
  for (const phone of [kitchen.phone, city.newPhone()]) {
    expect(await race(20, () => open(city, phone, 'AAAAAAAA'))).toEqual({
      '401 wrong_manage_code': 5,
      '429 too_many_attempts': 15,
    });
  }
});

test('a token lasts 30 minutes, and a device 90 days or until forgotten', async () => {
  const { city, kitchen } = await newKitchen();
  const other = await city.submittedKitchen();
  const renew = ({ deviceToken }) =>
    outcome(httpClient(city.url, deviceToken).call('POST /kitchens/manage/renew'));
  const owner = httpClient(city.url, await kitchen.token());
  city.clock.advance(30 * minuteMs);
  expect(await outcome(owner.call(`GET /kitchens/${kitchen.id}/manage`))).toBe(
    '401 unauthenticated',
  );
  await other.ok('POST /kitchens/manage/logout');
  expect([await renew(kitchen), await renew(other)]).toEqual(['200', '401 unauthenticated']);
  city.clock.advance(90 * dayMs);
  expect(await renew(kitchen)).toBe('401 unauthenticated');
});

test("a number's holder takes over a listing that someone else made with it", async () => {
  const city = await newCity();
  const listing = city.listing();
  const phone = listing.contactPhone;
  const squat = () => city.ok('POST /kitchens', listing, { 'idempotency-key': 'squatter' });
  const { id, manageCode } = await squat();
  const squatter = httpClient(city.url, (await open(city, phone, manageCode)).body.token);

  await city.ok('POST /kitchens/phone/start', { phone });
  const code = await city.lastCode(phone);
  expect(await outcome(city.call('POST /auth/verify', { phone, code }))).toBe('401 wrong_code');
  const proof = await city.ok('POST /kitchens/phone/verify', { phone, code });
  expect(proof.kitchens).toEqual([{ id, name: 'Sample Rasoi' }]);
  const taken = await httpClient(city.url, proof.token).ok(`POST /kitchens/${id}/manage-code`, {});

  expect(
    (await httpClient(city.url, taken.token).ok(`GET /kitchens/${id}/manage`)).phoneVerified,
  ).toBe(true);
  expect(await outcome(squatter.call(`GET /kitchens/${id}/manage`))).toBe('401 unauthenticated');
  expect((await squat()).id).not.toBe(id);
  expect([
    await outcome(open(city, phone, manageCode)),
    await outcome(open(city, phone, taken.manageCode)),
  ]).toEqual(['401 wrong_manage_code', '200']);
});

test('verifying keeps the code, and a phone with no kitchen is sent nothing', async () => {
  const { city, kitchen } = await newKitchen();
  const stranger = city.newPhone();
  for (const phone of [kitchen.phone, stranger])
    expect(await outcome(city.call('POST /kitchens/phone/start', { phone }))).toBe('204');
  expect(await city.messagesTo(stranger)).toEqual([]);
  await kitchen.ok(`POST /kitchens/${kitchen.id}/verify-phone`, {
    code: await city.lastCode(kitchen.phone),
  });
  expect((await city.ok(`GET /kitchens/${kitchen.id}`)).phoneVerified).toBe(true);
  expect(await outcome(open(city, kitchen.phone, kitchen.manageCode))).toBe('200');
});
