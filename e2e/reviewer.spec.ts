import type { Page } from '@playwright/test';
import { hourMs } from '@tiffin/core';
import { sampleMenu, type City } from '../server/test/city';
import { button, field, signedInAs, tab, text } from './support/steps';
import { expect, test } from './support/test';

async function openReview(page: Page, city: City, section = 'queue') {
  await signedInAs(page, city.reviewer);
  await page.goto(`/reviewer/${section}`);
}

/** Fills in the open dialog's one field and sends it. */
async function answer(page: Page, words: string, action: string) {
  await page.getByRole('dialog').getByRole('textbox').fill(words);
  await button(page.getByRole('dialog'), action).click();
}

const listedNames = async (city: City) =>
  (await city.ok('GET /kitchens')).kitchens.map(({ name }) => name);

test('the queue is oldest first and flagged, and a rejection needs a note', async ({
  page,
  city,
}) => {
  const first = await city.submittedKitchen({ name: 'First Rasoi' });
  const second = await city.submittedKitchen({
    name: 'Second Rasoi',
    contactPhone: first.phone,
    priceThreeMeal: 6000,
    menu: sampleMenu.with(0, { ...sampleMenu[0], text: 'Egg curry' }),
  });
  await openReview(page, city);
  const items = page.getByTestId('queue-item');
  await expect(items).toContainText(['First Rasoi', 'Second Rasoi']);
  for (const flag of ['Number not verified', 'No FSSAI number', '1 other listing on this phone'])
    await expect(items.last()).toContainText(flag);
  await expect(items.last()).toContainText(/egg, meat or fish.*Egg curry/);

  await button(items.first(), 'Approve').click();
  await expect(items).toHaveCount(1);
  await button(items, 'Reject').click();
  await expect(button(page.getByRole('dialog'), 'Reject')).toBeDisabled();
  await answer(page, 'Egg is not veg', 'Reject');
  await expect(text(page, 'Nothing to review')).toBeVisible();
  expect(await listedNames(city)).toEqual(['First Rasoi']);
  expect(await second.ok(`GET /kitchens/${second.id}/manage`)).toMatchObject({
    status: 'rejected',
    reviewNote: 'Egg is not veg',
  });
});

test('an edit shows what changed, and is never approved unread', async ({ page, city }) => {
  const kitchen = await city.listedKitchen();
  const edit = (changes: object) => kitchen.ok(`PATCH /kitchens/${kitchen.id}`, changes);
  const livePrice = async () => (await city.ok(`GET /kitchens/${kitchen.id}`)).priceTwoMeal;
  await edit({ menu: sampleMenu.with(0, { ...sampleMenu[0], text: 'Misal pav' }) });
  await openReview(page, city);
  const changes = page.getByTestId('listing-changes');
  await expect(changes).toContainText(/Monday.*Was: Rajma chawal, salad.*Now: Misal pav$/);
  await expect(button(page, 'Approve')).toBeInViewport();

  await edit({ priceTwoMeal: 9000 });
  await button(page, 'Approve').click();
  await expect(text(page, 'This listing has changed since you opened it.')).toBeVisible();
  await expect(changes).toContainText(/Was: ₹5,000.*Now: ₹9,000/);
  expect(await livePrice()).toBe(5000);

  await button(page, 'Approve').click();
  await expect(text(page, 'Nothing to review')).toBeVisible();
  expect(await livePrice()).toBe(9000);
});

