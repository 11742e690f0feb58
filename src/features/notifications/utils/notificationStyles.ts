import type { NotificationType } from '../../../../contracts/notifications';
import type { IconName } from '../../../shared/components/Icon';
import type { Tone } from '../../../shared/constants/theme';

export const NOTIFICATION_STYLES: Record<
  NotificationType,
  { icon: IconName; tone: Tone }
> = {
  zone_enter: { icon: 'location-enter', tone: 'accent' },
  zone_exit: { icon: 'location-exit', tone: 'accent' },
  moved_parked: { icon: 'car-emergency', tone: 'danger' },
  overspeed: { icon: 'speedometer', tone: 'warning' },
  tamper: { icon: 'shield-alert', tone: 'danger' },
  tracker_offline: { icon: 'signal-off', tone: 'warning' },
  maintenance: { icon: 'wrench', tone: 'warning' },
  alarm: { icon: 'alarm-light', tone: 'danger' },
  alarm_fault: { icon: 'alert', tone: 'warning' },
  alarm_command_failed: { icon: 'lock-alert', tone: 'warning' },
  sos: { icon: 'alarm-light', tone: 'danger' },
  sos_cancelled: { icon: 'shield-check', tone: 'success' },
  escort_started: { icon: 'walk', tone: 'accent' },
  escort_arrived: { icon: 'check', tone: 'success' },
  escort_cancelled: { icon: 'timer-off-outline', tone: 'secondary' },
  escort_expired: { icon: 'timer-alert-outline', tone: 'danger' },
  alert_acknowledged: { icon: 'run-fast', tone: 'success' },
  invite_accepted: { icon: 'account-check', tone: 'success' },
  service_suspended: { icon: 'shield-off-outline', tone: 'warning' },
};
