import { setBackgroundTask } from '../../../shared/services/backgroundTasks';
import type { Unsubscribe } from '../../../shared/types/backend';
import type { SessionEnvironment } from '../../../shared/types/environment';
import { combineSubscriptions } from '../../../shared/utils/subscriptions';

/** Keeps the notification listener alive with the app closed, where the platform allows it. */
export function startInstantAlerts(
  environment: SessionEnvironment,
): Unsubscribe {
  const { deviceStore, statusStore } = environment;
  function updateTask(): void {
    const canNotify =
      statusStore.getState().permissions.notifications === 'granted';
    setBackgroundTask(
      environment,
      'instantAlerts',
      canNotify && deviceStore.getState().instantAlertsEnabled,
    );
  }
  updateTask();
  return combineSubscriptions(
    deviceStore.subscribe(updateTask),
    statusStore.subscribe(updateTask),
    () => setBackgroundTask(environment, 'instantAlerts', false),
  );
}

/** Registers this installation; after a failure, again when the app or the connection resumes. */
export function startTokenRegistration({
  backend,
  deviceStore,
  statusStore,
  services,
}: SessionEnvironment): Unsubscribe {
  let isRegistered = false;
  function registerToken(): void {
    if (isRegistered || !statusStore.getState().isOnline) {
      return;
    }
    isRegistered = true;
    backend
      .callFunction('registerPushToken', {
        token: deviceStore.getState().installationToken,
      })
      .catch(error => {
        isRegistered = false;
        services.crashReporter.reportError(error);
      });
  }
  registerToken();
  return statusStore.subscribe(registerToken);
}
