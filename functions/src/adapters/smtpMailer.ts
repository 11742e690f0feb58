import { createTransport } from 'nodemailer';
import { SECOND_MS } from '../../../contracts/time';
import type { Mailer } from '../dependencies';

interface SmtpOptions {
  url: string;
  from: string;
  /** Refuses to send over an `smtp://` connection that does not upgrade with STARTTLS. */
  requireTls: boolean;
  timeoutMs?: number;
}

export function createSmtpMailer({
  url,
  from,
  requireTls,
  timeoutMs = 8 * SECOND_MS,
}: SmtpOptions): Mailer {
  const transport = createTransport({
    url,
    requireTLS: requireTls,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async send(message) {
      await transport.sendMail({
        ...message,
        from: { name: 'Tero', address: from },
      });
    },
  };
}
