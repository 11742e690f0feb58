import { onInit } from 'firebase-functions/core';
import {
  onDocumentCreated,
  onDocumentUpdated,
} from 'firebase-functions/firestore';
import { onCall, onRequest, type Request } from 'firebase-functions/https';
import type { GlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';
import { onTaskDispatched } from 'firebase-functions/tasks';
import { CALLABLE_NAMES, FUNCTIONS_REGION } from '../../contracts/callables';
import { updateProfileCopies } from './accounts/profileCopies';
import { executeCallable } from './callables';
import type { DeadlineJobName, Dependencies } from './dependencies';
import { JOBS, runAllJobs } from './jobs';
import { deliverNotification } from './notifications/delivery';
import { executeWebhook, WEBHOOKS } from './webhooks';

/** The functions on an alert's path, where a cold start would delay it. */
const ALERT_PATH_FUNCTIONS = [
  'sendSos',
  'ingestFixes',
  'ingestTraccarPosition',
  'ingestPanelEvent',
  'deliverNotification',
];

interface DeploymentOptions {
  secrets?: GlobalOptions['secrets'];
  alertPathMinInstances?: GlobalOptions['minInstances'];
}

/** The client controls the leading X-Forwarded-For entries; Cloud Run appends the real address. */
function getClientAddress(request: Request): string {
  return (
    request.get('x-forwarded-for')?.split(',').at(-1)?.trim() ??
    request.ip ??
    'unknown'
  );
}

/**
 * Returns every Cloud Function by its deployed name. `createDependencies` runs once per
 * instance and not during deployment, when secrets are unavailable.
 */
export function createFunctions(
  createDependencies: () => Dependencies,
  { secrets = [], alertPathMinInstances = 0 }: DeploymentOptions = {},
) {
  let dependencies: Dependencies;
  onInit(() => {
    dependencies = createDependencies();
  });

  const getOptions = (name: string) => ({
    region: FUNCTIONS_REGION,
    secrets,
    memory: '512MiB' as const,
    minInstances: ALERT_PATH_FUNCTIONS.includes(name)
      ? alertPathMinInstances
      : 0,
  });

  const callables = CALLABLE_NAMES.map(
    name =>
      [
        name,
        onCall(getOptions(name), ({ auth, rawRequest, data }) =>
          executeCallable(
            dependencies,
            name,
            { userId: auth?.uid, ipAddress: getClientAddress(rawRequest) },
            data,
          ),
        ),
      ] as const,
  );

  const webhooks = Object.entries(WEBHOOKS).map(
    ([name, handleBody]) =>
      [
        name,
        onRequest(getOptions(name), async (request, response) => {
          const { status, body } = await executeWebhook(
            dependencies,
            handleBody,
            {
              method: request.method,
              authorization: request.get('authorization'),
              bodyByteCount: request.rawBody?.length ?? 0,
              body: request.body,
            },
          );
          response.status(status).json(body);
        }),
      ] as const,
  );

  return {
    ...Object.fromEntries(callables),
    ...Object.fromEntries(webhooks),

    deliverNotification: onDocumentCreated(
      {
        ...getOptions('deliverNotification'),
        document: 'notifications/{notificationId}',
        timeoutSeconds: 120,
      },
      event =>
        deliverNotification(
          dependencies,
          event.params.notificationId,
          dependencies.clock.now(),
        ),
    ),

    updateProfileCopies: onDocumentUpdated(
      {
        ...getOptions('updateProfileCopies'),
        document: 'users/{userId}',
        retry: true,
      },
      async ({ data, params }) => {
        if (
          ['displayName', 'phone'].some(
            field => data?.before.get(field) !== data?.after.get(field),
          )
        ) {
          await updateProfileCopies(dependencies, params.userId);
        }
      },
    ),

    runDeadlineJob: onTaskDispatched<{ jobName: DeadlineJobName }>(
      {
        ...getOptions('runDeadlineJob'),
        retryConfig: { maxAttempts: 5, minBackoffSeconds: 2 },
      },
      ({ data }) => JOBS[data.jobName](dependencies, dependencies.clock.now()),
    ),

    runScheduledJobs: onSchedule(
      {
        ...getOptions('runScheduledJobs'),
        schedule: '* * * * *',
        timeoutSeconds: 300,
      },
      () => runAllJobs(dependencies, dependencies.clock.now()),
    ),
  };
}
