import { once } from 'node:events';
import { createServer } from 'node:net';
import { startSmtpServer } from '../../../dev/smtpServer';
import { createSmtpMailer } from '../../../functions/src/adapters/smtpMailer';

const message = {
  to: 'ana@example.com',
  subject: 'Lucía necesita ayuda',
  text: 'Te envió un SOS',
  html: '<p>SOS</p>',
};

let tcpServer;

function sendMessage(fields = {}, options = {}) {
  const url = `smtp://127.0.0.1:${tcpServer.address().port}`;
  return createSmtpMailer({
    url,
    from: 'tero@example.com',
    requireTls: false,
    ...options,
  }).send({ ...message, ...fields });
}

afterEach(() => {
  tcpServer.close();
});

describe('with a working server', () => {
  const onMessage = jest.fn();

  beforeEach(async () => {
    tcpServer = await startSmtpServer(0, onMessage);
  });

  test('the message arrives with its accents', async () => {
    await sendMessage();
    expect(onMessage.mock.calls).toEqual([[message]]);
  });

  test('a line break in the subject adds no header', async () => {
    await sendMessage({ subject: 'Ana\r\nBcc: other@example.com' });
    expect(onMessage.mock.calls).toMatchObject([
      [{ to: message.to, subject: 'Ana Bcc: other@example.com' }],
    ]);
  });

  test('requireTls refuses a connection without STARTTLS', async () => {
    await expect(sendMessage({}, { requireTls: true })).rejects.toThrow(
      'STARTTLS',
    );
  });
});

test.each([
  ['never answers', () => {}, /Greeting never received|Timeout/],
  ['answers garbage', socket => socket.end('garbage\r\n'), /Invalid greeting/],
  ['closes the connection', socket => socket.end(), /close/],
])(
  'sending rejects when the server %s',
  async (_description, handleConnection, expectedMessage) => {
    tcpServer = createServer(handleConnection);
    await once(tcpServer.listen(0, '127.0.0.1'), 'listening');
    await expect(sendMessage({}, { timeoutMs: 1000 })).rejects.toThrow(
      expectedMessage,
    );
  },
);
