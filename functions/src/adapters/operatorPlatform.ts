import { z } from 'zod';
import { SECOND_MS } from '../../../contracts/time';
import type { Dependencies } from '../dependencies';
import { deriveId } from '../shared/hashing';
import { deviceIdSchema } from '../telemetry/messages';

interface OperatorOptions {
  baseUrl: string;
  token: string;
  timeoutMs?: number;
}

type OperatorAdapters = Pick<
  Dependencies,
  'vehicleService' | 'alarmPanel' | 'operationsCenter' | 'pushGateway'
>;

const acceptedSchema = z.object({ accepted: z.literal(true) });
const commandResultSchema = z.object({ accepted: z.boolean() });
const activationSchema = z.object({ deviceId: deviceIdSchema.nullable() });

/** Returns the HTTP clients of the operator platform. docs/integration.md lists their requests. */
export function createOperatorAdapters({
  baseUrl,
  token,
  timeoutMs = 8 * SECOND_MS,
}: OperatorOptions): OperatorAdapters {
  async function postJson<Result>(
    path: string,
    idempotencyKey: string,
    body: object,
    schema: z.ZodType<Result>,
  ): Promise<Result> {
    const response = await fetch(`${baseUrl.replace(/\/$/, '')}${path}`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${token}`,
        'Content-Type': 'application/json',
        'Idempotency-Key': idempotencyKey,
      },
      body: JSON.stringify(body),
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    // The error omits the response body, which could echo a position or a token into the logs.
    const result = schema.safeParse(await response.json().catch(() => null));
    if (!response.ok || !result.success) {
      throw new Error(
        `POST ${path} returned status ${response.status} without the expected body`,
      );
    }
    return result.data;
  }

  return {
    vehicleService: {
      async resolveActivationCode(request) {
        const key = deriveId(request.userId, request.activationCode);
        return (
          await postJson('/vehicle-activations', key, request, activationSchema)
        ).deviceId;
      },
    },
    alarmPanel: {
      sendCommand: command =>
        postJson(
          '/alarm-commands',
          command.commandId,
          command,
          commandResultSchema,
        ),
    },
    operationsCenter: {
      async reportEmergency(requestId, emergency) {
        await postJson('/emergencies', requestId, emergency, acceptedSchema);
      },
      async requestDataDeletion(requestId, account) {
        await postJson('/data-deletions', requestId, account, acceptedSchema);
      },
    },
    pushGateway: {
      async register(pushToken) {
        await postJson(
          '/push-tokens',
          deriveId(pushToken),
          { token: pushToken },
          acceptedSchema,
        );
      },
      async send(userId, notification) {
        await postJson(
          '/push-messages',
          notification.notificationId,
          { userId, ...notification },
          acceptedSchema,
        );
      },
    },
  };
}
