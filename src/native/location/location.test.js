import Geolocation from '@react-native-community/geolocation';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createNativeLocationAdapters } from '.';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));
jest.mock('react-native-maps', () => 'MapView');

const { geolocation, TileMap } = createNativeLocationAdapters({ isMapAvailable: true });

afterEach(() => jest.restoreAllMocks());

function startWatch() {
  const callbacks = { onFix: jest.fn(), onError: jest.fn() };
  const stopWatching = geolocation.watchPosition({ isHighAccuracy: true, ...callbacks });
  const [emitPosition, emitError, options] = Geolocation.watchPosition.mock.lastCall;
  return { ...callbacks, stopWatching, emitPosition, emitError, options };
}

function renderMap() {
  const callbacks = { onRegionChange: jest.fn(), onPress: jest.fn() };
  render(<TileMap targetRegion={{ lat: 47, lon: 8, lonSpan: 1 }} {...callbacks} />);
  return callbacks;
}

test('a position is reported in degrees, metres and milliseconds', () => {
  const { emitPosition, onFix } = startWatch();

  emitPosition({
    coords: { latitude: 47.1, longitude: 8.2, accuracy: 5 },
    timestamp: 1800000000000,
  });

  expect(onFix).toHaveBeenCalledWith({
    lat: 47.1,
    lon: 8.2,
    accuracyM: 5,
    timestampMs: 1800000000000,
  });
});

test('a coordinate that iOS marks as invalid is dropped', () => {
  const { emitPosition, onFix } = startWatch();

  emitPosition({ coords: { latitude: 0, longitude: 0, accuracy: -1 }, timestamp: 0 });

  expect(onFix).not.toHaveBeenCalled();
});

test.each([
  [1, 'permissionDenied'],
  [2, 'unavailable'],
  [3, 'timeout'],
])('the error code %d is reported as %s on Android', (code, expected) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const { emitError, onError } = startWatch();

  emitError({ code });

  expect(onError).toHaveBeenCalledWith(expected);
});

test('a position that iOS does not know yet is no error', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const { emitError, onError } = startWatch();

  emitError({ code: 2 });

  expect(onError).not.toHaveBeenCalled();
});

test('a watch reports fixes while the phone does not move', () => {
  expect(startWatch().options).toEqual({ enableHighAccuracy: true, distanceFilter: 0 });
});

test('stopping clears the native watch', () => {
  Geolocation.watchPosition.mockReturnValueOnce(1000);

  startWatch().stopWatching();

  expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
});

test('a tap on the map is reported as a coordinate', () => {
  const { onPress } = renderMap();

  fireEvent.press(screen.root, { nativeEvent: { coordinate: { latitude: 47.1, longitude: 8.2 } } });

  expect(onPress).toHaveBeenCalledWith({ lat: 47.1, lon: 8.2 });
});

test('the region of the map is reported by its centre and width', () => {
  const { onRegionChange } = renderMap();

  fireEvent(screen.root, 'regionChange', {
    latitude: 47.1,
    longitude: 8.2,
    latitudeDelta: 0.3,
    longitudeDelta: 0.2,
  });

  expect(onRegionChange).toHaveBeenCalledWith({ lat: 47.1, lon: 8.2, lonSpan: 0.2 });
});

test('the map moves to targetRegion without an animation', () => {
  const animateToRegion = jest.fn();
  render(<TileMap targetRegion={{ lat: 47, lon: 8, lonSpan: 1 }} />, {
    createNodeMock: () => ({ animateToRegion }),
  });

  fireEvent(screen.root, 'mapReady');

  expect(animateToRegion).toHaveBeenCalledWith(expect.objectContaining({ latitude: 47 }), 0);
});

test('a build without a Maps key has no map view', () => {
  expect(createNativeLocationAdapters({ isMapAvailable: false }).TileMap).toBeNull();
});
