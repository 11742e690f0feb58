import type { AppNotification } from '../../../shared/types/documents';
import type { AppRoute } from '../../../shared/types/navigation';

/** Returns the screen that shows the notification's subject. */
export function getNotificationRoute({
  id,
  type,
  refId,
  params,
}: AppNotification): AppRoute {
  switch (type) {
    case 'zone_enter':
    case 'zone_exit':
    case 'overspeed':
      return { name: 'VehicleMap', params: { vehicleId: refId } };
    case 'moved_parked':
    case 'tamper':
    case 'tracker_offline':
      return {
        name: 'VehicleMap',
        params: { vehicleId: refId, theftNotificationId: id },
      };
    case 'maintenance':
      return { name: 'Maintenance', params: { vehicleId: refId } };
    case 'alarm':
    case 'alarm_fault':
    case 'alarm_command_failed':
      return { name: 'AlarmSite', params: { siteId: refId } };
    case 'escort_started':
      return { name: 'LiveMap', params: { sessionId: refId } };
    case 'sos':
    case 'sos_cancelled':
    case 'escort_expired':
    case 'escort_arrived':
    case 'escort_cancelled':
    case 'alert_acknowledged':
      return { name: 'IncomingAlert', params: { notificationId: id } };
    case 'invite_accepted':
      return params.inviteKind === 'guest'
        ? { name: 'Guests', params: { siteId: refId } }
        : { name: 'Contacts', params: undefined };
    case 'service_suspended':
      return { name: 'Services', params: undefined };
  }
}
