import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { SECOND_MS } from '../../contracts/time';
import type {
  BackgroundExecution,
  BackgroundTaskName,
  CrashReporter,
  DevicePosition,
  LocationService,
} from '../shared/types/services';
import { createSubscriptionToggle } from '../shared/utils/subscriptions';

const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: 5 * SECOND_MS,
  fastestInterval: SECOND_MS,
  maximumAge: 30 * SECOND_MS,
};
const RESTART_DELAY_MS = 30 * SECOND_MS;
const KMH_PER_METER_PER_SECOND = 3.6;

/**
 * Shares one native watch between all listeners: the library applies only the first watch's
 * options and can give two watches the same ID.
 */
export function createLocationService(
  crashReporter: CrashReporter,
): LocationService {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    locationProvider: 'playServices',
  });
  const listeners = new Set<(position: DevicePosition) => void>();
  let lastPosition: DevicePosition | null = null;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;

  const setWatchActive = createSubscriptionToggle(() => {
    const watchId = Geolocation.watchPosition(
      handlePosition,
      handleError,
      WATCH_OPTIONS,
    );
    return () => {
      clearTimeout(restartTimer);
      Geolocation.clearWatch(watchId);
    };
  });

  function handlePosition({
    coords: { latitude, longitude, accuracy, speed },
    timestamp,
  }: GeolocationResponse): void {
    // iOS marks an invalid position or speed with a negative value.
    if (accuracy < 0) {
      return;
    }
    clearTimeout(restartTimer);
    const speedKmh =
      speed === null || speed < 0 ? null : speed * KMH_PER_METER_PER_SECOND;
    const position = {
      lat: latitude,
      lng: longitude,
      accuracyM: accuracy,
      speedKmh,
      ts: Math.round(timestamp),
    };
    lastPosition = position;
    listeners.forEach(listener => listener(position));
  }

  /** On Android, a watch that starts while location services are off never recovers by itself. */
  function handleError({ code, message }: GeolocationError): void {
    crashReporter.reportError(
      new Error(`location watch failed with code ${code}: ${message}`),
    );
    clearTimeout(restartTimer);
    restartTimer = setTimeout(() => {
      setWatchActive(false);
      setWatchActive(true);
    }, RESTART_DELAY_MS);
  }

  return {
    getLastPosition: () => lastPosition,
    watchPosition(listener) {
      listeners.add(listener);
      setWatchActive(true);
      return () => {
        listeners.delete(listener);
        setWatchActive(listeners.size > 0);
      };
    },
  };
}

/** iOS keeps an app running in the background only while it receives location updates. */
export function createLocationBackgroundExecution(
  location: LocationService,
): BackgroundExecution {
  const locationTaskNames = new Set<BackgroundTaskName>();
  const setWatchActive = createSubscriptionToggle(() =>
    location.watchPosition(() => {}),
  );
  return {
    canRunWithoutLocation: false,
    setTask(name, task) {
      if (task?.usesLocation) {
        locationTaskNames.add(name);
      } else {
        locationTaskNames.delete(name);
      }
      setWatchActive(locationTaskNames.size > 0);
    },
  };
}
