import { addMilliseconds } from 'date-fns/addMilliseconds';
import type {
  QueryDocumentSnapshot,
  WriteBatch,
} from 'firebase-admin/firestore';
import { encodeChunks, getChunkStartMs } from '../../../contracts/fixChunks';
import { SECOND_MS } from '../../../contracts/time';
import type { Dependencies } from '../dependencies';
import { addNotification } from '../notifications/addNotification';
import type { VehicleRecord } from '../shared/records';
import { getOfflineAlertTime } from '../vehicles/parkedMode';
import type { TelemetryEvaluation } from './evaluateMessages';
import { createTripDocument, getTripId } from './tripDocuments';

/** Lets a tracker finish sending its buffer, so that one rebuild covers it. */
const REBUILD_DELAY_MS = 10 * SECOND_MS;

function getVehicleChanges(
  dependencies: Dependencies,
  vehicle: VehicleRecord,
  evaluation: TelemetryEvaluation,
): Partial<VehicleRecord> {
  const now = dependencies.clock.now();
  const { ruleState, odometerKm, lastFix, lateFixes } = evaluation;
  const changes: Partial<VehicleRecord> = { ruleState, odometerKm };
  if (lastFix) {
    changes.lastFixAt = new Date(lastFix.ts);
    changes.lastFix = { ...lastFix, ts: changes.lastFixAt };
  }
  if (lateFixes.length > 0) {
    changes.staleChunkStarts = [
      ...new Set([
        ...vehicle.staleChunkStarts,
        ...lateFixes.map(({ ts }) => getChunkStartMs(ts)),
      ]),
    ];
    changes.rebuildAt =
      vehicle.rebuildAt ?? addMilliseconds(now, REBUILD_DELAY_MS);
  }
  if (vehicle.parked) {
    changes.offlineAlertAt = getOfflineAlertTime(dependencies);
  }
  if (
    vehicle.maintenanceCheckKm !== null &&
    odometerKm >= vehicle.maintenanceCheckKm
  ) {
    changes.maintenanceCheckAt = now;
    changes.maintenanceCheckKm = null;
  }
  return changes;
}

/** Adds one vehicle's writes to `batch`, on the condition that the vehicle is still as read. */
export function writeEvaluation(
  batch: WriteBatch,
  dependencies: Dependencies,
  { id: vehicleId, ref, updateTime }: QueryDocumentSnapshot<VehicleRecord>,
  evaluation: TelemetryEvaluation,
): void {
  const { database } = dependencies;
  const { vehicle } = evaluation;
  batch.update(ref, getVehicleChanges(dependencies, vehicle, evaluation), {
    lastUpdateTime: updateTime,
  });
  for (const chunk of encodeChunks([
    ...evaluation.lateFixes,
    ...evaluation.newFixes,
  ])) {
    batch.set(
      database.getFixChunks(vehicleId).doc(String(chunk.startAt.getTime())),
      chunk,
      { merge: true },
    );
  }
  for (const trip of evaluation.tripsByStartMs.values()) {
    const document = createTripDocument(vehicleId, vehicle, trip);
    batch.set(database.getTrips(vehicleId).doc(getTripId(document)), document);
  }
  for (const { ts, qualifier = '', content } of evaluation.alerts) {
    addNotification(batch, dependencies, {
      userId: vehicle.ownerId,
      refId: vehicleId,
      eventKey: `${ts} ${qualifier}`,
      ts: new Date(ts),
      content,
    });
  }
}
