import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { EmailMessage } from '../functions/src/dependencies';
import { HOST } from './settings';

/** Starts a loopback SMTP server that passes each message to `onMessage`. Port 0 picks a free one. */
export async function startSmtpServer(
  port: number,
  onMessage: (message: EmailMessage) => void,
) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        onMessage({
          to: envelope.rcptTo.map(({ address }) => address).join(),
          subject,
          text,
          html: html || '',
        });
        callback();
      }, callback);
    },
  });
  const server = smtpServer.listen(port, HOST);
  await once(server, 'listening');
  return server;
}
