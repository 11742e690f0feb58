import { getUrgency } from '../../../../contracts/notifications';
import { Card } from '../../../shared/components/Card';
import { useUnreadNotifications } from '../../notifications/api/notifications';
import { NotificationRow } from '../../notifications/components/NotificationRow';

const MAX_VISIBLE_COUNT = 3;

/** Unread emergencies stay on Home, so that a missed system notification does not hide them. */
export function CriticalAlerts() {
  return useUnreadNotifications()
    .filter(
      ({ type, resolvedAt }) =>
        getUrgency(type) === 'critical' &&
        type !== 'sos_cancelled' &&
        !resolvedAt,
    )
    .slice(0, MAX_VISIBLE_COUNT)
    .map(notification => (
      <Card key={notification.id} tone="danger">
        <NotificationRow notification={notification} />
      </Card>
    ));
}
