import type { Page } from '@playwright/test';
import type { City } from '../server/test/city';
import { button, field, signedInAs, tab, text } from './support/steps';
import { expect, test } from './support/test';

// The clock starts on Monday 11 January 2027 at 08:00.

const cards = (page: Page) => page.getByTestId('request-card');
const day = (within: Page | ReturnType<Page['getByRole']>, date: number) =>
  within.getByRole('radio', { name: `, ${date} January 2027` });
const dialog = (page: Page) => page.getByRole('dialog');

async function dinerAt(page: Page, city: City, listing = {}) {
  const kitchen = await city.listedKitchen(listing);
  const diner = await city.signIn();
  await signedInAs(page, diner);
  return { kitchen, diner };
}

/** Lunch from Tuesday 12 January, on that morning. */
async function runningPlan(page: Page, city: City) {
  const { kitchen, diner } = await dinerAt(page, city);
  const plan = await city.acceptedPlan(diner, kitchen);
  city.clock.set('2027-01-12T08:00');
  return { kitchen, diner, plan };
}

test('from a card to a sent request takes four taps and the address', async ({ page, city }) => {
  const { diner } = await dinerAt(page, city, { areaIds: city.areas.map(({ id }) => id) });
  await page.goto('/');
  await page.getByTestId('kitchen-card').tap();
  await button(page, 'Request subscription').tap();
  await expect(text(page, 'Still needed: Delivery area')).toBeVisible();
  await page.getByRole('radio', { name: 'Old Town' }).tap();
  await field(page, 'Address notes').fill('Room 4, Sample PG');
  await button(page, 'Submit').tap();
  await expect(cards(page)).toContainText('Old Town · Room 4, Sample PG');
  expect((await diner.ok('GET /requests')).requests).toMatchObject([
    { meals: ['lunch'], startDate: '2027-01-12' },
  ]);
});

