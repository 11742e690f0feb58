import { AccessibilityInfo, AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand';
import type {
  AppServices,
  PermissionName,
  PermissionStatuses,
} from '../shared/types/services';

export interface StatusState {
  isOnline: boolean;
  isMotionReduced: boolean;
  permissions: PermissionStatuses;
  requestPermission(name: PermissionName): Promise<PermissionStatuses>;
}

/** Tracks the connection and the system settings that can change while the app runs. */
export async function createStatusStore({
  connectivity,
  permissions,
  crashReporter,
}: AppServices): Promise<StoreApi<StatusState>> {
  const [initialStatuses, isMotionReduced] = await Promise.all([
    permissions.getStatuses(),
    AccessibilityInfo.isReduceMotionEnabled(),
  ]);
  const store = createStore<StatusState>(() => ({
    isOnline: true,
    isMotionReduced,
    permissions: initialStatuses,
    async requestPermission(name) {
      await permissions
        .requestPermission(name)
        .catch(crashReporter.reportError);
      return refreshPermissions();
    },
  }));

  async function refreshPermissions(): Promise<PermissionStatuses> {
    const statuses = await permissions.getStatuses();
    store.setState({ permissions: statuses });
    return statuses;
  }

  connectivity.watchOnline(isOnline => store.setState({ isOnline }));
  AccessibilityInfo.addEventListener('reduceMotionChanged', isEnabled =>
    store.setState({ isMotionReduced: isEnabled }),
  );
  AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      refreshPermissions().catch(crashReporter.reportError);
    }
  });
  return store;
}
