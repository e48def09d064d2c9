import { useIsFocused } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import { useRefocusEffect } from '../useRefocusEffect';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));

/** Renders once for each of `focusStates`, with a new callback each time. */
function countCalls(...focusStates) {
  const onRefocus = jest.fn();
  const { rerender } = renderHook(
    (isFocused) => {
      useIsFocused.mockReturnValue(isFocused);
      useRefocusEffect(() => onRefocus());
    },
    { initialProps: focusStates[0] },
  );
  for (const isFocused of focusStates.slice(1)) rerender(isFocused);
  return onRefocus.mock.calls.length;
}

test('does not run while the route keeps its first focus', () => {
  expect(countCalls(true, true)).toBe(0);
});

test('runs once when the route regains focus', () => {
  expect(countCalls(true, false, true, true)).toBe(1);
});
