import { dayMs, hourMs } from '@tiffin/core';
import { sampleMenu } from '../../../test/city';
import { newCity, newKitchen, outcome, race, templatesTo } from '../../../test/jest';

const names = async (city, query = '') =>
  (await city.ok(`GET /kitchens${query}`)).kitchens.map(({ name }) => name);

test('a listing is read as typed, and is public only once approved', async () => {
  const city = await newCity();
  const kitchen = await city.submittedKitchen({
    name: ' Rasoi\t<b>& Co\u202e\0 ',
    contactPhone: '098765-00001',
    priceOneMeal: 'Rs. 3,000/-',
    priceTwoMeal: '५०००',
    priceThreeMeal: ' ',
  });
  expect(kitchen.manageCode).toMatch(/^[0-9A-HJKMNP-TV-Z]{8}$/);
  expect([await names(city), await outcome(city.call(`GET /kitchens/${kitchen.id}`))]).toEqual([
    [],
    '404 not_found',
  ]);
  await kitchen.approve();
  const shown = await city.ok(`GET /kitchens/${kitchen.id}`);
  expect(shown).toMatchObject({
    name: 'Rasoi <b>& Co',
    contactPhone: '+919876500001',
    priceOneMeal: 3000,
    priceTwoMeal: 5000,
    menu: sampleMenu,
  });
  expect(Object.keys(shown).sort()).toEqual(
    'areaIds contactPhone cutoffs diet full id menu name phoneVerified priceOneMeal priceTwoMeal'.split(
      ' ',
    ),
  );
  expect(await templatesTo(city, '+919876500001')).toEqual(['listing_approved']);
});

test('a bad listing names its field and saves nothing', async () => {
  const city = await newCity();
  for (const [changes, expected] of [
    [{ priceTwoMeal: 3000 }, '400 priceTwoMeal:price_order'],
    [{ priceOneMeal: null, priceTwoMeal: '' }, '400 priceOneMeal:price_required'],
    [{ priceOneMeal: 2999.5 }, '400 priceOneMeal:price_invalid'],
    [{ areaIds: ['elsewhere'] }, '400 areaIds:area_unavailable'],
    [{ menu: sampleMenu.slice(0, 8) }, '400 menu:menu_too_few_days'],
  ]) {
    expect(await outcome(city.call('POST /kitchens', city.listing(changes)))).toBe(expected);
  }
  expect((await city.reviewer.ok('GET /review/queue')).listings).toEqual([]);
});

test('a phone lists three kitchens a day, and a replay uses no quota', async () => {
  const city = await newCity();
  const listing = city.listing();
  const retry = () => city.ok('POST /kitchens', listing, { 'idempotency-key': 'form-1' });
  const [lost, again] = [await retry(), await retry()];
  expect(again.id).toBe(lost.id);
  const open = (code) =>
    outcome(city.call('POST /kitchens/manage', { phone: listing.contactPhone, code }));
  expect([await open(lost.manageCode), await open(again.manageCode)]).toEqual([
    '401 wrong_manage_code',
    '200',
  ]);
  expect(await race(6, () => city.call('POST /kitchens', listing))).toEqual({
    201: 2,
    '429 too_many_listings': 4,
  });
  city.clock.advance(dayMs);
  expect((await retry()).id).not.toBe(lost.id);
});

test('filters take any of the areas and exactly the diet, over active areas', async () => {
  const city = await newCity();
  const [a, b, c] = city.areas.map(({ id }) => id);
  await city.listedKitchen({ name: 'Veg A', areaIds: [a] });
  await city.listedKitchen({ name: 'Meat AB', diet: 'nonveg', areaIds: [a, b] });
  await city.listedKitchen({ name: 'Veg C', areaIds: [c] });
  expect(await names(city, '?diet=veg')).toEqual(['Veg A', 'Veg C']);
  expect(await names(city, `?area=${b}&area=${c}&diet=`)).toEqual(['Meat AB', 'Veg C']);
  await city.reviewer.ok(`PATCH /review/areas/${a}`, { active: false });
  expect([await names(city), await names(city, `?area=${a}`)]).toEqual([['Meat AB', 'Veg C'], []]);
});

test("a card shows the dishes of India's day", async () => {
  const { city } = await newKitchen();
  const lunch = async () => (await city.ok('GET /kitchens')).kitchens[0].dishes.lunch;
  city.clock.set('2027-01-11T23:59');
  expect(await lunch()).toBe('Rajma chawal, salad');
  city.clock.set('2027-01-12T00:00');
  expect(await lunch()).toBe('Dal fry, jeera rice');
});

