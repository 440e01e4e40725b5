import type { Page } from '@playwright/test';
import { button } from './support/steps';
import { expect, test } from './support/test';

/** Holds back the app's code, as a slow network does. Gives the function that lets it through. */
async function holdCode(page: Page) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(/index-\w+\.js/, (route) => released.then(() => route.continue()));
  return release;
}

/** Locators cannot see into the still, so this asks what a screen reader is given. */
async function spoken(page: Page, role: string, words: string) {
  const devtools = await page.context().newCDPSession(page);
  const find = async () =>
    (await devtools.send('Accessibility.getFullAXTree')).nodes.find(
      (node) => node.role?.value === role && node.name?.value.includes(words),
    );
  await expect.poll(find).toBeDefined();
  const { backendDOMNodeId: backendNodeId, properties } = await find();
  const { model } = await devtools.send('DOM.getBoxModel', { backendNodeId });
  const [x, y] = model.border;
  return {
    box: { x, y, width: model.width, height: model.height },
    disabled: properties.some(({ name, value }) => name === 'disabled' && value.value),
  };
}

test('cards show before the code arrives, where the app then draws them', async ({
  page,
  city,
}) => {
  await city.listedKitchen();
  const release = await holdCode(page);
  await page.goto('/', { waitUntil: 'commit' });
  const { box } = await spoken(page, 'link', 'Sample Rasoi');
  expect((await spoken(page, 'radio', 'Non-veg')).disabled).toBe(true);

  release();
  await expect(page.getByTestId('kitchen-card')).toBeVisible();
  expect(await page.getByTestId('kitchen-card').boundingBox()).toEqual(box);
  await page.getByRole('searchbox').fill('biryani');
  await expect(page.getByTestId('kitchen-card')).toHaveCount(0);
});

test('a card opens its menu before the code arrives, and the reader keeps her place', async ({
  page,
  city,
}) => {
  await city.listedKitchen();
  const release = await holdCode(page);
  await page.goto('/', { waitUntil: 'commit' });
  const { box } = await spoken(page, 'link', 'Sample Rasoi');
  await page.mouse.click(box.x + 50, box.y + 50);
  await page.waitForURL(/kitchen/, { waitUntil: 'commit' });

  const top = async () => (await spoken(page, 'cell', 'Rajma chawal')).box.y;
  const before = await top();
  await page.mouse.wheel(0, 300);
  await expect.poll(top).toBe(before - 300);
  release();
  await expect(button(page, 'Request subscription')).toBeEnabled();
  expect(await top()).toBe(before - 300);
});
