import { ports } from '../../dev/project';

const emulatorUrlPattern = new RegExp(`:(${ports.auth}|${ports.firestore}|${ports.functions})/`);

/**
 * Reloads the app with the emulators unreachable and `navigator.onLine` false. Playwright's offline
 * mode would also block the app's own bundle, which a phone has installed.
 */
export async function restartOffline({ page }, url = page.url()) {
  await page.route(emulatorUrlPattern, (route) => route.abort('internetdisconnected'));
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', { value: false, configurable: true }),
  );
  await page.goto('about:blank');
  await page.context().setOffline(false);
  await page.goto(url);
}

/** Restores the connection after `restartOffline`. */
export async function restoreConnection({ page }) {
  await page.unroute(emulatorUrlPattern);
  await page.evaluate(() => {
    delete navigator.onLine;
    window.dispatchEvent(new Event('online'));
  });
}
