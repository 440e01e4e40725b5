import { hourMs } from '@tiffin/core';
import { newCity, newKitchen, outcome, race } from '../../../test/jest';

test('the queue is oldest first, with the live version and flags', async () => {
  const { city, kitchen } = await newKitchen();
  await city.submittedKitchen({ name: 'Same phone', contactPhone: kitchen.phone });
  await kitchen.ok(`PATCH /kitchens/${kitchen.id}`, { name: 'Edited' });
  expect((await city.reviewer.ok('GET /review/queue')).listings).toMatchObject([
    { listing: { name: 'Same phone' }, live: null, otherListingsOnPhone: 1, phoneVerified: false },
    { listing: { name: 'Edited' }, live: { name: 'Sample Rasoi' } },
  ]);
});

test('approve against reject has one winner, and a rejection needs a note', async () => {
  const city = await newCity();
  const { id } = await city.submittedKitchen();
  const { revisionId } = await city.reviewer.ok(`GET /review/kitchens/${id}`);
  const decide = (action, note) =>
    city.reviewer.call(`POST /review/kitchens/${id}/${action}`, { revisionId, note });
  expect(await outcome(decide('reject', ' '))).toBe('400 note:required');
  expect(await race(6, (index) => decide(index % 2 ? 'approve' : 'reject', 'No'))).toEqual({
    200: 1,
    '409 revision_changed': 5,
  });
});

test('search takes part of a name, or a phone, and no wildcards', async () => {
  const { city, kitchen } = await newKitchen({ name: '100% Desi' });
  await city.submittedKitchen({ name: 'माँ की रसोई' });
  const found = async (q) =>
    (await city.reviewer.ok(`GET /review/kitchens?q=${encodeURIComponent(q)}`)).listings.map(
      ({ listing }) => listing.name,
    );
  expect(await Promise.all(['DESI', '%', '_', 'रसोई', kitchen.phone].map(found))).toEqual([
    ['100% Desi'],
    ['100% Desi'],
    [],
    ['माँ की रसोई'],
    ['100% Desi'],
  ]);
});

test('a report leads to a hide that the owner sees and the log keeps', async () => {
  const { city, kitchen, diner } = await newKitchen();
  const report = () =>
    diner.call(`POST /kitchens/${kitchen.id}/reports`, { reason: 'food_safety', note: 'Stale' });
  expect(await race(6, report)).toEqual({ 204: 5, '429 rate_limited': 1 });
  const { reports } = await city.reviewer.ok('GET /review/reports');
  expect(reports).toMatchObject([{ kitchenName: 'Sample Rasoi', note: 'Stale' }]);
  expect(JSON.stringify(reports)).not.toContain(diner.id);

  await city.reviewer.ok(`POST /review/kitchens/${kitchen.id}/hide`, { note: 'Unsafe food' });
  expect([
    (await city.ok('GET /kitchens')).kitchens,
    (await city.reviewer.ok('GET /review/reports')).reports,
  ]).toEqual([[], []]);
  expect((await kitchen.ok(`GET /kitchens/${kitchen.id}/manage`)).hiddenNote).toBe('Unsafe food');
  expect((await city.reviewer.ok('GET /review/log')).entries[0]).toMatchObject({
    action: 'hidden',
    reviewerPhone: city.reviewer.phone,
    note: 'Unsafe food',
  });
});

test('area names are unique in any case, and adding one takes up its suggestion', async () => {
  const { city } = await newKitchen();
  await city.listedKitchen({ areaIds: city.areas.map(({ id }) => id) });
  for (const name of ['Lake View', 'lake  view'])
    await city.ok('POST /areas/suggestions', { name });
  const before = await city.reviewer.ok('GET /review/areas');
  expect([before.areas[0], before.suggestions]).toMatchObject([
    { kitchens: 2, wouldHide: 1 },
    [{ name: 'Lake View', count: 2 }],
  ]);
  expect(
    await race(4, (index) =>
      city.reviewer.call('POST /review/areas', { name: index % 2 ? 'LAKE VIEW' : 'Lake View' }),
    ),
  ).toEqual({ 201: 1, '409 area_exists': 3 });
  expect(
    await outcome(
      city.reviewer.call(`PATCH /review/areas/${city.areas[0].id}`, { name: 'old town' }),
    ),
  ).toBe('409 area_exists');
  expect((await city.reviewer.ok('GET /review/areas')).suggestions).toEqual([]);
});

test('the overview counts requests, and names kitchens that leave them a day', async () => {
  const { city, kitchen, diner } = await newKitchen();
  await city.pendingRequest(diner, kitchen);
  city.clock.advance(25 * hourMs);
  await city.pendingRequest(await city.signIn(), kitchen);
  const { areas, weeks, unanswered } = await city.reviewer.ok('GET /review/overview');
  expect([areas[0], weeks.at(-1), unanswered]).toMatchObject([
    { kitchens: 1, requests: 2 },
    { from: '2027-01-11', requests: 2 },
    [{ kitchenId: kitchen.id, waiting: 1 }],
  ]);
});

test('unanswered kitchens come once each, the longest wait first', async () => {
  const { city, kitchen: busy, diner } = await newKitchen();
  const slow = await city.listedKitchen();
  const since = new Date(city.ctx.now()).toISOString();
  await city.pendingRequest(diner, slow);
  city.clock.advance(hourMs);
  for (const each of [diner, await city.signIn()]) await city.pendingRequest(each, busy);
  city.clock.advance(25 * hourMs);
  expect((await city.reviewer.ok('GET /review/overview')).unanswered).toMatchObject([
    { kitchenId: slow.id, waiting: 1, since },
    { kitchenId: busy.id, waiting: 2 },
  ]);
});
