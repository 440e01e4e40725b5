import AxeBuilder from '@axe-core/playwright';
import { fillKitchen, typeMenu, weekdays } from './support/listing';
import { button, field, rememberKitchen, tab, text } from './support/steps';
import { expect, test } from './support/test';

const whatsApp = `*This week* 🍛
${weekdays.map((day) => `*${day}*\nLunch - Dal, rice\nDinner: Roti, sabzi`).join('\n\n')}

*Saturday*
Lunch: Egg curry
Call to book!`;

test('a cook goes from a pasted WhatsApp menu to a live link and a poster', async ({
  page,
  city,
}) => {
  await page.goto('/list');
  await fillKitchen(page);
  await field(page, 'Kitchen name').fill('<b>Amma</b> & Co');
  await button(page, 'Paste your menu').click();
  await field(page, 'Menu text').fill(whatsApp);
  await expect(text(page, 'Found 11 meals')).toBeVisible();
  await button(page, 'Fill the menu').click();
  await expect(text(page, 'Call to book!')).toBeVisible();
  await expect(field(page, 'Monday · Dinner')).toHaveValue('Roti, sabzi');
  await expect(text(page, 'This veg menu names egg, meat or fish: Egg curry')).toBeVisible();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);

  await page.reload();
  await tab(page, 'Saturday').click();
  await button(page, 'Copy previous day').click();
  await expect(text(page, 'This veg menu names')).toBeHidden();
  await button(page, 'Preview as a diner').click();
  await expect(page.getByRole('cell', { name: 'Saturday, Lunch: Dal, rice' })).toBeVisible();
  await page.keyboard.press('Escape');
  await button(page, 'Submit').click();
  const code = await page.getByTestId('manage-code').innerText();
  await expect(button(page, 'Undo')).toHaveCount(0);

  const [{ kitchenId, revisionId }] = (await city.reviewer.ok('GET /review/queue')).listings;
  await city.reviewer.ok(`POST /review/kitchens/${kitchenId}/approve`, { revisionId });
  await button(page, 'I have saved it').click();
  await field(page, 'Phone number').fill('9876543210');
  await field(page, 'Manage code').fill(code.toLowerCase());
  await page.getByRole('checkbox', { name: 'Remember this device' }).click();
  await button(page, 'Open my kitchen').click();
  await expect(page).toHaveURL(/my-kitchen/);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(code);

  await page.goto('/my-kitchen/share');
  const link = await text(page, `/kitchen/${kitchenId}`).innerText();
  await button(page, 'Print poster').click();
  await expect(page.frameLocator('iframe').locator('h1')).toHaveText('<b>Amma</b> & Co');
  await page.goto(link);
  await expect(button(page, 'Request subscription')).toBeEnabled();
});

test('the form says what keeps Submit off, and each error is beside its field', async ({
  page,
  city,
}) => {
  await page.goto('/list');
  await expect(text(page, 'Still needed: Kitchen name')).toBeVisible();
  await fillKitchen(page);
  await typeMenu(page, weekdays.slice(0, 4));
  await expect(text(page, '4 of 5 days')).toBeVisible();
  await expect(text(page, 'Still needed: Weekly menu')).toBeVisible();
  await typeMenu(page, ['Friday']);

  await field(page, '2 meals a day').fill('₹2,500');
  await expect(field(page, '2 meals a day')).toHaveAccessibleDescription(
    'A plan with more meals must cost more.',
  );
  await field(page, '2 meals a day').fill('');
  await field(page, 'Friday · Dinner').fill('a'.repeat(121));
  await tab(page, 'Monday').click();
  await expect(button(page, 'Submit')).toBeDisabled();
  await tab(page, 'Friday, needs correcting').click();
  await field(page, 'Friday · Dinner').fill('Khichdi');

  await button(page, 'Suggest an area').click();
  await field(page, 'Area name').fill('Lake View');
  await button(page, 'Send suggestion').click();
  await expect(text(page, 'A reviewer will see it.')).toBeVisible();

  await page.route('**/kitchens', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Submit').click();
  await expect(text(page, 'Could not reach the service.')).toBeVisible();
  await button(page, 'Submit').click();
  await expect(page.getByTestId('manage-code')).toBeVisible();
  expect((await city.reviewer.ok('GET /review/queue')).listings).toHaveLength(1);
  expect((await city.reviewer.ok('GET /review/areas')).suggestions).toMatchObject([
    { name: 'Lake View' },
  ]);
});

test('she loses her code and gets back in, which signs out her other device', async ({
  page,
  city,
}) => {
  const kitchen = await city.listedKitchen();
  const { id, phone, manageCode } = kitchen;
  await page.goto('/manage');
  await button(page, 'Lost your code?').click();
  await field(page, 'Phone number').fill(phone);
  await button(page, 'Send code').click();
  await field(page, '6-digit code').fill('123456');
  await button(page, 'Verify').click();
  await expect(page.getByRole('radio', { name: 'Sample Rasoi' })).toBeChecked();
  await button(page, 'Replace the code').click();
  const code = await page.getByTestId('manage-code').innerText();
  await button(page, 'I have saved it').click();
  await expect(tab(page, 'Customers')).toBeVisible();

  await expect(kitchen.token()).rejects.toThrow('401');
  expect((await city.call('POST /kitchens/manage', { phone, code: manageCode })).status).toBe(401);
  expect((await city.ok('POST /kitchens/manage', { phone, code })).kitchenId).toBe(id);
  // She did not tick the box.
  await page.reload();
  await expect(text(page, 'Open your kitchen first')).toBeVisible();
});

test('on a remembered device, hours later, she verifies her number and edits the listing', async ({
  page,
  city,
}) => {
  const kitchen = await city.listedKitchen();
  const managed = () => kitchen.ok(`GET /kitchens/${kitchen.id}/manage`);
  await rememberKitchen(page, kitchen);
  city.clock.set('2027-01-11T15:00');
  await page.goto('/my-kitchen/verify');
  await button(page, 'Send code').click();
  await field(page, '6-digit code').fill('123456');
  await button(page, 'Verify').click();
  await expect(text(page, 'Your number is verified.')).toBeVisible();

  await page.goto('/my-kitchen/edit');
  await field(page, '2 meals a day').fill('');
  await field(page, 'Monday · Lunch').fill('Pithla bhakri');
  await kitchen.ok(`PATCH /kitchens/${kitchen.id}`, { name: 'From Another Phone' });
  await button(page, 'Send for review').click();
  await expect(text(page, 'This listing has changed since you opened it.')).toBeVisible();
  await button(page, 'Send for review').click();
  await expect(text(page, 'Sent for review.')).toBeVisible();

  const { listing, live, status, phoneVerified } = await managed();
  expect([status, phoneVerified, live.priceTwoMeal, listing.priceTwoMeal]).toEqual([
    'pending',
    true,
    5000,
    undefined,
  ]);
  expect(listing.menu[0].text).toBe('Pithla bhakri');
});
