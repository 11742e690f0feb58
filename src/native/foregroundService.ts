import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from '@notifee/react-native';
import { AppState } from 'react-native';
import { shallow } from 'zustand/shallow';
import type {
  BackgroundExecution,
  BackgroundTask,
  BackgroundTaskName,
  CrashReporter,
} from '../shared/types/services';
import { ANDROID_DEFAULTS } from './localNotifications';

/** The notification shows the first running task in this order. */
const TASK_PRIORITY: BackgroundTaskName[] = [
  'sos',
  'sharing',
  'outbox',
  'instantAlerts',
];

async function displayServiceNotification({
  title,
  body,
  channelName,
  usesLocation,
}: BackgroundTask): Promise<void> {
  const channelId = await notifee.createChannel({
    id: 'background-v1',
    name: channelName,
    importance: AndroidImportance.LOW,
  });
  // Without an explicit type, Notifee requests every type in the manifest.
  const serviceType = usesLocation
    ? AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION
    : AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE;
  await notifee.displayNotification({
    id: 'foreground-service',
    title,
    body,
    android: {
      ...ANDROID_DEFAULTS,
      channelId,
      ongoing: true,
      asForegroundService: true,
      foregroundServiceTypes: [serviceType],
    },
  });
}

/** The one owner of Android's foreground service, which runs while any task does. */
export function createForegroundService(
  crashReporter: CrashReporter,
): BackgroundExecution {
  const tasks = new Map<BackgroundTaskName, BackgroundTask | null>();
  let appliedTask: BackgroundTask | null = null;
  let resolveRunner: (() => void) | undefined;
  let lastUpdate = Promise.resolve();

  // JavaScript timers run in the background only while this promise is pending.
  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        resolveRunner = resolve;
      }),
  );

  /** Android throws if the service starts, or gains the location type, while the app is not visible. */
  function getPermittedTask(): BackgroundTask | null {
    const runningTasks = TASK_PRIORITY.flatMap(name => tasks.get(name) ?? []);
    const [firstTask] = runningTasks;
    const isVisible = AppState.currentState === 'active';
    if (!firstTask || (!isVisible && !appliedTask)) {
      return null;
    }
    const canUseLocation = isVisible || Boolean(appliedTask?.usesLocation);
    return {
      ...firstTask,
      usesLocation:
        canUseLocation && runningTasks.some(task => task.usesLocation),
    };
  }

  async function applyTasks(): Promise<void> {
    const task = getPermittedTask();
    if (shallow(task, appliedTask)) {
      return;
    }
    if (task) {
      await displayServiceNotification(task);
    } else {
      resolveRunner?.();
      await notifee.stopForegroundService();
    }
    appliedTask = task;
  }

  function enqueueUpdate(): void {
    lastUpdate = lastUpdate.then(applyTasks).catch(crashReporter.reportError);
  }

  AppState.addEventListener('change', enqueueUpdate);
  return {
    canRunWithoutLocation: true,
    setTask(name, task) {
      tasks.set(name, task);
      enqueueUpdate();
    },
  };
}
