import { z } from 'zod';
import { timeSchema } from '../../../contracts/fields';
import { tamperKindSchema } from '../../../contracts/vehicles';
import type { Dependencies } from '../dependencies';
import { createError } from '../shared/errors';
import { describeIssue, parseInput } from '../shared/parseInput';
import {
  ingestMessages,
  type IngestResult,
  type RejectedFix,
} from './ingestMessages';
import {
  createDeviceMessage,
  deviceIdSchema,
  type DeviceMessage,
} from './messages';

const MAX_FIX_COUNT = 1000;

const bodySchema = z.object({ fixes: z.array(z.unknown()) });

/** The position fields are validated separately, so that a bad position keeps its signals. */
const envelopeSchema = z.object({
  deviceId: deviceIdSchema,
  ts: timeSchema,
  ignition: z.boolean().nullish(),
  tamper: tamperKindSchema.nullish(),
  lat: z.unknown().optional(),
  lng: z.unknown().optional(),
});

export async function ingestFixes(
  dependencies: Dependencies,
  body: unknown,
): Promise<IngestResult> {
  const { fixes } = parseInput(bodySchema, body);
  if (fixes.length > MAX_FIX_COUNT) {
    throw createError(
      'payload_too_large',
      `fixes has ${fixes.length} items; the maximum is ${MAX_FIX_COUNT}`,
    );
  }

  const now = dependencies.clock.now();
  const messages: DeviceMessage[] = [];
  const rejectedFixes: RejectedFix[] = [];
  for (const [index, fix] of fixes.entries()) {
    const envelope = envelopeSchema.safeParse(fix, { reportInput: true });
    if (!envelope.success) {
      rejectedFixes.push({ index, reason: describeIssue(envelope.error) });
      continue;
    }
    const {
      deviceId,
      ts,
      ignition = null,
      tamper,
      lat = null,
      lng = null,
    } = envelope.data;
    const position = lat === null && lng === null ? null : fix;
    messages.push(
      createDeviceMessage(
        {
          index,
          deviceId,
          time: ts,
          position,
          ignition,
          tamperKinds: tamper ? [tamper] : [],
        },
        now,
      ),
    );
  }

  rejectedFixes.push(...(await ingestMessages(dependencies, messages)));
  rejectedFixes.sort((first, second) => first.index - second.index);
  return { acceptedCount: fixes.length - rejectedFixes.length, rejectedFixes };
}
