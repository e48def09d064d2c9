import { usePreferences } from '../../stores/preferences';
import { canOpenPath, createLaunchUrlConsumer, linkingFor } from '../linking';

jest.mock('expo-linking', () => ({
  createURL: () => 'pinnie://',
  getInitialURL: async () => 'pinnie://join/abc',
}));

test('only the first navigator of a root receives the launch URL', async () => {
  const consumeLaunchUrl = createLaunchUrlConsumer();
  const firstLinking = linkingFor('Tabs', ['Tabs'], true, consumeLaunchUrl);
  const secondLinking = linkingFor('Welcome', ['Welcome'], false, consumeLaunchUrl);
  expect(await firstLinking.getInitialURL()).toBe('pinnie://join/abc');
  expect(await secondLinking.getInitialURL()).toBeNull();
});

test('a new root in the same runtime receives its launch URL', async () => {
  const consumeInFirstRoot = createLaunchUrlConsumer();
  await consumeInFirstRoot();
  const consumeInSecondRoot = createLaunchUrlConsumer();
  expect(await consumeInSecondRoot()).toBe('pinnie://join/abc');
});

test('a link opened while signed out is saved for after sign-in', () => {
  const { getStateFromPath, config } = linkingFor(
    'Welcome',
    ['Welcome'],
    false,
    createLaunchUrlConsumer(),
  );
  getStateFromPath('join/abc', config);
  expect(usePreferences.getState().pendingPath).toBe('/join/abc');
});

test('a path opens only for an audience that has its route', () => {
  expect(canOpenPath('/invoice/abc', ['Tabs', 'Invoice'])).toBe(true);
  expect(canOpenPath('/invoice/abc', ['Tabs', 'Thread'])).toBe(false);
});
