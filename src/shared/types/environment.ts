import type { i18n } from 'i18next';
import type { StoreApi } from 'zustand';
import type { DeviceState } from '../../store/deviceStore';
import type { StatusState } from '../../store/statusStore';
import type { DataSource } from '../services/liveQueries';
import type { AppRoute } from './navigation';
import type { AppServices, KeyValueStorage } from './services';

/** What exists for as long as the JavaScript runtime does. */
export interface AppEnvironment {
  services: AppServices;
  i18n: i18n;
  deviceStore: StoreApi<DeviceState>;
  statusStore: StoreApi<StatusState>;
}

/** What exists from sign-in to sign-out. */
export interface SessionEnvironment extends AppEnvironment, DataSource {
  userId: string;
  /** Scoped to the user, and erased at sign-out. */
  storage: KeyValueStorage;
  /** Opens `route` now, or as soon as the navigator is mounted. */
  openRoute(route: AppRoute): void;
}
