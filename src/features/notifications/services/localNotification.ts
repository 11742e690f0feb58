import type { i18n } from 'i18next';
import type { AppRoute } from '../../../shared/types/navigation';
import type { LocalNotification } from '../../../shared/types/services';

export interface PressPayload {
  route: AppRoute;
  /** The record to mark as read, if the notification has one. */
  notificationId?: string;
}

export function createLocalNotification(
  { t }: i18n,
  content: Omit<LocalNotification, 'channelName' | 'payload'>,
  payload: PressPayload,
): LocalNotification {
  return {
    ...content,
    channelName: t(`channels.${content.urgency}`),
    payload: JSON.stringify(payload),
  };
}
