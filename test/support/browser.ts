/** For browser tests: `open(person)` gives that person a phone of their own. */
import { test as base, expect } from '@playwright/test';
import { trackFirestoreListeners } from './firestoreListeners';
import { PagePool } from './PagePool';
import { signInWithoutPassword } from './people';
import { Phone } from './Phone';

export { expect };

/** With no request from its pages for this long, a test may be waiting for a missed write. */
const stallTimeoutMs = 5000;

/** What Firebase Auth keeps in localStorage after a sign-in. */
async function buildStoredSignIn({ uid, email }) {
  const { idToken, refreshToken } = await signInWithoutPassword(uid);
  const stsTokenManager = {
    accessToken: idToken,
    refreshToken,
    expirationTime: Date.now() + 3_000_000,
  };
  const user = {
    uid,
    email: email || undefined,
    emailVerified: false,
    isAnonymous: false,
    providerData: [],
    stsTokenManager,
  };
  return JSON.stringify(user);
}

/** Runs in the page. */
const storeSignIn = (storedSignIn) =>
  localStorage.setItem('firebase:authUser:emulator:[DEFAULT]', storedSignIn);

export const test = base.extend({
  pagePool: [
    ({ browser }, provide, { project }) => provide(new PagePool(browser, project.use.viewport)),
    { scope: 'worker' },
  ],

  open: async ({ pagePool }, provide) => {
    const crashes = [];
    const openedPages = [];
    let pendingRestart;
    const stallTimer = setTimeout(() => {
      pendingRestart = Promise.allSettled(
        openedPages.map(({ restartListeners }) => restartListeners()),
      );
    }, stallTimeoutMs);
    const resetStallTimer = () => stallTimer.refresh();

    await provide(async (person = null, { path = '/', ...options } = {}) => {
      const page = await pagePool.acquire(options);
      openedPages.push({ page, ...trackFirestoreListeners(page) });
      page.on('request', resetStallTimer);
      page.on('pageerror', (error) => crashes.push(error.stack));
      page.on(
        'console',
        (line) => line.text().startsWith('Crash report:') && crashes.push(line.text()),
      );
      if (person) await page.evaluate(storeSignIn, await buildStoredSignIn(person));
      await page.goto(path);
      return new Phone(page);
    });

    clearTimeout(stallTimer);
    await pendingRestart;
    for (const { page, removeListeners } of openedPages) {
      await pagePool.release(page);
      await removeListeners();
    }
    expect(crashes).toEqual([]);
  },
});
