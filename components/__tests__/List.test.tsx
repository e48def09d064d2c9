import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../test/support/renderScreen';
import { List } from '../List';
import { Text } from '../Text';

// FlatList schedules renders on a timer, which would otherwise fire outside act().
jest.useFakeTimers();

test.each([
  { isPastFirstPage: false, expected: ['Try again', 'Row'] },
  { isPastFirstPage: true, expected: ['Row', 'Try again'] },
])(
  'a failure with isPastFirstPage $isPastFirstPage shows $expected',
  ({ isPastFirstPage, expected }) => {
    const state = { data: [{ id: 'row' }], error: 'Offline.', retry: jest.fn(), isPastFirstPage };

    renderScreen(<List state={state} renderItem={() => <Text>Row</Text>} />);

    expect(screen.getAllByText(/^(Row|Try again)$/).map(({ props }) => props.children)).toEqual(
      expected,
    );
  },
);
