import { DAY_MS, MINUTE_MS } from '../../../contracts/time';
import { addContact } from '../../../dev/seed/accounts';
import { ORIGIN } from '../../support/routes';
import {
  advanceClock,
  countConcurrentOutcomes,
  createUser,
  database,
  expectRefusal,
  getIsoTime,
  readDocument,
  readNotifications,
  runJobsAfter,
  server,
} from '../../support/testServer';

const sessionId = 'session-1';

let owner;
let viewer;
let nonViewer;
let contactIds;

beforeEach(async () => {
  [owner, viewer, nonViewer] = [
    await createUser('owner'),
    await createUser('viewer'),
    await createUser('non-viewer'),
  ];
  contactIds = [
    await addContact(owner, viewer, true),
    await addContact(owner, nonViewer, false),
  ];
});

function readSession() {
  return readDocument(database.shareSessions.doc(sessionId));
}

function writeLivePoint() {
  return database
    .getLivePoint(sessionId)
    .set({ ...ORIGIN, accuracyM: 8, ts: server.clock.now() });
}

function startTracking(fields = {}) {
  return owner.call('startTracking', {
    sessionId,
    durationMinutes: 15,
    ...fields,
  });
}

function startEscort(fields = {}) {
  return owner.call('startEscort', {
    sessionId,
    durationMinutes: 20,
    shareLocation: true,
    contactIds,
    ...fields,
  });
}

describe('tracking', () => {
  test('reaches only contacts who may see the location', async () => {
    await startTracking();
    expect(await readSession()).toMatchObject({
      recipientIds: [viewer.id],
      viewerIds: [viewer.id],
    });
  });

  test('expires at its end, with its position and viewers', async () => {
    await startTracking();
    await writeLivePoint();
    await runJobsAfter(15 * MINUTE_MS);
    expect(await readSession()).toMatchObject({
      status: 'expired',
      viewerIds: [],
    });
    expect(
      await readDocument(database.getLivePoint(sessionId)),
    ).toBeUndefined();
  });

  test('schedules a task for its end', async () => {
    await startTracking();
    expect(server.taskScheduler.scheduleJob).toHaveBeenCalledWith(
      'expireShareSessions',
      new Date(getIsoTime(15 * MINUTE_MS)),
    );
  });

  test('loses its position when stopped', async () => {
    await startTracking();
    await writeLivePoint();
    await owner.call('endShareSession', { sessionId, endReason: 'cancelled' });
    expect(
      await readDocument(database.getLivePoint(sessionId)),
    ).toBeUndefined();
  });

  test('without a limit is refused on the basic plan', async () => {
    await expectRefusal(
      startTracking({ durationMinutes: null }),
      'unlimited_tracking_required',
    );
  });

  test('without a limit does not expire', async () => {
    await database.users.doc(owner.id).update({ unlimitedTracking: true });
    await startTracking({ durationMinutes: null });
    await runJobsAfter(40 * DAY_MS);
    expect(await readSession()).toMatchObject({ status: 'active' });
  });

  test('runs once at a time, even under concurrent calls', async () => {
    expect(
      await countConcurrentOutcomes(2, index =>
        startTracking({ sessionId: `session-${index}` }),
      ),
    ).toEqual({ ok: 1, session_already_active: 1 });
  });

  test('can start again at its end, before the job has run', async () => {
    await startTracking();
    advanceClock(15 * MINUTE_MS);
    await expect(
      startTracking({ sessionId: 'session-2' }),
    ).resolves.toBeUndefined();
  });

  test('is not restarted by a retry of its start', async () => {
    await startTracking();
    await owner.call('endShareSession', { sessionId, endReason: 'cancelled' });
    await startTracking();
    expect(await readSession()).toMatchObject({ status: 'ended' });
  });

  test.each([
    ['removeContact', 0, {}, []],
    ['updateContact', 0, { canSeeLocation: false }, []],
    ['updateContact', 1, { canSeeLocation: true }, ['viewer', 'non-viewer']],
  ])(
    'gets new viewers from %s on contact %i with %j',
    async (name, contactIndex, fields, viewerIds) => {
      await startTracking();
      await owner.call(name, {
        contactId: contactIds[contactIndex],
        ...fields,
      });
      expect(await readSession()).toMatchObject({ viewerIds });
    },
  );
});

describe('an escort', () => {
  test('notifies only the chosen contacts', async () => {
    await startEscort({ contactIds: [contactIds[1]] });
    expect([
      await readNotifications(viewer),
      await readNotifications(nonViewer),
    ]).toMatchObject([[], [{ type: 'escort_started' }]]);
  });

  test('with location off has recipients and no viewers', async () => {
    await startEscort({ shareLocation: false });
    expect(await readSession()).toMatchObject({
      recipientIds: expect.arrayContaining([viewer.id]),
      viewerIds: [],
    });
  });

  test('refuses a pending contact', async () => {
    const { inviteId } = await owner.call('inviteContact', {
      invitee: 'pending@example.com',
      canSeeLocation: true,
    });
    await expectRefusal(
      startEscort({ contactIds: [inviteId] }),
      'contact_not_authorized',
    );
  });

  test('can run beside tracking', async () => {
    await startTracking();
    await expect(
      startEscort({ sessionId: 'session-2' }),
    ).resolves.toBeUndefined();
  });

  test.each([
    ['arrived', 'escort_arrived'],
    ['cancelled', 'escort_cancelled'],
  ])(
    'ended twice as %s sends one %s and never expires',
    async (endReason, type) => {
      await startEscort();
      advanceClock(MINUTE_MS);
      await owner.call('endShareSession', { sessionId, endReason });
      await owner.call('endShareSession', { sessionId, endReason });
      await runJobsAfter(20 * MINUTE_MS);
      expect(await readNotifications(viewer)).toMatchObject([
        { type: 'escort_started' },
        { type },
      ]);
    },
  );

  test('does not expire at its old end once extended', async () => {
    await startEscort();
    await owner.call('extendEscort', {
      sessionId,
      endsAt: getIsoTime(35 * MINUTE_MS),
    });
    await runJobsAfter(34 * MINUTE_MS);
    expect(await readSession()).toMatchObject({ status: 'active' });
  });

  test('cannot be extended beyond 240 minutes from now', async () => {
    await startEscort();
    await expectRefusal(
      owner.call('extendEscort', {
        sessionId,
        endsAt: getIsoTime(241 * MINUTE_MS),
      }),
      'escort_too_long',
    );
  });
});

describe('an expired escort', () => {
  beforeEach(async () => {
    await startEscort();
    await writeLivePoint();
    await runJobsAfter(20 * MINUTE_MS);
  });

  test('alerts every recipient, and gives the last position only to viewers', async () => {
    expect(await readNotifications(viewer, 'escort_expired')).toMatchObject([
      { position: ORIGIN },
    ]);
    expect(await readNotifications(nonViewer, 'escort_expired')).toMatchObject([
      { position: null },
    ]);
  });

  test('when answered, tells the contacts and erases the position', async () => {
    advanceClock(MINUTE_MS);
    await owner.call('endShareSession', { sessionId, endReason: 'arrived' });
    expect(await readNotifications(viewer)).toMatchObject([
      { type: 'escort_started' },
      { type: 'escort_expired', position: null },
      { type: 'escort_arrived' },
    ]);
  });

  test('cannot be extended', async () => {
    await expectRefusal(
      owner.call('extendEscort', { sessionId, endsAt: getIsoTime(MINUTE_MS) }),
      'session_not_active',
    );
  });
});
