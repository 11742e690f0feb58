import { z } from 'zod';
import { emailCodeSchema } from './accounts';
import { createCodeSchema, idSchema } from './fields';
import { inviteeSchema, type InviteFields } from './invites';
import { SECOND_MS } from './time';

export const COMMAND_TIMEOUT_MS = 60 * SECOND_MS;
export const ALARM_EVENT_RETENTION_DAYS = 90;
export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;
export const MAX_SCHEDULE_COUNT = 30;

const pinSchema = createCodeSchema(/^\d{4,6}$/, '4-6 digits');

export const alarmActionSchema = z.enum(['arm', 'disarm']);
export type AlarmAction = z.infer<typeof alarmActionSchema>;

export const alarmScheduleSchema = z.object({
  id: idSchema,
  /** 0 is Sunday. */
  weekdays: z
    .array(z.int().min(0).max(6))
    .min(1)
    .max(7)
    .overwrite(weekdays => [...new Set(weekdays)].sort()),
  time: z
    .string()
    .overwrite(time => time.trim().padStart(5, '0'))
    .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'expected HH:mm'),
  action: alarmActionSchema,
  enabled: z.boolean(),
});
export type AlarmScheduleSettings = z.infer<typeof alarmScheduleSchema>;

export const setAlarmPinSchema = z.object({
  siteId: idSchema,
  pin: pinSchema,
  currentPin: pinSchema.nullish(),
  code: emailCodeSchema.nullish(),
});
export const sendAlarmCommandSchema = z.object({
  siteId: idSchema,
  action: alarmActionSchema,
  pin: pinSchema,
});
export const saveAlarmScheduleSchema = z.object({
  siteId: idSchema,
  schedule: alarmScheduleSchema,
  pin: pinSchema.nullish(),
});
export const deleteAlarmScheduleSchema = z.object({
  siteId: idSchema,
  scheduleId: idSchema,
});
export const inviteGuestSchema = z.object({
  siteId: idSchema,
  invitee: inviteeSchema,
  pin: pinSchema,
});
export const revokeGuestSchema = z.object({ guestId: idSchema });

/** An enabled schedule that disarms would bypass the PIN, so saving it requires the PIN. */
export function isPinRequiredForSchedule(
  schedule: AlarmScheduleSettings,
): boolean {
  return schedule.enabled && schedule.action === 'disarm';
}

export type ConfirmedAlarmState = 'armed' | 'disarmed' | 'fault';
export type CommandFailureCause = 'timeout' | 'refused' | 'unreachable';

export interface AlarmActor {
  source: 'app' | 'schedule' | 'keypad';
  actorId: string | null;
  actorName: string | null;
}

export interface PendingCommand {
  id: string;
  action: AlarmAction;
  previousState: ConfirmedAlarmState;
  expiresAt: Date;
}

export interface AlarmSiteDocument {
  ownerId: string;
  name: string;
  panelId: string;
  timeZone: string;
  state: ConfirmedAlarmState | 'pending';
  updatedAt: Date;
  /** The owner and the accepted guests. */
  memberIds: string[];
  memberIdsWithPin: string[];
  subscriptionActive: boolean;
  pendingCommand: PendingCommand | null;
  /** Cleared by the next command or state change. */
  lastFailure: {
    action: AlarmAction;
    cause: CommandFailureCause;
    ts: Date;
  } | null;
  /** The panel's time for the event that set the confirmed state. */
  confirmedAt: Date | null;
  disarmedAt: Date | null;
  /** Set by an alarm event and cleared by the next disarm. */
  triggeredAt: Date | null;
}

export interface AlarmScheduleDocument extends Omit<
  AlarmScheduleSettings,
  'id'
> {
  siteId: string;
  nextRunAt: Date | null;
}

export interface AlarmEventDocument extends AlarmActor {
  siteId: string;
  action: AlarmAction | 'alarm';
  ts: Date;
}

export interface SiteGuestDocument extends InviteFields {
  siteId: string;
  siteName: string;
  userId: string | null;
  status: 'pending' | 'accepted' | 'revoked';
}
