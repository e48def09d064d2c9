import { screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { renderScreen } from '../../test/support/renderScreen';
import { FrameContext } from '../frameContext';
import { Screen } from '../Screen';

const listeners = new Set();

const pressHardwareBack = () => [...listeners].some((listener) => listener());

const buildScreen = (onBack, isFocused = true) => (
  <FrameContext value={{ online: true, isFocused: () => isFocused, goBack: jest.fn() }}>
    <Screen title="Preview" onBack={onBack} />
  </FrameContext>
);

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

afterEach(() => jest.restoreAllMocks());

test('Android Back calls the latest onBack instead of leaving the route', () => {
  const onBack = jest.fn();
  renderScreen(buildScreen(jest.fn()));
  screen.rerender(buildScreen(onBack));
  expect(pressHardwareBack()).toBe(true);
  expect(onBack).toHaveBeenCalledTimes(1);
});

test('an unfocused screen ignores Android Back', () => {
  const onBack = jest.fn();
  renderScreen(buildScreen(onBack, false));
  expect(pressHardwareBack()).toBe(false);
  expect(onBack).not.toHaveBeenCalled();
});

test('the navigator handles Android Back once onBack is unset', () => {
  renderScreen(buildScreen(jest.fn()));
  screen.rerender(buildScreen(undefined));
  expect(pressHardwareBack()).toBe(false);
});

test('a rerender does not resubscribe', () => {
  renderScreen(buildScreen(jest.fn()));
  screen.rerender(buildScreen(jest.fn()));
  expect(BackHandler.addEventListener).toHaveBeenCalledTimes(1);
});
