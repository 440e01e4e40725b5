import type { Locator, Page } from '@playwright/test';

// Screens underneath stay in the page, hidden, so every look-up keeps to what is visible.

export const text = (page: Page, words: string | RegExp): Locator =>
  page.getByText(words).filter({ visible: true }).first();

export const button = (within: Page | Locator, name: string | RegExp): Locator =>
  within.getByRole('button', { name, exact: true });

export const field = (within: Page | Locator, name: string | RegExp): Locator =>
  within.getByRole('textbox', { name });

export const tab = (page: Page, name: string): Locator => page.getByRole('tab', { name });

/** Fills in the open Sign-in screen, as the demo's code allows. */
export async function completeSignIn(page: Page, phone: string) {
  await field(page, 'Phone number').fill(phone);
  await button(page, 'Send code').click();
  await field(page, '6-digit code').fill('123456');
  await button(page, 'Verify').click();
}

/** Leaves a session on the device as an earlier visit would have. Call before the first `goto`. */
async function store(page: Page, key: string, session: object) {
  await page.goto('/health');
  await page.evaluate(
    ([name, value]) => localStorage.setItem(name, value),
    [key, JSON.stringify(session)],
  );
}

/** Takes `city.signIn()` or `city.reviewer`. */
export const signedInAs = (page: Page, { token, id, phone, isReviewer }) =>
  store(page, 'diner', { token, user: { id, phone, isReviewer } });

/** Takes `city.listedKitchen()` or `city.submittedKitchen()`. */
export const rememberKitchen = async (page: Page, { id, token, deviceToken }) =>
  store(page, 'owner', { kitchenId: id, token: await token(), deviceToken });

/** As the browser's own setting does, for every page that opens from now on. */
export const doubleTextSize = (page: Page) =>
  page.addInitScript(() =>
    addEventListener('DOMContentLoaded', () => (document.documentElement.style.fontSize = '200%')),
  );

/** The texts that run past the window, a box that hides them, or their own control. */
export const clippedTexts = (page: Page): Promise<string[]> =>
  page.evaluate(() => {
    function isCut(text: DOMRect, box: Element | null, scrolls = false): boolean {
      if (!box) return text.left < -1 || text.right > innerWidth + 1;
      const { overflowX, overflowY } = getComputedStyle(box);
      if (overflowX === 'auto') return false;
      const edge = box.getBoundingClientRect();
      const bounds = overflowX === 'hidden' || box.matches('button, [role=tab], [role=radio]');
      const wide = text.left < edge.left - 1 || text.right > edge.right + 1;
      const tall = !scrolls && overflowY !== 'auto' && text.bottom > edge.bottom + 4;
      return (
        (bounds && (wide || tall)) ||
        isCut(text, box.parentElement, scrolls || overflowY === 'auto')
      );
    }
    const cut: string[] = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      const range = new Range();
      range.selectNode(texts.currentNode);
      const place = range.getBoundingClientRect();
      if (place.width > 0 && isCut(place, texts.currentNode.parentElement))
        cut.push(range.toString());
    }
    return cut;
  });
