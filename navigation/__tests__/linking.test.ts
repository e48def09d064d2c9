import { usePreferences } from '../../stores/preferences';
import { canOpenPath, linkingFor } from '../linking';

jest.mock('expo-linking', () => ({
  createURL: () => 'pinnie://',
  getInitialURL: async () => 'pinnie://join/abc',
}));

test('only the first navigator receives the launch URL', async () => {
  expect(await linkingFor('Tabs', ['Tabs'], true).getInitialURL()).toBe('pinnie://join/abc');
  expect(await linkingFor('Welcome', ['Welcome'], false).getInitialURL()).toBeNull();
});

test('a link opened while signed out is saved for after sign-in', () => {
  const { getStateFromPath, config } = linkingFor('Welcome', ['Welcome'], false);
  getStateFromPath('join/abc', config);
  expect(usePreferences.getState().pendingPath).toBe('/join/abc');
});

test('a path opens only for an audience that has its route', () => {
  expect(canOpenPath('/invoice/abc', ['Tabs', 'Invoice'])).toBe(true);
  expect(canOpenPath('/invoice/abc', ['Tabs', 'Thread'])).toBe(false);
});
