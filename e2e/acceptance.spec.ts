import type { Page } from '@playwright/test';
import { fillKitchen, typeMenu, weekdays } from './support/listing';
import { button, completeSignIn, field, signedInAs, tab, text } from './support/steps';
import { expect, test } from './support/test';

// The clock starts on Monday 11 January 2027 at 08:00.

const cards = (page: Page) => page.getByTestId('kitchen-card');
const empty = 'No kitchens here yet — more areas coming soon';

async function openKitchen(page: Page, phone: string, code: string) {
  await field(page, 'Phone number').fill(phone);
  await field(page, 'Manage code').fill(code);
  const reply = page.waitForResponse('**/kitchens/manage');
  await button(page, 'Open my kitchen').click();
  await reply;
}

test('check 1: an empty database shows the empty state and no cards', async ({ page }) => {
  await page.goto('/');
  await expect(text(page, empty)).toBeVisible();
  await expect(cards(page)).toHaveCount(0);
});

test('check 2: a submitted kitchen gets an 8-character code and is not in Browse', async ({
  page,
  city,
}) => {
  await page.goto('/');
  await tab(page, 'List Your Kitchen').click();
  await fillKitchen(page);
  await typeMenu(page, weekdays);
  await button(page, 'Submit').click();

  await expect(text(page, 'Save this code. Your listing is under review.')).toBeVisible();
  await expect(page.getByTestId('manage-code')).toHaveText(/^[0-9A-Z]{8}$/);
  expect((await city.reviewer.ok('GET /review/queue')).listings).toMatchObject([
    { listing: { priceOneMeal: 3000, priceTwoMeal: 5000 } },
  ]);
  await page.goto('/');
  await expect(text(page, empty)).toBeVisible();
});

test('check 3: an approved listing appears in Browse under its areas', async ({ page, city }) => {
  await city.submittedKitchen();
  await page.goto('/sign-in');
  await completeSignIn(page, city.reviewer.phone);
  await tab(page, 'Review').click();
  const reply = page.waitForResponse('**/approve');
  await button(page, /^Approve/).click();
  await reply;

  await tab(page, 'Browse').click();
  await page.getByRole('checkbox', { name: 'College Road' }).click();
  await expect(cards(page)).toHaveText([/Sample Rasoi/]);
  await page.getByRole('checkbox', { name: 'College Road' }).click();
  await page.getByRole('checkbox', { name: 'Old Town' }).click();
  await expect(cards(page)).toHaveCount(0);
});

test('check 4: Veg lists only the veg kitchen', async ({ page, city }) => {
  await city.listedKitchen({ name: 'Green Thali' });
  await city.listedKitchen({ name: 'Fish Corner', diet: 'nonveg' });
  await page.goto('/');
  await expect(cards(page)).toHaveCount(2);
  await page.getByRole('radio', { name: 'Veg', exact: true }).click();
  await expect(cards(page)).toHaveText([/Green Thali/]);
});

test('check 5: Kitchen Detail has a 7-day grid and exactly two plan cards', async ({
  page,
  city,
}) => {
  await city.listedKitchen();
  await page.goto('/');
  await cards(page).click();
  await expect(page.getByRole('rowheader')).toHaveText([
    'Mon',
    'Tue',
    'Wed',
    'Thu',
    'Fri',
    'Sat',
    'Sun',
  ]);
  await expect(page.getByTestId('plan-card')).toHaveText([
    /1 meal a day.*₹3,000/,
    /2 meals a day.*₹5,000/,
  ]);
});

test('check 6: Request subscription leads through Sign-in to Subscribe Request', async ({
  page,
  city,
}) => {
  const { id } = await city.listedKitchen();
  await page.goto(`/kitchen/${id}`);
  await button(page, 'Request subscription').click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await completeSignIn(page, '9876543210');
  await expect(page.getByRole('heading', { name: 'Subscribe Request' })).toBeVisible();
  await page.goBack();
  await expect(button(page, 'Request subscription')).toBeVisible();
});

