import { execFileSync } from 'node:child_process';

const sentryPlugin = '@sentry/react-native/expo';

function loadConfig(env) {
  jest.resetModules();
  jest.replaceProperty(process, 'env', env);
  return jest.requireActual('../../app.config').default;
}

afterEach(() => jest.restoreAllMocks());

test('Info.plist has Pinnie’s own text for each permission, after the plugins run', () => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { encoding: 'utf8', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1' } },
  );
  const permissionEntries = Object.entries(JSON.parse(output).ios.infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  expect(Object.fromEntries(permissionEntries)).toEqual({
    NSCalendarsFullAccessUsageDescription: expect.stringMatching(/^Pinnie .*calendar/),
    NSCalendarsUsageDescription: expect.stringMatching(/^Pinnie .*calendar/),
    NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Pinnie .*location/),
    NSMotionUsageDescription: expect.stringMatching(/^Pinnie .*motion/),
    NSPhotoLibraryAddUsageDescription: expect.stringMatching(/^Pinnie saves .*photos/),
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^Pinnie uses .*photos/),
    NSRemindersFullAccessUsageDescription: expect.stringMatching(/^Pinnie .*reminders/),
    NSRemindersUsageDescription: expect.stringMatching(/^Pinnie .*reminders/),
  });
});

test('a Sentry DSN alone does not enable the source map upload', () => {
  const { plugins } = loadConfig({ EXPO_PUBLIC_SENTRY_DSN: 'https://key@example.com/1' });
  expect(plugins).not.toContain(sentryPlugin);
});

test('a Sentry auth token enables the source map upload', () => {
  expect(loadConfig({ SENTRY_AUTH_TOKEN: 'token' }).plugins).toContain(sentryPlugin);
});

test.each([
  ['https://pinnie.example', '/'],
  ['https://pinnie.example/app/', '/app/'],
])('both platforms register links under %s', (linkBase, pathPrefix) => {
  const { ios, android } = loadConfig({ EXPO_PUBLIC_LINK_BASE: linkBase });
  expect(ios.associatedDomains).toEqual(['applinks:pinnie.example']);
  expect(android.intentFilters).toMatchObject([
    { autoVerify: true, data: [{ scheme: 'https', host: 'pinnie.example', pathPrefix }] },
  ]);
});

test.each([undefined, '', 'http://localhost:8081'])(
  'link base %p registers no domain',
  (linkBase) => {
    const { ios, android } = loadConfig({ EXPO_PUBLIC_LINK_BASE: linkBase });
    expect(ios.associatedDomains).toBeUndefined();
    expect(android.intentFilters).toBeUndefined();
  },
);
