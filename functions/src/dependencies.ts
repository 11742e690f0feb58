import type { Auth } from 'firebase-admin/auth';
import type { AlarmAction } from '../../contracts/alarm';
import type { Country } from '../../contracts/countries';
import type {
  NotificationText,
  NotificationType,
  Urgency,
} from '../../contracts/notifications';
import type { VehicleType } from '../../contracts/vehicles';
import type { Database } from './shared/database';

export interface Clock {
  now(): Date;
}

export interface EmailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  send(message: EmailMessage): Promise<void>;
}

export interface VehicleService {
  /** Returns the device ID, or null if the operator does not accept the code for this user. */
  resolveActivationCode(request: {
    activationCode: string;
    userId: string;
    email: string;
  }): Promise<string | null>;
}

export interface PanelCommand {
  commandId: string;
  panelId: string;
  action: AlarmAction;
}

export interface AlarmPanel {
  /** An accepted command is confirmed later, through `ingestPanelEvent`. */
  sendCommand(command: PanelCommand): Promise<{ accepted: boolean }>;
}

export interface Subscriber {
  userId: string;
  name: string;
  email: string;
  phone: string | null;
  country: Country;
}

export type Emergency = { ts: string; subscriber: Subscriber } & (
  | {
      kind: 'theft';
      vehicle: {
        deviceId: string | null;
        alias: string;
        plate: string;
        type: VehicleType;
      };
      position: { lat: number; lng: number; ts: string } | null;
    }
  | { kind: 'alarm'; site: { panelId: string; name: string } }
);

export interface OperationsCenter {
  reportEmergency(requestId: string, emergency: Emergency): Promise<void>;
  requestDataDeletion(
    requestId: string,
    account: { userId: string; email: string },
  ): Promise<void>;
}

export interface PushMessage extends NotificationText {
  notificationId: string;
  type: NotificationType;
  refId: string;
  urgency: Urgency;
  tokens: string[];
}

export interface PushGateway {
  register(token: string): Promise<void>;
  send(userId: string, notification: PushMessage): Promise<void>;
}

/** The jobs that must run at an exact deadline, not only at the next whole minute. */
export type DeadlineJobName =
  'expireAlarmCommands' | 'expireShareSessions' | 'retryOperatorRequests';

export interface TaskScheduler {
  /** Never rejects: if the task is lost, the every-minute schedule runs the job. */
  scheduleJob(jobName: DeadlineJobName, runAt: Date): Promise<void>;
}

export interface ServerConfig {
  operatorWebhookToken: string;
  /** Keys the hashes of sign-in codes, invite codes and rate-limit subjects. */
  hashSecret: string;
  trackerOfflineTimeoutMs: number;
  /** The delay before the first delivery retry; each later one doubles it. */
  deliveryRetryDelayMs: number;
}

export interface Dependencies {
  database: Database;
  auth: Auth;
  clock: Clock;
  config: ServerConfig;
  mailer: Mailer;
  vehicleService: VehicleService;
  alarmPanel: AlarmPanel;
  operationsCenter: OperationsCenter;
  pushGateway: PushGateway;
  taskScheduler: TaskScheduler;
}
