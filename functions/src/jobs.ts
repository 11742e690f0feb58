import { resumeAccountDeletions } from './accounts/deleteAccount';
import { expireAlarmCommands } from './alarm/commands';
import { runAlarmSchedules } from './alarm/runAlarmSchedules';
import type { Dependencies } from './dependencies';
import { deliverPendingNotifications } from './notifications/delivery';
import { retryOperatorRequests } from './operator/operatorRequests';
import { purgeExpiredData } from './retention';
import { logFailure } from './shared/errors';
import { expireShareSessions } from './sharing/expireShareSessions';
import { rebuildTrips } from './telemetry/rebuildTrips';
import { sendMaintenanceReminders } from './vehicles/maintenanceReminders';
import { alertOfflineTrackers } from './vehicles/parkedMode';

/** Each job queries the documents whose deadline is `now` or earlier. Runs may overlap. */
export const JOBS = {
  expireShareSessions,
  expireAlarmCommands,
  runAlarmSchedules,
  alertOfflineTrackers,
  rebuildTrips,
  sendMaintenanceReminders,
  deliverPendingNotifications,
  retryOperatorRequests,
  resumeAccountDeletions,
  purgeExpiredData,
} satisfies Record<
  string,
  (dependencies: Dependencies, now: Date) => Promise<void>
>;

/** Runs the jobs concurrently, so that a slow or failing one delays no other. */
export async function runAllJobs(
  dependencies: Dependencies,
  now: Date,
): Promise<void> {
  await Promise.all(
    Object.entries(JOBS).map(([jobName, runJob]) =>
      runJob(dependencies, now).catch(error =>
        logFailure(`job ${jobName}`, error),
      ),
    ),
  );
}
