import type { TripDocument } from '../../../contracts/trips';
import type { VehicleDocument } from '../../../contracts/vehicles';
import { findZoneAt } from '../../../contracts/zones';
import type { Trip } from './rules/trips';

export function getTripId(trip: TripDocument): string {
  return String(trip.startAt.getTime());
}

export function hasSameRoute(
  first: TripDocument,
  second: TripDocument,
): boolean {
  return (
    first.startAt.getTime() === second.startAt.getTime() &&
    first.endAt.getTime() === second.endAt.getTime() &&
    first.km === second.km &&
    first.maxSpeedKmh === second.maxSpeedKmh
  );
}

export function createTripDocument(
  vehicleId: string,
  vehicle: VehicleDocument,
  trip: Trip,
): TripDocument {
  return {
    vehicleId,
    startAt: new Date(trip.start.ts),
    endAt: new Date(trip.end.ts),
    km: trip.km,
    maxSpeedKmh: trip.maxSpeedKmh,
    speedLimitKmh: vehicle.speedLimitOn ? vehicle.speedLimitKmh : null,
    startZoneName: findZoneAt(vehicle.zones, trip.start)?.name ?? null,
    endZoneName: findZoneAt(vehicle.zones, trip.end)?.name ?? null,
    outline: [...trip.outline, { lat: trip.end.lat, lng: trip.end.lng }],
  };
}
