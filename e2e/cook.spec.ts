import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import type { City } from '../server/test/city';
import { button, field, rememberKitchen, tab, text } from './support/steps';
import { expect, test } from './support/test';

// The clock starts on Monday 11 January 2027 at 08:00.

const count = (page: Page, meal: string) => page.getByTestId(`count-${meal}`);
const radio = (page: Page, name: string | RegExp) => page.getByRole('radio', { name });
const dialog = (page: Page) => page.getByRole('dialog');
const row = (page: Page, name: string) => page.getByRole('button', { name });
const copied = (page: Page) => page.evaluate(() => navigator.clipboard.readText());

/** A listed kitchen on a remembered device, with these regulars for lunch. */
async function cookWith(page: Page, city: City, names: string[] = []) {
  const kitchen = await city.listedKitchen();
  const lines = names.map(
    (name, index) => `${name},${9876500000 + index},College Road,Room ${index},lunch`,
  );
  if (names.length > 0)
    await kitchen.ok(`POST /kitchens/${kitchen.id}/regulars/import`, {
      text: ['Name,Phone,Area,Address,Meals', ...lines].join('\n'),
    });
  await rememberKitchen(page, kitchen);
  return kitchen;
}

test('she sees the count in no taps, and accepts a request in one', async ({ page, city }) => {
  const kitchen = await cookWith(page, city, ['Asha', 'Bala']);
  const diner = await city.signIn();
  const { id } = await city.pendingRequest(diner, kitchen, { name: 'Chitra' });

  await page.goto('/');
  await expect(count(page, 'lunch')).toHaveText('2');
  await expect(count(page, 'lunch')).toBeInViewport();
  await expect(radio(page, /Lunch/)).toContainText('Rajma chawal, salad');
  await expect(tab(page, 'My Kitchen, 1 waiting')).toBeVisible();
  await expect(page.getByTestId('request-card')).toContainText('Room 4, Sample PG');

  await expect(button(page, 'Accept')).toBeInViewport();
  await button(page, 'Accept').click();
  await expect(text(page, 'Accepted: Chitra')).toBeVisible();
  expect((await diner.ok(`GET /requests/${id}`)).status).toBe('accepted');
  await radio(page, 'Tomorrow').click();
  await expect(count(page, 'lunch')).toHaveText('3');
});

