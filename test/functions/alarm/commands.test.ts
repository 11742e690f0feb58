import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../contracts/time';
import { createSite } from '../../support/alarmSites';
import {
  advanceClock,
  countConcurrentOutcomes,
  createUser,
  expectRefusal,
  getIsoTime,
  readNotifications,
  runJobsAfter,
  server,
} from '../../support/testServer';
import { setSubscriptionStatus } from '../../support/vehicles';

let site;

beforeEach(async () => {
  site = await createSite();
});

async function expectSite(fields) {
  expect(await site.readDocument()).toMatchObject(fields);
}

describe('a command', () => {
  test('is pending until the panel confirms it', async () => {
    const command = await site.sendCommand('arm');
    await expectSite({ state: 'pending' });
    await site.sendEvent('armed', command);
    await expectSite({ state: 'armed', pendingCommand: null });
  });

  test('reverts after 60 seconds without confirmation', async () => {
    await site.sendCommand('arm');
    await runJobsAfter(59 * SECOND_MS);
    await expectSite({ state: 'pending' });
    await runJobsAfter(SECOND_MS);
    await expectSite({ state: 'disarmed', lastFailure: { cause: 'timeout' } });
  });

  test('schedules a task for its timeout', async () => {
    await site.sendCommand('arm');
    expect(server.taskScheduler.scheduleJob).toHaveBeenCalledWith(
      'expireAlarmCommands',
      new Date(getIsoTime(MINUTE_MS)),
    );
  });

  test('that times out notifies its actor once, even with overlapping jobs', async () => {
    await site.sendCommand('arm');
    await Promise.all([runJobsAfter(MINUTE_MS), runJobsAfter(0)]);
    expect(await readNotifications(site.owner)).toMatchObject([
      { type: 'alarm_command_failed' },
    ]);
  });

  test('that is confirmed after its timeout still sets the state and names its actor', async () => {
    const command = await site.sendCommand('arm');
    await runJobsAfter(2 * MINUTE_MS);
    await site.sendEvent('armed', command);
    await expectSite({ state: 'armed', lastFailure: null });
    expect(await site.readEvents()).toMatchObject([
      { action: 'arm', source: 'app', actorId: site.owner.id },
    ]);
  });

  test('that the panel refuses reverts at once', async () => {
    site = await createSite({ ownerId: 'other', panelId: 'rejecting-1' });
    await expectRefusal(site.sendCommand('arm'), 'command_refused');
    await expectSite({ state: 'disarmed', lastFailure: { cause: 'refused' } });
  });

  test('to an unreachable panel reverts at once', async () => {
    jest
      .spyOn(server.alarmPanel, 'sendCommand')
      .mockRejectedValue(new Error('timeout'));
    await expectRefusal(site.sendCommand('arm'), 'service_unavailable');
    await expectSite({ state: 'disarmed' });
  });

  test('sent twice at once reaches the panel once', async () => {
    expect(
      await countConcurrentOutcomes(2, () => site.sendCommand('arm')),
    ).toEqual({ ok: 1, command_pending: 1 });
    expect(server.alarmPanel.commands).toHaveLength(1);
  });

  test('confirmed twice has one history entry', async () => {
    const command = await site.sendCommand('arm');
    await site.sendEvent('armed', command);
    await site.sendEvent('armed', command);
    expect(await site.readEvents()).toHaveLength(1);
  });

  test('succeeds while the push gateway throws', async () => {
    await site.owner.call('registerPushToken', { token: 'token-1' });
    jest
      .spyOn(server.pushGateway, 'send')
      .mockRejectedValue(new Error('status 500'));
    await site.sendEvent('fault');
    await site.sendEvent('armed', await site.sendCommand('arm'));
    await runJobsAfter(MINUTE_MS);
    await expectSite({ state: 'armed' });
  });

  test('is refused during a suspension', async () => {
    await setSubscriptionStatus(site.owner, 'home', 'suspended');
    await expectRefusal(site.sendCommand('arm'), 'subscription_required');
  });
});

describe('a panel event', () => {
  test('without a command comes from the keypad', async () => {
    await site.sendEvent('armed');
    expect(await site.readEvents()).toMatchObject([
      { source: 'keypad', actorId: null },
    ]);
  });

  test('during a command is the state that the timeout keeps', async () => {
    await site.sendCommand('arm');
    await site.sendEvent('fault');
    await runJobsAfter(MINUTE_MS);
    await expectSite({ state: 'fault', pendingCommand: null });
  });

  test('older than the last one does not set the state', async () => {
    await site.sendEvent('armed');
    await site.sendEvent('disarmed', { ts: getIsoTime(-MINUTE_MS) });
    await expectSite({ state: 'armed' });
  });

  test('that is repeated changes neither state nor history', async () => {
    await site.sendEvent('armed', { eventId: 'event/1' });
    await site.sendEvent('disarmed');
    await site.sendEvent('armed', { eventId: 'event/1' });
    await expectSite({ state: 'disarmed' });
    expect(await site.readEvents()).toHaveLength(2);
  });

  test('dated in the future does not block later events', async () => {
    await site.sendEvent('armed', { ts: getIsoTime(DAY_MS) });
    advanceClock(MINUTE_MS);
    await site.sendEvent('disarmed');
    await expectSite({ state: 'disarmed' });
  });

  test.each([
    ['alarm', 'alarm'],
    ['fault', 'alarm_fault'],
  ])(
    'of type %s notifies every member with %s',
    async (eventType, notificationType) => {
      const guest = await createUser('guest');
      await site.addGuest(guest);
      await site.sendEvent(eventType);
      expect([
        (await readNotifications(site.owner, notificationType)).length,
        (await readNotifications(guest, notificationType)).length,
      ]).toEqual([1, 1]);
    },
  );

  test('is purged after 90 days', async () => {
    await site.sendEvent('armed');
    advanceClock(2 * DAY_MS);
    await site.sendEvent('disarmed');
    await runJobsAfter(89 * DAY_MS);
    expect(await site.readEvents()).toMatchObject([{ action: 'disarm' }]);
  });
});

describe('an alarm', () => {
  test('shows as triggered until the next disarm', async () => {
    await site.sendEvent('alarm');
    await site.sendEvent('armed');
    await expectSite({ triggeredAt: server.clock.now() });
    await site.sendEvent('disarmed');
    await expectSite({ triggeredAt: null });
  });

  test('that arrives after its disarm notifies without triggering the site', async () => {
    await site.sendEvent('disarmed');
    await site.sendEvent('alarm', { ts: getIsoTime(-HOUR_MS) });
    await expectSite({ triggeredAt: null });
    expect(await readNotifications(site.owner, 'alarm')).toHaveLength(1);
  });

  test('reaches an operations center that was down at first', async () => {
    jest
      .spyOn(server.operationsCenter, 'reportEmergency')
      .mockRejectedValueOnce(new Error('status 503'));
    await site.sendEvent('alarm');
    await runJobsAfter(MINUTE_MS);
    expect(server.operationsCenter.emergencies).toMatchObject([
      { kind: 'alarm', site: { panelId: 'panel-1' } },
    ]);
  });
});