test('a reviewer takes down a reported kitchen, and can put it back', async ({ page, city }) => {
  const kitchen = await city.listedKitchen({ name: 'Reported Mess' });
  const other = await city.listedKitchen({ name: 'Honest Rasoi' });
  const diner = await city.signIn();
  await diner.ok(`POST /kitchens/${other.id}/reports`, { reason: 'other' });
  await diner.ok(`POST /kitchens/${kitchen.id}/reports`, { reason: 'food_safety', note: 'Stale' });

  await openReview(page, city);
  await tab(page, 'Reports').click();
  const report = (name: string) => page.getByTestId('report').filter({ hasText: name });
  await button(report('Honest Rasoi'), 'Dismiss its reports').click();
  await expect(report('Honest Rasoi')).toHaveCount(0);
  await expect(report('Reported Mess')).toContainText(/The food was unsafe.*Stale/);
  await button(report('Reported Mess'), 'Hide kitchen').click();
  await answer(page, 'Diners report stale food', 'Hide kitchen');
  await expect(text(page, 'No open reports')).toBeVisible();
  expect(await kitchen.ok(`GET /kitchens/${kitchen.id}/manage`)).toMatchObject({
    hiddenNote: 'Diners report stale food',
  });

  await tab(page, 'Log').click();
  await expect(text(page, 'Hid Reported Mess')).toBeVisible();
  await expect(text(page, 'Dismissed the reports on Honest Rasoi')).toBeVisible();
  await tab(page, 'Browse').click();
  await expect(page.getByTestId('kitchen-card')).toHaveText([/Honest Rasoi/]);

  await tab(page, 'Review').click();
  await tab(page, 'Kitchens').click();
  await page.getByLabel('Search by name or phone').fill('reported');
  await expect(button(page, /Honest Rasoi/)).toHaveCount(0);
  await button(page, /Reported Mess.*Hidden/).click();
  await expect(text(page, 'Diners report stale food')).toBeVisible();
  await button(page, 'Unhide kitchen').click();
  await expect(button(page, 'Hide kitchen')).toBeVisible();
  expect(await listedNames(city)).toContain('Reported Mess');
});

test('areas are added, renamed, deactivated and taken from suggestions', async ({ page, city }) => {
  await city.listedKitchen();
  await city.listedKitchen({ name: 'Two Areas', areaIds: [city.areas[0].id, city.areas[1].id] });
  for (const name of ['Lake View', 'Nowhere']) await city.ok('POST /areas/suggestions', { name });
  await openReview(page, city, 'areas');

  await button(page, 'Add area').click();
  await answer(page, 'old town', 'Add');
  await expect(text(page, 'There is already an area with this name.')).toBeVisible();
  await expect(field(page.getByRole('dialog'), /name/i)).toHaveValue('old town');
  await answer(page, 'Mill Lane', 'Add');
  await button(page, 'Rename Mill Lane').click();
  await answer(page, 'Mill Road', 'Save');
  await button(page, 'Add Lake View').click();
  await button(page, 'Dismiss Nowhere').click();
  await expect(text(page, 'Suggested areas')).toBeHidden();

  await button(page, 'Deactivate College Road').click();
  await expect(text(page, 'This hides 1 kitchen')).toBeVisible();
  await button(page.getByRole('dialog'), 'Deactivate').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await listedNames(city)).toEqual(['Two Areas']);
  await button(page, 'Reactivate College Road').click();
  await expect(button(page, 'Deactivate College Road')).toBeVisible();
  expect((await city.ok('GET /areas')).areas.map(({ name }) => name)).toEqual([
    'College Road',
    'Lake View',
    'Mill Road',
    'Old Town',
    'Station Road',
  ]);
});

test('the overview charts requests and names who leaves them waiting', async ({ page, city }) => {
  await city.pendingRequest(await city.signIn(), await city.listedKitchen());
  city.clock.advance(25 * hourMs);
  await openReview(page, city, 'overview');
  await expect(page.getByRole('img', { name: 'Week of 11 Jan: 1' })).toBeVisible();
  await expect(text(page, '1 waiting, since 11 Jan, 8:00 am')).toBeVisible();
  await expect(button(page, 'Call Sample Rasoi')).toBeVisible();
});

test('a long list loads to its end, and none of it stays on the device', async ({ page, city }) => {
  for (let number = 1; number <= 27; number += 1)
    await city.submittedKitchen({ name: `Waiting Mess ${number}` });
  await openReview(page, city, 'kitchens');
  await button(page, /Waiting Mess 27/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await button(page, /Waiting Mess 1 /).count()).toBe(1);
  }).toPass();
  expect(JSON.stringify(await page.context().storageState({ indexedDB: true }))).not.toContain(
    'Waiting Mess',
  );
});

test('a queue longer than a page does not pass off that page as its count', async ({
  page,
  city,
}) => {
  for (let count = 0; count < 26; count += 1) await city.ok('POST /kitchens', city.listing());
  await signedInAs(page, city.reviewer);
  await page.goto('/reviewer');
  await expect(page.getByRole('tab', { name: 'Queue' })).toContainText('25+');
});
