import { MINUTE_MS } from '../../../contracts/time';
import { createSite, PIN } from '../../support/alarmSites';
import {
  advanceClock,
  callAnonymously,
  countConcurrentOutcomes,
  database,
  expectRefusal,
  getLastEmailedCode,
  readDocuments,
  server,
} from '../../support/testServer';

let site;

beforeEach(async () => {
  site = await createSite();
});

function replacePin(credentials) {
  return site.owner.call('setAlarmPin', {
    siteId: site.id,
    pin: '135790',
    ...credentials,
  });
}

async function enterWrongPin(attemptCount) {
  for (let index = 0; index < attemptCount; index++) {
    await expect(site.sendCommand('arm', '9999')).rejects.toThrow('pin');
  }
}

test('a leading zero is part of the PIN', async () => {
  await expectRefusal(site.sendCommand('arm', '427'), 'invalid_input');
  await expect(site.sendCommand('arm', '0427')).resolves.toHaveProperty(
    'commandId',
  );
});

test('only a salted hash is stored', async () => {
  await createSite({ ownerId: 'other', panelId: 'panel-2' });
  const pins = await readDocuments(database.alarmPins);
  expect(new Set(pins.map(({ pinHash }) => pinHash)).size).toBe(2);
  expect(pins.flatMap(Object.values)).not.toContain(PIN);
});

test('a wrong PIN reports the attempts left and sends no command', async () => {
  await expect(site.sendCommand('arm', '9999')).rejects.toMatchObject({
    details: { reason: 'pin_incorrect', remainingAttemptCount: 4 },
  });
  expect(server.alarmPanel.commands).toEqual([]);
});

test('five wrong attempts lock the PIN for 15 minutes', async () => {
  await enterWrongPin(5);
  advanceClock(14 * MINUTE_MS);
  await expectRefusal(site.sendCommand('arm'), 'pin_locked');
  advanceClock(MINUTE_MS);
  await expect(site.sendCommand('arm')).resolves.toHaveProperty('commandId');
});

test('the attempt limit holds under concurrent calls', async () => {
  expect(
    await countConcurrentOutcomes(7, index =>
      site.sendCommand('arm', `999${index}`),
    ),
  ).toEqual({ pin_incorrect: 4, pin_locked: 3 });
});

test.each([
  [{}, 'pin_already_set'],
  [{ currentPin: '9999' }, 'pin_incorrect'],
  [{ code: '000000' }, 'code_expired'],
])('replacing it with %j is refused with %s', async (credentials, reason) => {
  await expectRefusal(replacePin(credentials), reason);
});

test('replacing it with the current PIN invalidates that PIN', async () => {
  await replacePin({ currentPin: PIN });
  await expectRefusal(site.sendCommand('arm', PIN), 'pin_incorrect');
});

test('an e-mailed code resets a locked PIN', async () => {
  await enterWrongPin(5);
  await callAnonymously('requestCode', { email: site.owner.email });
  await replacePin({ code: getLastEmailedCode() });
  await expect(site.sendCommand('arm', '135790')).resolves.toHaveProperty(
    'commandId',
  );
});
