import NetInfo from '@react-native-community/netinfo';
import { AppState, Linking } from 'react-native';
import { createAppState, createConnectivity, createLinks } from './systemEvents';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

/** Returns what `adapter` reports when `eventSource` emits `event`. */
function getReportedValue(adapter, eventSource, event) {
  const listener = jest.fn();
  adapter.subscribe(listener);
  eventSource.addEventListener.mock.lastCall.at(-1)(event);
  return listener.mock.lastCall[0];
}

test("connectivity disables NetInfo's reachability requests", () => {
  createConnectivity();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('connectivity reports isConnected %s as isOnline %s', (isConnected, expected) => {
  expect(getReportedValue(createConnectivity(), NetInfo, { isConnected })).toBe(expected);
});

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('appState reports the state %s as isActive %s', (state, expected) => {
  expect(getReportedValue(createAppState(), AppState, state)).toBe(expected);
});

test('links reports the URL of an incoming link', () => {
  const url = 'constata://open/forms.example.ch/join/K7M4QX';

  expect(getReportedValue(createLinks(), Linking, { url })).toBe(url);
});
