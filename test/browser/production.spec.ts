/** The production web bundle, which has no stand-ins. */
import { authUrl, functionsUrl, host, ports, projectId } from '../../dev/project';
import { getWebAppUrl, productionWebApp } from '../../dev/run/webApps';
import { test } from '../support/browser';
import { newClient, sendInvoice } from '../support/money';
import { newParent, newPro, password } from '../support/people';

const emulatorUrlsByOrigin = {
  'https://identitytoolkit.googleapis.com': `${authUrl}/identitytoolkit.googleapis.com`,
  'https://securetoken.googleapis.com': `${authUrl}/securetoken.googleapis.com`,
  'https://firestore.googleapis.com': `http://${host}:${ports.firestore}`,
  [`https://us-central1-${projectId}.cloudfunctions.net`]: functionsUrl,
};

/** Runs in the page. The bundle has no emulator settings, so its requests are redirected. */
function redirectToEmulators(urlsByOrigin) {
  const browserFetch = window.fetch.bind(window);
  window.fetch = async (input, init) => {
    const request = new Request(input, init);
    const { origin } = new URL(request.url);
    const { method, headers, signal } = request;
    const body = method === 'POST' ? await request.text() : undefined;
    return browserFetch(request.url.replace(origin, urlsByOrigin[origin] ?? origin), {
      method,
      headers,
      body,
      signal,
    });
  };
}

const initScript = `(${redirectToEmulators})(${JSON.stringify(emulatorUrlsByOrigin)})`;

test.use({ baseURL: getWebAppUrl(productionWebApp) });

test('a parent signs in, and there is no dev panel', async ({ open }) => {
  const parent = await newParent();
  const phone = await open(null, { initScript });
  await phone.tap('Sign in');
  await phone.fill({ Email: parent.email, Password: password });
  await phone.tap('Sign in');

  await phone.expectText('Who’s playing?');
  await phone.expectNoText('Dev panel');
  await phone.audit('home-new-parent');
});

test('an invoice says that paying by card is unavailable', async ({ open }) => {
  const { pro, parent } = await newClient();
  const invoiceId = await sendInvoice(pro, parent, { methods: ['card'] });
  const phone = await open(parent, { initScript, path: `/invoice/${invoiceId}` });
  await phone.expectText('Paying by card is not available yet.');
});

test('a media pro is told that subscribing and uploading are unavailable', async ({ open }) => {
  const phone = await open(await newPro('media'), { initScript, path: '/subscription' });
  await phone.expectText('Subscribing is not available yet.');

  await phone.tap('Back');
  await phone.tab('Profile');
  await phone.tap('Portfolio');
  await phone.expectText('Uploading photos and videos is not available yet.');
});
