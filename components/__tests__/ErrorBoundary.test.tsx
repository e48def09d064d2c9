import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../test/support/renderScreen';
import { ErrorBoundary } from '../ErrorBoundary';
import { Text } from '../Text';

const renderError = new Error('Render failed.');
const onError = jest.fn();
let shouldThrow;

function Content() {
  if (shouldThrow) throw renderError;
  return <Text>Recovered</Text>;
}

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  shouldThrow = true;
  renderScreen(
    <ErrorBoundary onError={onError}>
      <Content />
    </ErrorBoundary>,
  );
});

test('reports a render error', () => {
  expect(onError).toHaveBeenCalledWith(renderError);
});

test('"Try again" renders the children again', () => {
  shouldThrow = false;

  fireEvent.press(screen.getByText('Try again'));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
