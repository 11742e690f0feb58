import { createContext, useContext, type Context } from 'react';
import { useStore } from 'zustand';
import type { DeviceState } from '../../store/deviceStore';
import type { AppEnvironment } from '../types/environment';
import type { AppServices } from '../types/services';

export const EnvironmentContext = createContext<AppEnvironment | null>(null);
export const UserIdContext = createContext<string | null>(null);

export function useRequiredContext<Value>(
  context: Context<Value | null>,
  contextName: string,
): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`${contextName} has no value at this position in the tree`);
  }
  return value;
}

export function useEnvironment(): AppEnvironment {
  return useRequiredContext(EnvironmentContext, 'EnvironmentContext');
}

export function useUserId(): string {
  return useRequiredContext(UserIdContext, 'UserIdContext');
}

export function useServices(): AppServices {
  return useEnvironment().services;
}

export function useDeviceState<Selected>(
  select: (state: DeviceState) => Selected,
): Selected {
  return useStore(useEnvironment().deviceStore, select);
}

export function useIsOnline(): boolean {
  return useStore(useEnvironment().statusStore, state => state.isOnline);
}

export function usePermissions() {
  const { statusStore, services } = useEnvironment();
  return {
    permissions: useStore(statusStore, state => state.permissions),
    requestPermission: statusStore.getState().requestPermission,
    openSettings: () =>
      services.permissions
        .openSettings()
        .catch(services.crashReporter.reportError),
  };
}
