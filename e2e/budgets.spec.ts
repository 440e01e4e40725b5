import { field } from './support/steps';
import { bytesBeforeCards, bytesOfRefresh, watchForCards } from './support/weigh';
import { expect, test } from './support/test';

test.describe(() => {
  test.use({ serviceWorkers: 'allow', locale: 'hi-IN' });

  test('a first visit shows cards within 300 KB, and an unchanged refresh moves under 2 KB', async ({
    page,
    city,
  }) => {
    for (let count = 0; count < 12; count += 1)
      await city.listedKitchen({ name: `Kitchen ${count}` });
    await watchForCards(page);
    await page.goto('/');
    const first = await bytesBeforeCards(page);
    expect(first.files.join()).not.toMatch(/screen|__common/);
    expect(first.bytes).toBeGreaterThan(100_000);
    expect(first.bytes).toBeLessThanOrEqual(300_000);
    expect(await bytesOfRefresh(page)).toBeLessThan(2_000);
  });
});

test('a return visit shows stored cards while the server has not answered', async ({
  page,
  city,
}) => {
  await city.listedKitchen();
  await page.goto('/');
  await expect(page.getByTestId('kitchen-card')).toBeVisible();
  await page.route(/\/(kitchens|areas|service)$/, () => undefined);
  await page.reload();
  await expect(page.getByTestId('kitchen-card')).toContainText('College Road');
});

test('a keystroke in the menu editor renders one field', async ({ page }) => {
  await page.goto('/list');
  await expect(page.getByRole('checkbox', { name: 'College Road' })).toBeVisible();
  const lunch = field(page, 'Monday · Lunch');
  await lunch.fill('Dal');
  // React keeps an element's props on it, and replaces them each time that it renders.
  const rendered = await page.evaluateHandle(() => {
    const propsOf = (node: Element) =>
      Object.entries(node).find(([key]) => key.startsWith('__reactProps'))?.[1];
    const before = [...document.querySelectorAll('input')].map((node) => ({
      node,
      props: propsOf(node),
    }));
    return () =>
      before.filter(({ node, props }) => propsOf(node) !== props).map(({ node }) => node.ariaLabel);
  });
  await lunch.press('x');
  await expect(lunch).toHaveValue('Dalx');
  expect(await rendered.evaluate((since) => since())).toEqual(['Monday · Lunch']);
});
