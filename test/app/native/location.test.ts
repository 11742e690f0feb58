import Geolocation from '@react-native-community/geolocation';
import { SECOND_MS } from '../../../contracts/time';
import {
  createLocationBackgroundExecution,
  createLocationService,
} from '../../../src/native/location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 7),
  clearWatch: jest.fn(),
}));

let location;

beforeEach(() => {
  location = createLocationService({ reportError: jest.fn() });
});

function emitPosition(coords = {}) {
  const [onPosition] = Geolocation.watchPosition.mock.lastCall;
  onPosition({
    coords: {
      latitude: -34.6,
      longitude: -58.4,
      accuracy: 8,
      speed: 10,
      ...coords,
    },
    timestamp: 1000.4,
  });
}

function emitError() {
  const [, onError] = Geolocation.watchPosition.mock.lastCall;
  onError({ code: 2, message: 'Location not available' });
}

test('two listeners share one native watch', () => {
  const listeners = [jest.fn(), jest.fn()];
  listeners.forEach(listener => location.watchPosition(listener));
  emitPosition();
  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
  expect(listeners.map(listener => listener.mock.calls.length)).toEqual([1, 1]);
});

test('the native watch stops with its last listener', () => {
  const stopFirst = location.watchPosition(jest.fn());
  const stopSecond = location.watchPosition(jest.fn());
  stopFirst();
  expect(Geolocation.clearWatch).not.toHaveBeenCalled();
  stopSecond();
  expect(Geolocation.clearWatch).toHaveBeenCalledWith(7);
});

test('a position is converted to km/h and whole milliseconds', () => {
  location.watchPosition(jest.fn());
  emitPosition();
  expect(location.getLastPosition()).toEqual({
    lat: -34.6,
    lng: -58.4,
    accuracyM: 8,
    speedKmh: 36,
    ts: 1000,
  });
});

test('a negative speed is unknown', () => {
  location.watchPosition(jest.fn());
  emitPosition({ speed: -1 });
  expect(location.getLastPosition().speedKmh).toBeNull();
});

test('a position with a negative accuracy is dropped', () => {
  location.watchPosition(jest.fn());
  emitPosition({ accuracy: -1 });
  expect(location.getLastPosition()).toBeNull();
});

test('a failed watch restarts after 30 seconds', () => {
  location.watchPosition(jest.fn());
  emitError();
  jest.advanceTimersByTime(30 * SECOND_MS);
  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
});

test('a failed watch without listeners does not restart', () => {
  const stopWatching = location.watchPosition(jest.fn());
  emitError();
  stopWatching();
  jest.advanceTimersByTime(30 * SECOND_MS);
  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
});

describe('background execution on iOS', () => {
  test('the watch runs until the last task that uses location ends', () => {
    const execution = createLocationBackgroundExecution(location);
    execution.setTask('sos', { usesLocation: true });
    execution.setTask('sharing', { usesLocation: true });
    execution.setTask('sos', null);
    expect(Geolocation.clearWatch).not.toHaveBeenCalled();
    execution.setTask('sharing', null);
    expect(Geolocation.clearWatch).toHaveBeenCalledTimes(1);
  });

  test('a task without location starts no watch', () => {
    createLocationBackgroundExecution(location).setTask('outbox', {
      usesLocation: false,
    });
    expect(Geolocation.watchPosition).not.toHaveBeenCalled();
  });
});