test('a request keeps its draft offline, shows a new price first, and survives a lost reply', async ({
  page,
  city,
  context,
}) => {
  const { kitchen, diner } = await dinerAt(page, city);
  await page.goto(`/kitchen/${kitchen.id}/subscribe`);
  await page.getByRole('checkbox', { name: 'Dinner' }).click();
  await field(page, 'Address notes').fill('Blue gate');
  await page.reload();
  await expect(field(page, 'Address notes')).toHaveValue('Blue gate');

  await kitchen.ok(`PATCH /kitchens/${kitchen.id}`, { priceOneMeal: 3300 });
  await kitchen.approve();
  await button(page, 'Submit').click();
  await expect(text(page, 'The kitchen has changed this price.')).toBeVisible();
  await expect(text(page, '₹3,300')).toBeVisible();

  await context.setOffline(true);
  await expect(text(page, 'Needs connection.')).toBeVisible();
  await expect(button(page, 'Submit')).toBeDisabled();
  await context.setOffline(false);

  await page.route('**/requests', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Submit').click();
  await expect(text(page, 'Could not reach the service.')).toBeVisible();
  await button(page, 'Submit').click();
  await expect(cards(page)).toHaveCount(1);
  expect((await diner.ok('GET /requests')).requests).toMatchObject([
    { meals: ['dinner'], monthlyPrice: 3300 },
  ]);
});

test('a request that waits suggests a call, and a cancel that comes too late shows the answer', async ({
  page,
  city,
}) => {
  const { kitchen, diner } = await dinerAt(page, city);
  const { id } = await city.pendingRequest(diner, kitchen, { startDate: '2027-01-20' });
  city.clock.set('2027-01-12T08:01');
  await page.goto('/my-plan');
  await expect(cards(page)).toContainText('A call may be quicker.');

  await button(page, 'Cancel').click();
  await kitchen.ok(`POST /requests/${id}/decision`, { decision: 'decline', reason: 'Too far' });
  await city.reviewer.ok(`POST /review/kitchens/${kitchen.id}/hide`, { note: 'Closed' });
  await button(page, 'Yes, cancel it').click();
  await expect(text(page, 'This request is no longer pending.')).toBeVisible();
  await expect(cards(page)).toHaveText([/Declined.*Kitchen no longer listed\..*Too far/]);
});

test('the next meal is skipped in two taps, with undo, until its cut-off', async ({
  page,
  city,
}) => {
  const { diner, plan } = await runningPlan(page, city);
  const skipped = async () => (await diner.ok(`GET /requests/${plan.id}/tally`)).skipped;
  const next = page.getByTestId('next-meal');
  await page.goto('/');
  await tab(page, 'My Plan').tap();
  await expect(next).toContainText(/Today · Lunch.*Dal fry, jeera rice.*Skip by 9:00 am/);
  await expect(cards(page)).toContainText('Active');
  await button(page, 'Skip this meal').tap();
  await expect(text(page, 'Skipped: Today · Lunch')).toBeVisible();
  expect(await skipped()).toBe(1);
  await button(page, 'Undo').tap();
  await expect(text(page, 'Restored: Today · Lunch')).toBeVisible();
  expect(await skipped()).toBe(0);

  city.clock.set('2027-01-12T09:01');
  await button(page, 'Skip this meal').tap();
  await expect(text(page, 'The cut-off for that meal has passed.')).toBeVisible();
  await page.reload();
  await expect(next).toContainText(/Tomorrow · Lunch.*Today · Lunch.*The cut-off has passed/);
});

test('a month of going away, a closed day, a new address and an end', async ({ page, city }) => {
  const { kitchen, plan } = await runningPlan(page, city);
  const closure = { from: '2027-01-14', to: '2027-01-14', closed: true };
  await kitchen.ok(`PUT /kitchens/${kitchen.id}/closures`, closure);
  await page.goto('/my-plan');
  await expect(text(page, 'Kitchen closed: Thu, 14 Jan')).toBeVisible();
  await button(page, 'Calendar and changes').click();

  await button(page, /^Going away/).click();
  await day(dialog(page), 13).click();
  await day(dialog(page), 17).click();
  await button(page, 'Skip these days').click();
  await expect(page.getByTestId('tally')).toContainText(
    /12 Jan to 11 Feb.*26Due4Skipped1Kitchen closed/,
  );
  await expect(dialog(page)).toBeHidden();
  await day(page, 15).click();
  await button(page, /^Restore/).click();
  await expect(day(page, 15)).toHaveAccessibleName(/Lunch: Due/);

  await button(page, 'Edit address notes').click();
  await field(page, 'Address notes').fill('Flat 9');
  await button(page, 'Save').click();
  await expect(text(page, 'College Road · Flat 9')).toBeVisible();

  await button(page, 'End plan').click();
  await day(dialog(page), 20).click();
  await button(page, 'End after Wed, 20 Jan').click();
  await expect(text(page, 'Ends 20 Jan')).toBeVisible();
  await expect(page.getByTestId('tally')).toContainText('5Due3Skipped1Kitchen closed');
  expect(await kitchen.ok(`GET /requests/${plan.id}/tally`)).toMatchObject({
    due: 5,
    skipped: 3,
    closed: 1,
  });
});

test('a change of plan takes over without a gap', async ({ page, city }) => {
  const { kitchen, diner, plan } = await runningPlan(page, city);
  await page.goto(`/my-plan/${plan.id}`);
  await button(page, /^Change plan/).click();
  await page.getByRole('radio', { name: '2 meals a day' }).click();
  await button(page, 'Propose this change').click();
  await expect(cards(page)).toHaveText([/Pending.*₹5,000/, /Active.*₹3,000/]);

  const [change] = (await diner.ok('GET /requests')).requests;
  await kitchen.ok(`POST /requests/${change.id}/decision`, { decision: 'accept' });
  await button(page, 'Refresh').click();
  await expect(cards(page)).toHaveText([/Accepted.*Starts Wed, 13 Jan/, /Ends 12 Jan/]);
});

for (const leave of ['Sign out', 'Delete account']) {
  test(`My Plan reads without the server, and ${leave} leaves nothing of it on the device`, async ({
    page,
    city,
  }) => {
    const { diner } = await runningPlan(page, city);
    const stored = () => page.evaluate(() => JSON.stringify(localStorage));
    await page.goto('/my-plan');
    await expect.poll(stored).toContain('Room 4');
    await page.route('**/requests', (route) => route.abort());
    await page.reload();
    await expect(text(page, 'Offline, last updated')).toBeVisible();
    await expect(cards(page)).toContainText('Room 4');

    await button(page, 'Account').click();
    await button(page, leave).click();
    if (leave === 'Delete account') await button(dialog(page), leave).last().click();
    await expect(text(page, 'No plans yet')).toBeVisible();
    await expect.poll(stored).not.toMatch(/Room 4|monthlyPrice|\+91/);
    await expect.poll(async () => (await diner.call('GET /me')).status).toBe(401);
  });
}
