import { View } from 'react-native';

function createEmitter() {
  const listeners = new Set();
  return {
    listeners,
    emit: value => listeners.forEach(listener => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function createAsyncMock() {
  return jest.fn(async () => {});
}

/** Returns AppServices, with emitters through which a test acts as the operating system. */
export function createFakeServices({
  backend,
  storage,
  permissions,
  deviceLocale = 'en-US',
  canRunWithoutLocation = true,
}) {
  const emitters = {
    online: createEmitter(),
    position: createEmitter(),
    press: createEmitter(),
  };
  const statuses = {
    location: 'always',
    notifications: 'granted',
    ...permissions,
  };
  const tasks = {};
  return {
    emitters,
    backend,
    storage,
    config: {
      operationsPhones: { AR: '000-0001', CL: '000-0002', UY: '000-0003' },
      supportEmail: 'support@example.com',
      deviceLocale,
    },
    connectivity: {
      watchOnline(listener) {
        listener(backend.isOnline);
        return emitters.online.subscribe(listener);
      },
    },
    location: {
      watchPosition: emitters.position.subscribe,
      getLastPosition: jest.fn(() => null),
    },
    permissions: {
      statuses,
      getStatuses: async () => ({ ...statuses }),
      requestPermission: createAsyncMock(),
      openSettings: createAsyncMock(),
    },
    localNotifications: {
      display: createAsyncMock(),
      schedule: createAsyncMock(),
      unschedule: createAsyncMock(),
      cancelAll: createAsyncMock(),
      watchPresses: emitters.press.subscribe,
    },
    backgroundExecution: {
      tasks,
      canRunWithoutLocation,
      setTask: (name, task) => Object.assign(tasks, { [name]: task }),
    },
    system: {
      dialNumber: createAsyncMock(),
      composeEmail: createAsyncMock(),
      shareText: createAsyncMock(),
      vibrate: jest.fn(),
    },
    crashReporter: { reportError: jest.fn() },
    maps: {
      MapView: props => <View testID="map" {...props} />,
      Marker: props => <View testID="marker" {...props} />,
      Circles: jest.fn(() => null),
      Lines: jest.fn(() => null),
      Snapshot: jest.fn(() => null),
    },
    DateTimeInput: () => null,
  };
}
