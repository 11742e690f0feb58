import * as logger from 'firebase-functions/logger';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../contracts/time';
import { addContact } from '../../dev/seed/accounts';
import { ORIGIN } from '../support/routes';
import {
  createUser,
  database,
  getIsoTime,
  readDocuments,
  readNotifications,
  runJobsAfter,
  sentEmails,
  server,
} from '../support/testServer';

let sender;
let recipient;
let contactId;

beforeEach(async () => {
  sender = await createUser('sender', { displayName: 'Lucía' });
  recipient = await createUser('recipient', { language: 'en' });
  contactId = await addContact(sender, recipient);
  await recipient.call('registerPushToken', { token: 'token-1' });
  sentEmails.length = 0;
});

function sendSos() {
  return sender.call('sendSos', {
    alertId: 'alert-1',
    ts: getIsoTime(),
    position: { ...ORIGIN, accuracyM: 5, ts: getIsoTime() },
  });
}

function startEscort() {
  return sender.call('startEscort', {
    sessionId: 'session-1',
    durationMinutes: 240,
    shareLocation: true,
    contactIds: [contactId],
  });
}

async function countDeliveriesAfter(durationMs) {
  await runJobsAfter(durationMs);
  return {
    push: server.pushGateway.sentMessages.length,
    email: sentEmails.length,
  };
}

test("a critical alert goes by push and e-mail, in the recipient's language", async () => {
  await sendSos();
  await runJobsAfter(0);
  expect(server.pushGateway.sentMessages).toMatchObject([
    { userId: recipient.id, tokens: ['token-1'], title: 'Lucía needs help' },
  ]);
  expect(sentEmails).toMatchObject([
    { to: recipient.email, subject: 'Lucía needs help' },
  ]);
});

test('another alert goes by push only', async () => {
  await startEscort();
  expect(await countDeliveriesAfter(0)).toEqual({ push: 1, email: 0 });
});

test('overlapping and later runs deliver once', async () => {
  await sendSos();
  await Promise.all([runJobsAfter(0), runJobsAfter(0)]);
  expect(await countDeliveriesAfter(HOUR_MS)).toEqual({ push: 1, email: 1 });
});

describe('with contact activity muted', () => {
  beforeEach(() =>
    database.users
      .doc(recipient.id)
      .update({ notificationPreferences: { contacts: false } }),
  );

  test('the record is written and not delivered', async () => {
    await startEscort();
    expect(await countDeliveriesAfter(0)).toEqual({ push: 0, email: 0 });
    expect(await readNotifications(recipient)).toHaveLength(1);
  });

  test('an SOS is still delivered', async () => {
    await sendSos();
    expect(await countDeliveriesAfter(0)).toEqual({ push: 1, email: 1 });
  });
});

test('a failing push is retried 3 times, and the record stays', async () => {
  const sendSpy = jest
    .spyOn(server.pushGateway, 'send')
    .mockRejectedValue(new Error('status 500'));
  await sendSos();
  await runJobsAfter(0);
  await runJobsAfter(HOUR_MS);
  expect(sendSpy).toHaveBeenCalledTimes(1 + 3);
  expect(await readNotifications(recipient)).toMatchObject([
    { type: 'sos', read: false },
  ]);
});

test('an e-mail is sent after an SMTP outage, without repeating the push', async () => {
  const sendSpy = jest
    .spyOn(server.mailer, 'send')
    .mockRejectedValue(new Error('connection refused'));
  await sendSos();
  await runJobsAfter(0);
  sendSpy.mockRestore();
  expect(await countDeliveriesAfter(2 * MINUTE_MS)).toEqual({
    push: 1,
    email: 1,
  });
});

test('a push that hangs does not delay the e-mail', async () => {
  const emailSent = new Promise(resolve =>
    jest.spyOn(server.mailer, 'send').mockImplementation(async () => resolve()),
  );
  jest.spyOn(server.pushGateway, 'send').mockReturnValue(emailSent);
  await sendSos();
  await runJobsAfter(0);
  expect(await readNotifications(recipient)).toMatchObject([
    { pendingChannels: [], nextAttemptAt: null },
  ]);
});

test('a failure is logged without the payload that the error carries', async () => {
  const rejectWithPayload = (...payload) =>
    Promise.reject(Object.assign(new Error('status 500'), { payload }));
  jest.spyOn(server.mailer, 'send').mockImplementation(rejectWithPayload);
  jest.spyOn(server.pushGateway, 'send').mockImplementation(rejectWithPayload);
  await sendSos();
  await runJobsAfter(0);
  expect(logger.error).toHaveBeenCalledTimes(2);
  expect(JSON.stringify(logger.error.mock.calls)).not.toMatch(/34\.6|token-1/);
});

test('an unregistered token gets no push', async () => {
  await recipient.call('unregisterPushToken', { token: 'token-1' });
  await sendSos();
  expect(await countDeliveriesAfter(0)).toMatchObject({ push: 0 });
});

test('a token moves to the next user who signs in on the phone', async () => {
  await sender.call('registerPushToken', { token: 'token-1' });
  expect(await readDocuments(database.pushTokens)).toMatchObject([
    { userId: sender.id },
  ]);
});

test("a user cannot unregister another user's token", async () => {
  await sender.call('unregisterPushToken', { token: 'token-1' });
  expect(await readDocuments(database.pushTokens)).toHaveLength(1);
});

test('a record is purged after 30 days', async () => {
  await sendSos();
  await runJobsAfter(29 * DAY_MS);
  expect(await readNotifications(recipient)).toHaveLength(1);
  await runJobsAfter(2 * DAY_MS);
  expect(await readNotifications(recipient)).toEqual([]);
});
