import { MINUTE_MS } from '../../../contracts/time';
import { loadWithNotifee } from '../../support/nativeNotifee';

const PRESS_EVENT_TYPE = 1;
const NOTIFICATION = {
  id: 'alert',
  title: 'SOS from <b>Ana</b>',
  body: 'Needs help',
  urgency: 'critical',
  channelName: 'Emergencies',
  payload: 'alert-payload',
};

function loadNotifications(platformName) {
  const { createLocalNotifications, ...native } = loadWithNotifee(
    platformName,
    () => jest.requireActual('../../../src/native/localNotifications'),
  );
  return {
    ...native,
    createNotifications: () =>
      createLocalNotifications({ reportError: jest.fn() }),
  };
}

async function displayNotification(platformName, fields) {
  const { nativeModule, createNotifications } = loadNotifications(platformName);
  await createNotifications().display({ ...NOTIFICATION, ...fields });
  return {
    displayed: nativeModule.displayNotification.mock.lastCall[0],
    channel: nativeModule.createChannel.mock.lastCall?.[0],
  };
}

test.each([
  ['critical', 4],
  ['high', 4],
  ['normal', 3],
])(
  'on Android, a %s notification uses a channel of importance %i',
  async (urgency, importance) => {
    const { displayed, channel } = await displayNotification('android', {
      urgency,
    });
    expect(channel).toMatchObject({
      id: displayed.android.channelId,
      importance,
    });
  },
);

test.each([
  ['critical', 'timeSensitive'],
  ['normal', 'active'],
])('on iOS, a %s notification is %s', async (urgency, interruptionLevel) => {
  const { displayed } = await displayNotification('ios', { urgency });
  expect(displayed.ios.interruptionLevel).toBe(interruptionLevel);
});

test.each([
  ['android', 'SOS from &lt;b&gt;Ana&lt;/b&gt;'],
  ['ios', 'SOS from <b>Ana</b>'],
])(
  'on %s, markup in a name is displayed as text',
  async (platformName, expectedTitle) => {
    const { displayed } = await displayNotification(platformName);
    expect(displayed.title).toBe(expectedTitle);
  },
);

test.each([
  { alarmSetting: 1, alarmType: 3, description: 'exact with' },
  { alarmSetting: 0, alarmType: 1, description: 'inexact without' },
])(
  'a reminder is $description the exact-alarm permission',
  async ({ alarmSetting, alarmType }) => {
    const { nativeModule, createNotifications } = loadNotifications('android');
    nativeModule.getNotificationSettings.mockResolvedValue({
      android: { alarm: alarmSetting },
    });
    await createNotifications().schedule(NOTIFICATION, Date.now() + MINUTE_MS);
    const [, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
    expect(trigger).toMatchObject({
      timestamp: Date.now() + MINUTE_MS,
      alarmManager: { type: alarmType },
    });
  },
);

test('the press that started the app reaches the first listener only', async () => {
  const { nativeModule, createNotifications } = loadNotifications('android');
  nativeModule.getInitialNotification.mockResolvedValue({
    notification: { data: { payload: 'cold' } },
  });
  const notifications = createNotifications();
  await jest.advanceTimersByTimeAsync(0);
  const listener = jest.fn();
  notifications.watchPresses(listener);
  notifications.watchPresses(listener);
  expect(listener.mock.calls).toEqual([['cold']]);
});

test('a press in the foreground reaches the listener', () => {
  const listener = jest.fn();
  const { nativeEmitter, createNotifications } = loadNotifications('ios');
  createNotifications().watchPresses(listener);
  nativeEmitter.emit('app.notifee.notification-event', {
    type: PRESS_EVENT_TYPE,
    detail: { notification: { data: { payload: 'warm' } } },
  });
  expect(listener.mock.calls).toEqual([['warm']]);
});
