import { randomUUID } from 'node:crypto';
import { subHours } from 'date-fns/subHours';
import type { AlarmScheduleSettings } from '../../contracts/alarm';
import { ingestPanelEvent } from '../../functions/src/alarm/ingestPanelEvent';
import type { Dependencies } from '../../functions/src/dependencies';
import type { SeededAccount } from './accounts';
import { DEMO_PANEL_ID, DEMO_PIN } from './demoValues';

const SCHEDULES: AlarmScheduleSettings[] = [
  {
    id: 'night',
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    time: '21:30',
    action: 'arm',
    enabled: true,
  },
  {
    id: 'weekday',
    weekdays: [1, 2, 3, 4, 5],
    time: '07:00',
    action: 'disarm',
    enabled: true,
  },
  {
    id: 'weekend',
    weekdays: [0, 6],
    time: '10:00',
    action: 'disarm',
    enabled: false,
  },
];

export async function seedAlarm(
  dependencies: Dependencies,
  owner: SeededAccount,
  guest: SeededAccount,
): Promise<void> {
  const [siteId = ''] = owner.siteIds;
  const credentials = { siteId, pin: DEMO_PIN };
  await owner.call('setAlarmPin', credentials);
  const { inviteId } = await owner.call('inviteGuest', {
    ...credentials,
    invitee: guest.email,
  });
  await guest.call('acceptInvite', { inviteId });
  await guest.call('setAlarmPin', credentials);
  await owner.call('inviteGuest', {
    ...credentials,
    invitee: 'paula@example.com',
  });
  for (const schedule of SCHEDULES) {
    await owner.call('saveAlarmSchedule', { ...credentials, schedule });
  }

  async function addEvent(
    hoursAgo: number,
    type: 'armed' | 'disarmed' | 'alarm',
    actor?: SeededAccount,
  ): Promise<void> {
    const command = await actor?.call('sendAlarmCommand', {
      ...credentials,
      action: type === 'armed' ? 'arm' : 'disarm',
    });
    const ts = subHours(new Date(), hoursAgo).toISOString();
    await ingestPanelEvent(dependencies, {
      eventId: randomUUID(),
      panelId: DEMO_PANEL_ID,
      ts,
      type,
      ...command,
    });
  }
  await addEvent(56.2, 'armed', owner);
  await addEvent(49.6, 'disarmed');
  await addEvent(33.1, 'armed');
  await addEvent(29.45, 'alarm');
  await addEvent(29.4, 'disarmed', owner);
  await addEvent(9.3, 'armed');
  await addEvent(3.8, 'disarmed', guest);
  await addEvent(0.2, 'armed', owner);
}
