import { z } from 'zod';
import { timeSchema } from '../../../contracts/fields';
import type { TamperKind } from '../../../contracts/vehicles';
import type { Dependencies } from '../dependencies';
import { parseInput } from '../shared/parseInput';
import { ingestMessages, type IngestResult } from './ingestMessages';
import { createDeviceMessage, deviceIdSchema } from './messages';

const KMH_PER_KNOT = 1.852;

const TAMPER_KINDS_BY_ALARM = new Map<string, TamperKind>([
  ['powerCut', 'power_cut'],
  ['jamming', 'jamming'],
  ['tow', 'tow'],
]);

const bodySchema = z.object({
  device: z.object({ uniqueId: deviceIdSchema }),
  position: z.object({
    deviceTime: timeSchema,
    fixTime: z.string().nullish(),
    valid: z.boolean(),
    latitude: z.number().nullish(),
    longitude: z.number().nullish(),
    speed: z.number().nullish(),
    course: z.number().nullish(),
    accuracy: z.number().nullish(),
    attributes: z
      .object({ ignition: z.boolean().nullish(), alarm: z.string().nullish() })
      .nullish(),
  }),
});

export async function ingestTraccarPosition(
  dependencies: Dependencies,
  body: unknown,
): Promise<IngestResult> {
  const { device, position } = parseInput(bodySchema, body);
  const alarms = position.attributes?.alarm?.split(',') ?? [];
  // Without GPS, Traccar repeats the old position and fixTime with a current deviceTime.
  const message = createDeviceMessage(
    {
      index: 0,
      deviceId: device.uniqueId,
      time: position.deviceTime,
      ignition: position.attributes?.ignition ?? null,
      tamperKinds: alarms.flatMap(
        alarm => TAMPER_KINDS_BY_ALARM.get(alarm.trim()) ?? [],
      ),
      position: position.valid
        ? {
            ts: position.fixTime,
            lat: position.latitude,
            lng: position.longitude,
            speedKmh: position.speed && position.speed * KMH_PER_KNOT,
            headingDeg: position.course,
            accuracyM: position.accuracy,
          }
        : null,
    },
    dependencies.clock.now(),
  );
  const rejectedFixes = await ingestMessages(dependencies, [message]);
  return { acceptedCount: 1 - rejectedFixes.length, rejectedFixes };
}
