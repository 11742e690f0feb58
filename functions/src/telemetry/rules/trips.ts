import {
  isJump,
  isMoving,
  type Fix,
  type TimedPosition,
} from '../../../../contracts/fixes';
import { getDistanceM, type Coordinates } from '../../../../contracts/geo';
import { MINUTE_MS } from '../../../../contracts/time';

export const TRIP_GAP_MS = 10 * MINUTE_MS;
const TRIP_STOP_MS = 5 * MINUTE_MS;
const MAX_START_FIX_AGE_MS = 2 * MINUTE_MS;
const MIN_DISPLACEMENT_M = 150;
const MAX_OUTLINE_POINT_COUNT = 16;
const INITIAL_OUTLINE_SPACING_M = 100;

export interface Trip {
  start: TimedPosition;
  /** The last moving fix, or the first stationary fix of the current stop. */
  end: TimedPosition;
  km: number;
  maxSpeedKmh: number;
  isStopped: boolean;
  /** True once the vehicle has been MIN_DISPLACEMENT_M from `start`; only then is it stored. */
  isConfirmed: boolean;
  outline: Coordinates[];
  outlineSpacingM: number;
}

function createTrip({ ts, lat, lng }: Fix): Trip {
  return {
    start: { ts, lat, lng },
    end: { ts, lat, lng },
    km: 0,
    maxSpeedKmh: 0,
    isStopped: false,
    isConfirmed: false,
    outline: [{ lat, lng }],
    outlineSpacingM: INITIAL_OUTLINE_SPACING_M,
  };
}

/** Samples the route as it grows: a full outline drops every other point and doubles its spacing. */
function extendOutline(
  { outline, outlineSpacingM, start }: Trip,
  { lat, lng }: Coordinates,
): Pick<Trip, 'outline' | 'outlineSpacingM'> {
  if (getDistanceM(outline.at(-1) ?? start, { lat, lng }) < outlineSpacingM) {
    return { outline, outlineSpacingM };
  }
  const points = [...outline, { lat, lng }];
  return points.length <= MAX_OUTLINE_POINT_COUNT
    ? { outline: points, outlineSpacingM }
    : {
        outline: points.filter((_, index) => index % 2 === 0),
        outlineSpacingM: outlineSpacingM * 2,
      };
}

function extendTrip(trip: Trip, fix: Fix): Trip {
  return {
    start: trip.start,
    end: { ts: fix.ts, lat: fix.lat, lng: fix.lng },
    km: trip.km + getDistanceM(trip.end, fix) / 1000,
    maxSpeedKmh: Math.max(trip.maxSpeedKmh, fix.speedKmh),
    isStopped: !isMoving(fix),
    isConfirmed:
      trip.isConfirmed || getDistanceM(trip.start, fix) >= MIN_DISPLACEMENT_M,
    ...extendOutline(trip, fix),
  };
}

function hasTripEnded(trip: Trip, previousFix: Fix, fix: Fix): boolean {
  return (
    fix.ts - previousFix.ts >= TRIP_GAP_MS ||
    (trip.isStopped && fix.ts - trip.end.ts >= TRIP_STOP_MS) ||
    isJump(previousFix, fix)
  );
}

/** Returns the trip that is open after `fix`. A trip needs no change when it ends. */
export function advanceTrip(
  openTrip: Trip | null,
  previousFix: Fix | null,
  fix: Fix,
): Trip | null {
  if (openTrip && previousFix && !hasTripEnded(openTrip, previousFix, fix)) {
    const isDrift = openTrip.isStopped && !isMoving(fix);
    return isDrift ? openTrip : extendTrip(openTrip, fix);
  }
  if (!isMoving(fix)) {
    return null;
  }
  const startsAtPreviousFix =
    previousFix &&
    fix.ts - previousFix.ts <= MAX_START_FIX_AGE_MS &&
    !isJump(previousFix, fix);
  return extendTrip(createTrip(startsAtPreviousFix ? previousFix : fix), fix);
}

/** Returns the confirmed trips in `fixes`, and the trip that is open after the last one. */
export function detectTrips(fixes: Fix[]): {
  trips: Trip[];
  openTrip: Trip | null;
} {
  const tripsByStartMs = new Map<number, Trip>();
  let openTrip: Trip | null = null;
  for (const [index, fix] of fixes.entries()) {
    openTrip = advanceTrip(openTrip, fixes[index - 1] ?? null, fix);
    if (openTrip?.isConfirmed) {
      tripsByStartMs.set(openTrip.start.ts, openTrip);
    }
  }
  return { trips: [...tripsByStartMs.values()], openTrip };
}
