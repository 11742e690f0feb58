import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createOperatorAdapters } from '../../../functions/src/adapters/operatorPlatform';

const command = { commandId: 'command-1', panelId: 'panel-1', action: 'arm' };
const activation = {
  activationCode: 'CODE1',
  userId: 'user-1',
  email: 'ana@example.com',
};

const CALLS = [
  [
    '/v1/vehicle-activations',
    () => adapters.vehicleService.resolveActivationCode(activation),
    activation,
  ],
  [
    '/v1/alarm-commands',
    () => adapters.alarmPanel.sendCommand(command),
    command,
  ],
  [
    '/v1/emergencies',
    () =>
      adapters.operationsCenter.reportEmergency('request-1', { kind: 'theft' }),
    { kind: 'theft' },
  ],
  [
    '/v1/data-deletions',
    () =>
      adapters.operationsCenter.requestDataDeletion('request-1', {
        userId: 'user-1',
      }),
    { userId: 'user-1' },
  ],
  [
    '/v1/push-tokens',
    () => adapters.pushGateway.register('token-1'),
    { token: 'token-1' },
  ],
  [
    '/v1/push-messages',
    () => adapters.pushGateway.send('user-1', { notificationId: 'sos_1' }),
    { userId: 'user-1', notificationId: 'sos_1' },
  ],
];

let httpServer;
let adapters;
let requests;
let sendResponse;

function createAdapters(timeoutMs) {
  return createOperatorAdapters({
    baseUrl: `http://127.0.0.1:${httpServer.address().port}/v1/`,
    token: 'api-token',
    timeoutMs,
  });
}

beforeEach(async () => {
  requests = [];
  sendResponse = response =>
    response.end('{"accepted": true, "deviceId": "42"}');
  httpServer = createServer(async (request, response) => {
    requests.push({
      url: request.url,
      headers: request.headers,
      body: await json(request),
    });
    sendResponse(response);
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  adapters = createAdapters();
});

afterEach(() => {
  httpServer.close();
  httpServer.closeAllConnections();
});

describe.each(CALLS)('%s', (url, sendRequest, body) => {
  test('gets the body, the bearer token and a stable idempotency key', async () => {
    await sendRequest();
    await sendRequest();
    const headers = {
      authorization: 'Bearer api-token',
      'idempotency-key': String(requests[0].headers['idempotency-key']),
    };
    expect(requests[1]).toMatchObject({ url, headers, body });
  });

  test.each([
    [
      'status 500',
      response =>
        response.writeHead(500).end('{"accepted": true, "deviceId": "42"}'),
    ],
    ['HTML', response => response.end('<html>')],
    ['unexpected JSON', response => response.end('{"ok": 1}')],
    ['a closed connection', response => response.destroy()],
  ])('rejects on %s', async (_description, sendFaultyResponse) => {
    sendResponse = sendFaultyResponse;
    await expect(sendRequest()).rejects.toThrow(/returned status|fetch failed/);
  });
});

test('a request without a response times out', async () => {
  sendResponse = () => {};
  await expect(
    createAdapters(200).alarmPanel.sendCommand(command),
  ).rejects.toMatchObject({ name: 'TimeoutError' });
});

test('an unknown activation code resolves to null', async () => {
  sendResponse = response => response.end('{"deviceId": null}');
  expect(
    await adapters.vehicleService.resolveActivationCode(activation),
  ).toBeNull();
});
