import type { Page } from '@playwright/test';
import { field, tab } from './steps';

/** Everything on the listing form but its menu. */
export async function fillKitchen(page: Page, phone = '98765 43210') {
  await field(page, 'Kitchen name').fill('Annapurna Tiffin');
  await field(page, 'Contact phone').fill(phone);
  await page.getByRole('radio', { name: 'Veg', exact: true }).click();
  await page.getByRole('checkbox', { name: 'College Road' }).click();
  await field(page, '1 meal a day').fill('3000');
  await field(page, '2 meals a day').fill('5000');
}

export async function typeMenu(page: Page, days: string[]) {
  for (const day of days) {
    await tab(page, day).click();
    await field(page, `${day} · Lunch`).fill('Dal, rice, 4 roti');
  }
}

export const weekdays = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'];
