import { executeWebhook, WEBHOOKS } from '../../functions/src/webhooks';
import { server } from '../support/testServer';

const request = {
  method: 'POST',
  authorization: 'Bearer dev-operator-token',
  bodyByteCount: 12,
  body: { fixes: [] },
};

test.each([
  [200, 'a valid request', {}],
  [401, 'no token', { authorization: undefined }],
  [401, 'a wrong token', { authorization: 'Bearer other' }],
  [405, 'GET', { method: 'GET' }],
  [400, 'a body without fixes', { body: {} }],
  [400, 'a body that is not an object', { body: 'text' }],
  [413, 'a body over 1 MB', { bodyByteCount: 1_000_001 }],
  [413, 'over 1,000 fixes', { body: { fixes: new Array(1001).fill({}) } }],
])('the status is %i for %s', async (status, _description, fields) => {
  expect(
    await executeWebhook(server, WEBHOOKS.ingestFixes, {
      ...request,
      ...fields,
    }),
  ).toMatchObject({ status });
});

test('an unexpected failure asks for a resend and reveals no detail', async () => {
  const response = await executeWebhook(
    server,
    () => Promise.reject(new Error('internal detail')),
    request,
  );
  expect(response).toMatchObject({
    status: 503,
    body: { error: { message: expect.not.stringContaining('detail') } },
  });
});
