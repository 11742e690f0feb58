import { MINUTE_MS } from '../../../../contracts/time';
import type { AppEnvironment } from '../../../shared/types/environment';
import { createLocalNotification } from '../../notifications/services/localNotification';

export const ESCORT_REMINDER_LEAD_MS = 2 * MINUTE_MS;

const REMINDERS = [
  { name: 'reminder', leadMs: ESCORT_REMINDER_LEAD_MS },
  { name: 'expired', leadMs: 0 },
] as const;

/** The system displays these, so they appear with the app closed. A null `endsAt` cancels them. */
export function scheduleEscortReminders(
  { services, i18n }: AppEnvironment,
  endsAt: number | null,
): void {
  const { localNotifications, crashReporter } = services;
  for (const { name, leadMs } of REMINDERS) {
    const id = `escort-${name}`;
    if (endsAt === null) {
      localNotifications.unschedule(id).catch(crashReporter.reportError);
    } else if (endsAt - leadMs > Date.now()) {
      const notification = createLocalNotification(
        i18n,
        {
          id,
          urgency: 'critical',
          title: i18n.t(`escort.${name}Title`),
          body: i18n.t(`escort.${name}Message`),
        },
        { route: { name: 'Escort', params: undefined } },
      );
      localNotifications
        .schedule(notification, endsAt - leadMs)
        .catch(crashReporter.reportError);
    }
  }
}
