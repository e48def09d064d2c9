import { render, screen } from '@testing-library/react-native';
import { FeedbackProvider } from '../FeedbackProvider';

// The real provider renders the open sheets, so their errors propagate from it.
jest.mock('@gorhom/bottom-sheet', () => ({
  BottomSheetModalProvider() {
    throw new Error('A sheet failed to render.');
  },
}));

test('a render error in a sheet offers "Try again"', () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);

  render(<FeedbackProvider onUnexpectedError={jest.fn()} />);

  expect(screen.getByText('Try again')).toBeOnTheScreen();
});
