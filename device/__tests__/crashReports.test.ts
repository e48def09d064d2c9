import { Platform } from 'react-native';
import { buildSentryOptions } from '../crashReports';

jest.mock('expo-constants', () => ({
  expoConfig: {
    version: '1.2.0',
    ios: { bundleIdentifier: 'app.pinnie', buildNumber: '7' },
    android: { package: 'app.pinnie', versionCode: 9 },
  },
}));

const options = buildSentryOptions('https://key@example.com/1');

test('a report drops every field that can hold personal data', () => {
  const report = options.beforeSend({
    user: { email: 'maya@example.com' },
    request: { url: 'https://pinnie.example/join/Maya' },
    breadcrumbs: [{ message: 'Tapped Maya' }],
    extra: { __serialized__: { name: 'Maya' } },
    contexts: { device: { name: 'Maya’s iPhone' } },
    tags: { child: 'Maya' },
    unknownField: 'Maya',
    exception: {
      values: [
        {
          value: 'No slot for Maya',
          mechanism: { type: 'onerror', data: { target: 'Maya' } },
          stacktrace: { frames: [{ filename: 'app:///Maya', vars: { name: 'Maya' } }] },
        },
      ],
    },
  });
  expect(JSON.stringify(report)).not.toMatch(/maya/i);
});

test.each(['app:///main.jsbundle', 'app:///index.android.bundle', 'app:///index-1a2b.js'])(
  'a report keeps the error’s type and a stack frame in %s',
  (filename) => {
    const frames = [{ filename, function: 'save', lineno: 1, colno: 40 }];
    const event = { exception: { values: [{ type: 'TypeError', stacktrace: { frames } }] } };
    expect(options.beforeSend(event)).toEqual(event);
  },
);

test('native reports and session tracking are disabled', () => {
  expect(options).toMatchObject({ enableNative: false, enableAutoSessionTracking: false });
});

test('the release has the platform’s build number', () => {
  const dist = Platform.OS === 'ios' ? '7' : '9';
  expect(options).toMatchObject({ release: `app.pinnie@1.2.0+${dist}`, dist });
});
