import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createMapView } from '../mapView';
import { NativeMap } from '../NativeMap';

const mockAnimateToRegion = jest.fn();

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {},
}));

jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  class MapView extends Component {
    animateToRegion = mockAnimateToRegion;
    render() {
      return <View testID="map" {...this.props} />;
    }
  }
  return { __esModule: true, default: MapView, Marker: View, PROVIDER_GOOGLE: 'google' };
});

const pin = { id: '19001', lat: 40.1, lng: -75.1, label: 'Camp', type: 'camp', listingIds: ['a'] };
const mapProps = { center: { lat: 40, lng: -75 }, radiusMiles: 10, pins: [pin] };

function createMapViewFor(executionEnvironment, hasMapsKey) {
  Object.assign(Constants, { executionEnvironment, expoConfig: { extra: { hasMapsKey } } });
  return createMapView();
}

/** Returns `google`, `default`, or `none` if there is no map. */
function getRenderedProvider(MapView) {
  if (!MapView) return 'none';
  render(<MapView {...mapProps} />);
  return screen.getByTestId('map').props.provider ?? 'default';
}

beforeEach(() => mockAnimateToRegion.mockClear());

test('a build with a key uses Google Maps', () => {
  expect(getRenderedProvider(createMapViewFor('bare', true))).toBe('google');
});

test('a build without a key uses Apple Maps on iOS and has no map on Android', () => {
  const expected = Platform.select({ ios: 'default', android: 'none' });
  expect(getRenderedProvider(createMapViewFor('bare', false))).toBe(expected);
});

test('Expo Go uses the default provider even with a key', () => {
  expect(getRenderedProvider(createMapViewFor('storeClient', true))).toBe('default');
});

test('the initial region contains the radius', () => {
  render(<NativeMap {...mapProps} />);

  expect(screen.getByTestId('map').props.initialRegion).toEqual({
    latitude: 40,
    longitude: -75,
    latitudeDelta: expect.closeTo(0.347, 3),
    longitudeDelta: expect.closeTo(0.453, 3),
  });
});

test('pressing a marker selects its pin', () => {
  const onSelectPin = jest.fn();
  render(<NativeMap {...mapProps} onSelectPin={onSelectPin} />);

  fireEvent.press(screen.getByLabelText('Camp'));

  expect(onSelectPin).toHaveBeenCalledWith(pin);
});

test('a new radius moves the camera', () => {
  render(<NativeMap {...mapProps} />);

  screen.rerender(<NativeMap {...mapProps} radiusMiles={20} />);

  expect(mockAnimateToRegion).toHaveBeenCalledTimes(1);
});

test('selecting a visible pin does not move the camera', () => {
  render(<NativeMap {...mapProps} />);

  screen.rerender(
    <NativeMap {...mapProps} center={{ ...mapProps.center }} selectedPinId={pin.id} />,
  );

  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

test('selecting a pin outside the visible region centers it at the same zoom', () => {
  const deltas = { latitudeDelta: 0.01, longitudeDelta: 0.01 };
  render(<NativeMap {...mapProps} />);
  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', {
    latitude: 40,
    longitude: -75,
    ...deltas,
  });

  screen.rerender(<NativeMap {...mapProps} selectedPinId={pin.id} />);

  expect(mockAnimateToRegion).toHaveBeenCalledWith({ latitude: 40.1, longitude: -75.1, ...deltas });
});
