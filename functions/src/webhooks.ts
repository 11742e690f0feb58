import { HttpsError } from 'firebase-functions/https';
import { errorDetailsSchema } from '../../contracts/errors';
import { provisionAccount } from './accounts/provisionAccount';
import { ingestPanelEvent } from './alarm/ingestPanelEvent';
import type { Dependencies } from './dependencies';
import { logFailure } from './shared/errors';
import { areSecretsEqual } from './shared/hashing';
import { ingestFixes } from './telemetry/ingestFixes';
import { ingestTraccarPosition } from './telemetry/ingestTraccarPosition';

const MAX_BODY_BYTES = 1_000_000;

export const WEBHOOKS = {
  provisionAccount,
  ingestFixes,
  ingestTraccarPosition,
  ingestPanelEvent,
};
export type WebhookName = keyof typeof WEBHOOKS;

interface WebhookRequest {
  method: string;
  authorization: string | undefined;
  bodyByteCount: number;
  body: unknown;
}

interface WebhookResponse {
  status: number;
  body: object;
}

function createErrorResponse(
  status: number,
  reason: string,
  message: string,
): WebhookResponse {
  return { status, body: { error: { reason, message } } };
}

/** Authenticates the operator platform, runs `handleBody` and maps its errors to HTTP statuses. */
export async function executeWebhook(
  dependencies: Dependencies,
  handleBody: (
    dependencies: Dependencies,
    body: unknown,
  ) => Promise<object | void>,
  request: WebhookRequest,
): Promise<WebhookResponse> {
  const token = request.authorization?.match(/^Bearer +(\S+) *$/i)?.[1] ?? '';
  if (!areSecretsEqual(token, dependencies.config.operatorWebhookToken)) {
    return createErrorResponse(
      401,
      'unauthenticated',
      'the Authorization header has no valid bearer token',
    );
  }
  if (request.method !== 'POST') {
    return createErrorResponse(
      405,
      'method_not_allowed',
      `method is ${request.method}; expected POST`,
    );
  }
  if (request.bodyByteCount > MAX_BODY_BYTES) {
    return createErrorResponse(
      413,
      'payload_too_large',
      `body has ${request.bodyByteCount} bytes; the maximum is ${MAX_BODY_BYTES}`,
    );
  }
  try {
    return {
      status: 200,
      body: (await handleBody(dependencies, request.body)) ?? {},
    };
  } catch (error) {
    if (error instanceof HttpsError) {
      const { reason } = errorDetailsSchema.parse(error.details);
      return createErrorResponse(
        reason === 'payload_too_large' ? 413 : error.httpErrorCode.status,
        reason,
        error.message,
      );
    }
    logFailure(`webhook ${handleBody.name}`, error);
    return createErrorResponse(
      503,
      'service_unavailable',
      'the request was not fully stored; resend it',
    );
  }
}
