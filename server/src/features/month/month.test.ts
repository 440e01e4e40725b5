import { defaultCutoffs } from '@tiffin/core';
import { newKitchen, outcome, templatesTo } from '../../../test/jest';

const skip = (who, { id }, from, to = from, skipped = true) =>
  who.call(`PUT /requests/${id}/skips`, { from, to, skipped });
const counts = async (kitchen, date) =>
  (await kitchen.ok(`GET /kitchens/${kitchen.id}/sheet?date=${date}`)).meals.map(
    ({ count }) => count,
  );

async function running(request = {}) {
  const { city, kitchen, diner } = await newKitchen();
  return { city, kitchen, diner, plan: await city.acceptedPlan(diner, kitchen, request) };
}

test('a diner skips until the cut-off, and the cook all that day', async () => {
  const { city, kitchen, diner, plan } = await running();
  city.clock.set('2027-01-12T08:59');
  expect(await outcome(skip(diner, plan, '2027-01-12'))).toBe('200');
  city.clock.set('2027-01-12T09:01');
  expect(await outcome(skip(diner, plan, '2027-01-12', '2027-01-12', false))).toBe(
    '409 cutoff_passed',
  );
  expect(await counts(kitchen, '2027-01-12')).toEqual([0, 0, 0]);
  await skip(kitchen, plan, '2027-01-12', '2027-01-12', false);
  city.clock.set('2027-01-13T00:00');
  expect(await outcome(skip(kitchen, plan, '2027-01-12'))).toBe('409 cutoff_passed');
  expect(await counts(kitchen, '2027-01-12')).toEqual([0, 1, 0]);
});

test('a range that starts after a cut-off changes the rest, and names the first', async () => {
  const { city, kitchen, diner, plan } = await running({ mealsPerDay: 2 });
  city.clock.set('2027-01-12T10:00');
  expect((await skip(diner, plan, '2027-01-12', '2027-01-25')).body).toEqual({
    firstChanged: { date: '2027-01-12', meal: 'dinner' },
  });
  expect(await counts(kitchen, '2027-01-12')).toEqual([0, 1, 0]);
  expect((await diner.ok(`GET /requests/${plan.id}/coming`)).meals.at(-1)).toMatchObject({
    date: '2027-01-26',
    meal: 'lunch',
    state: 'due',
  });
  expect(await outcome(skip(diner, plan, '2027-01-20', '2027-01-19'))).toBe('400 to:date_order');
  expect(await outcome(skip(diner, plan, '2027-01-20', '2999-01-01'))).toBe('400 to:date_too_far');
});

test("the kitchen's own cut-off applies at once", async () => {
  const { kitchen, diner, plan } = await running();
  await kitchen.ok(`PATCH /kitchens/${kitchen.id}/settings`, {
    cutoffs: { ...defaultCutoffs, lunch: { dayBefore: true, time: '07:00' } },
  });
  expect(await outcome(skip(diner, plan, '2027-01-12'))).toBe('409 cutoff_passed');
});

test('a plan accepted late begins with the first meal whose cut-off is ahead', async () => {
  const { city, kitchen, diner } = await newKitchen();
  const { id } = await city.pendingRequest(diner, kitchen, { mealsPerDay: 2 });
  city.clock.set('2027-01-13T12:00');
  await kitchen.ok(`POST /requests/${id}/decision`, { decision: 'accept' });
  expect([await counts(kitchen, '2027-01-12'), await counts(kitchen, '2027-01-13')]).toEqual([
    [0, 0, 0],
    [0, 0, 1],
  ]);
});

test('a plan that starts on 31 January recurs on the last day of shorter months', async () => {
  const { diner, plan } = await running({ startDate: '2027-01-31' });
  const month = (date) => diner.ok(`GET /requests/${plan.id}/tally?date=${date}`);
  expect(await month('2027-02-27')).toMatchObject({
    from: '2027-01-31',
    to: '2027-02-27',
    due: 28,
  });
  expect(await month('2027-02-28')).toMatchObject({
    from: '2027-02-28',
    to: '2027-03-30',
    due: 31,
  });
});

test("the last day counts and the next does not, and a diner's cannot drop a meal being cooked", async () => {
  const { city, kitchen, diner, plan } = await running();
  await kitchen.ok(`PATCH /kitchens/${kitchen.id}/settings`, {
    cutoffs: { ...defaultCutoffs, lunch: { dayBefore: true, time: '20:00' } },
  });
  city.clock.set('2027-01-13T21:00');
  const end = (who, lastDay) => outcome(who.call(`POST /requests/${plan.id}/end`, { lastDay }));
  expect([
    await end(diner, '2027-01-13'),
    await end(kitchen, '2027-01-12'),
    await end(diner, '2027-01-14'),
  ]).toEqual(['409 cutoff_passed', '400 lastDay:date_past', '200']);
  expect([await counts(kitchen, '2027-01-14'), await counts(kitchen, '2027-01-15')]).toEqual([
    [0, 1, 0],
    [0, 0, 0],
  ]);
});

test('closing tells only those who lose a meal, once, and closed beats skipped', async () => {
  const { city, kitchen, diner, plan } = await running();
  const away = await city.signIn();
  const awayPlan = await city.acceptedPlan(away, kitchen);
  await skip(away, awayPlan, '2027-01-14', '2027-01-16');
  const close = () =>
    kitchen.ok(`PUT /kitchens/${kitchen.id}/closures`, {
      from: '2027-01-14',
      to: '2027-01-15',
      closed: true,
    });
  await close();
  await close();
  expect([await templatesTo(city, diner.phone), await templatesTo(city, away.phone)]).toEqual([
    ['request_accepted', 'kitchen_closed'],
    ['request_accepted'],
  ]);
  expect((await city.messagesTo(diner.phone)).at(-1).vars).toEqual({
    kitchen: 'Sample Rasoi',
    dates: '14/01/2027 - 15/01/2027',
  });
  expect(await diner.ok(`GET /requests/${plan.id}/tally`)).toMatchObject({
    due: 29,
    skipped: 0,
    closed: 2,
  });
  expect(await away.ok(`GET /requests/${awayPlan.id}/tally`)).toMatchObject({
    due: 28,
    skipped: 1,
    closed: 2,
  });
});

test('the CSV opens in Excel with Indic names, and no cell is a formula', async () => {
  const { kitchen, plan } = await running({ name: '=HYPERLINK("x")', addressNotes: '@home; =1+1' });
  await kitchen.ok(`POST /kitchens/${kitchen.id}/regulars`, {
    name: 'नमूना',
    areaId: plan.areaId,
    address: '-2, lane',
    meals: ['lunch'],
  });
  expect(
    (await kitchen.ok(`GET /kitchens/${kitchen.id}/sheet.csv?date=2027-01-12`)).split('\r\n'),
  ).toEqual([
    '\ufeff"Date","Meal","Dish","Area","Name","Phone","Address"',
    `"2027-01-12","Lunch","Dal fry, jeera rice","College Road","'=HYPERLINK(""x"")","98000 00002","'@home; =1+1"`,
    `"2027-01-12","Lunch","Dal fry, jeera rice","College Road","नमूना",,"'-2, lane"`,
    '',
  ]);
});
