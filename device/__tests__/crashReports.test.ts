import { withoutPersonalData } from '../crashReports';

test('a crash report keeps the error’s type and stack, and nothing that a person typed', () => {
  const stacktrace = { frames: [{ function: 'save', lineno: 4 }] };
  const report = withoutPersonalData({
    user: { email: 'maya@example.com' },
    request: { url: 'https://pinnie.example/join/Maya' },
    breadcrumbs: [{ message: 'Tapped Maya' }],
    extra: { __serialized__: { name: 'Maya' } },
    exception: { values: [{ type: 'TypeError', value: 'No slot for Maya', stacktrace }] },
  });
  expect(JSON.stringify(report)).not.toMatch(/maya/i);
  expect(report.exception.values).toEqual([{ type: 'TypeError', stacktrace }]);
});
