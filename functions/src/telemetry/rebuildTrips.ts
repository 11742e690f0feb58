import type { Transaction } from 'firebase-admin/firestore';
import {
  CHUNK_DURATION_MS,
  decodeChunks,
  getChunkStartMs,
} from '../../../contracts/fixChunks';
import { HOUR_MS } from '../../../contracts/time';
import type { TripDocument } from '../../../contracts/trips';
import type { Dependencies } from '../dependencies';
import type { Database } from '../shared/database';
import { processDocuments } from '../shared/paging';
import type { VehicleRecord } from '../shared/records';
import { detectTrips, TRIP_GAP_MS } from './rules/trips';
import { createTripDocument, getTripId, hasSameRoute } from './tripDocuments';

/** Bounds the reads of one transaction. */
const MAX_REBUILD_SPAN_MS = 6 * HOUR_MS;

interface Interval {
  startMs: number;
  endMs: number;
}

function isOverlapping(
  trip: TripDocument,
  { startMs, endMs }: Interval,
): boolean {
  return trip.endAt.getTime() >= startMs && trip.startAt.getTime() <= endMs;
}

/** No trip spans a gap of TRIP_GAP_MS, so a fix affects nothing beyond that margin. */
function getEnclosingInterval(times: number[]): Interval {
  return {
    startMs: Math.min(...times) - TRIP_GAP_MS,
    endMs: Math.max(...times) + TRIP_GAP_MS,
  };
}

/** Sums the distance after `time`; a trip that spans it counts in proportion. */
function sumDistanceAfter(trips: TripDocument[], time: Date): number {
  return trips.reduce((totalKm, { startAt, endAt, km }) => {
    const fraction =
      (endAt.getTime() - time.getTime()) /
      (endAt.getTime() - startAt.getTime());
    return totalKm + km * Math.min(1, Math.max(0, fraction));
  }, 0);
}

async function readOverlappingTrips(
  transaction: Transaction,
  database: Database,
  vehicleId: string,
  interval: Interval,
): Promise<TripDocument[]> {
  const trips = database.getTrips(vehicleId);
  const start = new Date(interval.startMs);
  const [preceding, inside] = await Promise.all([
    transaction.get(
      trips.where('startAt', '<', start).orderBy('startAt', 'desc').limit(1),
    ),
    transaction.get(
      trips
        .where('startAt', '>=', start)
        .where('startAt', '<=', new Date(interval.endMs)),
    ),
  ]);
  return [...preceding.docs, ...inside.docs]
    .map(snapshot => snapshot.data())
    .filter(trip => isOverlapping(trip, interval));
}

async function readFixes(
  transaction: Transaction,
  database: Database,
  vehicleId: string,
  { startMs, endMs }: Interval,
) {
  const chunks = await transaction.get(
    database
      .getFixChunks(vehicleId)
      .where('startAt', '>=', new Date(getChunkStartMs(startMs)))
      .where('startAt', '<=', new Date(endMs)),
  );
  return decodeChunks(chunks.docs.map(snapshot => snapshot.data()));
}

/** Replaces the trips that overlap `interval`, and returns the resulting vehicle changes. */
async function rebuildInterval(
  transaction: Transaction,
  database: Database,
  vehicleId: string,
  vehicle: VehicleRecord,
  interval: Interval,
): Promise<Partial<VehicleRecord>> {
  const oldTrips = await readOverlappingTrips(
    transaction,
    database,
    vehicleId,
    interval,
  );
  const tripTimes = oldTrips.flatMap(trip => [
    trip.startAt.getTime(),
    trip.endAt.getTime(),
  ]);
  const fixes = await readFixes(
    transaction,
    database,
    vehicleId,
    getEnclosingInterval([interval.startMs, interval.endMs, ...tripTimes]),
  );
  const { trips, openTrip } = detectTrips(fixes);

  const newTrips = trips
    .map(trip => createTripDocument(vehicleId, vehicle, trip))
    .filter(trip => isOverlapping(trip, interval))
    // An unchanged trip keeps the speed limit and zone names that it was driven with.
    .map(trip => oldTrips.find(oldTrip => hasSameRoute(oldTrip, trip)) ?? trip);
  const getReference = (trip: TripDocument) =>
    database.getTrips(vehicleId).doc(getTripId(trip));
  oldTrips
    .filter(trip => !newTrips.includes(trip))
    .forEach(trip => transaction.delete(getReference(trip)));
  newTrips
    .filter(trip => !oldTrips.includes(trip))
    .forEach(trip => transaction.set(getReference(trip), trip));

  const addedKm =
    sumDistanceAfter(newTrips, vehicle.odometerReadAt) -
    sumDistanceAfter(oldTrips, vehicle.odometerReadAt);
  const includesLastFix = fixes.at(-1)?.ts === vehicle.lastFixAt?.getTime();
  return {
    odometerKm: vehicle.odometerKm + addedKm,
    ruleState: includesLastFix
      ? { ...vehicle.ruleState, openTrip }
      : vehicle.ruleState,
  };
}

/** Rebuilds around the earliest stale chunks, and returns whether others remain. */
function rebuildEarliestSpan(
  { database }: Dependencies,
  vehicleId: string,
  now: Date,
): Promise<boolean> {
  const reference = database.vehicles.doc(vehicleId);
  return database.firestore.runTransaction(async transaction => {
    const vehicle = (await transaction.get(reference)).data();
    if (!vehicle?.rebuildAt || !vehicle.deviceId) {
      return false;
    }
    const spanEndMs =
      Math.min(...vehicle.staleChunkStarts) + MAX_REBUILD_SPAN_MS;
    const chunkStarts = vehicle.staleChunkStarts.filter(
      startMs => startMs < spanEndMs,
    );
    const remainingStarts = vehicle.staleChunkStarts.filter(
      startMs => startMs >= spanEndMs,
    );
    const interval = getEnclosingInterval(
      chunkStarts.flatMap(startMs => [startMs, startMs + CHUNK_DURATION_MS]),
    );
    const changes = await rebuildInterval(
      transaction,
      database,
      vehicleId,
      vehicle,
      interval,
    );
    transaction.update(reference, {
      ...changes,
      staleChunkStarts: remainingStarts,
      rebuildAt: remainingStarts.length > 0 ? vehicle.rebuildAt : null,
      // The odometer may have passed a maintenance threshold.
      maintenanceCheckAt:
        vehicle.maintenanceCheckKm === null ? vehicle.maintenanceCheckAt : now,
    });
    return remainingStarts.length > 0;
  });
}

export function rebuildTrips(
  dependencies: Dependencies,
  now: Date,
): Promise<void> {
  return processDocuments(
    dependencies.database.vehicles.where('rebuildAt', '<=', now),
    async ({ id }) => {
      let hasStaleChunks = true;
      while (hasStaleChunks) {
        hasStaleChunks = await rebuildEarliestSpan(dependencies, id, now);
      }
    },
  );
}
