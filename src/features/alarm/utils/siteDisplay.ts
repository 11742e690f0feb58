import type { TFunction } from 'i18next';
import type { AlarmEvent, AlarmSite } from '../../../shared/types/documents';

export const ACTION_STYLES = {
  arm: { icon: 'lock', tone: 'success' },
  disarm: { icon: 'lock-open-variant', tone: 'accent' },
  alarm: { icon: 'alarm-light', tone: 'danger' },
} as const;

export const STATE_STYLES = {
  armed: { ...ACTION_STYLES.arm, emblem: 'shield-lock' },
  disarmed: { ...ACTION_STYLES.disarm, emblem: 'shield-lock-open-outline' },
  triggered: { ...ACTION_STYLES.alarm, emblem: 'alarm-light' },
  pending: {
    icon: 'timer-sand',
    tone: 'warning',
    emblem: 'shield-sync-outline',
  },
  fault: { icon: 'alert', tone: 'warning', emblem: 'shield-alert' },
} as const;

export function getDisplayState({
  state,
  pendingCommand,
  triggeredAt,
}: AlarmSite): keyof typeof STATE_STYLES {
  if (pendingCommand) {
    return 'pending';
  }
  return triggeredAt ? 'triggered' : state;
}

export function describeEventSource(
  { action, source, actorId, actorName }: AlarmEvent,
  userId: string,
  t: TFunction,
): string {
  if (action === 'alarm') {
    return t('alarm.sources.alarm');
  }
  if (source !== 'app') {
    return t(`alarm.sources.${source}`);
  }
  const name = actorId === userId ? t('alarm.sources.self') : actorName;
  return name ? t('alarm.sources.appBy', { name }) : t('alarm.sources.app');
}

export function getTimeZoneCity({ timeZone }: AlarmSite): string {
  return timeZone.replace(/.*\//, '').replace(/_/g, ' ');
}