test('check 7: a start date 61 days ahead shows an error and keeps Submit off', async ({
  page,
  city,
}) => {
  const { id } = await city.listedKitchen();
  await signedInAs(page, await city.signIn());
  await page.goto(`/kitchen/${id}/subscribe`);
  const error = text(page, 'Choose a day from tomorrow to 60 days ahead.');
  await button(page, 'Start date: Tomorrow').click();
  await button(page, 'Next month').click();
  await button(page, 'Next month').click();
  await page.getByRole('radio', { name: 'Saturday, 13 March 2027' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(error).toBeVisible();
  await expect(button(page, 'Submit')).toBeDisabled();

  await button(page, /^Start date/).click();
  await page.getByRole('radio', { name: 'Friday, 12 March 2027' }).click();
  await expect(error).toBeHidden();
  await expect(button(page, 'Submit')).toBeEnabled();
});

test('check 8: a request is Pending at its price, and a second one is refused', async ({
  page,
  city,
}) => {
  await city.listedKitchen();
  await signedInAs(page, await city.signIn());
  await page.goto('/');
  async function request() {
    await cards(page).click();
    await button(page, 'Request subscription').click();
    await page.getByRole('radio', { name: '2 meals a day' }).click();
    await button(page, 'Submit').click();
  }
  await request();
  await expect(page).toHaveURL('/my-plan');
  await expect(page.getByTestId('request-card')).toHaveText([/Sample Rasoi.*Pending.*₹5,000/]);

  await tab(page, 'Browse').click();
  await request();
  await expect(text(page, 'You already have a plan request here.')).toBeVisible();
});

test('check 9: Cancel, once confirmed, makes it Cancelled and takes the button away', async ({
  page,
  city,
}) => {
  const diner = await city.signIn();
  await city.pendingRequest(diner, await city.listedKitchen());
  await signedInAs(page, diner);
  await page.goto('/my-plan');
  await button(page, 'Cancel').click();
  await button(page, 'Yes, cancel it').click();
  await expect(page.getByTestId('request-card')).toContainText('Cancelled');
  await expect(button(page, 'Cancel')).toHaveCount(0);
});

test("check 10: the owner accepts, and the diner's My Plan shows Accepted after refresh", async ({
  page,
  city,
  browser,
}) => {
  const kitchen = await city.listedKitchen();
  const diner = await city.signIn();
  await city.pendingRequest(diner, kitchen);
  await signedInAs(page, diner);
  await page.goto('/my-plan');
  await expect(page.getByTestId('request-card')).toContainText('Pending');

  const owner = await browser.newPage();
  await owner.goto('/list');
  await button(owner, /^Manage My Kitchen/).click();
  await openKitchen(owner, kitchen.phone, kitchen.manageCode);
  const reply = owner.waitForResponse('**/decision');
  await button(owner, 'Accept').click();
  await reply;
  await owner.close();

  await button(page, 'Refresh').click();
  await expect(page.getByTestId('request-card')).toContainText('Accepted');
});

test('check 11: five wrong codes block further attempts for an hour', async ({ page, city }) => {
  const { phone, manageCode } = await city.listedKitchen();
  await page.goto('/manage');
  for (let tries = 0; tries < 5; tries += 1) {
    await openKitchen(page, phone, 'AAAAAAAA');
    await expect(text(page, /do not match|Try again later/)).toBeVisible();
  }
  city.clock.set('2027-01-11T08:59');
  await openKitchen(page, phone, manageCode);
  await expect(text(page, 'Try again later.')).toBeVisible();

  city.clock.set('2027-01-11T09:01');
  await openKitchen(page, phone, manageCode);
  await expect(page).toHaveURL(/my-kitchen/);
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('check 12: reopened offline, twice and days later, Browse has its cards and the banner', async ({
    page,
    city,
    context,
  }) => {
    await city.listedKitchen();
    await page.goto('/');
    await expect(cards(page)).toContainText('Rajma chawal');
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await page.close();
    await context.setOffline(true);

    for (const days of [3, 40]) {
      await context.clock.setSystemTime(Date.now() + days * 86_400_000);
      const reopened = await context.newPage();
      await reopened.goto('/');
      await expect(text(reopened, /^Offline, last updated \d\d:\d\d, 11 Jan$/)).toBeVisible();
      await expect(cards(reopened)).toHaveText([/Sample Rasoi/]);
      // That was another day's dish.
      await expect(cards(reopened)).not.toContainText('Rajma chawal');
      await reopened.close();
    }
  });
});