test('a kitchen opened by its code shows the request at once, and stores no sheet', async ({
  page,
  city,
}) => {
  const kitchen = await city.listedKitchen();
  await city.pendingRequest(await city.signIn(), kitchen, { name: 'Chitra' });
  await page.goto('/manage');
  await field(page, 'phone').fill(kitchen.phone);
  await field(page, 'Manage code').fill(kitchen.manageCode);
  await field(page, 'Manage code').press('Enter');
  await expect(button(page, 'Accept')).toBeInViewport();
  await button(page, 'Accept').click();
  await expect(text(page, 'Accepted: Chitra')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Chitra');
});

test('she declines, loses a race to a cancel, and takes a change of plan', async ({
  page,
  city,
}) => {
  const kitchen = await cookWith(page, city);
  const [asha, bala, chitra] = [await city.signIn(), await city.signIn(), await city.signIn()];
  const declined = await city.pendingRequest(asha, kitchen, { name: 'Asha' });
  const cancelled = await city.pendingRequest(bala, kitchen, { name: 'Bala' });
  const plan = await city.acceptedPlan(chitra, kitchen, { name: 'Chitra' });
  await chitra.ok(`POST /requests/${plan.id}/change`, { mealsPerDay: 2 });
  const card = (name: string) => page.getByTestId('request-card').filter({ hasText: name });

  await page.goto('/');
  await tab(page, 'Requests').click();
  await expect(card('Chitra')).toContainText('Change of plan');
  await expect(card('Chitra')).toContainText('Now: Lunch.');
  await button(card('Chitra'), 'Accept').click();
  await expect(card('Chitra')).toHaveCount(0);

  await button(card('Asha'), 'Decline').click();
  await field(page, 'Reason').fill('Too far for me');
  await button(page, 'Decline request').click();
  await expect(text(page, 'Your reason: Too far for me')).toBeVisible();
  expect((await asha.ok(`GET /requests/${declined.id}`)).declineReason).toBe('Too far for me');

  await expect(text(page, 'Declined: Asha')).toBeVisible();
  await bala.ok(`POST /requests/${cancelled.id}/cancel`);
  await button(card('Bala'), 'Accept').click();
  await expect(text(page, 'This request is no longer pending.')).toBeVisible();
  await expect(text(page, 'No requests are waiting')).toBeVisible();
});

test('the sheet tells her what changed, but not what she did herself', async ({ page, city }) => {
  const kitchen = await cookWith(page, city, ['Asha']);
  const [bala, chitra] = [await city.signIn(), await city.signIn()];
  const plan = await city.acceptedPlan(bala, kitchen, { name: 'Bala' });
  await city.acceptedPlan(chitra, kitchen, { name: 'Chitra' });
  city.clock.set('2027-01-12T07:00');
  await page.goto('/');
  await expect(count(page, 'lunch')).toHaveText('3');

  await button(page, 'Skip Lunch for Asha').click();
  await expect(count(page, 'lunch')).toHaveText('2');
  await expect(text(page, 'Changed since you last looked')).toBeHidden();
  await button(page, 'Undo').click();
  await expect(text(page, 'Lunch restored for Asha')).toBeVisible();
  await expect(count(page, 'lunch')).toHaveText('3');

  await bala.ok(`PUT /requests/${plan.id}/skips`, {
    from: '2027-01-12',
    to: '2027-01-12',
    skipped: true,
  });
  await chitra.ok('DELETE /me');
  await page.reload();
  await expect(
    text(page, 'Lunch: 3 → 1 · Skipped: Bala · 1 customer is off the list'),
  ).toBeVisible();
  await expect(text(page, 'A customer left on 12 Jan')).toBeVisible();
  await button(page, 'Got it').first().click();
  await expect(text(page, 'Changed since you last looked')).toBeHidden();
});

test('the sheet leaves the app as text, paper and CSV', async ({ page, city, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await cookWith(page, city, ['<b>Asha</b>', 'ग्राहक दो']);
  await page.goto('/');

  await button(page, 'Week').click();
  await expect(page.getByRole('row', { name: /Total/ }).getByRole('cell')).toHaveText(['14', '0']);
  await button(dialog(page), 'Close').click();

  await button(page, 'Share').click();
  await expect
    .poll(() => copied(page))
    .toContain(
      'Lunch: 2 · Rajma chawal, salad\n\nCollege Road (2)\n1. <b>Asha</b> · Room 0 · 98765 00000',
    );

  const download = page.waitForEvent('download');
  await button(page, 'CSV').click();
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toMatch(/^\uFEFF.*ग्राहक दो/s);

  await button(page, 'Print').click();
  await expect(page.frameLocator('#print-frame').locator('table')).toContainText('<b>Asha</b>');
});

test('today and tomorrow outlast the connection, until she forgets the device', async ({
  page,
  city,
}) => {
  await cookWith(page, city, ['Asha', 'Bala']);
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await page.goto('/');
  await expect.poll(stored).toContain('Dal fry, jeera rice');
  await expect.poll(stored).toContain('Rajma chawal');

  await page.route('**/kitchens/**', (route) => route.abort());
  await page.reload();
  await expect(text(page, /Offline, last updated/)).toBeVisible();
  await expect(count(page, 'lunch')).toHaveText('2');
  await radio(page, 'Tomorrow').click();
  await expect(radio(page, /Lunch/)).toContainText('Dal fry, jeera rice');

  await page.getByRole('tab', { name: 'Kitchen', exact: true }).click();
  await row(page, 'Forget this device').click();
  await button(dialog(page), 'Forget this device').click();
  await expect(tab(page, 'My Kitchen')).toHaveCount(0);
  await expect.poll(stored).not.toContain('Asha');
});

test('she keeps a regular from the first day to the last', async ({ page, city }) => {
  await cookWith(page, city);
  await page.goto('/my-kitchen/customers');
  await button(page, 'Add a regular').click();
  await field(page, 'Name').fill('Asha');
  await page.getByRole('checkbox', { name: 'Lunch' }).click();
  await button(page, 'Save').click();
  await page.getByTestId('customer').click();

  await row(page, 'Skip several days').click();
  await dialog(page).getByRole('radio', { name: '13 January' }).click();
  await dialog(page).getByRole('radio', { name: '15 January' }).click();
  await button(page, 'Skip these days').click();
  await expect(page.getByTestId('tally')).toContainText('28Due3Skipped');

  city.clock.set('2027-01-20T08:00');
  await page.reload();
  await row(page, 'Edit details').click();
  await page.getByRole('checkbox', { name: 'Dinner' }).click();
  await button(page, 'Save').click();
  await expect(text(page, 'Meals, 20 Jan to 19 Feb')).toBeVisible();

  await row(page, 'End plan').click();
  await dialog(page).getByRole('radio', { name: '21 January' }).click();
  await button(page, 'End after Thu, 21 Jan').click();
  await expect(text(page, 'Ends 21 Jan')).toBeVisible();

  await row(page, 'Delete regular').click();
  await button(dialog(page), 'Delete regular').click();
  await expect(text(page, 'No customers yet')).toBeVisible();
});

test('a pasted list names its bad lines, and is saved once', async ({ page, city }) => {
  await cookWith(page, city, ['Asha']);
  const list = (phone: string) =>
    `Name\tMobile\tArea\tMeals\nAsha\t9876500000\tCollege Road\tlunch\nBala\t${phone}\tcollege road\tLunch + Dinner`;
  await page.goto('/my-kitchen/customers');
  await button(page, 'Paste a list').click();
  await field(page, 'Your list').fill(list('12345'));
  await button(page, 'Check the list').click();
  await expect(
    text(page, 'Line 3: The phone is not a 10-digit Indian mobile number.'),
  ).toBeVisible();

  await field(page, 'Your list').fill(list(''));
  await button(page, 'Check the list').click();
  await expect(page.getByTestId('pasted-row')).toContainText([
    'Already on your list',
    'Lunch and Dinner',
  ]);
  await button(page, 'Add 1 regular').click();
  await expect(page.getByTestId('customer')).toContainText(['Asha', 'Bala']);
});

test('of 1,000 customers few are drawn, and any can be found', async ({ page, city }) => {
  await cookWith(
    page,
    city,
    Array.from({ length: 1000 }, (_, index) => `Sample ${index}`),
  );
  await page.goto('/');
  await expect(count(page, 'lunch')).toHaveText('1000');
  expect(await page.getByTestId('delivery').count()).toBeLessThan(100);

  await tab(page, 'Customers').click();
  await expect(text(page, '1000 customers')).toBeVisible();
  expect(await page.getByTestId('customer').count()).toBeLessThan(100);
  await page.getByLabel('Search by name').fill('9876500007');
  await expect(page.getByTestId('customer')).toContainText(['Sample 7']);
});

test('she closes, reopens, moves a cut-off, fills up and removes the kitchen', async ({
  page,
  city,
}) => {
  const kitchen = await cookWith(page, city, ['Asha']);
  const settings = () => kitchen.ok(`GET /kitchens/${kitchen.id}/manage`);
  const kitchenTab = page.getByRole('tab', { name: 'Kitchen', exact: true });
  await page.goto('/my-kitchen/kitchen');
  await button(page, 'Close for a day or more').click();
  await radio(page, '11 January').click();
  await radio(page, '13 January').click();
  await button(page, 'Close kitchen').click();
  await tab(page, 'Today').click();
  await expect(radio(page, /Lunch/)).toContainText('Closed');
  await expect(count(page, 'lunch')).toHaveText('0');

  await kitchenTab.click();
  await button(page, 'Reopen 11 Jan to 13 Jan').click();
  await button(dialog(page), 'Reopen').click();
  await tab(page, 'Today').click();
  await expect(count(page, 'lunch')).toHaveText('1');

  await kitchenTab.click();
  await row(page, '9:00 am, the same day').click();
  await button(page, 'An hour later').click();
  await radio(page, ':30').click();
  await button(page, 'Save').click();
  await page.getByRole('switch', { name: 'Kitchen is full' }).click();
  await expect
    .poll(settings)
    .toMatchObject({ full: true, cutoffs: { lunch: { dayBefore: false, time: '10:30' } } });

  await row(page, 'Remove my kitchen').click();
  await button(dialog(page), 'Remove my kitchen').click();
  await expect(text(page, 'Your kitchen is removed.')).toBeVisible();
  expect((await city.ok('GET /kitchens')).kitchens).toEqual([]);
});

test('Today says that a listing is under review, then why it was rejected', async ({
  page,
  city,
}) => {
  const kitchen = await city.submittedKitchen();
  await rememberKitchen(page, kitchen);
  await page.goto('/');
  await expect(text(page, 'Your listing is under review.')).toBeVisible();

  const { revisionId } = await kitchen.ok(`GET /kitchens/${kitchen.id}/manage`);
  await city.reviewer.ok(`POST /review/kitchens/${kitchen.id}/reject`, {
    revisionId,
    note: 'Name each dish',
  });
  await button(page, 'Refresh').click();
  await expect(text(page, 'Reviewer’s note: Name each dish')).toBeVisible();
});
