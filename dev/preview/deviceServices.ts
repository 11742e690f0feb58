import { SECOND_MS } from '../../contracts/time';
import type {
  Connectivity,
  DevicePosition,
  KeyValueStorage,
  LocalNotification,
  LocalNotifications,
  LocationService,
  PermissionName,
  PermissionService,
  SystemActions,
} from '../../src/shared/types/services';
import { DEMO_HOME } from '../seed/demoValues';
import { offsetOnGrid } from '../streetGrid';

const BANNER_DURATION_MS = 4 * SECOND_MS;

/** Shows what the phone's operating system would: a notification, the dialer or the share sheet. */
function showSystemBanner(text: string, onPress?: () => void): void {
  const banner = document.createElement('button');
  banner.className = 'system-notification';
  banner.textContent = text;
  banner.onclick = () => {
    banner.remove();
    onPress?.();
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

export const systemActions: SystemActions = {
  dialNumber: async phoneNumber =>
    showSystemBanner(`Phone\nCalling ${phoneNumber}`),
  composeEmail: async address => showSystemBanner(`Mail\nTo ${address}`),
  shareText: async text => showSystemBanner(`Share\n${text}`),
  vibrate: () => {},
};

export const connectivity: Connectivity = {
  watchOnline(listener) {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(navigator.onLine), {
        signal: controller.signal,
      });
    }
    listener(navigator.onLine);
    return () => controller.abort();
  },
};

export function createStorage(phoneName: string): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(`${phoneName}:${key}`),
    setItem: async (key, value) =>
      localStorage.setItem(`${phoneName}:${key}`, value),
    removeItem: async key => localStorage.removeItem(`${phoneName}:${key}`),
  };
}

/** Grants every request except those for `deniedNames`. */
export function createPermissionService(
  storage: KeyValueStorage,
  deniedNames: string[],
): PermissionService {
  async function getStatus(name: PermissionName) {
    if (!(await storage.getItem(`requested/${name}`))) {
      return 'undetermined';
    }
    return deniedNames.includes(name) ? 'denied' : 'granted';
  }
  return {
    async getStatuses() {
      const location = await getStatus('location');
      const grantedLevel =
        (await getStatus('backgroundLocation')) === 'granted'
          ? 'always'
          : 'foreground';
      return {
        location: location === 'granted' ? grantedLevel : location,
        notifications: await getStatus('notifications'),
      };
    },
    requestPermission: name => storage.setItem(`requested/${name}`, 'true'),
    openSettings: async () =>
      showSystemBanner(
        'Settings\nThe preview denies what the URL lists in "deny"',
      ),
  };
}

/** Walks up and down a street near the demo home. */
export function createLocationService(): LocationService {
  let lastPosition: DevicePosition | null = null;
  return {
    getLastPosition: () => lastPosition,
    watchPosition(listener) {
      const timer = setInterval(() => {
        const ts = Date.now();
        lastPosition = {
          ...offsetOnGrid(DEMO_HOME, [3 * Math.sin(ts / (240 * SECOND_MS)), 2]),
          accuracyM: 12,
          speedKmh: 4,
          ts,
        };
        listener(lastPosition);
      }, SECOND_MS);
      return () => clearInterval(timer);
    },
  };
}

export function createLocalNotifications(): LocalNotifications {
  const timers = new Map<string, number>();
  const pressListeners = new Set<(payload: string) => void>();
  async function displayNotification({
    title,
    body,
    payload,
  }: LocalNotification): Promise<void> {
    showSystemBanner(`${title}\n${body}`, () =>
      pressListeners.forEach(listener => listener(payload)),
    );
  }
  return {
    display: displayNotification,
    async schedule(notification, displayAtMs) {
      clearTimeout(timers.get(notification.id));
      timers.set(
        notification.id,
        window.setTimeout(
          displayNotification,
          displayAtMs - Date.now(),
          notification,
        ),
      );
    },
    unschedule: async notificationId =>
      clearTimeout(timers.get(notificationId)),
    cancelAll: async () => timers.forEach(timer => clearTimeout(timer)),
    watchPresses(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
}
