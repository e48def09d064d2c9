/** For browser tests: `open(person)` gives that person a phone of their own. */
import { test as base, expect } from '@playwright/test';
import { trackFirestoreListeners } from './firestoreListeners';
import { signInWithoutPassword } from './people';
import { Phone } from './Phone';

export { expect };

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

/** Runs in the page. `window.name` outlives a reload, so a later sign-out is not undone. */
function storeSignInOnce(storedSignIn) {
  if (globalThis.name || globalThis.location.protocol !== 'http:') return;
  globalThis.name = 'signed-in';
  globalThis.localStorage.setItem('firebase:authUser:emulator:[DEFAULT]', storedSignIn);
}

export const test = base.extend({
  open: async ({ browser }, provide) => {
    const contexts = [];
    const crashes = [];
    const listenerRemovers = [];

    await provide(async (person = null, { path = '/', initScript, ...options } = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      if (person) await context.addInitScript(storeSignInOnce, await buildStoredSignIn(person));
      if (initScript) await context.addInitScript(initScript);
      const page = await context.newPage();
      listenerRemovers.push(trackFirestoreListeners(page));
      page.on('pageerror', (error) => crashes.push(error.stack));
      page.on(
        'console',
        (line) => line.text().startsWith('Crash report:') && crashes.push(line.text()),
      );
      await page.goto(path);
      return new Phone(page);
    });

    await Promise.all(contexts.map((context) => context.close()));
    await Promise.all(listenerRemovers.map((removeListeners) => removeListeners()));
    expect(crashes).toEqual([]);
  },
});
