import { z } from 'zod';
import type { ServiceKind } from './accounts';
import type { AlarmAction, CommandFailureCause } from './alarm';
import type { InviteKind } from './invites';
import type { PhonePosition } from './sharing';
import type { TamperKind } from './vehicles';

export const NOTIFICATION_RETENTION_DAYS = 30;

export const pushTokenSchema = z.object({ token: z.string().min(1).max(4096) });

export const acknowledgeAlertSchema = z.object({
  notificationId: z
    .string()
    .regex(/^[a-z][\w-]{0,255}$/i, 'expected a notification ID'),
});

interface VehicleParams {
  vehicleAlias: string;
}
interface SiteParams {
  siteName: string;
}
interface SenderParams {
  senderName: string;
}
interface EmergencyParams extends SenderParams {
  senderPhone: string | null;
}

interface ParamsByType {
  zone_enter: VehicleParams & { zoneName: string };
  zone_exit: VehicleParams & { zoneName: string };
  /** `distanceM` is null when the cause is the ignition. */
  moved_parked: VehicleParams & { distanceM: number | null };
  overspeed: VehicleParams & { speedKmh: number; speedLimitKmh: number };
  tamper: VehicleParams & { tamperKind: TamperKind };
  tracker_offline: VehicleParams;
  maintenance: VehicleParams & {
    title: string;
    remaining: number;
    unit: 'km' | 'days';
  };
  alarm: SiteParams;
  alarm_fault: SiteParams;
  alarm_command_failed: SiteParams & {
    action: AlarmAction;
    cause: CommandFailureCause;
  };
  sos: EmergencyParams;
  sos_cancelled: SenderParams;
  escort_started: SenderParams & { durationMinutes: number };
  escort_arrived: SenderParams;
  escort_cancelled: SenderParams;
  escort_expired: EmergencyParams;
  alert_acknowledged: SenderParams;
  invite_accepted: SenderParams & { inviteKind: InviteKind };
  service_suspended: { serviceKind: ServiceKind };
}

export type NotificationType = keyof ParamsByType;

/** A notification type with the values that its text needs. */
export type NotificationContent = {
  [Type in NotificationType]: { type: Type; params: ParamsByType[Type] };
}[NotificationType];

export type NotificationDocument = NotificationContent & {
  userId: string;
  /** The subject: a vehicle, site, session, SOS alert, contact or subscription ID. */
  refId: string;
  /** When the event happened. */
  ts: Date;
  /** When the server recorded it; later than `ts` for a queued SOS or a buffered fix. */
  createdAt: Date;
  read: boolean;
  /** The user whose name, phone number or position this record copies. */
  senderId: string | null;
  position: PhonePosition | null;
  acknowledgedAt: Date | null;
  /** When the sender cancelled the SOS or answered the expired escort. */
  resolvedAt: Date | null;
};

/** The types that can hold the sender's position and that a contact can acknowledge. */
export const EMERGENCY_TYPES = ['sos', 'escort_expired'] as const;
export type EmergencyType = (typeof EMERGENCY_TYPES)[number];

export function isEmergency<Content extends NotificationContent>(
  content: Content,
): content is Extract<Content, { type: EmergencyType }> {
  return EMERGENCY_TYPES.some(type => type === content.type);
}

export const NOTIFICATION_CATEGORIES = [
  'theft',
  'zones',
  'overspeed',
  'maintenance',
  'alarm',
  'contacts',
] as const;
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

/** A category is on unless it is set to false. */
export type NotificationPreferences = Partial<
  Record<NotificationCategory, boolean>
>;

export type Urgency = 'critical' | 'high' | 'normal';

/** A null category cannot be muted. Critical notifications are also sent by e-mail. */
const POLICIES: Record<
  NotificationType,
  { category: NotificationCategory | null; urgency: Urgency }
> = {
  zone_enter: { category: 'zones', urgency: 'normal' },
  zone_exit: { category: 'zones', urgency: 'normal' },
  moved_parked: { category: 'theft', urgency: 'critical' },
  overspeed: { category: 'overspeed', urgency: 'high' },
  tamper: { category: 'theft', urgency: 'critical' },
  tracker_offline: { category: 'theft', urgency: 'high' },
  maintenance: { category: 'maintenance', urgency: 'normal' },
  alarm: { category: 'alarm', urgency: 'critical' },
  alarm_fault: { category: 'alarm', urgency: 'high' },
  alarm_command_failed: { category: 'alarm', urgency: 'high' },
  sos: { category: null, urgency: 'critical' },
  sos_cancelled: { category: null, urgency: 'critical' },
  escort_started: { category: 'contacts', urgency: 'high' },
  escort_arrived: { category: 'contacts', urgency: 'normal' },
  escort_cancelled: { category: 'contacts', urgency: 'normal' },
  escort_expired: { category: null, urgency: 'critical' },
  alert_acknowledged: { category: null, urgency: 'high' },
  invite_accepted: { category: 'contacts', urgency: 'normal' },
  service_suspended: { category: null, urgency: 'high' },
};

export function getUrgency(type: NotificationType): Urgency {
  return POLICIES[type].urgency;
}

export function isMuted(
  type: NotificationType,
  preferences: NotificationPreferences,
): boolean {
  const { category } = POLICIES[type];
  return category !== null && preferences[category] === false;
}

export interface NotificationText {
  title: string;
  body: string;
}
