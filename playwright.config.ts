import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { devWebApp, getServeArgs, getWebAppUrl, productionWebApp } from './dev/run/webApps';
import { findChromium } from './scripts/findChromium';

// APP_URL points the tests at an app that is already being served, such as `npm run dev`.
const runningApp = process.env.APP_URL;

// The first three start a renderer for each context. This flag replaces Playwright's own list.
const disabledChromiumFeatures = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  'AimEnabled',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'NetworkTimeServiceQuerying',
  'MediaRouter',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export default defineConfig({
  testDir: 'test/browser',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(3, availableParallelism()),
  reporter: 'list',
  use: {
    baseURL: runningApp ?? getWebAppUrl(devWebApp),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        // A page lives for seconds, so optimizing its code costs more CPU than it saves.
        '--js-flags=--no-turbofan --no-maglev --no-flush-bytecode --min-semi-space-size=32',
        // Requests to any other host fail, without the cost of intercepting every request.
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
        '--no-proxy-server',
        `--disable-features=${disabledChromiumFeatures.join()}`,
      ],
    },
  },
  webServer: runningApp
    ? undefined
    : [devWebApp, productionWebApp].map((webApp) => ({
        command: `sirv ${getServeArgs(webApp).join(' ')}`,
        url: getWebAppUrl(webApp),
      })),
});
