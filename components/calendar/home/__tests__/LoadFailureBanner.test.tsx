import { screen, userEvent } from '@testing-library/react-native';
import { toLoaded } from '../../../../data/loadable';
import { renderScreen } from '../../../../test/support/renderScreen';
import { LoadFailureBanner } from '../LoadFailureBanner';

const buildFailure = () => ({ data: undefined, loading: false, error: 'Busy', retry: jest.fn() });

test('names only the sources that failed', () => {
  const sources = { 'to-dos': buildFailure(), requests: toLoaded([]), messages: buildFailure() };
  renderScreen(<LoadFailureBanner sources={sources} />);
  expect(screen.getByText('Your to-dos and messages didn’t load.')).toBeOnTheScreen();
});

test('Try again retries a failed source', async () => {
  const requests = buildFailure();
  renderScreen(<LoadFailureBanner sources={{ requests }} />);
  await userEvent.press(screen.getByText('Try again'));
  expect(requests.retry).toHaveBeenCalledTimes(1);
});
