import { loadLocale } from '@tiffin/core';
import { button, clippedTexts, doubleTextSize, field, tab, text } from './support/steps';
import { expect, test } from './support/test';

const week = ['सोमवार', 'मंगलवार', 'बुधवार', 'गुरुवार', 'शुक्रवार']
  .map((day) => `${day}\nदोपहर: दाल चावल`)
  .join('\n');

test.describe('on a device set to Hindi', () => {
  test.use({ locale: 'hi-IN' });

  test("the cook's whole journey works at 200% text", async ({ page, city }) => {
    const { common, listing, cook, plan } = await loadLocale('hi');
    const choose = (role: 'radio' | 'checkbox', name: string) =>
      page.getByRole(role, { name, exact: true }).click();
    async function press(name: string) {
      await expect(button(page, name)).toBeEnabled();
      expect(await clippedTexts(page), name).toEqual([]);
      await button(page, name).click();
    }
    await doubleTextSize(page);
    await page.goto('/');
    await tab(page, common.tabs.ListKitchen).click();
    await expect(page.locator('html')).toHaveAttribute('lang', 'hi');
    await field(page, listing.name).fill('माँ की रसोई');
    await field(page, listing.phone).fill('९८७६५ ४३२१०');
    await choose('radio', common.diet.veg);
    await choose('checkbox', 'College Road');
    await field(page, common.mealsPerDay_one.replace('{{count}}', '1')).fill('३०००');
    await press(listing.paste);
    await field(page, listing.pasteLabel).fill(week);
    await press(listing.pasteUse);
    await press(common.submit);
    const code = await page.getByTestId('manage-code').innerText();
    await press(listing.codeSaved);

    const [{ kitchenId, revisionId, listing: sent }] = (await city.reviewer.ok('GET /review/queue'))
      .listings;
    await city.reviewer.ok(`POST /review/kitchens/${kitchenId}/approve`, { revisionId });
    await city.pendingRequest(
      await city.signIn(),
      { id: kitchenId, listing: sent },
      { name: 'आशा' },
    );
    await field(page, common.phone).fill('9876543210');
    await field(page, common.manageCode).fill(code);
    await page.getByRole('checkbox', { name: listing.remember }).click();
    await press(listing.open);
    await press(cook.requests.accept);
    await expect(button(page, cook.requests.accept)).toBeHidden();

    await tab(page, cook.sections.customers).click();
    await press(cook.customers.add);
    await field(page, cook.customers.name).fill('बाला');
    await page.getByRole('checkbox', { name: common.meal.lunch }).check();
    await press(common.save);
    await expect(page.getByRole('dialog')).toBeHidden();

    city.clock.set('2027-01-12T08:00');
    await page.goto('/');
    await expect(page.getByTestId('count-lunch')).toHaveText('2');
    await press(cook.today.skip.replace('{{meal}}', common.meal.lunch).replace('{{name}}', 'आशा'));
    await expect(page.getByTestId('count-lunch')).toHaveText('1');
    await page.getByRole('button', { name: /^आशा/ }).first().click();
    await expect(page.getByTestId('tally')).toContainText(`1${plan.state.skipped}`);

    await page.goto('/my-kitchen/kitchen');
    await press(cook.kitchen.close);
    await page.getByRole('radio', { name: ', 14 ' }).click();
    await press(cook.kitchen.closeSend);
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(text(page, cook.kitchen.allDay)).toBeVisible();
  });
});

test.describe('with the service worker', () => {
  test.use({ locale: 'mr-IN', serviceWorkers: 'allow' });

  test('only the language in use loads, a choice outranks the device, and it works offline', async ({
    page,
    city,
    context,
  }) => {
    const [marathi, bengali] = await Promise.all([loadLocale('mr'), loadLocale('bn')]);
    const storedLanguages = () =>
      page.evaluate(async () =>
        (await (await caches.open('languages')).keys()).map(
          ({ url }) => /(\w+)-\w+\.js$/.exec(url)?.[1],
        ),
      );
    const fetched: string[] = [];
    context.on('request', (request) =>
      fetched.push(...(/\/(hi|mr|bn)-\w+\.js$/.exec(request.url())?.slice(1) ?? [])),
    );
    await city.listedKitchen();
    await page.goto('/');
    await expect(tab(page, marathi.common.tabs.MyPlan)).toBeVisible();
    await expect.poll(storedLanguages).toContain('mr');
    expect(new Set(fetched)).toEqual(new Set(['mr']));

    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await page.getByRole('button', { name: 'मराठी' }).click();
    await page.getByRole('radio', { name: 'বাংলা' }).click();
    await expect.poll(storedLanguages).toContain('bn');
    await expect(page.getByRole('radio', { name: 'বাংলা' })).toBeChecked();
    await context.setOffline(true);
    await page.goto('/');
    await expect(page.getByTestId('kitchen-card')).toContainText(bengali.common.diet.veg);
    expect(fetched).not.toContain('hi');
  });
});
