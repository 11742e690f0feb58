import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import type { AlarmScheduleDocument } from '../../../contracts/alarm';
import { MINUTE_MS } from '../../../contracts/time';
import type { Dependencies } from '../dependencies';
import { processDocuments } from '../shared/paging';
import { beginCommand, dispatchCommand, type StartedCommand } from './commands';
import { getNextRunTime } from './nextRun';

const MAX_DISARM_DELAY_MS = 10 * MINUTE_MS;

/** Advances `nextRunAt` in the transaction that starts the command, so an occurrence runs once. */
async function startOccurrence(
  transaction: Transaction,
  dependencies: Dependencies,
  reference: DocumentReference<AlarmScheduleDocument>,
  now: Date,
): Promise<StartedCommand | null> {
  const schedule = (await transaction.get(reference)).data();
  if (!schedule?.nextRunAt || schedule.nextRunAt > now) {
    return null;
  }
  const site = (
    await transaction.get(dependencies.database.alarmSites.doc(schedule.siteId))
  ).data();
  // The occurrence stays due until the pending command ends.
  if (!site || site.pendingCommand) {
    return null;
  }
  transaction.update(reference, {
    nextRunAt: getNextRunTime(schedule, site.timeZone, now),
  });
  const isLateDisarm =
    schedule.action === 'disarm' &&
    now.getTime() - schedule.nextRunAt.getTime() > MAX_DISARM_DELAY_MS;
  if (isLateDisarm || !site.subscriptionActive) {
    return null;
  }
  return beginCommand(
    transaction,
    dependencies,
    { ...site, id: schedule.siteId },
    schedule.action,
    {
      source: 'schedule',
      actorId: null,
      actorName: null,
    },
  );
}

export function runAlarmSchedules(
  dependencies: Dependencies,
  now: Date,
): Promise<void> {
  const { database } = dependencies;
  return processDocuments(
    database.allSchedules.where('nextRunAt', '<=', now),
    async ({ ref }) => {
      const command = await database.firestore.runTransaction(transaction =>
        startOccurrence(transaction, dependencies, ref, now),
      );
      if (command) {
        await dispatchCommand(dependencies, command);
      }
    },
  );
}
