import { randomUUID } from 'node:crypto';
import type { IngestResult } from '../../functions/src/telemetry/ingestMessages';
import type { WebhookName } from '../../functions/src/webhooks';
import { FUNCTIONS_URL, OPERATOR_TOKEN } from '../settings';

/** Calls an inbound HTTP function as the operator platform does, and returns its JSON body. */
export async function postWebhook<Result>(
  name: WebhookName,
  body: object,
): Promise<Result> {
  const response = await fetch(`${FUNCTIONS_URL}/${name}`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${OPERATOR_TOKEN}`,
      'Content-Type': 'application/json',
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${name} returned status ${response.status}: ${text}`);
  }
  return JSON.parse(text);
}

export function sendFixes(
  deviceId: string,
  fixes: object[],
): Promise<IngestResult> {
  return postWebhook('ingestFixes', {
    fixes: fixes.map(fix => ({
      deviceId,
      ts: new Date().toISOString(),
      ...fix,
    })),
  });
}

export function sendPanelEvent(
  panelId: string,
  type: string,
  commandId?: string,
): Promise<void> {
  return postWebhook('ingestPanelEvent', {
    eventId: randomUUID(),
    panelId,
    ts: new Date().toISOString(),
    type,
    commandId,
  });
}
