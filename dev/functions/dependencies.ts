import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { MINUTE_MS, SECOND_MS } from '../../contracts/time';
import { createSmtpMailer } from '../../functions/src/adapters/smtpMailer';
import type {
  Dependencies,
  PanelCommand,
} from '../../functions/src/dependencies';
import { createDatabase } from '../../functions/src/shared/database';
import {
  FakeAlarmPanel,
  FakeOperationsCenter,
  FakeVehicleService,
} from '../../test/fakes/operatorFakes';
import { FakePushGateway } from '../FakePushGateway';
import { HOST, OPERATOR_TOKEN, PORTS, PROJECT_ID } from '../settings';
import { sendPanelEvent } from '../simulator/operatorClient';

function confirmCommandLater({
  panelId,
  commandId,
  action,
}: PanelCommand): void {
  setTimeout(
    () =>
      sendPanelEvent(panelId, `${action}ed`, commandId).catch(console.error),
    SECOND_MS,
  );
}

/** Returns the server's dependencies on the emulators, with fakes for the operator platform. */
export function createDevDependencies(projectId = PROJECT_ID): Dependencies {
  process.env.FIRESTORE_EMULATOR_HOST = `${HOST}:${PORTS.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${HOST}:${PORTS.auth}`;
  // Otherwise the Admin SDK asks the cloud metadata server for credentials.
  process.env.METADATA_SERVER_DETECTION = 'none';
  const app =
    getApps().find(({ name }) => name === projectId) ??
    initializeApp(
      { projectId, serviceAccountId: `dev@${projectId}.example` },
      projectId,
    );
  return {
    database: createDatabase(getFirestore(app)),
    auth: getAuth(app),
    clock: { now: () => new Date() },
    config: {
      operatorWebhookToken: OPERATOR_TOKEN,
      hashSecret: 'dev-hash-secret',
      trackerOfflineTimeoutMs: 30 * MINUTE_MS,
      deliveryRetryDelayMs: 10,
    },
    mailer: createSmtpMailer({
      url: `smtp://${HOST}:${PORTS.smtp}`,
      from: 'tero@example.com',
      requireTls: false,
    }),
    vehicleService: new FakeVehicleService(),
    alarmPanel: new FakeAlarmPanel(confirmCommandLater),
    operationsCenter: new FakeOperationsCenter(),
    pushGateway: new FakePushGateway(),
    // The emulator ignores task delays, so `npm run dev` runs every job each second instead.
    taskScheduler: { scheduleJob: async () => {} },
  };
}
