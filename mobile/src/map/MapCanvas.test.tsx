import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import Svg from 'react-native-svg';
import { MemberContext } from '../data/session/useProfile';
import { animateMarkerToCoordinate, animateToRegion, Marker } from '../testing/nativeMaps';
import { sampleProfile } from '../testing/samples';
import { MapCanvas, MARK_LIMITS } from './MapCanvas';

jest.mock('./phone/provider', () => ({ hasGoogle: true }));

const CITY = { latitude: 26.9, longitude: 75.8, latitudeDelta: 0.4, longitudeDelta: 0.2 };

function fleetOf(count, more = {}) {
  return Array.from({ length: count }, (_, number) => ({
    id: `v${number}`,
    regNumber: `RJ 14 PA ${1000 + number}`,
    lat: 26.71 + ((number * 0.618034) % 1) * 0.38,
    lon: 75.71 + ((number * 0.754878) % 1) * 0.18,
    type: 'BLS',
    look: 'free',
    heading: 90,
    stale: false,
    alert: false,
    ...more,
  }));
}

const canvas = (props) => (
  <MemberContext value={sampleProfile()}>
    <MapCanvas label="Map" glideMs={5000} {...props} />
  </MemberContext>
);

function show(props) {
  animateToRegion.mockClear();
  render(canvas(props));
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 390, height: 780 } } });
  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', CITY);
}

test.each([
  [500, {}],
  [5000, {}],
  [5000, { alert: true }],
])('%i vehicles %j mount a bounded number of markers on Google Maps', (count, more) => {
  show({ vehicles: fleetOf(count, more) });
  const markers = screen.getAllByTestId('marker');
  const counted = markers.map(({ props }) =>
    props.accessibilityLabel ? parseInt(props.accessibilityLabel) || 1 : 0,
  );
  expect(screen.getByTestId('map').props.provider).toBe('google');
  expect(markers.length).toBeLessThanOrEqual(2 * MARK_LIMITS.vehicles);
  expect(counted.reduce((sum, each) => sum + each)).toBe(count);
});

test('a marker is a bitmap with no views inside, and can be tapped', () => {
  const onVehiclePress = jest.fn();
  show({ vehicles: fleetOf(1), onVehiclePress });
  act(() =>
    screen.UNSAFE_getAllByType(Svg).forEach(({ instance, props }) => {
      instance.toDataURL = (done) => done('UE5H');
      props.onLayout();
    }),
  );

  const marker = screen.getByLabelText('RJ 14 PA 1000, BLS, Free');
  expect(marker.props).toMatchObject({
    [Platform.OS === 'android' ? 'image' : 'icon']: { uri: 'data:image/png;base64,UE5H' },
    tracksViewChanges: false,
    opacity: 1,
  });
  expect(marker.children).toEqual([]);
  fireEvent.press(marker);
  expect(onVehiclePress).toHaveBeenCalledWith('v0');
});

test('the camera moves for a new key, and never for new data', () => {
  show({ camera: { key: 'first', points: fleetOf(2) } });
  screen.rerender(canvas({ camera: { key: 'first', points: fleetOf(9) } }));
  expect(animateToRegion).toHaveBeenCalledTimes(1);
  screen.rerender(canvas({ camera: { key: 'second', points: fleetOf(9) } }));
  expect(animateToRegion).toHaveBeenCalledTimes(2);
});

test('a stop is dragged to a new place', () => {
  const onStopMove = jest.fn();
  show({ stops: [{ id: 'a', kind: 'pickup', number: 1, name: 'Home', lat: 26.9, lon: 75.8 }], onStopMove });
  fireEvent(screen.getByLabelText('Home'), 'dragEnd', {
    nativeEvent: { coordinate: { latitude: 27, longitude: 76 } },
  });
  expect(onStopMove).toHaveBeenCalledWith('a', { lat: 27, lon: 76 });
});

test('a prop that the native view lacks is refused', () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const prop = Platform.OS === 'android' ? 'icon' : 'centerOffset';
  expect(() => render(<Marker {...{ [prop]: {} }} />)).toThrow(`has no prop ${prop}`);
});

test('areas and lines are drawn with props that this platform has', () => {
  const points = fleetOf(3);
  show({
    areas: [{ id: 'cell', ring: points, fill: '#D62828', opacity: 0.5 }],
    onAreaPress() {},
    lines: [{ id: 'way', kind: 'approach', points }],
  });
  expect(screen.getByTestId('polygon').props.fillColor).toBe('#D6282880');
  expect(screen.getByTestId('line').props.coordinates).toHaveLength(3);
});

test('a marker is never animated as it appears, and on Android glides when its vehicle moves', () => {
  animateMarkerToCoordinate.mockClear();
  const [vehicle] = fleetOf(1, { heading: null });
  show({ vehicles: [vehicle] });
  expect(animateMarkerToCoordinate).not.toHaveBeenCalled();

  const moves = [vehicle.lat + 0.001, vehicle.lat];
  for (const lat of moves) screen.rerender(canvas({ vehicles: [{ ...vehicle, lat }] }));
  const glides = animateMarkerToCoordinate.mock.calls.map(([{ latitude }]) => latitude);
  expect(glides).toEqual(Platform.OS === 'android' ? moves : []);
});
