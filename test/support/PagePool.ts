import { expect } from '@playwright/test';

/** A static file of the export, from which a test reaches the app's storage without starting it. */
const blankPath = '/metadata.json';

const testEventNames = ['console', 'download', 'pageerror', 'request', 'requestfinished'];

/** Runs in the page. Playwright cannot remove a fake clock or an init script. */
const hasNativeClockAndNetwork = () => navigator.onLine && String(Date.now).includes('native code');

/**
 * Lends pages with empty storage, each in its own browser context. Later tests reuse them, because
 * a renderer that has already compiled the bundle starts the app three times as fast.
 */
export class PagePool {
  idlePages = [];
  reusablePages = new Set();

  constructor(browser) {
    this.browser = browser;
  }

  /** A page with an `initScript` or `contextOptions` is not reused. */
  async acquire({ initScript, ...contextOptions }) {
    const isReusable = !initScript && Object.keys(contextOptions).length === 0;
    if (isReusable && this.idlePages.length > 0) return this.idlePages.pop();

    const context = await this.browser.newContext(contextOptions);
    const page = await context.newPage();
    await page.goto(blankPath);
    if (initScript) await context.addInitScript(initScript);
    if (isReusable) this.reusablePages.add(page);
    return page;
  }

  async release(page) {
    if (!this.reusablePages.has(page)) return page.context().close();
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.context().setOffline(false);
    // A pending `history.go` of the app aborts the navigation.
    await expect(() => page.goto(blankPath)).toPass({ timeout: 20_000 });
    await page.evaluate(() => localStorage.clear());
    for (const eventName of testEventNames) page.removeAllListeners(eventName);
    if (await page.evaluate(hasNativeClockAndNetwork)) this.idlePages.push(page);
    else await page.context().close();
  }
}
