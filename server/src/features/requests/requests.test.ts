import { newKitchen, outcome, race, templatesTo } from '../../../test/jest';

const ownersView = async (kitchen) =>
  (await kitchen.ok(`GET /kitchens/${kitchen.id}/requests`)).requests;
const accept = (kitchen, { id }) =>
  kitchen.call(`POST /requests/${id}/decision`, { decision: 'accept' });

test.each([
  ['2027-01-11T23:59', ['2027-01-11', '2027-03-13'], ['2027-01-12', '2027-03-12']],
  ['2027-01-12T00:00', ['2027-01-12', '2027-03-14'], ['2027-01-13', '2027-03-13']],
])('at %s in India, a start runs from tomorrow to day 60', async (time, refused, taken) => {
  const { city, kitchen, diner } = await newKitchen();
  city.clock.set(time);
  for (const startDate of refused)
    expect(
      await outcome(diner.call('POST /requests', city.requestBody(kitchen, { startDate }))),
    ).toBe('400 startDate:start_date_range');
  for (const startDate of taken)
    expect((await city.pendingRequest(await city.signIn(), kitchen, { startDate })).startDate).toBe(
      startDate,
    );
});

test('a request must fit the live listing, at the price that was shown', async () => {
  const { city, kitchen, diner } = await newKitchen();
  for (const [changes, expected] of [
    [{ mealsPerDay: 3 }, '400 mealsPerDay:plan_not_offered'],
    [{ meals: ['breakfast'] }, '400 meals:meals_mismatch'],
    [{ meals: ['lunch', 'dinner'] }, '400 meals:meals_mismatch'],
    [{ areaId: city.areas[1].id }, '400 areaId:area_unavailable'],
    [{ startDate: '2027-02-30' }, '400 startDate:date_invalid'],
    [{ addressNotes: 'क'.repeat(301) }, '400 addressNotes:too_long'],
    [{ expectedMonthlyPrice: 2900 }, '409 price_changed'],
  ]) {
    expect(await outcome(diner.call('POST /requests', city.requestBody(kitchen, changes)))).toBe(
      expected,
    );
  }
  await city.pendingRequest(diner, kitchen, { expectedMonthlyPrice: 3000 });
  await kitchen.ok(`PATCH /kitchens/${kitchen.id}`, { priceOneMeal: 3500 });
  await kitchen.approve();
  expect((await diner.ok('GET /requests')).requests).toMatchObject([
    { status: 'pending', monthlyPrice: 3000, meals: ['lunch'] },
  ]);
});

test('twenty simultaneous requests have one winner, and retries of one make one row', async () => {
  const { city, kitchen, diner } = await newKitchen();
  const body = city.requestBody(kitchen);
  expect(await race(20, () => diner.call('POST /requests', body))).toEqual({
    201: 1,
    '409 duplicate_request': 19,
  });
  const key = { 'idempotency-key': 'form-1' };
  expect(await race(20, () => city.reviewer.call('POST /requests', body, key))).toEqual({
    201: 20,
  });
  expect(await outcome(diner.call('POST /requests', body, key))).toBe('409 duplicate_request');
  expect(await ownersView(kitchen)).toHaveLength(2);
});

test('cancel against accept has one winner', async () => {
  const { city, kitchen } = await newKitchen();
  for (let round = 0; round < 10; round += 1) {
    const diner = await city.signIn();
    const request = await city.pendingRequest(diner, kitchen);
    const answers = await Promise.all([
      diner.call(`POST /requests/${request.id}/cancel`),
      accept(kitchen, request),
    ]);
    const [winner, loser] = answers.sort((a, b) => a.status - b.status);
    expect([winner.status, loser.body.code]).toEqual([200, 'not_pending']);
    expect((await diner.ok(`GET /requests/${request.id}`)).status).toBe(winner.body.status);
  }
});

test('a request expires once its start is more than three days past', async () => {
  const { city, kitchen, diner } = await newKitchen();
  const request = await city.pendingRequest(diner, kitchen);
  city.clock.set('2027-01-15T23:59');
  expect(await ownersView(kitchen)).toMatchObject([{ status: 'pending', dinerPhone: diner.phone }]);
  city.clock.set('2027-01-16T00:00');
  expect(await ownersView(kitchen)).toMatchObject([
    { status: 'expired', dinerPhone: null, addressNotes: null },
  ]);
  expect(await outcome(accept(kitchen, request))).toBe('409 not_pending');
  await city.pendingRequest(diner, kitchen);
  expect((await diner.ok('GET /requests')).requests.map(({ status }) => status)).toEqual([
    'pending',
    'expired',
  ]);
});

