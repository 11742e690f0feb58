import { simplify } from '@turf/simplify';
import { decodeChunks } from '../../../../contracts/fixChunks';
import type { Fix } from '../../../../contracts/fixes';
import type { Coordinates } from '../../../../contracts/geo';
import type { FixChunk, Trip } from '../../../shared/types/documents';

/** About 3 m, in degrees. */
const SIMPLIFY_TOLERANCE = 0.00003;
/** Simplifying in segments keeps the time linear in the number of fixes. */
const SEGMENT_FIX_COUNT = 500;

export interface TripRoute {
  fixes: Fix[];
  lines: Coordinates[][];
  overspeedLines: Coordinates[][];
}

export function isOverLimit(
  speedKmh: number,
  { speedLimitKmh }: Pick<Trip, 'speedLimitKmh'>,
): boolean {
  return speedLimitKmh !== null && speedKmh > speedLimitKmh;
}

function simplifyPath(fixes: Fix[]): Coordinates[] {
  const points: Coordinates[] = [];
  for (let offset = 0; offset < fixes.length - 1; offset += SEGMENT_FIX_COUNT) {
    const coordinates = fixes
      .slice(offset, offset + SEGMENT_FIX_COUNT + 1)
      .map(({ lat, lng }) => [lng, lat]);
    const line = simplify(
      { type: 'LineString', coordinates },
      { tolerance: SIMPLIFY_TOLERANCE, mutate: true },
    );
    points.push(
      ...line.coordinates.map(([lng = 0, lat = 0]) => ({ lat, lng })),
    );
  }
  return points;
}

/** Returns each run of fixes over the limit, from the fix before it. */
function findOverspeedStretches(
  fixes: Fix[],
  trip: Pick<Trip, 'speedLimitKmh'>,
): Fix[][] {
  const stretches: Fix[][] = [];
  let stretch: Fix[] | null = null;
  for (const [index, fix] of fixes.entries()) {
    if (!isOverLimit(fix.speedKmh, trip)) {
      stretch = null;
    } else if (stretch) {
      stretch.push(fix);
    } else {
      stretch = [fixes[index - 1] ?? fix, fix];
      stretches.push(stretch);
    }
  }
  return stretches;
}

export function buildTripRoute(
  trip: Pick<Trip, 'startAt' | 'endAt' | 'speedLimitKmh'>,
  chunks: Pick<FixChunk, 'fixes'>[],
): TripRoute {
  const fixes = decodeChunks(chunks).filter(
    ({ ts }) => ts >= trip.startAt && ts <= trip.endAt,
  );
  return {
    fixes,
    lines: [simplifyPath(fixes)],
    overspeedLines: findOverspeedStretches(fixes, trip).map(simplifyPath),
  };
}
