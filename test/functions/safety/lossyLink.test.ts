import fc from 'fast-check';
import { addContact } from '../../../dev/seed/accounts';
import { createOutbox } from '../../../src/shared/services/outbox';
import { FakeStorage } from '../../fakes/FakeStorage';
import {
  createUser,
  getIsoTime,
  readNotifications,
} from '../../support/testServer';

const ALERT_COUNT = 200;

test('200 alerts each arrive once when half the requests and half the responses are lost, with a restart after every attempt', async () => {
  const [sender, contact] = [
    await createUser('sender'),
    await createUser('contact'),
  ];
  await addContact(sender, contact);
  const lossFlags = fc.sample(fc.boolean(), {
    seed: 20270108,
    numRuns: 10_000,
  });
  function transmitPacket() {
    if (lossFlags.pop()) {
      throw new Error('connection reset');
    }
  }
  async function callFunction(name, input) {
    transmitPacket();
    const result = await sender.call(name, input);
    transmitPacket();
    return result;
  }
  const environment = {
    storage: new FakeStorage(),
    i18n: { t: String },
    services: { backend: { callFunction } },
  };
  const alertIds = Array.from(
    { length: ALERT_COUNT },
    (_, index) => `alert-${index}`,
  );

  let outbox = await createOutbox(environment);
  alertIds.forEach(alertId =>
    outbox.enqueueCall({
      name: 'sendSos',
      input: { alertId, ts: getIsoTime() },
    }),
  );
  while (outbox.store.getState().calls.length > 0) {
    await outbox.flushCalls();
    outbox = await createOutbox(environment);
  }

  expect(
    (await readNotifications(contact)).map(({ refId }) => refId).sort(),
  ).toEqual(alertIds.sort());
});
