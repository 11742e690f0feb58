import type { NotificationContent, NotificationText } from '../notifications';
import { formatDistance, formatNumber } from '../numberFormat';

const TAMPER_DESCRIPTIONS = {
  power_cut: 'The tracker’s power was cut',
  jamming: 'The tracker’s signal is being jammed',
  tow: 'It looks like it is being towed',
};

const FAILURE_DESCRIPTIONS = {
  timeout: 'The panel did not confirm in time',
  refused: 'The panel refused',
  unreachable: 'We could not reach the panel',
};

function describeRemaining(remaining: number, unit: 'km' | 'days'): string {
  if (remaining < 0) {
    return 'overdue';
  }
  if (unit === 'km') {
    return `due in ${formatNumber(remaining, 'en')} km`;
  }
  return ['due today', 'due tomorrow'][remaining] ?? `due in ${remaining} days`;
}

export function describeInEnglish({
  type,
  params,
}: NotificationContent): NotificationText {
  switch (type) {
    case 'zone_enter':
      return {
        title: `${params.vehicleAlias} arrived at ${params.zoneName}`,
        body: 'Safe zone',
      };
    case 'zone_exit':
      return {
        title: `${params.vehicleAlias} left ${params.zoneName}`,
        body: 'Safe zone',
      };
    case 'moved_parked':
      return params.distanceM === null
        ? {
            title: `${params.vehicleAlias} was started`,
            body: 'It was in parked mode',
          }
        : {
            title: `${params.vehicleAlias} moved`,
            body: `${formatDistance(params.distanceM, 'en')} from where you left it`,
          };
    case 'overspeed':
      return {
        title: 'Speed limit exceeded',
        body: `${params.vehicleAlias}, ${params.speedKmh} km/h (limit ${params.speedLimitKmh})`,
      };
    case 'tamper':
      return {
        title: `Possible theft of ${params.vehicleAlias}`,
        body: TAMPER_DESCRIPTIONS[params.tamperKind],
      };
    case 'tracker_offline':
      return {
        title: `${params.vehicleAlias} stopped reporting`,
        body: 'It lost its signal in parked mode',
      };
    case 'maintenance':
      return {
        title: params.title,
        body: `${params.vehicleAlias}, ${describeRemaining(params.remaining, params.unit)}`,
      };
    case 'alarm':
      return {
        title: `The alarm went off at ${params.siteName}`,
        body: 'We are alerting the operations center',
      };
    case 'alarm_fault':
      return {
        title: `Alarm fault at ${params.siteName}`,
        body: 'The panel needs checking',
      };
    case 'alarm_command_failed':
      return {
        title: `${params.siteName} was not ${params.action === 'arm' ? 'armed' : 'disarmed'}`,
        body: FAILURE_DESCRIPTIONS[params.cause],
      };
    case 'sos':
      return {
        title: `${params.senderName} needs help`,
        body: 'Sent you an SOS',
      };
    case 'sos_cancelled':
      return {
        title: `${params.senderName} cancelled the SOS`,
        body: 'Reported being safe',
      };
    case 'escort_started':
      return {
        title: `${params.senderName} has set off`,
        body: `Expects to arrive in ${params.durationMinutes} min`,
      };
    case 'escort_arrived':
      return {
        title: `${params.senderName} arrived safely`,
        body: 'The escort is over',
      };
    case 'escort_cancelled':
      return {
        title: `${params.senderName} cancelled the escort`,
        body: 'Did not confirm arriving',
      };
    case 'escort_expired':
      return {
        title: `${params.senderName} has not checked in`,
        body: 'The escort timer ran out',
      };
    case 'alert_acknowledged':
      return {
        title: `${params.senderName} is on the way`,
        body: 'Received your alert',
      };
    case 'invite_accepted':
      return {
        title: `${params.senderName} accepted your invite`,
        body:
          params.inviteKind === 'contact'
            ? 'Now receives your alerts'
            : 'Can now use your alarm',
      };
    case 'service_suspended':
      return {
        title: `${params.serviceKind === 'auto' ? 'Vehicle' : 'Alarm'} service suspended`,
        body: 'There will be no alerts until it is restored',
      };
  }
}
