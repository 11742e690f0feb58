import { clearEmulators } from '../../dev/clearEmulators';
import { FakePushGateway } from '../../dev/FakePushGateway';
import { createDevDependencies } from '../../dev/functions/dependencies';
import { createAccount, createCaller } from '../../dev/seed/accounts';
import { runAllJobs } from '../../functions/src/jobs';
import { FakeAlarmPanel, FakeOperationsCenter } from '../fakes/operatorFakes';

const projectId = `demo-worker-${process.env.JEST_WORKER_ID}`;

/** The server's dependencies. Importing this module gives each test an empty database and new fakes. */
export const server = createDevDependencies(projectId);
export const { database } = server;
export const sentEmails = [];

let nowMs;

beforeEach(async () => {
  nowMs = Date.parse('2027-03-10T15:00:00Z');
  sentEmails.length = 0;
  Object.assign(server, {
    clock: { now: () => new Date(nowMs) },
    mailer: {
      send: async message => {
        sentEmails.push(message);
      },
    },
    alarmPanel: new FakeAlarmPanel(),
    operationsCenter: new FakeOperationsCenter(),
    pushGateway: new FakePushGateway(),
    taskScheduler: { scheduleJob: jest.fn() },
  });
  await clearEmulators(projectId);
});

afterAll(() => database.firestore.terminate());

export function advanceClock(durationMs) {
  nowMs += durationMs;
}

export function setClock(isoTime) {
  nowMs = Date.parse(isoTime);
}

export function getIsoTime(offsetMs = 0) {
  return new Date(nowMs + offsetMs).toISOString();
}

export function runJobsAfter(durationMs) {
  advanceClock(durationMs);
  return runAllJobs(server, server.clock.now());
}

export function createUser(id, options = {}) {
  return createAccount(server, { id, ...options });
}

export function callAnonymously(name, input, ipAddress = 'client-1') {
  return createCaller(server, undefined, ipAddress)(name, input);
}

export function getLastEmailedCode() {
  return sentEmails.at(-1).text.match(/\d{6}/)[0];
}

export async function readDocument(reference) {
  return (await reference.get()).data();
}

export async function readDocuments(query) {
  return (await query.get()).docs.map(snapshot => ({
    id: snapshot.id,
    ...snapshot.data(),
  }));
}

export async function readNotifications(user, type) {
  const notifications = await readDocuments(
    database.notifications.where('userId', '==', user.id),
  );
  return notifications
    .filter(notification => !type || notification.type === type)
    .sort((first, second) => first.ts - second.ts);
}

export function expectRefusal(call, reason) {
  return expect(call).rejects.toMatchObject({ details: { reason } });
}

/** Runs `count` calls at once, and returns how many ended with each error reason or with "ok". */
export async function countConcurrentOutcomes(count, startCall) {
  const outcomeCounts = {};
  for (const result of await Promise.allSettled(
    Array.from({ length: count }, (_, index) => startCall(index)),
  )) {
    const outcome =
      result.status === 'fulfilled'
        ? 'ok'
        : (result.reason.details?.reason ?? result.reason.message);
    outcomeCounts[outcome] = (outcomeCounts[outcome] ?? 0) + 1;
  }
  return outcomeCounts;
}
