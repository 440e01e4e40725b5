import type { Page } from '@playwright/test';
import type { City } from '../server/test/city';
import { button, field, rememberKitchen, signedInAs, text } from './support/steps';
import { expect, test } from './support/test';

// A new request and a new listing lose their replies in plan.spec.ts and listing.spec.ts.

const unreachable = 'Could not reach the service.';
const dialog = (page: Page) => page.getByRole('dialog');

/** The server does the write, but the app never hears. */
async function pressUnheard(page: Page, name: string | RegExp, within = page.locator('body')) {
  await expect(button(within, name)).toBeEnabled();
  const lost = page.waitForEvent('requestfailed');
  await page.route('**/*', async (route) => {
    // The app also saves its language as it starts.
    if (route.request().method() === 'GET' || route.request().postData()?.startsWith('{"language"'))
      return route.fallback();
    await route.fetch();
    await route.abort();
  });
  await button(within, name).click();
  await lost;
  await page.unrouteAll({ behavior: 'wait' });
}

/** As anyone would, on being told that it failed. */
async function pressTwice(page: Page, name: string | RegExp) {
  await pressUnheard(page, name);
  await expect(text(page, unreachable)).toBeVisible();
  await button(page, name).click();
}

async function bothSides(page: Page, city: City) {
  const kitchen = await city.listedKitchen();
  await signedInAs(page, city.reviewer);
  await rememberKitchen(page, kitchen);
  return { kitchen, diner: city.reviewer };
}

test("a diner's skip, address, change, cancel, end, report and deletion", async ({
  page,
  city,
}) => {
  const { kitchen, diner } = await bothSides(page, city);
  const plan = await city.acceptedPlan(diner, kitchen);
  const cards = page.getByTestId('request-card');
  await page.goto('/my-plan');
  await pressUnheard(page, 'Skip this meal');
  await expect(button(page, 'Restore Tomorrow · Lunch')).toBeVisible();

  await button(page, 'Calendar and changes').click();
  await button(page, 'Edit address notes').click();
  await field(page, 'Address notes').fill('Flat 9');
  await pressTwice(page, 'Save');
  await expect(text(page, 'Address notes saved.')).toBeVisible();

  await button(page, /^Change plan/).click();
  await page.getByRole('radio', { name: '2 meals a day' }).click();
  await pressTwice(page, 'Propose this change');
  await expect(cards).toHaveText([/Pending/, /Accepted.*Flat 9/]);
  await button(page, 'Cancel').click();
  await pressUnheard(page, 'Yes, cancel it');
  await expect(cards).toHaveText([/Cancelled/, /Accepted/]);
  await expect(dialog(page)).toBeHidden();

  await button(page, 'Calendar and changes').click();
  await button(page, 'End plan').click();
  await dialog(page).getByRole('radio', { name: ', 20 January' }).click();
  await pressUnheard(page, /^End after/);
  await expect(text(page, 'Ends 20 Jan')).toBeVisible();
  await expect(dialog(page)).toBeHidden();
  expect(await diner.ok(`GET /requests/${plan.id}/tally`)).toMatchObject({ due: 8, skipped: 1 });

  await page.goto(`/kitchen/${kitchen.id}`);
  await button(page, 'Report this kitchen').click();
  await page.getByRole('radio', { name: 'Something else' }).click();
  await pressTwice(page, 'Send report');
  await expect(text(page, 'A reviewer will look at it.')).toBeVisible();
  expect((await diner.ok('GET /review/reports')).reports).toHaveLength(1);

  await page.goto('/my-plan');
  await button(page, 'Account').click();
  await button(page, 'Delete account').click();
  await pressUnheard(
    page,
    'Delete account',
    page.getByRole('dialog', { name: 'Delete your account?' }),
  );
  await expect(text(page, 'No plans yet')).toBeVisible();
});

test("a cook's accept, regular, pasted list, closure, setting, edit and removal", async ({
  page,
  city,
}) => {
  const { kitchen, diner } = await bothSides(page, city);
  await city.pendingRequest(diner, kitchen, { name: 'Asha' });
  await page.goto('/my-kitchen/requests');
  await pressUnheard(page, 'Accept');
  await expect(text(page, 'No requests are waiting')).toBeVisible();

  await page.goto('/my-kitchen/customers');
  await button(page, 'Add a regular').click();
  await field(page, 'Name').fill('Bala');
  await page.getByRole('checkbox', { name: 'Lunch' }).check();
  await pressTwice(page, 'Save');
  await button(page, 'Paste a list').click();
  await field(page, 'Your list').fill('Name,Area,Meals\nChitra,College Road,dinner');
  await button(page, 'Check the list').click();
  await expect(button(page, 'Add 1 regular')).toBeVisible();
  await pressTwice(page, 'Add 1 regular');
  await expect(page.getByTestId('customer')).toHaveText([/Asha/, /Bala/, /Chitra/]);

  await page.goto('/my-kitchen/kitchen');
  await button(page, 'Close for a day or more').click();
  await page.getByRole('radio', { name: ', 14 January' }).click();
  await pressTwice(page, 'Close kitchen');
  await expect(button(page, 'Reopen 14 Jan')).toBeVisible();
  const notices = await city.messagesTo(diner.phone);
  expect(notices.filter(({ template }) => template.includes('closed'))).toHaveLength(1);

  await button(page, /^Edit listing/).click();
  await field(page, '1 meal a day').fill('3100');
  await pressTwice(page, 'Send for review');
  await expect(text(page, 'Your edit is under review.')).toBeVisible();
  expect((await diner.ok('GET /review/queue')).listings).toMatchObject([
    { listing: { priceOneMeal: 3100 } },
  ]);

  await button(page, 'Remove my kitchen').click();
  await pressUnheard(page, 'Remove my kitchen', dialog(page));
  await expect(page.getByRole('tab', { name: 'My Kitchen' })).toBeHidden();
  await expect(dialog(page)).toBeHidden();
});

test("a reviewer's approval, hiding and new area", async ({ page, city }) => {
  const { id } = await city.submittedKitchen();
  await signedInAs(page, city.reviewer);
  await page.goto('/reviewer');
  await pressUnheard(page, /^Approve/);
  await expect(text(page, 'Nothing to review')).toBeVisible();

  await page.goto(`/reviewer/kitchens/${id}`);
  await button(page, 'Hide kitchen').click();
  await field(page, 'Note for the owner').fill('Closed down');
  await pressUnheard(page, 'Hide kitchen', dialog(page));
  await expect(button(page, 'Unhide kitchen')).toBeVisible();

  await page.goto('/reviewer/areas');
  await button(page, 'Add area').click();
  await field(page, 'Area name').fill('Lake View');
  await pressTwice(page, 'Add');
  await expect(text(page, 'Lake View is added.')).toBeVisible();
  const { entries } = await city.reviewer.ok('GET /review/log');
  expect(entries.slice(0, 4).map(({ action }) => action)).toEqual([
    'area_added',
    'hidden',
    'approved',
    'area_added',
  ]);
});
