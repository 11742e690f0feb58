import type { ComponentType } from 'react';
import type { Country } from '../../../contracts/countries';
import type { TimedPosition } from '../../../contracts/fixes';
import type {
  NotificationText,
  Urgency,
} from '../../../contracts/notifications';
import type { Backend, Unsubscribe } from './backend';
import type { MapComponents } from './maps';

export interface AppConfig {
  operationsPhones: Record<Country, string>;
  supportEmail: string;
  /** A BCP 47 tag such as `es-AR`. */
  deviceLocale: string;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Connectivity {
  /** Reports the current state, then each change. */
  watchOnline(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface DevicePosition extends TimedPosition {
  accuracyM: number;
  speedKmh: number | null;
}

export interface LocationService {
  /** Requires location permission. GPS runs while at least one listener is subscribed. */
  watchPosition(listener: (position: DevicePosition) => void): Unsubscribe;
  getLastPosition(): DevicePosition | null;
}

export interface PermissionStatuses {
  location: 'undetermined' | 'denied' | 'foreground' | 'always';
  notifications: 'undetermined' | 'denied' | 'granted';
}

export type PermissionName =
  'location' | 'backgroundLocation' | 'notifications';

export interface PermissionService {
  getStatuses(): Promise<PermissionStatuses>;
  requestPermission(name: PermissionName): Promise<void>;
  openSettings(): Promise<void>;
}

export interface LocalNotification extends NotificationText {
  id: string;
  urgency: Urgency;
  /** The name that Android's settings show for the channel of `urgency`. */
  channelName: string;
  /** Returned to `watchPresses` when the notification is tapped. */
  payload: string;
}

export interface LocalNotifications {
  display(notification: LocalNotification): Promise<void>;
  /** Replaces a scheduled notification with the same ID. */
  schedule(notification: LocalNotification, displayAtMs: number): Promise<void>;
  unschedule(notificationId: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Also reports the tap that launched the app. */
  watchPresses(listener: (payload: string) => void): Unsubscribe;
}

export interface BackgroundTask extends NotificationText {
  channelName: string;
  usesLocation: boolean;
}

export type BackgroundTaskName = 'sos' | 'sharing' | 'outbox' | 'instantAlerts';

export interface BackgroundExecution {
  /** Whether a task can keep the app running without GPS: true on Android, false on iOS. */
  canRunWithoutLocation: boolean;
  /** Starts or updates a task, or stops it if `task` is null. */
  setTask(name: BackgroundTaskName, task: BackgroundTask | null): void;
}

export interface SystemActions {
  dialNumber(phoneNumber: string): Promise<void>;
  composeEmail(address: string): Promise<void>;
  shareText(text: string): Promise<void>;
  vibrate(intensity: 'light' | 'heavy'): void;
}

export interface CrashReporter {
  reportError: (error: unknown) => void;
}

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  onChange(value: Date): void;
}

/** What an entry point passes to App. */
export interface AppServices {
  config: AppConfig;
  backend: Backend;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  location: LocationService;
  permissions: PermissionService;
  localNotifications: LocalNotifications;
  backgroundExecution: BackgroundExecution;
  system: SystemActions;
  crashReporter: CrashReporter;
  maps: MapComponents;
  DateTimeInput: ComponentType<DateTimeInputProps>;
}
