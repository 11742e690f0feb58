import type { AlarmActor } from '../../../contracts/alarm';
import type { NotificationDocument } from '../../../contracts/notifications';
import type { VehicleDocument } from '../../../contracts/vehicles';
import type { Emergency } from '../dependencies';
import type { RuleState } from '../telemetry/ruleState';

// Fields and documents that only the server uses. A TTL policy deletes by `expiresAt`.

export interface VehicleRecord extends VehicleDocument {
  subscriptionActive: boolean;
  ruleState: RuleState;
  odometerReadAt: Date;
  /** Set if the device had an earlier vehicle: older messages belong to that one. */
  historyStartsAt: Date | null;
  /** Start times of the chunks that received late fixes. */
  staleChunkStarts: number[];
  rebuildAt: Date | null;
  offlineAlertAt: Date | null;
  maintenanceCheckAt: Date | null;
  maintenanceCheckKm: number | null;
}

export interface DeviceRecord {
  vehicleId: string | null;
}

export type DeliveryChannel = 'push' | 'email';

export type NotificationRecord = NotificationDocument & {
  pendingChannels: DeliveryChannel[];
  nextAttemptAt: Date | null;
};

export interface EmailCodeRecord {
  codeHash: string;
  failedAttemptCount: number;
  expiresAt: Date;
}

export interface RateLimitRecord {
  requestCount: number;
  expiresAt: Date;
}

export interface InviteCodeRecord {
  inviteId: string;
  expiresAt: Date;
}

export interface PushTokenRecord {
  userId: string;
  token: string;
  registeredAt: Date;
}

export interface AlarmPinRecord {
  siteId: string;
  userId: string;
  salt: string;
  pinHash: string;
  failedAttemptCount: number;
  lockedUntil: Date | null;
}

/** Outlives the pending state, so that a late confirmation still names its actor. */
export interface AlarmCommandRecord extends AlarmActor {
  siteId: string;
  expiresAt: Date;
}

export interface PanelEventReceiptRecord {
  expiresAt: Date;
}

export interface DeletedAccount {
  userId: string;
  email: string;
  phone: string | null;
}

export interface AccountDeletionRecord extends DeletedAccount {
  resumeAt: Date;
}

export type OperatorRequest =
  | { kind: 'emergency'; emergency: Emergency }
  | { kind: 'data_deletion'; account: Omit<DeletedAccount, 'phone'> };

export type OperatorRequestRecord = OperatorRequest & {
  failedAttemptCount: number;
  nextAttemptAt: Date;
};
