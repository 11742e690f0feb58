import type { Coordinates } from './geo';

export const TRIP_RETENTION_DAYS = 30;

/** A summary. The path is the fixes between `startAt` and `endAt` in the fix chunks. */
export interface TripDocument {
  vehicleId: string;
  startAt: Date;
  endAt: Date;
  km: number;
  maxSpeedKmh: number;
  /** The limit in force during the trip, or null if it was off. */
  speedLimitKmh: number | null;
  startZoneName: string | null;
  endZoneName: string | null;
  /** A few points along the route, for its thumbnail. */
  outline: Coordinates[];
}
