import { z } from 'zod';

/** Maps each stable `details.reason` to the status code of its HttpsError. */
export const ERROR_CODES = {
  invalid_input: 'invalid-argument',
  payload_too_large: 'invalid-argument',
  unauthenticated: 'unauthenticated',
  account_not_found: 'permission-denied',
  not_found: 'not-found',
  permission_denied: 'permission-denied',
  rate_limited: 'resource-exhausted',
  service_unavailable: 'unavailable',
  subscription_required: 'permission-denied',

  code_recently_sent: 'resource-exhausted',
  code_incorrect: 'invalid-argument',
  code_expired: 'failed-precondition',
  code_locked: 'resource-exhausted',

  activation_code_unknown: 'not-found',
  device_already_linked: 'already-exists',
  zone_limit_reached: 'resource-exhausted',
  position_unknown: 'failed-precondition',
  vehicle_moving: 'failed-precondition',
  maintenance_limit_reached: 'resource-exhausted',

  invitee_invalid: 'invalid-argument',
  invite_self: 'invalid-argument',
  invite_duplicate: 'already-exists',
  invite_limit_reached: 'resource-exhausted',
  invite_not_found: 'not-found',

  session_already_active: 'already-exists',
  session_not_active: 'failed-precondition',
  unlimited_tracking_required: 'permission-denied',
  contact_not_authorized: 'failed-precondition',
  escort_too_long: 'invalid-argument',

  panel_already_linked: 'already-exists',
  pin_not_set: 'failed-precondition',
  pin_already_set: 'failed-precondition',
  pin_incorrect: 'permission-denied',
  pin_locked: 'resource-exhausted',
  pin_required: 'invalid-argument',
  command_pending: 'failed-precondition',
  command_refused: 'failed-precondition',
  schedule_conflict: 'already-exists',
  schedule_limit_reached: 'resource-exhausted',
} as const;

export type ErrorReason = keyof typeof ERROR_CODES;

export const errorDetailsSchema = z.object({
  reason: z.custom<ErrorReason>(
    value => typeof value === 'string' && value in ERROR_CODES,
  ),
  remainingAttemptCount: z.number().optional(),
  retryAfterSeconds: z.number().optional(),
});
export type ErrorDetails = z.infer<typeof errorDetailsSchema>;
