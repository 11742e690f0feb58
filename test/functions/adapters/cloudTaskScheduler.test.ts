import * as logger from 'firebase-functions/logger';
import { createCloudTaskScheduler } from '../../../functions/src/adapters/cloudTaskScheduler';

const enqueue = jest.fn();
const scheduler = createCloudTaskScheduler({ enqueue });

test('deadlines within one second share a task that runs after both', async () => {
  await scheduler.scheduleJob('expireAlarmCommands', new Date(10_100));
  await scheduler.scheduleJob('expireAlarmCommands', new Date(10_900));
  expect(enqueue.mock.calls[1]).toEqual([
    { jobName: 'expireAlarmCommands' },
    { id: enqueue.mock.calls[0][1].id, scheduleTime: new Date(11_000) },
  ]);
});

test.each([
  ['functions/task-already-exists', 0],
  ['functions/permission-denied', 1],
])(
  'error %s does not reject and is logged %i times',
  async (code, logCount) => {
    enqueue.mockRejectedValueOnce({ code });
    await scheduler.scheduleJob('expireShareSessions', new Date());
    expect(logger.error).toHaveBeenCalledTimes(logCount);
  },
);
