import { expect, type Page } from '@playwright/test';
import { loadLocale, type Language } from '@tiffin/core';
import { sampleMenu, type City } from '../../server/test/city';
import { rememberKitchen, signedInAs } from './steps';

const longName = 'Shree Annapurneshwari Gharguti Khanaval and Tiffin Service 2';
const longDish =
  'Paneer butter masala, dal tadka, jeera rice, four phulkas, boondi raita, kachumber salad, roasted papad and a gulab jamun';

/** Something on every screen, with the longest name and cells that a listing can have. */
async function fill(city: City) {
  const menu = sampleMenu.map((cell, index) =>
    index % 3 === 0 ? { ...cell, text: longDish.slice(0, 120) } : cell,
  );
  const areaIds = city.areas.map(({ id }) => id);
  const kitchen = await city.listedKitchen({
    name: longName,
    menu,
    areaIds,
    priceThreeMeal: 20_000,
    fssaiNumber: '12345678901234',
  });
  const full = await city.listedKitchen({ name: 'माँ की रसोई', diet: 'nonveg' });
  const me = city.reviewer;
  const plan = await city.acceptedPlan(me, kitchen, { mealsPerDay: 2, name: 'Sample Diner' });
  await city.pendingRequest(me, full, { startDate: '2027-01-20' });
  await city.pendingRequest(await city.signIn(), kitchen, { startDate: '2027-01-20' });
  await me.ok(`PUT /requests/${plan.id}/skips`, {
    from: '2027-01-15',
    to: '2027-01-17',
    skipped: true,
  });
  await me.ok(`POST /kitchens/${full.id}/reports`, {
    reason: 'unreachable',
    note: 'Rang for days',
  });
  await kitchen.ok(`PUT /kitchens/${kitchen.id}/closures`, {
    from: '2027-01-14',
    to: '2027-01-14',
    closed: true,
  });
  await kitchen.ok(`POST /kitchens/${kitchen.id}/regulars/import`, {
    text: 'Name,Area,Meals\nआशा,Old Town,lunch',
  });
  await full.ok(`PATCH /kitchens/${full.id}/settings`, { full: true });
  await full.ok(`PATCH /kitchens/${full.id}`, { priceOneMeal: 3200, diet: 'veg' });
  await city.ok('POST /areas/suggestions', { name: 'Lake View' });
  city.clock.set('2027-01-12T10:00');
  return { kitchen, full, plan };
}

/** Opens every screen, dialog and state in turn, and calls `look` when each has settled. */
export async function tour(
  page: Page,
  city: City,
  language: Language,
  look: (name: string) => Promise<void>,
) {
  const {
    common,
    browse,
    account,
    plan: diner,
    listing,
    cook,
    review,
  } = await loadLocale(language);
  await page.addInitScript(
    (code) => localStorage.setItem('language', JSON.stringify(code)),
    language,
  );
  const calls = new Set();
  page.on('request', (request) => calls.add(request));
  page.on('requestfinished', (request) => calls.delete(request));
  page.on('requestfailed', (request) => calls.delete(request));

  async function settled(name: string) {
    await expect(
      page.getByRole('heading', { level: 1, includeHidden: true }).filter({ visible: true }),
    ).toHaveCount(1);
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await expect.poll(() => calls.size, { intervals: [20] }).toBe(0);
    await expect(page.getByText(common.crashTitle), name).toHaveCount(0);
    await look(name);
  }
  async function visit(name: string, path: string) {
    calls.clear();
    await page.goto(path);
    await settled(name);
  }
  const press = (label: string) => page.getByRole('button', { name: label }).first().click();
  async function dialog(name: string, label: string) {
    await press(label);
    await expect(page.getByRole('dialog')).toBeVisible();
    await settled(name);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }

  await page.route('**/kitchens', () => undefined);
  // By way of another tab, since at its own address Browse has a still and never looks empty.
  await page.goto('/my-plan');
  await page.getByRole('tab').first().click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await look('browse-loading');
  await page.route('**/kitchens', (route) => route.abort());
  await visit('browse-error', '/');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await visit('browse-empty', '/');
  await visit('my-plan-empty', '/my-plan');
  await visit('not-found', '/nowhere');
  await visit('no-access', '/my-kitchen');
  await visit('language', '/language');
  await visit('privacy', '/privacy');
  await visit('manage', '/manage');
  await visit('lost-code', '/manage/lost-code');
  await visit('sign-in', '/sign-in');
  await page.getByLabel(common.phone).fill('9876543210');
  await press(account.sendCode);
  await expect(page.getByLabel(common.smsCode)).toBeVisible();
  await settled('sign-in-code');
  await visit('list', '/list');
  await dialog('list-paste', listing.paste);

  const { kitchen, full, plan } = await fill(city);
  await signedInAs(page, city.reviewer);
  await visit('browse', '/');
  await page.context().setOffline(true);
  await expect(page.getByText(common.offline.replace(/\s*{{time}}.*/, ''))).toBeVisible();
  await settled('browse-offline');
  await page.context().setOffline(false);
  await visit('kitchen-full', `/kitchen/${full.id}`);
  await visit('kitchen', `/kitchen/${kitchen.id}`);
  await dialog('kitchen-report', browse.report);
  await visit('subscribe', `/kitchen/${kitchen.id}/subscribe`);
  await dialog('subscribe-date', diner.subscribe.startDate);
  await visit('my-plan', '/my-plan');
  await dialog('my-plan-account', diner.account);
  await dialog('my-plan-address', diner.editAddress);
  await visit('plan', `/my-plan/${plan.id}`);
  await dialog('plan-away', diner.awayHint);
  await dialog('plan-change', diner.changeHint);
  await dialog('plan-end', diner.end);

  await visit('review-queue', '/reviewer');
  for (const section of ['reports', 'kitchens', 'overview', 'log', 'areas'])
    await visit(`review-${section}`, `/reviewer/${section}`);
  await dialog('review-deactivate', review.deactivateNamed.replace('{{name}}', 'Old Town'));
  await visit('review-kitchen', `/reviewer/kitchens/${kitchen.id}`);

  await rememberKitchen(page, kitchen);
  await visit('today', '/my-kitchen');
  await dialog('today-week', cook.today.week);
  await visit('requests', '/my-kitchen/requests');
  await visit('customers', '/my-kitchen/customers');
  await dialog('customers-add', cook.customers.add);
  await visit('customer', `/my-kitchen/customers/${plan.id}`);
  await visit('my-kitchen', '/my-kitchen/kitchen');
  await dialog('my-kitchen-cutoff', common.meal.lunch);
  for (const screen of ['paste', 'share', 'verify', 'edit'])
    await visit(screen, `/my-kitchen/${screen}`);
  await dialog('edit-preview', listing.preview);
}
