import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { Platform } from 'react-native';
import { colors } from '../shared/constants/theme';
import type {
  CrashReporter,
  LocalNotification,
  LocalNotifications,
} from '../shared/types/services';

export const ANDROID_DEFAULTS = {
  smallIcon: 'ic_notification',
  color: colors.accent,
  pressAction: { id: 'default' },
};

/** Android fixes a channel's settings when it is created, so changing them needs a new ID. */
const CHANNELS = {
  critical: {
    id: 'critical-v1',
    importance: AndroidImportance.HIGH,
    vibrationPattern: [100, 800, 200, 800, 200, 800],
  },
  high: { id: 'high-v1', importance: AndroidImportance.HIGH },
  normal: { id: 'normal-v1', importance: AndroidImportance.DEFAULT },
};

/** Android renders a notification's text as HTML, and names in it come from users. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

async function buildNotification({
  id,
  title,
  body,
  urgency,
  channelName,
  payload,
}: LocalNotification): Promise<Notification> {
  const channel = CHANNELS[urgency];
  await notifee.createChannel({
    ...channel,
    name: channelName,
    sound: 'default',
  });
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { payload },
    android: {
      ...ANDROID_DEFAULTS,
      channelId: channel.id,
      showTimestamp: true,
    },
    ios: {
      sound: 'default',
      interruptionLevel: urgency === 'normal' ? 'active' : 'timeSensitive',
    },
  };
}

export function createLocalNotifications(
  crashReporter: CrashReporter,
): LocalNotifications {
  let pressListener: ((payload: string) => void) | null = null;
  let undeliveredPayload: string | null = null;

  function reportPress(notification: Notification | undefined): void {
    const payload = notification?.data?.payload;
    if (typeof payload !== 'string') {
      return;
    }
    if (pressListener) {
      pressListener(payload);
    } else {
      undeliveredPayload = payload;
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  notifee
    .getInitialNotification()
    .then(
      initial => reportPress(initial?.notification),
      crashReporter.reportError,
    );

  return {
    async display(notification) {
      await notifee.displayNotification(await buildNotification(notification));
    },
    async schedule(notification, displayAtMs) {
      // Without the exact-alarm permission, Notifee silently drops an exact trigger.
      const { android } = await notifee.getNotificationSettings();
      const alarmType =
        android.alarm === AndroidNotificationSetting.ENABLED
          ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
          : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
      await notifee.createTriggerNotification(
        await buildNotification(notification),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: displayAtMs,
          alarmManager: { type: alarmType },
        },
      );
    },
    unschedule: notificationId => notifee.cancelNotification(notificationId),
    cancelAll: () => notifee.cancelAllNotifications(),
    watchPresses(listener) {
      pressListener = listener;
      if (undeliveredPayload) {
        listener(undeliveredPayload);
        undeliveredPayload = null;
      }
      return () => {
        pressListener = null;
      };
    },
  };
}
