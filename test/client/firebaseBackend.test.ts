import { once } from 'node:events';
import { createServer } from 'node:http';
import { deleteApp, getApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { SECOND_MS } from '../../contracts/time';
import { HOST, PORTS } from '../../dev/settings';
import { createFirebaseBackend } from '../../src/shared/services/firebaseBackend';

const handleRequest = jest.fn();
const server = createServer(handleRequest);
let backend;

function respondOnce(statusCode, body) {
  handleRequest.mockImplementationOnce((_request, response) =>
    response.writeHead(statusCode).end(JSON.stringify(body)),
  );
}

function sendRequest() {
  return backend.callFunction('requestCode', { email: 'ana@example.com' });
}

beforeAll(async () => {
  await once(server.listen(0, HOST), 'listening');
  backend = createFirebaseBackend({
    firebaseOptions: { projectId: 'demo-backend', apiKey: 'test' },
    authPersistence: inMemoryPersistence,
    emulator: {
      host: HOST,
      ports: { ...PORTS, functions: server.address().port },
    },
  });
});

afterEach(() => jest.useRealTimers());

afterAll(async () => {
  await deleteApp(getApp());
  server.closeAllConnections();
  server.close();
});

test("a refusal keeps the server's reason", async () => {
  respondOnce(429, {
    error: {
      status: 'RESOURCE_EXHAUSTED',
      details: { reason: 'rate_limited' },
    },
  });
  await expect(sendRequest()).rejects.toMatchObject({ reason: 'rate_limited' });
});

test('a malformed response is a network error', async () => {
  respondOnce(200, '<html>Captive portal</html>');
  await expect(sendRequest()).rejects.toMatchObject({ reason: 'network' });
});

test('an unauthenticated request is sent once more', async () => {
  respondOnce(401, { error: { status: 'UNAUTHENTICATED' } });
  respondOnce(200, { result: { status: 'sent' } });
  await expect(sendRequest()).resolves.toEqual({ status: 'sent' });
});

test('a request without a response fails after 15 seconds', async () => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'performance'],
  });
  const handleError = jest.fn();
  sendRequest().catch(handleError);
  await once(server, 'request');
  await jest.advanceTimersByTimeAsync(15 * SECOND_MS - 1);
  expect(handleError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(handleError).toHaveBeenCalledWith(
    expect.objectContaining({ reason: 'network' }),
  );
});
