import {
  getUrgency,
  isMuted,
  NOTIFICATION_RETENTION_DAYS,
} from '../../../../contracts/notifications';
import { describeNotification } from '../../../../contracts/notificationText';
import { DAY_MS, HOUR_MS } from '../../../../contracts/time';
import { getLanguage } from '../../../i18n';
import { createProfileQuery } from '../../../shared/services/accountQueries';
import { watchLiveQuery } from '../../../shared/services/liveQueries';
import type { Unsubscribe } from '../../../shared/types/backend';
import type { AppNotification } from '../../../shared/types/documents';
import type { SessionEnvironment } from '../../../shared/types/environment';
import { combineSubscriptions } from '../../../shared/utils/subscriptions';
import { createPersistedStore } from '../../../store/createPersistedStore';
import { createUnreadQuery, markNotificationRead } from '../api/notifications';
import { getNotificationRoute } from '../utils/notificationRoute';
import {
  createLocalNotification,
  type PressPayload,
} from './localNotification';

/** Of the records that exist at sign-in, only critical ones this recent are displayed. */
const SIGN_IN_LOOKBACK_MS = HOUR_MS;

interface PresenterState {
  /** Creation times by notification ID; null until the first snapshot after sign-in. */
  handledTimes: Record<string, number> | null;
}

/** Displays each new record once, across restarts too, and opens its subject when it is tapped. */
export async function startNotificationPresenter(
  environment: SessionEnvironment,
): Promise<Unsubscribe> {
  const { services, backend, storage, i18n, queryClient, userId, openRoute } =
    environment;
  const { localNotifications, crashReporter } = services;
  const store = await createPersistedStore<PresenterState>(
    storage,
    'notifications',
    { handledTimes: null },
  );

  function presentNotification(notification: AppNotification): void {
    const { id, type, resolvedAt } = notification;
    const preferences = queryClient.getQueryData(
      createProfileQuery(userId).queryKey,
    )?.[0]?.notificationPreferences;
    if (isMuted(type, preferences ?? {})) {
      return;
    }
    const route = getNotificationRoute(notification);
    const content = {
      id,
      urgency: getUrgency(type),
      ...describeNotification(notification, getLanguage(i18n.language)),
    };
    localNotifications
      .display(
        createLocalNotification(i18n, content, { route, notificationId: id }),
      )
      .catch(crashReporter.reportError);
    if (type === 'sos' && !resolvedAt) {
      openRoute(route);
    }
  }

  function handleUnread(notifications: AppNotification[]): void {
    const { handledTimes } = store.getState();
    const unhandled = notifications.filter(({ id }) => !handledTimes?.[id]);
    if (handledTimes && unhandled.length === 0) {
      return;
    }
    const now = Date.now();
    const retainedTimes = Object.entries(handledTimes ?? {}).filter(
      ([, createdAt]) => now - createdAt < NOTIFICATION_RETENTION_DAYS * DAY_MS,
    );
    store.setState({
      handledTimes: Object.fromEntries([
        ...retainedTimes,
        ...notifications.map(({ id, createdAt }) => [id, createdAt]),
      ]),
    });
    unhandled
      .filter(
        ({ type, createdAt }) =>
          handledTimes ||
          (getUrgency(type) === 'critical' &&
            now - createdAt < SIGN_IN_LOOKBACK_MS),
      )
      .reverse()
      .forEach(presentNotification);
  }

  function handlePress(payload: string): void {
    const { route, notificationId }: PressPayload = JSON.parse(payload);
    openRoute(route);
    if (notificationId) {
      markNotificationRead(backend, notificationId).catch(
        crashReporter.reportError,
      );
    }
  }

  return combineSubscriptions(
    watchLiveQuery(environment, createUnreadQuery(userId), handleUnread),
    localNotifications.watchPresses(handlePress),
  );
}
