import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import {
  ERROR_CODES,
  type ErrorDetails,
  type ErrorReason,
} from '../../../contracts/errors';
import { SECOND_MS } from '../../../contracts/time';

export function createError(
  reason: ErrorReason,
  message: string,
  details: Omit<ErrorDetails, 'reason'> = {},
): HttpsError {
  return new HttpsError(ERROR_CODES[reason], message, { reason, ...details });
}

export function hasErrorCode(error: unknown, ...codes: unknown[]): boolean {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    codes.includes(error.code)
  );
}

export function getRetryAfterSeconds(retryAt: Date, now: Date): number {
  return Math.ceil((retryAt.getTime() - now.getTime()) / SECOND_MS);
}

/** Logs only the error's message: its other properties can hold request payloads. */
export function logFailure(operation: string, error: unknown): void {
  logger.error(`${operation} failed: ${String(error)}`);
}

/** Awaits a call to an outside service and maps its failure to `service_unavailable`. */
export async function awaitService<Result>(
  serviceName: string,
  call: Promise<Result>,
): Promise<Result> {
  try {
    return await call;
  } catch (error) {
    logFailure(serviceName, error);
    throw createError('service_unavailable', `${serviceName} is unavailable`);
  }
}
