import { test as base } from '@playwright/test';
import { fileURLToPath } from 'node:url';
import { startCity, type City } from '../../server/test/city';

const webDir =
  process.env.TIFFIN_WEB_DIR ?? fileURLToPath(new URL('../../dist/web', import.meta.url));

/** Each test gets the built web app on a demo server of its own, with three areas and no kitchens. */
export const test = base.extend<{ city: City }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  city: async ({}, use) => {
    const city = await startCity({ mode: 'demo', env: { TIFFIN_WEB_DIR: webDir } });
    await use(city);
    await city.stop();
  },
  baseURL: ({ city }, use) => use(city.url),
});

export { expect } from '@playwright/test';
