import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  RESULTS,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import type {
  KeyValueStorage,
  PermissionName,
  PermissionService,
} from '../shared/types/services';

const ANDROID_10_API_LEVEL = 29;

function getLocationPermissions(
  name: Exclude<PermissionName, 'notifications'>,
): Permission[] {
  if (Platform.OS === 'ios') {
    return [
      name === 'location'
        ? PERMISSIONS.IOS.LOCATION_WHEN_IN_USE
        : PERMISSIONS.IOS.LOCATION_ALWAYS,
    ];
  }
  // Before Android 10, location permission includes the background.
  return name === 'backgroundLocation' &&
    Number(Platform.Version) >= ANDROID_10_API_LEVEL
    ? [PERMISSIONS.ANDROID.ACCESS_BACKGROUND_LOCATION]
    : [
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ];
}

export function createPermissionService(
  storage: KeyValueStorage,
): PermissionService {
  // Android reports "denied" both before the first request and after a refusal.
  const getRefusalKey = (name: PermissionName) => `permissionRefused/${name}`;

  async function getStatus(
    name: PermissionName,
  ): Promise<'granted' | 'denied' | 'undetermined'> {
    const statuses: PermissionStatus[] =
      name === 'notifications'
        ? [(await checkNotifications()).status]
        : Object.values(await checkMultiple(getLocationPermissions(name)));
    if (statuses.includes(RESULTS.GRANTED)) {
      return 'granted';
    }
    const wasRefused = (await storage.getItem(getRefusalKey(name))) === 'true';
    return statuses.includes(RESULTS.DENIED) && !wasRefused
      ? 'undetermined'
      : 'denied';
  }

  return {
    async getStatuses() {
      const [location, backgroundLocation, notifications] = await Promise.all([
        getStatus('location'),
        getStatus('backgroundLocation'),
        getStatus('notifications'),
      ]);
      const grantedLevel =
        backgroundLocation === 'granted' ? 'always' : 'foreground';
      return {
        location: location === 'granted' ? grantedLevel : location,
        notifications,
      };
    },
    async requestPermission(name) {
      const statuses: PermissionStatus[] =
        name === 'notifications'
          ? [(await requestNotifications(['alert', 'sound'])).status]
          : Object.values(await requestMultiple(getLocationPermissions(name)));
      await storage.setItem(
        getRefusalKey(name),
        String(!statuses.includes(RESULTS.GRANTED)),
      );
    },
    openSettings: () => openSettings('application'),
  };
}
