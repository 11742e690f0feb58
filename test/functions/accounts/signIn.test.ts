import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../contracts/time';
import {
  advanceClock,
  callAnonymously,
  countConcurrentOutcomes,
  createUser,
  database,
  expectRefusal,
  getLastEmailedCode,
  readDocuments,
  sentEmails,
  server,
} from '../../support/testServer';

const email = 'ana@example.com';

async function requestCode(ipAddress) {
  await callAnonymously('requestCode', { email }, ipAddress);
  return getLastEmailedCode();
}

function verifyCode(code) {
  return callAnonymously('verifyCode', { email, code });
}

function getOtherCode(code) {
  return code === '000000' ? '000001' : '000000';
}

function getTokenUserId({ token }) {
  return JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString())
    .uid;
}

test('a new address gets an account with no services', async () => {
  const userId = getTokenUserId(await verifyCode(await requestCode()));
  expect(await readDocuments(database.users)).toMatchObject([
    { id: userId, email, plan: 'basic', unlimitedTracking: false },
  ]);
  expect(await readDocuments(database.subscriptions)).toEqual([]);
});

test('an address typed with capitals and spaces signs in to the provisioned account', async () => {
  await createUser('ana');
  await callAnonymously('requestCode', { email: ' Ana@Example.COM ' });
  expect(getTokenUserId(await verifyCode(getLastEmailedCode()))).toBe('ana');
});

test('a pasted code with a space is accepted', async () => {
  const code = await requestCode();
  await expect(
    verifyCode(`${code.slice(0, 3)} ${code.slice(3)}`),
  ).resolves.toHaveProperty('token');
});

test('the e-mail is in the requested language', async () => {
  await callAnonymously('requestCode', { email, language: 'en-US' });
  expect(sentEmails).toMatchObject([{ to: email, subject: 'Your Tero code' }]);
});

test('only a hash of the code is stored', async () => {
  const code = await requestCode();
  expect(JSON.stringify(await readDocuments(database.emailCodes))).not.toMatch(
    new RegExp(`"${code}"|${email}`),
  );
});

test('a code works once', async () => {
  const code = await requestCode();
  await verifyCode(code);
  await expectRefusal(verifyCode(code), 'code_expired');
});

test('a code expires after 10 minutes', async () => {
  const code = await requestCode();
  advanceClock(10 * MINUTE_MS);
  await expectRefusal(verifyCode(code), 'code_expired');
});

test('a new request replaces the previous code', async () => {
  await requestCode();
  advanceClock(30 * SECOND_MS);
  const secondCode = await requestCode();
  expect(await readDocuments(database.emailCodes)).toHaveLength(1);
  await expect(verifyCode(secondCode)).resolves.toHaveProperty('token');
});

test('five wrong attempts lock the code, even when they are concurrent', async () => {
  const code = await requestCode();
  expect(
    await countConcurrentOutcomes(6, () => verifyCode(getOtherCode(code))),
  ).toEqual({ code_incorrect: 4, code_locked: 2 });
  await expectRefusal(verifyCode(code), 'code_locked');
});

test('a second request within 30 seconds is refused', async () => {
  await requestCode();
  advanceClock(29 * SECOND_MS);
  await expectRefusal(requestCode(), 'code_recently_sent');
});

test('a request can be retried at once after an SMTP failure', async () => {
  jest
    .spyOn(server.mailer, 'send')
    .mockRejectedValueOnce(new Error('connection refused'));
  await expectRefusal(requestCode(), 'service_unavailable');
  await expect(verifyCode(await requestCode())).resolves.toHaveProperty(
    'token',
  );
});

test('one IP address cannot use up the daily codes of an e-mail address', async () => {
  for (let index = 0; index < 10; index++) {
    await requestCode('client-1');
    advanceClock(MINUTE_MS);
  }
  await expectRefusal(requestCode('client-1'), 'rate_limited');
  await expect(requestCode('client-2')).resolves.toHaveLength(6);
});

test('an e-mail address gets 50 codes a day', async () => {
  for (let index = 0; index < 50; index++) {
    await requestCode(`client-${index}`);
    advanceClock(MINUTE_MS);
  }
  await expectRefusal(requestCode('client-50'), 'rate_limited');
  advanceClock(DAY_MS);
  await expect(requestCode('client-50')).resolves.toHaveLength(6);
});

test('an IP address gets 100 codes an hour', async () => {
  for (let index = 0; index < 100; index++) {
    await callAnonymously('requestCode', { email: `user${index}@example.com` });
  }
  await expectRefusal(requestCode(), 'rate_limited');
});

test('an unverified Auth user with the same address does not get the account', async () => {
  await server.auth.createUser({
    uid: 'unverified',
    email,
    password: 'password-1',
  });
  expect(getTokenUserId(await verifyCode(await requestCode()))).not.toBe(
    'unverified',
  );
});
