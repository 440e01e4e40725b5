import type { Page } from '@playwright/test';
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { startCity } from '../server/test/city';
import { text } from './support/steps';
import { expect, test } from './support/test';

const card = (page: Page) => page.getByTestId('kitchen-card');
const workerInControl = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller);

test('a first launch without the server does not say that there are no kitchens', async ({
  page,
  city,
}) => {
  await city.listedKitchen();
  await page.route('**/kitchens', (route) => route.abort());
  await page.goto('/');
  await expect(page.getByText('Could not reach the service.')).toBeVisible();
  await expect(page.getByText('No kitchens here yet')).toBeHidden();
  await page.unroute('**/kitchens');
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(card(page)).toBeVisible();
});

test('a 503 keeps the stored cards, and offers a retry', async ({ page, city }) => {
  await city.listedKitchen();
  await page.goto('/');
  await expect(card(page)).toBeVisible();
  await page.route('**/kitchens', (route) =>
    route.fulfill({ status: 503, json: { code: 'unavailable' } }),
  );
  await page.reload();
  await expect(page.getByText(/Could not refresh, last updated \d\d:\d\d/)).toBeVisible();
  await expect(card(page)).toBeVisible();
  await page.unroute('**/kitchens');
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Could not refresh')).toBeHidden();
});

test('stored data that is corrupt or of an older shape does not break the app', async ({
  page,
  city,
}) => {
  await city.listedKitchen();
  await page.goto('/');
  await expect(card(page)).toBeVisible();

  await page.evaluate(() => {
    localStorage['queries.browse'] = localStorage['queries.browse'].replace('"dishes"', '"meals"');
  });
  await page.reload();
  await expect(card(page)).toContainText('Rajma chawal');

  await page.evaluate(() => {
    for (const key of [...Object.keys(localStorage), 'diner', 'owner', 'language'])
      localStorage[key] = '{"cut sho';
  });
  await page.reload();
  await expect(card(page)).toBeVisible();
});

test('a crash while drawing shows a screen from which the app recovers', async ({ page, city }) => {
  await city.listedKitchen();
  await page.route('**/kitchens', (route) => route.fulfill({ json: { kitchens: 7 } }));
  await page.goto('/');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await page.unroute('**/kitchens');
  await page.getByRole('button', { name: 'Reopen the app' }).click();
  await expect(card(page)).toBeVisible();
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a visited kitchen and a screen never opened both start offline', async ({
    page,
    city,
    context,
  }) => {
    const { id } = await city.listedKitchen();
    await page.goto('/');
    await card(page).click();
    await expect(page.getByTestId('plan-card')).toHaveCount(2);
    await workerInControl(page);
    expect(await (await page.goto('/health'))?.json()).toMatchObject({ ok: true });

    await context.setOffline(true);
    await page.goto(`/kitchen/${id}`);
    await expect(page.getByTestId('plan-card')).toHaveCount(2);
    await expect(text(page, /Offline, last updated \d\d:\d\d/)).toBeVisible();
    await page.goto('/sign-in');
    await expect(page.getByText('Needs connection.')).toBeVisible();
  });

  test('a deployment leaves an open page working, and takes over at the next start', async ({
    page,
    city,
  }, testInfo) => {
    const webDir = testInfo.outputPath('web');
    cpSync(city.ctx.settings.webDir, webDir, {
      recursive: true,
      filter: (file) => !/\.(br|gz)$/.test(file),
    });
    const edit = (file: string, from: RegExp, to: string) =>
      writeFileSync(join(webDir, file), readFileSync(join(webDir, file), 'utf8').replace(from, to));
    const deployed = await startCity({ mode: 'demo', env: { TIFFIN_WEB_DIR: webDir } });
    try {
      await page.goto(deployed.url);
      await workerInControl(page);

      // The next build has another page, and lacks a file of this one.
      const [privacyCode] = readFileSync(join(webDir, 'sw.js'), 'utf8').match(
        /_expo[^"]*privacy-screen[^"]*/,
      ) ?? [''];
      rmSync(join(webDir, privacyCode));
      edit('index.html', /<body>/, '<body data-build="next">');
      edit('sw.js', /(url:"index.html",revision:")/, '$1next');
      edit('sw.js', new RegExp(`{url:"${privacyCode}",revision:null},`), '');
      await page.evaluate(async () => (await navigator.serviceWorker.ready).update());
      await expect
        .poll(() =>
          page.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null),
        )
        .toBe(true);

      await page.getByRole('button', { name: 'Privacy' }).click();
      await expect(page.getByText('What we keep')).toBeVisible();
      await page.goto(deployed.url, { waitUntil: 'commit' });
      await expect(page.locator('body')).toHaveAttribute('data-build', 'next');
    } finally {
      await deployed.stop();
    }
  });
});
