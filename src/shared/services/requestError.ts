import type { ErrorDetails, ErrorReason } from '../../../contracts/errors';

/** `network` covers no connection, a timeout and an unexpected server failure. */
type RequestErrorReason = ErrorReason | 'network';

const TRANSIENT_REASONS: RequestErrorReason[] = [
  'network',
  'unauthenticated',
  'service_unavailable',
  'rate_limited',
];

export class RequestError extends Error {
  readonly reason: RequestErrorReason;
  readonly details: Omit<ErrorDetails, 'reason'>;

  constructor(
    reason: RequestErrorReason,
    message: string,
    details: Omit<ErrorDetails, 'reason'> = {},
  ) {
    super(message);
    this.reason = reason;
    this.details = details;
  }
}

export function getErrorReason(error: unknown): RequestErrorReason {
  return error instanceof RequestError ? error.reason : 'network';
}

export function isTransientError(error: unknown): boolean {
  return TRANSIENT_REASONS.includes(getErrorReason(error));
}
