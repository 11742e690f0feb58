import { MINUTE_MS } from '../../../contracts/time';
import {
  addOperatorRequest,
  attemptOperatorRequest,
  describeSubscriber,
} from '../operator/operatorRequests';
import type { Handler } from '../shared/handlers';
import { deriveId } from '../shared/hashing';
import { runVehicleTransaction } from './vehicleAccess';

/** A second report within this period is a retry of the first. */
const DUPLICATE_WINDOW_MS = 10 * MINUTE_MS;

export const reportTheft: Handler<'reportTheft'> = async (
  dependencies,
  caller,
  { vehicleId },
) => {
  const now = dependencies.clock.now();
  const requestId = deriveId('theft', vehicleId, now.getTime());
  await runVehicleTransaction(
    dependencies,
    caller,
    vehicleId,
    ({ transaction, reference, vehicle }) => {
      const { deviceId, alias, plate, type, lastFix, theftReportedAt } =
        vehicle;
      if (
        theftReportedAt &&
        now.getTime() - theftReportedAt.getTime() < DUPLICATE_WINDOW_MS
      ) {
        return;
      }
      transaction.update(reference, { theftReportedAt: now });
      addOperatorRequest(transaction, dependencies, requestId, {
        kind: 'emergency',
        emergency: {
          kind: 'theft',
          ts: now.toISOString(),
          subscriber: describeSubscriber(caller.id, caller),
          vehicle: { deviceId, alias, plate, type },
          position: lastFix && {
            lat: lastFix.lat,
            lng: lastFix.lng,
            ts: lastFix.ts.toISOString(),
          },
        },
      });
    },
  );
  await attemptOperatorRequest(dependencies, requestId);
};
