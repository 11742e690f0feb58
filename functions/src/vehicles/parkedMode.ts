import { addMilliseconds } from 'date-fns/addMilliseconds';
import { isMoving } from '../../../contracts/fixes';
import { MINUTE_MS } from '../../../contracts/time';
import type { Dependencies } from '../dependencies';
import { addNotification } from '../notifications/addNotification';
import { createError } from '../shared/errors';
import type { Handler } from '../shared/handlers';
import { processDocuments } from '../shared/paging';
import { createParkedState } from '../telemetry/rules/parkedMode';
import { runVehicleTransaction } from './vehicleAccess';

export function getOfflineAlertTime({ clock, config }: Dependencies): Date {
  return addMilliseconds(clock.now(), config.trackerOfflineTimeoutMs);
}

export const setParkedMode: Handler<'setParkedMode'> = (
  dependencies,
  caller,
  { vehicleId, parked },
) =>
  runVehicleTransaction(
    dependencies,
    caller,
    vehicleId,
    ({ transaction, reference, vehicle }) => {
      // A retry must not move the parked point.
      if (parked === vehicle.parked) {
        return;
      }
      if (!parked) {
        transaction.update(reference, {
          parked,
          'ruleState.parked': null,
          offlineAlertAt: null,
        });
        return;
      }
      const { lastFix } = vehicle;
      const nowMs = dependencies.clock.now().getTime();
      if (!lastFix) {
        throw createError(
          'position_unknown',
          `vehicleId "${vehicleId}" has no position yet`,
        );
      }
      if (isMoving(lastFix) && nowMs - lastFix.ts.getTime() < MINUTE_MS) {
        throw createError(
          'vehicle_moving',
          `vehicleId "${vehicleId}" is moving at ${Math.round(lastFix.speedKmh)} km/h`,
        );
      }
      transaction.update(reference, {
        parked,
        'ruleState.parked': createParkedState(lastFix, nowMs),
        offlineAlertAt: getOfflineAlertTime(dependencies),
      });
    },
  );

/** Alerts once per outage: the next message from the tracker sets a new deadline. */
export function alertOfflineTrackers(
  dependencies: Dependencies,
  now: Date,
): Promise<void> {
  const { database } = dependencies;
  return processDocuments(
    database.vehicles.where('offlineAlertAt', '<=', now),
    ({ id, ref }) =>
      database.firestore.runTransaction(async transaction => {
        const vehicle = (await transaction.get(ref)).data();
        if (!vehicle?.offlineAlertAt || vehicle.offlineAlertAt > now) {
          return;
        }
        transaction.update(ref, { offlineAlertAt: null });
        addNotification(transaction, dependencies, {
          userId: vehicle.ownerId,
          refId: id,
          eventKey: vehicle.offlineAlertAt.getTime(),
          content: {
            type: 'tracker_offline',
            params: { vehicleAlias: vehicle.alias },
          },
        });
      }),
  );
}
