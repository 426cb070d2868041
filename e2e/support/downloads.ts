import type { Page } from 'playwright-core';

/** Adds up what a page receives over HTTP from now on, as sent: compressed, with the headers. */
export async function countDownloads(page: Page) {
  const browser = await page.context().newCDPSession(page);
  const responses = new Map<string, { type: string; url: string }>();
  const bytes: Record<string, number> & { total: number } = { total: 0 };
  // Crash reporting comes last, a moment after the first screen.
  const complete = new Promise<void>((resolve) => {
    browser.on('Network.responseReceived', ({ requestId, type, response }) =>
      responses.set(requestId, { type, url: response.url }),
    );
    browser.on('Network.loadingFinished', ({ requestId, encodedDataLength }) => {
      const { type = 'Other', url = '' } = responses.get(requestId) ?? {};
      bytes[type] = (bytes[type] ?? 0) + encodedDataLength;
      bytes.total += encodedDataLength;
      if (url.includes('/browser-client-')) resolve();
    });
  });
  await browser.send('Network.enable');
  return {
    /** Bytes by Chromium's type of resource, once the page has fetched all that it does unasked. */
    async finished() {
      await complete;
      await page.waitForLoadState('networkidle');
      return { ...bytes };
    },
  };
}
