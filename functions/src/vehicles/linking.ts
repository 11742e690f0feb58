import { startOfSecond } from 'date-fns/startOfSecond';
import type { ParsedInput } from '../../../contracts/callables';
import { HOUR_MS } from '../../../contracts/time';
import { requireSubscription } from '../accounts/subscriptions';
import type { Dependencies } from '../dependencies';
import type { Database } from '../shared/database';
import { awaitService, createError } from '../shared/errors';
import type { Caller, Handler } from '../shared/handlers';
import { deriveId } from '../shared/hashing';
import {
  consumeRateLimits,
  refundRateLimit,
  type RateLimit,
} from '../shared/rateLimits';
import type { VehicleRecord } from '../shared/records';
import { INITIAL_RULE_STATE } from '../telemetry/ruleState';
import { requireOwnedVehicle } from './vehicleAccess';

const DEFAULT_SPEED_LIMIT_KMH = 110;

export function createVehicleRecord(
  fields: Omit<ParsedInput<'linkVehicle'>, 'activationCode'> &
    Pick<VehicleRecord, 'ownerId' | 'deviceId' | 'historyStartsAt'>,
  now: Date,
): VehicleRecord {
  return {
    ...fields,
    parked: false,
    speedLimitOn: false,
    speedLimitKmh: DEFAULT_SPEED_LIMIT_KMH,
    zones: [],
    lastFix: null,
    lastFixAt: null,
    theftReportedAt: null,
    createdAt: now,
    subscriptionActive: true,
    ruleState: INITIAL_RULE_STATE,
    odometerReadAt: now,
    staleChunkStarts: [],
    rebuildAt: null,
    offlineAlertAt: null,
    maintenanceCheckAt: null,
    maintenanceCheckKm: null,
  };
}

/** Only codes that do not resolve count against the rate limit, so a fleet can be linked at once. */
async function resolveDeviceId(
  dependencies: Dependencies,
  caller: Caller,
  activationCode: string,
): Promise<string> {
  const limit: RateLimit = {
    name: 'failed activationCode attempts per hour',
    subject: caller.id,
    maxRequestCount: 10,
    windowMs: HOUR_MS,
  };
  await consumeRateLimits(dependencies, [limit]);
  const deviceId = await awaitService(
    'VehicleService',
    dependencies.vehicleService.resolveActivationCode({
      activationCode,
      userId: caller.id,
      email: caller.email,
    }),
  );
  if (deviceId === null) {
    throw createError(
      'activation_code_unknown',
      'activationCode is not known to the vehicle service',
    );
  }
  await refundRateLimit(dependencies, limit);
  return deviceId;
}

export const linkVehicle: Handler<'linkVehicle'> = async (
  dependencies,
  caller,
  { activationCode, ...details },
) => {
  const { database, clock } = dependencies;
  await requireSubscription(database, caller.id, 'auto');
  const deviceId = await resolveDeviceId(dependencies, caller, activationCode);
  const deviceReference = database.devices.doc(deriveId(deviceId));

  return database.firestore.runTransaction(async transaction => {
    await requireSubscription(database, caller.id, 'auto', transaction);
    const device = (await transaction.get(deviceReference)).data();
    if (device?.vehicleId) {
      const linked = (
        await transaction.get(database.vehicles.doc(device.vehicleId))
      ).data();
      const isRetry =
        linked?.ownerId === caller.id &&
        linked.plate === details.plate &&
        linked.alias === details.alias;
      if (isRetry) {
        return { vehicleId: device.vehicleId };
      }
      throw createError(
        'device_already_linked',
        'the device of activationCode is linked to another vehicle',
      );
    }
    const now = clock.now();
    const reference = database.vehicles.doc();
    // Trackers date fixes in whole seconds.
    const historyStartsAt = device ? startOfSecond(now) : null;
    transaction.set(
      reference,
      createVehicleRecord(
        { ...details, ownerId: caller.id, deviceId, historyStartsAt },
        now,
      ),
    );
    transaction.set(deviceReference, { vehicleId: reference.id });
    return { vehicleId: reference.id };
  });
};

/** Releases the device first, so that ingest stops before the history is deleted. Idempotent. */
export async function deleteVehicle(
  database: Database,
  vehicleId: string,
): Promise<void> {
  const reference = database.vehicles.doc(vehicleId);
  await database.firestore.runTransaction(async transaction => {
    const deviceId = (await transaction.get(reference)).data()?.deviceId;
    if (deviceId) {
      transaction.update(reference, { deviceId: null });
      transaction.set(database.devices.doc(deriveId(deviceId)), {
        vehicleId: null,
      });
    }
  });
  await database.firestore.recursiveDelete(reference);
}

/** Allowed while suspended too: the owner can always remove their data and free the device. */
export const unlinkVehicle: Handler<'unlinkVehicle'> = async (
  { database },
  caller,
  { vehicleId },
) => {
  requireOwnedVehicle(
    (await database.vehicles.doc(vehicleId).get()).data(),
    caller,
    vehicleId,
  );
  await deleteVehicle(database, vehicleId);
};
