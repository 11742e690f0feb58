import { MINUTE_MS } from '../../../contracts/time';
import { provisionAccount } from '../../../functions/src/accounts/provisionAccount';
import { createSite, PIN } from '../../support/alarmSites';
import {
  database,
  expectRefusal,
  readDocuments,
  readNotifications,
  runJobsAfter,
  server,
  setClock,
} from '../../support/testServer';
import { setSubscriptionStatus } from '../../support/vehicles';

/** The test clock starts on a Wednesday at 12:00 in Buenos Aires. */
const FIRST_RUN_TIME = '2027-03-10T21:30:00-03:00';

let site;

beforeEach(async () => {
  site = await createSite();
});

function saveSchedule(fields = {}, pin = PIN) {
  const schedule = {
    id: 'night',
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    time: '21:30',
    action: 'arm',
    enabled: true,
    ...fields,
  };
  return site.owner.call('saveAlarmSchedule', {
    siteId: site.id,
    schedule,
    pin,
  });
}

function runJobsAtFirstRun(delayMs = 0) {
  setClock(FIRST_RUN_TIME);
  return runJobsAfter(delayMs);
}

test("weekday 0 is Sunday in the site's time zone", async () => {
  await saveSchedule({ weekdays: [0] });
  expect(await readDocuments(database.allSchedules)).toMatchObject([
    { nextRunAt: new Date('2027-03-14T21:30:00-03:00') },
  ]);
});

test('a new time zone moves the next run', async () => {
  await saveSchedule();
  const sites = [{ panelId: 'panel-1', name: 'Casa', timeZone: 'UTC' }];
  await provisionAccount(server, {
    email: site.owner.email,
    plan: 'basic',
    unlimitedTracking: false,
    subscriptions: [],
    sites,
  });
  expect(await readDocuments(database.allSchedules)).toMatchObject([
    { nextRunAt: new Date('2027-03-10T21:30:00Z') },
  ]);
});

test('overlapping job runs give one command and one history entry', async () => {
  await saveSchedule();
  await Promise.all([runJobsAtFirstRun(), runJobsAtFirstRun()]);
  for (const { commandId } of server.alarmPanel.commands) {
    await site.sendEvent('armed', { commandId });
  }
  expect(await site.readEvents()).toMatchObject([
    { action: 'arm', source: 'schedule' },
  ]);
});

test.each([
  ['skips', '00:30', '2027-09-05T01:00:00Z'],
  ['repeats', '23:30', '2027-04-04T00:00:00Z'],
])(
  'a time that the clock change in Santiago %s (%s) runs once',
  async (_description, time, startTime) => {
    site = await createSite({
      ownerId: 'other',
      panelId: 'panel-2',
      timeZone: 'America/Santiago',
    });
    setClock(startTime);
    await saveSchedule({ time });
    for (let index = 0; index < 12; index++) {
      await runJobsAfter(30 * MINUTE_MS);
    }
    expect(server.alarmPanel.commands).toHaveLength(1);
  },
);

test.each([
  ['disarm', 10, 1],
  ['disarm', 11, 0],
  ['arm', 11, 1],
])(
  '%s, %i minutes late, sends %i commands',
  async (action, delayMinutes, expectedCount) => {
    await saveSchedule({ action });
    await runJobsAtFirstRun(delayMinutes * MINUTE_MS);
    expect(server.alarmPanel.commands).toHaveLength(expectedCount);
  },
);

test('an occurrence waits for a pending command', async () => {
  await saveSchedule();
  setClock(FIRST_RUN_TIME);
  const command = await site.sendCommand('disarm');
  await runJobsAfter(0);
  await site.sendEvent('disarmed', command);
  await runJobsAfter(MINUTE_MS);
  expect(server.alarmPanel.commands).toMatchObject([
    { action: 'disarm' },
    { action: 'arm' },
  ]);
});

test.each([
  ['disabled', () => saveSchedule({ enabled: false })],
  [
    'deleted',
    () =>
      site.owner.call('deleteAlarmSchedule', {
        siteId: site.id,
        scheduleId: 'night',
      }),
  ],
  ['suspended', () => setSubscriptionStatus(site.owner, 'home', 'suspended')],
])('a %s schedule does not run', async (_description, stopSchedule) => {
  await saveSchedule();
  await stopSchedule();
  await runJobsAtFirstRun();
  expect(server.alarmPanel.commands).toEqual([]);
});

test('a failed run notifies the owner', async () => {
  await saveSchedule();
  await runJobsAtFirstRun();
  await runJobsAfter(MINUTE_MS);
  expect(await readNotifications(site.owner)).toMatchObject([
    { type: 'alarm_command_failed' },
  ]);
});

test('opposite actions at the same day and time are refused', async () => {
  await saveSchedule();
  await expectRefusal(
    saveSchedule({ id: 'other', weekdays: [3], action: 'disarm' }),
    'schedule_conflict',
  );
});

test.each([
  [null, 'pin_required'],
  ['9999', 'pin_incorrect'],
])('enabling a disarm with PIN %s is refused with %s', async (pin, reason) => {
  await expectRefusal(saveSchedule({ action: 'disarm' }, pin), reason);
});
