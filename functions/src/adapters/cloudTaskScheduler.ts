import type { TaskQueue } from 'firebase-admin/functions';
import { SECOND_MS } from '../../../contracts/time';
import type { TaskScheduler } from '../dependencies';
import { hasErrorCode, logFailure } from '../shared/errors';
import { deriveId } from '../shared/hashing';

export function createCloudTaskScheduler(
  queue: Pick<TaskQueue, 'enqueue'>,
): TaskScheduler {
  return {
    async scheduleJob(jobName, runAt) {
      // Deadlines within one second share a task, which runs just after the last of them.
      const runAtMs = (Math.floor(runAt.getTime() / SECOND_MS) + 1) * SECOND_MS;
      try {
        await queue.enqueue(
          { jobName },
          { id: deriveId(jobName, runAtMs), scheduleTime: new Date(runAtMs) },
        );
      } catch (error) {
        if (!hasErrorCode(error, 'functions/task-already-exists')) {
          logFailure(`scheduling job ${jobName}`, error);
        }
      }
    },
  };
}
