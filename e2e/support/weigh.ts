import type { Page } from '@playwright/test';

/** Marks the moment at which this selector first matches, on every page that opens from now on. */
export const watchFor = (page: Page, selector: string) =>
  page.addInitScript((wanted) => {
    const observer = new MutationObserver(() => {
      if (!document.querySelector(wanted)) return;
      performance.mark('shown');
      observer.disconnect();
    });
    observer.observe(document, { childList: true, subtree: true });
  }, selector);

/** The running app's own cards, not the still's. */
export const watchForCards = (page: Page) => watchFor(page, '[data-testid=kitchen-card]');

/** When that was, and everything that the page had begun to fetch by then, headers included. */
export async function bytesBeforeCards(page: Page) {
  await page.waitForFunction(() => performance.getEntriesByName('shown').length > 0);
  await page.waitForLoadState('networkidle');
  return page.evaluate(() => {
    const ms = performance.getEntriesByName('shown')[0]?.startTime ?? NaN;
    const loads = performance
      .getEntries()
      .filter(
        (entry): entry is PerformanceResourceTiming =>
          entry instanceof PerformanceResourceTiming && entry.startTime < ms,
      );
    return {
      ms,
      paintMs: performance.getEntriesByName('first-contentful-paint')[0]?.startTime ?? NaN,
      codeMs: Math.max(
        ...loads.filter(({ name }) => name.endsWith('.js')).map(({ responseEnd }) => responseEnd),
      ),
      bytes: loads.reduce((sum, { transferSize }) => sum + transferSize, 0),
      files: loads.map(({ name }) => name),
    };
  });
}

/** Presses Browse's refresh button, and adds up both of its answers as they crossed the wire. */
export async function bytesOfRefresh(page: Page): Promise<number> {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Network.enable');
  const sizes: number[] = [];
  const both = new Promise<void>((resolve) => {
    devtools.on('Network.loadingFinished', ({ encodedDataLength }) => {
      if (sizes.push(encodedDataLength) === 2) resolve();
    });
  });
  await page.getByRole('main').getByRole('button').first().click();
  await both;
  return sizes.reduce((sum, size) => sum + size);
}
