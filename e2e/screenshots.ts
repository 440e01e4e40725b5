// npm run screenshots [-- --grep readme]: every screen into .cache/screenshots, and the README's four.
import { fileURLToPath } from 'node:url';
import { seedDemo } from '../server/src/demo/seed';
import { startService } from '../server/test/service';
import { button, completeSignIn, field, tab } from './support/steps';
import { expect, test } from './support/test';
import { tour } from './support/tour';

const inProject = (path: string) => fileURLToPath(new URL(`../${path}`, import.meta.url));

for (const width of [320, 360, 1280]) {
  for (const colorScheme of ['light', 'dark'] as const) {
    for (const language of ['en', 'hi'] as const) {
      const set = `${width}-${colorScheme}-${language}`;
      test(set, async ({ page, city }) => {
        await page.setViewportSize({ width, height: 740 });
        await page.emulateMedia({ colorScheme });
        await tour(page, city, language, async (name) => {
          await page.screenshot({ path: inProject(`.cache/screenshots/${set}/${name}.png`) });
        });
      });
    }
  }
}

test('readme', async ({ page, city }) => {
  const demo = await startService({
    mode: 'demo',
    env: { TIFFIN_WEB_DIR: city.ctx.settings.webDir },
  });
  const { sample } = await seedDemo(demo.ctx, false);
  async function shoot(name: string, testId: string) {
    await expect(page.getByTestId(testId).first()).toBeVisible();
    await page.mouse.move(0, 0);
    await page.screenshot({ path: inProject(`docs/screenshots/${name}.png`) });
  }
  await page.goto(demo.url);
  await shoot('browse', 'kitchen-card');
  await page.getByTestId('kitchen-card').first().click();
  await shoot('kitchen', 'plan-card');
  await page.goto(`${demo.url}/sign-in`);
  await completeSignIn(page, sample.dinerPhone);
  await tab(page, 'My Plan').click();
  await shoot('my-plan', 'next-meal');
  await page.goto(`${demo.url}/manage`);
  await field(page, 'Phone number').fill(sample.kitchenPhone);
  await field(page, 'Manage code').fill(sample.manageCode);
  await button(page, 'Open my kitchen').click();
  await shoot('today', 'count-lunch');
  await demo.stop();
});
