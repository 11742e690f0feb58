import { CODE_RESEND_INTERVAL_MS } from '../../../contracts/accounts';
import { DAY_MS, HOUR_MS } from '../../../contracts/time';
import { awaitService } from '../shared/errors';
import type { AnonymousCaller, Handler } from '../shared/handlers';
import {
  consumeRateLimits,
  refundRateLimit,
  type RateLimit,
} from '../shared/rateLimits';
import { renderCodeEmail } from './codeEmail';
import { findOrCreateAccount } from './createAccount';
import {
  consumeEmailCode,
  createEmailCode,
  getEmailCodeReference,
} from './emailCodes';

export const requestCode: Handler<'requestCode', AnonymousCaller> = async (
  dependencies,
  { ipAddress },
  { email, language },
) => {
  const hasUnusedCode = (await getEmailCodeReference(dependencies, email).get())
    .exists;
  const resendLimit: RateLimit = {
    name: 'code per email in 30 s',
    subject: email,
    maxRequestCount: 1,
    windowMs: CODE_RESEND_INTERVAL_MS,
    reason: hasUnusedCode ? 'code_recently_sent' : 'rate_limited',
  };
  await consumeRateLimits(dependencies, [
    resendLimit,
    {
      name: 'codes per email per day',
      subject: email,
      maxRequestCount: 50,
      windowMs: DAY_MS,
    },
    {
      name: 'codes per email and IP address per day',
      subject: `${email} ${ipAddress}`,
      maxRequestCount: 10,
      windowMs: DAY_MS,
    },
    {
      name: 'codes per IP address per hour',
      subject: ipAddress,
      maxRequestCount: 100,
      windowMs: HOUR_MS,
    },
  ]);
  const code = await createEmailCode(dependencies, email);
  try {
    await awaitService(
      'Mailer',
      dependencies.mailer.send(renderCodeEmail(email, language ?? 'es', code)),
    );
  } catch (error) {
    // No code was sent, so the user may retry at once.
    await refundRateLimit(dependencies, resendLimit);
    throw error;
  }
};

export const verifyCode: Handler<'verifyCode', AnonymousCaller> = async (
  dependencies,
  _caller,
  { email, code },
) => {
  await consumeEmailCode(dependencies, email, code);
  const userId = await findOrCreateAccount(dependencies, email);
  return { token: await dependencies.auth.createCustomToken(userId) };
};
