import type { Language } from '../../contracts/accounts';
import type { KeyValueStorage } from '../shared/types/services';
import { generateId } from '../shared/utils/ids';
import { createPersistedStore } from './createPersistedStore';

export interface DeviceState {
  /** Lets the app open offline without waiting for Firebase Auth, which can take a minute. */
  userId: string | null;
  /** Null until the user chooses; the phone's language applies meanwhile. */
  language: Language | null;
  instantAlertsEnabled: boolean;
  hasAnsweredNotificationPrompt: boolean;
  hasAnsweredBackgroundLocationPrompt: boolean;
  installationToken: string;
}

export function createDeviceStore(storage: KeyValueStorage) {
  return createPersistedStore<DeviceState>(storage, 'device', {
    userId: null,
    language: null,
    instantAlertsEnabled: true,
    hasAnsweredNotificationPrompt: false,
    hasAnsweredBackgroundLocationPrompt: false,
    installationToken: generateId(),
  });
}