test('the live listing stays up through an edit, a rejection and a withdrawal', async () => {
  const { city, kitchen } = await newKitchen();
  const edit = (changes) => kitchen.ok(`PATCH /kitchens/${kitchen.id}`, changes);
  const decide = (action, revisionId) =>
    outcome(
      city.reviewer.call(`POST /review/kitchens/${kitchen.id}/${action}`, {
        revisionId,
        note: 'Name unclear',
      }),
    );
  expect((await edit({ name: ' Sample Rasoi ' })).status).toBe('approved');

  const first = await edit({ name: 'First edit', priceTwoMeal: null });
  const second = await edit({ name: 'Second edit', baseRevisionId: first.revisionId });
  expect(second.listing.priceTwoMeal).toBeUndefined();
  expect(
    await outcome(
      kitchen.call(`PATCH /kitchens/${kitchen.id}`, {
        name: 'Stale',
        baseRevisionId: first.revisionId,
      }),
    ),
  ).toBe('409 revision_changed');
  expect(await decide('approve', first.revisionId)).toBe('409 revision_changed');
  expect([
    await decide('reject', second.revisionId),
    await decide('approve', second.revisionId),
  ]).toEqual(['200', '409 revision_changed']);
  expect(await kitchen.ok(`GET /kitchens/${kitchen.id}/manage`)).toMatchObject({
    status: 'rejected',
    reviewNote: 'Name unclear',
    listed: true,
  });

  expect((await edit({ name: 'Third edit' })).status).toBe('pending');
  expect((await kitchen.ok(`DELETE /kitchens/${kitchen.id}/edit`)).status).toBe('approved');
  expect([await names(city), (await city.reviewer.ok('GET /review/queue')).listings]).toEqual([
    ['Sample Rasoi'],
    [],
  ]);
});

test('a new phone opens the kitchen only once approved', async () => {
  const { city, kitchen } = await newKitchen();
  const phone = city.newPhone();
  const open = (number) =>
    outcome(city.call('POST /kitchens/manage', { phone: number, code: kitchen.manageCode }));
  await kitchen.ok(`PATCH /kitchens/${kitchen.id}`, { contactPhone: phone });
  expect([await open(kitchen.phone), await open(phone)]).toEqual(['200', '401 wrong_manage_code']);
  await kitchen.approve();
  expect([await open(kitchen.phone), await open(phone)]).toEqual(['401 wrong_manage_code', '200']);
});

test('a paused or full kitchen takes no requests and keeps its plans', async () => {
  const { city, kitchen, diner } = await newKitchen();
  await city.acceptedPlan(diner, kitchen);
  const ask = () => outcome(city.reviewer.call('POST /requests', city.requestBody(kitchen)));
  await kitchen.ok(`PATCH /kitchens/${kitchen.id}/settings`, { full: true });
  expect(await ask()).toBe('409 kitchen_full');
  await kitchen.ok(`PATCH /kitchens/${kitchen.id}/settings`, { paused: true });
  expect([await ask(), await names(city)]).toEqual(['404 not_found', []]);
  expect((await diner.ok('GET /requests')).requests).toMatchObject([
    { status: 'accepted', kitchenListed: true },
  ]);
});

test('removing a kitchen declines, ends and tells', async () => {
  const { city, kitchen, diner } = await newKitchen();
  const waiting = await city.signIn();
  await city.acceptedPlan(diner, kitchen);
  city.clock.advance(48 * hourMs);
  await city.pendingRequest(waiting, kitchen);
  await kitchen.ok(`DELETE /kitchens/${kitchen.id}`);
  expect((await diner.ok('GET /requests')).requests).toMatchObject([
    { status: 'ended', lastDay: '2027-01-13', kitchenListed: false },
  ]);
  expect((await waiting.ok('GET /requests')).requests).toMatchObject([{ status: 'declined' }]);
  expect([await templatesTo(city, diner.phone), await templatesTo(city, waiting.phone)]).toEqual([
    ['request_accepted', 'plan_ended'],
    ['request_declined'],
  ]);
  expect(
    await outcome(
      city.call('POST /kitchens/manage', { phone: kitchen.phone, code: kitchen.manageCode }),
    ),
  ).toBe('401 wrong_manage_code');
});
