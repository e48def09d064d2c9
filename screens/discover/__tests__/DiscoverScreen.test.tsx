import { fireEvent, screen } from '@testing-library/react-native';
import { noFilters } from '../../../data/discover/search';
import { renderScreen } from '../../../test/support/renderScreen';
import { DiscoverScreen } from '../DiscoverScreen';

// FlatList schedules renders on a timer, which would otherwise fire outside act().
jest.useFakeTimers();

const defaultProps = {
  origin: { lat: 30.5, lng: -97.8, source: 'zip', label: 'Near Cedar Park, TX' },
  text: '',
  filters: noFilters,
  results: { data: [], loading: false, error: null },
  MapView: null,
};

test('says that the map is unavailable when there is no map component', () => {
  renderScreen(<DiscoverScreen {...defaultProps} />);

  fireEvent.press(screen.getByLabelText('Show map'));

  expect(screen.getByText(/The map isn’t available/)).toBeVisible();
});

test('offers to clear the filters when the distance cannot be widened', () => {
  const onFiltersChange = jest.fn();
  const filters = { ...noFilters, sport: 'golf', miles: 50 };
  renderScreen(
    <DiscoverScreen
      {...defaultProps}
      filters={filters}
      onTextChange={jest.fn()}
      onFiltersChange={onFiltersChange}
    />,
  );

  fireEvent.press(screen.getByText('Clear search and filters'));

  expect(onFiltersChange).toHaveBeenCalledWith({ ...noFilters, miles: 50 });
});
