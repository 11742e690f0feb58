import type { AppEnvironment } from '../types/environment';
import type { BackgroundTaskName, PermissionStatuses } from '../types/services';

export function isLocationGranted({ location }: PermissionStatuses): boolean {
  return location === 'foreground' || location === 'always';
}

/** Starts or stops a background task, with the text of its Android notification. */
export function setBackgroundTask(
  { services, i18n, statusStore }: AppEnvironment,
  name: BackgroundTaskName,
  isRunning: boolean,
): void {
  const needsLocation = name === 'sos' || name === 'sharing';
  const task = {
    title: i18n.t(`background.${name}.title`),
    body: i18n.t(`background.${name}.body`),
    channelName: i18n.t('channels.background'),
    usesLocation:
      needsLocation && isLocationGranted(statusStore.getState().permissions),
  };
  services.backgroundExecution.setTask(name, isRunning ? task : null);
}