test('the kitchen loses the phone and notes while hidden, and 30 days after the last day', async () => {
  const { city, kitchen, diner } = await newKitchen();
  const plan = await city.acceptedPlan(diner, kitchen);
  const seen = async () =>
    (await ownersView(kitchen)).flatMap(({ dinerPhone, addressNotes }) => [
      dinerPhone,
      addressNotes,
    ]);
  await city.reviewer.ok(`POST /review/kitchens/${kitchen.id}/hide`, { note: 'Reported' });
  expect([await seen(), (await diner.ok(`GET /requests/${plan.id}`)).kitchenListed]).toEqual([
    [null, null],
    false,
  ]);
  await city.reviewer.ok(`POST /review/kitchens/${kitchen.id}/unhide`);
  await diner.ok(`PATCH /requests/${plan.id}`, { addressNotes: 'Gate 2' });
  await diner.ok(`POST /requests/${plan.id}/end`, { lastDay: '2027-01-20' });
  city.clock.set('2027-02-18T12:00');
  expect(await seen()).toEqual([diner.phone, 'Gate 2']);
  city.clock.set('2027-02-19T12:00');
  expect(await seen()).toEqual([null, null]);
  expect(
    (await kitchen.ok(`GET /kitchens/${kitchen.id}/sheet?date=2027-01-15`)).meals[1].deliveries,
  ).toMatchObject([{ phone: null, address: null }]);
});

test('a new request may follow an ended plan, from the day after its last', async () => {
  const { city, kitchen, diner } = await newKitchen();
  const plan = await city.acceptedPlan(diner, kitchen);
  await kitchen.ok(`POST /requests/${plan.id}/end`, { lastDay: '2027-01-20' });
  const ask = (startDate) =>
    outcome(diner.call('POST /requests', city.requestBody(kitchen, { startDate })));
  expect([await ask('2027-01-20'), await ask('2027-01-21')]).toEqual([
    '409 duplicate_request',
    '201',
  ]);
  expect(
    await outcome(diner.call(`POST /requests/${plan.id}/end`, { lastDay: '2027-01-25' })),
  ).toBe('409 not_running');
  expect(await templatesTo(city, diner.phone)).toEqual(['request_accepted', 'plan_ended']);
});

test('a change of plan takes over the day after it is accepted, even at a full kitchen', async () => {
  const { city, kitchen, diner } = await newKitchen();
  const old = await city.acceptedPlan(diner, kitchen);
  await kitchen.ok(`PATCH /kitchens/${kitchen.id}/settings`, { full: true });
  await diner.ok(`PUT /requests/${old.id}/skips`, {
    from: '2027-01-16',
    to: '2027-01-16',
    skipped: true,
  });
  city.clock.set('2027-01-13T12:00');
  const propose = () =>
    diner.call(`POST /requests/${old.id}/change`, { mealsPerDay: 2, expectedMonthlyPrice: 5000 });
  const { body: change } = await propose();
  expect(await outcome(propose())).toBe('409 duplicate_request');
  city.clock.set('2027-01-14T12:00');
  expect((await accept(kitchen, change)).body).toMatchObject({
    status: 'accepted',
    startDate: '2027-01-15',
    monthlyPrice: 5000,
  });
  const { week } = await kitchen.ok(`GET /kitchens/${kitchen.id}/sheet`);
  expect(week.slice(0, 4).map(({ lunch, dinner }) => [lunch, dinner])).toEqual([
    [1, 0],
    [1, 1],
    [0, 0],
    [1, 1],
  ]);
});

test('ending a plan cancels the change proposed on it', async () => {
  const { city, kitchen, diner } = await newKitchen();
  const plan = await city.acceptedPlan(diner, kitchen);
  const change = await diner.ok(`POST /requests/${plan.id}/change`, { mealsPerDay: 2 });
  await diner.ok(`POST /requests/${plan.id}/end`, { lastDay: '2027-01-20' });
  expect(await outcome(accept(kitchen, change))).toBe('409 not_pending');
});
