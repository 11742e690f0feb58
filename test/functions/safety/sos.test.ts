import { HOUR_MS, MINUTE_MS } from '../../../contracts/time';
import { addContact } from '../../../dev/seed/accounts';
import { ORIGIN } from '../../support/routes';
import {
  advanceClock,
  countConcurrentOutcomes,
  createUser,
  expectRefusal,
  getIsoTime,
  readNotifications,
  runJobsAfter,
  sentEmails,
} from '../../support/testServer';

const alertId = 'alert-1';

let sender;
let viewer;
let nonViewer;
let viewerContactId;

beforeEach(async () => {
  [sender, viewer, nonViewer] = [
    await createUser('sender'),
    await createUser('viewer'),
    await createUser('non-viewer'),
  ];
  viewerContactId = await addContact(sender, viewer, true);
  await addContact(sender, nonViewer, false);
});

function createPosition(offsetMs = 0) {
  return { ...ORIGIN, accuracyM: 12, ts: getIsoTime(offsetMs) };
}

function sendSos(fields = {}) {
  return sender.call('sendSos', {
    alertId,
    ts: getIsoTime(),
    position: createPosition(),
    ...fields,
  });
}

test('every authorized contact is alerted, and only viewers get the position', async () => {
  expect(await sendSos()).toEqual({ status: 'sent' });
  expect(await readNotifications(viewer)).toMatchObject([
    { type: 'sos', position: ORIGIN },
  ]);
  expect(await readNotifications(nonViewer)).toMatchObject([
    { type: 'sos', position: null },
  ]);
});

test('only the e-mail to a viewer has coordinates', async () => {
  await sendSos();
  await runJobsAfter(0);
  expect(
    sentEmails
      .filter(({ text, html }) => `${text}${html}`.includes('34.6'))
      .map(({ to }) => to),
  ).toEqual([viewer.email]);
});

test('with only a pending contact, the alert fails and notifies nobody', async () => {
  await viewer.call('inviteContact', {
    invitee: nonViewer.email,
    canSeeLocation: true,
  });
  expect(await viewer.call('sendSos', { alertId, ts: getIsoTime() })).toEqual({
    status: 'failed',
  });
  expect(await readNotifications(nonViewer)).toEqual([]);
});

test('a position 2 minutes older than the hold is dropped', async () => {
  await sendSos({ position: createPosition(-2 * MINUTE_MS) });
  expect(await readNotifications(viewer)).toMatchObject([{ position: null }]);
});

test('an alert that was queued for an hour keeps its time and position', async () => {
  await sendSos({
    ts: getIsoTime(-HOUR_MS),
    position: createPosition(-HOUR_MS),
  });
  expect(await readNotifications(viewer)).toMatchObject([
    { ts: new Date(getIsoTime(-HOUR_MS)), position: ORIGIN },
  ]);
});

test('an alert from a phone whose clock is ahead is dated now', async () => {
  await sendSos({ ts: getIsoTime(HOUR_MS) });
  expect(await readNotifications(viewer)).toMatchObject([
    { ts: new Date(getIsoTime()) },
  ]);
});

test('concurrent retries alert once', async () => {
  expect(await countConcurrentOutcomes(3, () => sendSos())).toEqual({ ok: 3 });
  expect(await readNotifications(viewer)).toHaveLength(1);
});

test('a later position is attached for viewers only', async () => {
  await sendSos({ position: null });
  await sender.call('updateSosPosition', {
    alertId,
    position: createPosition(MINUTE_MS),
  });
  expect([
    await readNotifications(viewer),
    await readNotifications(nonViewer),
  ]).toMatchObject([[{ position: ORIGIN }], [{ position: null }]]);
});

test('a later position is not attached to a cancelled alert', async () => {
  await sendSos({ position: null });
  await sender.call('cancelSos', { alertId });
  await sender.call('updateSosPosition', {
    alertId,
    position: createPosition(),
  });
  expect(await readNotifications(viewer, 'sos')).toMatchObject([
    { position: null },
  ]);
});

test('cancelling tells the contacts and erases the position', async () => {
  await sendSos();
  advanceClock(MINUTE_MS);
  await sender.call('cancelSos', { alertId });
  expect(await readNotifications(viewer)).toMatchObject([
    { type: 'sos', position: null },
    { type: 'sos_cancelled' },
  ]);
});

test('a cancel that arrives before its send wins', async () => {
  await sender.call('cancelSos', { alertId });
  expect(await sendSos()).toEqual({ status: 'cancelled' });
  expect(await readNotifications(viewer)).toEqual([]);
});

test.each([
  ['removeContact', {}],
  ['updateContact', { canSeeLocation: false }],
])('%s %j erases the position from an earlier alert', async (name, fields) => {
  await sendSos();
  await sender.call(name, { contactId: viewerContactId, ...fields });
  expect(await readNotifications(viewer)).toMatchObject([{ position: null }]);
});

describe('acknowledging', () => {
  let notificationId;

  beforeEach(async () => {
    await sendSos();
    notificationId = (await readNotifications(viewer))[0].id;
  });

  test('tells the sender who, once', async () => {
    await viewer.call('acknowledgeAlert', { notificationId });
    await viewer.call('acknowledgeAlert', { notificationId });
    expect(await readNotifications(sender, 'alert_acknowledged')).toMatchObject(
      [{ refId: alertId, params: { senderName: 'viewer' } }],
    );
  });

  test('is refused to a removed contact', async () => {
    await sender.call('removeContact', { contactId: viewerContactId });
    await expectRefusal(
      viewer.call('acknowledgeAlert', { notificationId }),
      'contact_not_authorized',
    );
  });
});
