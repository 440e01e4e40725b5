import type { Page } from '@playwright/test';
import { sampleMenu, type City } from '../server/test/city';
import { expect, test } from './support/test';

const cards = (page: Page) => page.getByTestId('kitchen-card');

async function threeKitchens(city: City) {
  const [college, oldTown, station] = city.areas.map(({ id }) => id);
  const fish = sampleMenu.map((entry) => ({ ...entry, text: 'Fish curry, rice' }));
  await city.listedKitchen({ name: 'Annapurna', areaIds: [college], priceOneMeal: 3200 });
  await city.listedKitchen({ name: 'Bengal Mess', areaIds: [oldTown], diet: 'nonveg', menu: fish });
  await city.listedKitchen({ name: 'Chulha', areaIds: [station], priceOneMeal: 2100 });
}

test('filters, search and order act on the device, and the filters are remembered', async ({
  page,
  city,
}) => {
  await threeKitchens(city);
  await page.goto('/');
  await expect(page.getByText('This is a demo.')).toBeVisible();
  await expect(cards(page)).toHaveCount(3);
  await page.route('**/kitchens', (route) => route.abort());

  await page.getByRole('checkbox', { name: 'Lowest price first' }).click();
  await expect(cards(page)).toHaveText([/Chulha.*₹2,100/, /Bengal Mess/, /Annapurna/]);

  const search = page.getByLabel('Search kitchen or dish');
  await search.fill('CURRY fish');
  await expect(cards(page)).toHaveText([/Bengal Mess/]);
  await search.fill('pizza');
  await page.getByRole('button', { name: 'Clear filters' }).click();

  await page.getByRole('checkbox', { name: 'College Road' }).click();
  await page.getByRole('checkbox', { name: 'Old Town' }).press('Space');
  await expect(cards(page)).toHaveText([/Bengal Mess/, /Annapurna/]);
  await page.getByRole('radio', { name: 'Veg', exact: true }).click();
  await page.reload();
  await expect(cards(page)).toHaveText([/Annapurna/]);
});

test('a remembered area that is deactivated stops filtering', async ({ page, city }) => {
  await threeKitchens(city);
  await page.goto('/');
  await page.getByRole('checkbox', { name: 'Old Town' }).click();
  await city.reviewer.ok(`PATCH /review/areas/${city.areas[1].id}`, { active: false });
  await page.getByRole('button', { name: 'Refresh' }).click();
  await expect(cards(page)).toHaveCount(2);
});

test('pulling down refreshes the list', async ({ page, city, context }) => {
  await city.listedKitchen();
  await page.goto('/');
  await expect(cards(page)).toHaveCount(1);
  await city.listedKitchen({ name: 'Just Opened' });

  const touch = await context.newCDPSession(page);
  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: 180, y: 300 }],
  });
  for (const y of [340, 400, 460, 520]) {
    await touch.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x: 180, y }],
    });
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(cards(page)).toHaveCount(2);
});

test('a city of 5,000 kitchens draws only the cards near the window', async ({ page, city }) => {
  await city.listedKitchen();
  const { date, kitchens } = await city.ok('GET /kitchens');
  const many = Array.from({ length: 5000 }, (_, n) => ({
    ...kitchens[0],
    id: `k${n}`,
    name: `Kitchen ${n}`,
  }));
  await page.route('**/kitchens', (route) => route.fulfill({ json: { date, kitchens: many } }));
  await page.goto('/');
  await expect(page.getByText('5000 kitchens')).toBeVisible();
  expect(await cards(page).count()).toBeLessThan(60);

  await page.route('**/kitchens', (route) => route.abort());
  await page.reload();
  await page.getByLabel('Search kitchen or dish').fill('4999');
  await expect(cards(page)).toHaveText([/Kitchen 4999/]);
});

test.describe('with a mouse, and so no dialer', () => {
  test.use({ hasTouch: false });

  test('a shared link shows the whole offer, and Back leads to Browse', async ({
    page,
    city,
    context,
  }) => {
    const menu = sampleMenu.filter(({ day }) => day !== 'sun');
    const { id, phone } = await city.listedKitchen({ menu, fssaiNumber: '12345678901234' });
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    const clipboard = () => page.evaluate(() => navigator.clipboard.readText());
    await page.goto(`/kitchen/${id}`);

    await expect(page.getByTestId('plan-card')).toHaveText([
      /₹117 a meal.*₹3,000/,
      /₹97 a meal.*₹5,000/,
    ]);
    await expect(page).toHaveTitle(/^Sample Rasoi/);
    for (const fact of ['Serves 6 days a week', '12345678901234', 'by 9:00 am', 'by 4:00 pm']) {
      await expect(page.getByText(fact)).toBeVisible();
    }
    await expect(page.getByRole('cell', { name: 'Sunday, Lunch: Not served' })).toBeVisible();

    await page.getByRole('button', { name: 'Share this kitchen' }).click();
    await expect.poll(clipboard).toContain(`${city.url}/kitchen/${id}`);

    const call = page.getByRole('button', { name: 'Call', exact: true });
    await call.focus();
    await call.press('Enter');
    await page.getByRole('dialog').getByRole('button', { name: 'Copy number' }).click();
    await expect.poll(clipboard).toBe(phone);
    await expect(call).toBeFocused();

    await page.getByRole('button', { name: 'Back' }).click();
    await expect(cards(page)).toBeVisible();
    await expect(page).toHaveURL('/');
  });
});

test('a kitchen that was hidden is gone, though a copy of it was stored', async ({
  page,
  city,
}) => {
  const { id } = await city.listedKitchen();
  await page.goto(`/kitchen/${id}`);
  await expect(page.getByTestId('plan-card')).toHaveCount(2);
  await city.reviewer.ok(`POST /review/kitchens/${id}/hide`, { note: 'Closed down' });
  await page.reload();
  await expect(page.getByText('Kitchen no longer listed.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Request subscription' })).toBeHidden();
});

test('a visitor signs in and reports a kitchen', async ({ page, city }) => {
  const { id } = await city.listedKitchen();
  await page.goto(`/kitchen/${id}`);
  await page.getByRole('button', { name: 'Report this kitchen' }).click();
  await page.getByLabel('Phone number').fill('98765 43210');
  await page.keyboard.press('Enter');
  await page.getByLabel('6-digit code').fill('123456');
  await page.keyboard.press('Enter');

  await page.getByRole('radio', { name: 'Nobody answers the phone' }).click();
  await page.getByLabel('Tell us more').fill('Rang for three days');
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('A reviewer will look at it.')).toBeVisible();
  expect((await city.reviewer.ok('GET /review/reports')).reports).toMatchObject([
    { kitchenId: id, reason: 'unreachable', note: 'Rang for three days' },
  ]);
});

test("text follows the browser's font size", async ({ page, city }) => {
  await city.listedKitchen();
  await page.goto('/');
  await expect(page.getByText('Sample Rasoi')).toHaveCSS('font-size', '17px');
  await page.evaluate(() => (document.documentElement.style.fontSize = '200%'));
  await expect(page.getByText('Sample Rasoi')).toHaveCSS('font-size', '34px');
});
