import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getFunctions } from 'firebase-admin/functions';
import {
  defineInt,
  defineSecret,
  defineString,
} from 'firebase-functions/params';
import { FUNCTIONS_REGION } from '../../contracts/callables';
import { MINUTE_MS, SECOND_MS } from '../../contracts/time';
import { createCloudTaskScheduler } from './adapters/cloudTaskScheduler';
import { createOperatorAdapters } from './adapters/operatorPlatform';
import { createSmtpMailer } from './adapters/smtpMailer';
import { createFunctions } from './createFunctions';
import type { Dependencies } from './dependencies';
import { parseEnvironment } from './environment';
import { createDatabase } from './shared/database';

// Declared parameters make `firebase deploy` ask for any value that is missing.
defineString('OPERATOR_API_URL');
defineString('MAIL_FROM');
defineInt('TRACKER_OFFLINE_MINUTES', { default: 30 });
const alertPathMinInstances = defineInt('ALERT_MIN_INSTANCES', { default: 1 });
const secrets = [
  'OPERATOR_API_TOKEN',
  'OPERATOR_WEBHOOK_TOKEN',
  'HASH_SECRET',
  'SMTP_URL',
].map(name => defineSecret(name));

function createProductionDependencies(): Dependencies {
  const environment = parseEnvironment(process.env);
  const app = initializeApp();
  return {
    database: createDatabase(getFirestore(app)),
    auth: getAuth(app),
    clock: { now: () => new Date() },
    config: {
      operatorWebhookToken: environment.OPERATOR_WEBHOOK_TOKEN,
      hashSecret: environment.HASH_SECRET,
      trackerOfflineTimeoutMs: environment.TRACKER_OFFLINE_MINUTES * MINUTE_MS,
      deliveryRetryDelayMs: SECOND_MS,
    },
    mailer: createSmtpMailer({
      url: environment.SMTP_URL,
      from: environment.MAIL_FROM,
      requireTls: true,
    }),
    taskScheduler: createCloudTaskScheduler(
      getFunctions(app).taskQueue(
        `locations/${FUNCTIONS_REGION}/functions/runDeadlineJob`,
      ),
    ),
    ...createOperatorAdapters({
      baseUrl: environment.OPERATOR_API_URL,
      token: environment.OPERATOR_API_TOKEN,
    }),
  };
}

export = createFunctions(createProductionDependencies, {
  secrets,
  alertPathMinInstances,
});
