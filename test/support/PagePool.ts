import { expect } from '@playwright/test';

/** A static file of the export, from which a test reaches the app's storage without starting it. */
const blankPath = '/metadata.json';

const testEventNames = ['console', 'download', 'pageerror', 'request', 'requestfinished'];

/** Runs in the page. Playwright cannot remove a fake clock or an init script. */
const hasNativeClockAndNetwork = () => navigator.onLine && String(Date.now).includes('native code');

/** Stops the app, and clears the page's history and storage. */
async function clearPage(page) {
  await page.goto(blankPath);
  const session = await page.context().newCDPSession(page);
  await session.send('Page.resetNavigationHistory');
  await session.detach();
  expect(await page.evaluate(() => location.pathname)).toBe(blankPath);
  await page.evaluate(() => localStorage.clear());
}

/**
 * Lends pages with empty storage, each in its own browser context. Later tests reuse them, because
 * a renderer that has already compiled the bundle starts the app three times as fast.
 */
export class PagePool {
  idlePages = [];
  reusablePages = new Set();

  constructor(browser, defaultViewport) {
    this.browser = browser;
    this.defaultViewport = defaultViewport;
  }

  /** A page with any option other than `viewport` is not reused. */
  async acquire({ viewport = this.defaultViewport, ...options }) {
    const isReusable = Object.keys(options).length === 0;
    const idlePage = isReusable ? this.idlePages.pop() : undefined;
    const page = idlePage ?? (await this.createPage(options));
    if (isReusable) this.reusablePages.add(page);
    await page.setViewportSize(viewport);
    return page;
  }

  async createPage({ initScript, ...contextOptions }) {
    const context = await this.browser.newContext(contextOptions);
    const page = await context.newPage();
    await page.goto(blankPath);
    if (initScript) await context.addInitScript(initScript);
    return page;
  }

  async release(page) {
    if (!this.reusablePages.has(page)) return page.context().close();
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.context().setOffline(false);
    // A pending `history.go` of the app can abort the navigation, or undo it.
    await expect(() => clearPage(page)).toPass({ timeout: 20_000 });
    for (const eventName of testEventNames) page.removeAllListeners(eventName);
    if (await page.evaluate(hasNativeClockAndNetwork)) this.idlePages.push(page);
    else await page.context().close();
  }
}
