import AxeBuilder from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';
import { button, clippedTexts, doubleTextSize, field, tab } from './support/steps';
import { expect, test } from './support/test';
import { tour } from './support/tour';

for (const colorScheme of ['light', 'dark'] as const) {
  test(`no screen has an axe violation in ${colorScheme}`, async ({ page, city }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    await tour(page, city, 'en', async (name) => {
      // Legacy mode spares a blank page for each run, and the app has no frames.
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      expect
        .soft(
          violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)}`),
          name,
        )
        .toEqual([]);
    });
  });
}

for (const language of ['en', 'hi'] as const) {
  test(`nothing is clipped at 320 wide and 200% text in ${language}`, async ({ page, city }) => {
    test.slow();
    await page.setViewportSize({ width: 320, height: 640 });
    await doubleTextSize(page);
    await tour(page, city, language, async (name) =>
      expect.soft(await clippedTexts(page), name).toEqual([]),
    );
  });
}

const hasFocus = (target: Locator) => target.evaluate((node) => node === document.activeElement);

/** Presses Tab until the control has the focus, and then the key. */
async function reach(page: Page, target: Locator, key?: string) {
  await expect(target).toBeVisible();
  for (let presses = 0; presses < 60 && !(await hasFocus(target)); presses += 1)
    await page.keyboard.press('Tab');
  await expect(target).toBeFocused();
  if (key) await page.keyboard.press(key);
}

test('a diner subscribes and cancels, and a cook accepts, by keyboard alone', async ({
  page,
  city,
}) => {
  const kitchen = await city.listedKitchen();
  await city.pendingRequest(await city.signIn(), kitchen);
  await page.goto('/');
  await reach(page, page.getByRole('radio', { name: 'Veg', exact: true }), 'Space');
  await reach(page, page.getByTestId('kitchen-card'), 'Enter');
  await reach(page, button(page, 'Request subscription'), 'Enter');
  await reach(page, field(page, 'Phone number'));
  await page.keyboard.type('9876543210\n');
  await reach(page, field(page, '6-digit code'));
  await page.keyboard.type('123456\n');
  await reach(page, page.getByRole('radio', { name: '2 meals a day' }), 'Space');
  await reach(page, button(page, /^Start date/), 'Enter');
  await reach(page, page.getByRole('radio', { name: ', 14 January' }), 'Space');
  await expect(button(page, 'Start date: Thu, 14 Jan')).toBeFocused();
  await reach(page, button(page, 'Submit'), 'Enter');

  await reach(page, button(page, 'Cancel'), 'Enter');
  const focusInDialog = page.getByRole('dialog').locator(':focus');
  for (const key of ['Tab', 'Tab', 'Tab', 'Tab', 'Shift+Tab', 'Shift+Tab', 'Shift+Tab']) {
    await expect(focusInDialog).toHaveCount(1);
    await page.keyboard.press(key);
  }
  await page.keyboard.press('Escape');
  await expect(button(page, 'Cancel')).toBeFocused();
  await page.keyboard.press('Enter');
  await reach(page, button(page, 'Yes, cancel it'), 'Enter');
  await expect(page.getByTestId('request-card')).toContainText(/Cancelled.*₹5,000/);

  await reach(page, tab(page, 'List Your Kitchen'), 'Enter');
  await reach(page, button(page, /^Manage My Kitchen/), 'Enter');
  await reach(page, field(page, 'Phone number'));
  await page.keyboard.type(kitchen.phone);
  await reach(page, field(page, 'Manage code'));
  await page.keyboard.type(`${kitchen.manageCode}\n`);
  await reach(page, tab(page, 'Requests'), 'Enter');
  await expect(page.getByRole('tab', { name: 'Requests', selected: true })).toBeFocused();
  await reach(page, button(page, 'Accept'), 'Enter');
  await expect(page.getByText('No requests are waiting')).toBeVisible();
});
