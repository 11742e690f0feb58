import type { NotificationContent, NotificationText } from '../notifications';
import { formatDistance, formatNumber } from '../numberFormat';

// Every sentence is valid in both voseo and tuteo, so all three countries share it.

const TAMPER_DESCRIPTIONS = {
  power_cut: 'Cortaron la alimentación del rastreador',
  jamming: 'Están bloqueando la señal del rastreador',
  tow: 'Parece que lo están remolcando',
};

const FAILURE_DESCRIPTIONS = {
  timeout: 'El panel no confirmó a tiempo',
  refused: 'El panel rechazó la orden',
  unreachable: 'No pudimos comunicarnos con el panel',
};

function describeRemaining(remaining: number, unit: 'km' | 'days'): string {
  if (remaining < 0) {
    return 'ya venció';
  }
  if (unit === 'km') {
    return `vence en ${formatNumber(remaining, 'es')} km`;
  }
  return (
    ['vence hoy', 'vence mañana'][remaining] ?? `vence en ${remaining} días`
  );
}

export function describeInSpanish({
  type,
  params,
}: NotificationContent): NotificationText {
  switch (type) {
    case 'zone_enter':
      return {
        title: `${params.vehicleAlias} llegó a ${params.zoneName}`,
        body: 'Zona segura',
      };
    case 'zone_exit':
      return {
        title: `${params.vehicleAlias} salió de ${params.zoneName}`,
        body: 'Zona segura',
      };
    case 'moved_parked':
      return params.distanceM === null
        ? {
            title: `${params.vehicleAlias} se encendió`,
            body: 'Estaba en modo estacionado',
          }
        : {
            title: `${params.vehicleAlias} se movió`,
            body: `A ${formatDistance(params.distanceM, 'es')} de donde lo dejaste`,
          };
    case 'overspeed':
      return {
        title: 'Exceso de velocidad',
        body: `${params.vehicleAlias}, ${params.speedKmh} km/h (límite ${params.speedLimitKmh})`,
      };
    case 'tamper':
      return {
        title: `Posible robo de ${params.vehicleAlias}`,
        body: TAMPER_DESCRIPTIONS[params.tamperKind],
      };
    case 'tracker_offline':
      return {
        title: `${params.vehicleAlias} dejó de reportar`,
        body: 'Perdió la señal en modo estacionado',
      };
    case 'maintenance':
      return {
        title: params.title,
        body: `${params.vehicleAlias}, ${describeRemaining(params.remaining, params.unit)}`,
      };
    case 'alarm':
      return {
        title: `Sonó la alarma de ${params.siteName}`,
        body: 'Avisamos a la central',
      };
    case 'alarm_fault':
      return {
        title: `Falla en la alarma de ${params.siteName}`,
        body: 'El panel necesita revisión',
      };
    case 'alarm_command_failed':
      return {
        title: `No se ${params.action === 'arm' ? 'activó' : 'desactivó'} la alarma de ${params.siteName}`,
        body: FAILURE_DESCRIPTIONS[params.cause],
      };
    case 'sos':
      return {
        title: `${params.senderName} necesita ayuda`,
        body: 'Te envió un SOS',
      };
    case 'sos_cancelled':
      return {
        title: `${params.senderName} canceló su SOS`,
        body: 'Avisó que está a salvo',
      };
    case 'escort_started':
      return {
        title: `${params.senderName} está en camino`,
        body: `Espera llegar en ${params.durationMinutes} min`,
      };
    case 'escort_arrived':
      return {
        title: `${params.senderName} llegó bien`,
        body: 'Terminó el acompañamiento',
      };
    case 'escort_cancelled':
      return {
        title: `${params.senderName} canceló el acompañamiento`,
        body: 'No confirmó su llegada',
      };
    case 'escort_expired':
      return {
        title: `${params.senderName} no avisó que llegó`,
        body: 'Se terminó su tiempo',
      };
    case 'alert_acknowledged':
      return {
        title: `${params.senderName} va en camino`,
        body: 'Recibió tu alerta',
      };
    case 'invite_accepted':
      return {
        title: `${params.senderName} aceptó tu invitación`,
        body:
          params.inviteKind === 'contact'
            ? 'Ya recibe tus alertas'
            : 'Ya puede usar tu alarma',
      };
    case 'service_suspended':
      return {
        title: `Servicio de ${params.serviceKind === 'auto' ? 'vehículos' : 'alarma'} suspendido`,
        body: 'No habrá avisos hasta que se reactive',
      };
  }
}
