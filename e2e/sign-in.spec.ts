import type { Page } from '@playwright/test';
import { expect, test } from './support/test';

async function sendCode(page: Page, phone: string) {
  await page.getByLabel('Phone number').fill(phone);
  await page.getByRole('button', { name: 'Send code' }).click();
}

async function verify(page: Page, code: string) {
  await page.getByLabel('6-digit code').fill(code);
  const reply = page.waitForResponse('**/auth/verify');
  await page.getByRole('button', { name: 'Verify' }).click();
  await reply;
}

test('a bad number is named after blur, and a pasted one is read', async ({ page }) => {
  await page.goto('/sign-in');
  const fault = page.getByText('Enter a 10-digit Indian mobile number.');
  await page.getByLabel('Phone number').fill('12345');
  await expect(page.getByRole('button', { name: 'Send code' })).toBeDisabled();
  await expect(fault).toBeHidden();
  await page.getByLabel('Phone number').blur();
  await expect(fault).toBeVisible();

  await sendCode(page, '+91 98765-43210');
  await expect(page.getByText('We sent it to +91 98765 43210.')).toBeVisible();
  await page.getByRole('button', { name: 'Change number' }).click();
  await expect(page.getByLabel('Phone number')).toHaveValue('98765 43210');
});

test('wrong codes are refused, and then so is every code', async ({ page }) => {
  await page.goto('/sign-in');
  await sendCode(page, '9876543210');
  for (let tries = 0; tries < 4; tries += 1) {
    await verify(page, '000000');
    await expect(page.getByText('Code incorrect.')).toBeVisible();
  }
  await verify(page, '000000');
  await expect(page.getByText(/Code incorrect.|Try again later./)).toBeVisible();
  await verify(page, '123456');
  await expect(page.getByText('Try again later.')).toBeVisible();
});

test('an unreachable server is said so, and a code can be sent again after a minute', async ({
  page,
}) => {
  await page.clock.install();
  await page.goto('/sign-in');
  await page.route('**/auth/start', (route) => route.abort(), { times: 1 });
  await sendCode(page, '9876543210');
  await expect(page.getByText("Can't reach sign-in, retry.")).toBeVisible();
  await page.getByRole('button', { name: 'Send code' }).click();

  await expect(page.getByRole('button', { name: /Resend in/ })).toBeDisabled();
  await page.clock.fastForward('01:01');
  await page.getByRole('button', { name: 'Resend code' }).click();
  await expect(page.getByText('A new code is on its way.')).toBeVisible();
});

test('a session outlasts a reload and a lost connection, and ends when the server ends it', async ({
  page,
  city,
}) => {
  await page.goto('/reviewer');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await sendCode(page, city.reviewer.phone);
  await verify(page, '123456');
  await expect(page).toHaveURL('/reviewer');

  const reviewTab = page.getByRole('navigation').getByRole('tab', { name: 'Review' });
  await page.route('**/me', (route) => route.abort());
  await page.goto('/');
  await expect(reviewTab).toBeVisible();

  await page.unroute('**/me');
  await city.reviewer.ok('DELETE /me');
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Browse' })).toBeVisible();
  await expect(reviewTab).toBeHidden();
});
