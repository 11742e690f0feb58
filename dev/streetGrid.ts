import type { Fix } from '../contracts/fixes';
import { getDistanceM, type Coordinates } from '../contracts/geo';
import { SECOND_MS } from '../contracts/time';

// An endless grid of streets in Web Mercator. The preview draws it and the demo routes follow it.

/** A block's side as a fraction of the world's width: about 110 m in Buenos Aires. */
export const BLOCK_SIZE = 1 / 300_000;
export const GRID_ANGLE = (-18 * Math.PI) / 180;
export const BLOCKS_PER_AVENUE = 5;

/** In blocks. */
export type GridPoint = [column: number, row: number];

function rotatePoint([x, y]: GridPoint, angle: number): GridPoint {
  return [
    x * Math.cos(angle) - y * Math.sin(angle),
    x * Math.sin(angle) + y * Math.cos(angle),
  ];
}

/** `x` and `y` run from 0 to 1 across the world, from its north-west corner. */
export function convertWorldToGrid(x: number, y: number): GridPoint {
  return rotatePoint([x / BLOCK_SIZE, y / BLOCK_SIZE], -GRID_ANGLE);
}

/** Returns the position `columns` and `rows` blocks from the intersection nearest to `origin`. */
export function offsetOnGrid(
  origin: Coordinates,
  [columns, rows]: GridPoint,
): Coordinates {
  const [column, row] = convertWorldToGrid(
    origin.lng / 360 + 0.5,
    0.5 - Math.asinh(Math.tan((origin.lat * Math.PI) / 180)) / (2 * Math.PI),
  );
  const [x, y] = rotatePoint(
    [Math.round(column) + columns, Math.round(row) + rows],
    GRID_ANGLE,
  );
  return {
    lat:
      (Math.atan(Math.sinh(Math.PI * (1 - 2 * y * BLOCK_SIZE))) * 180) /
      Math.PI,
    lng: (x * BLOCK_SIZE - 0.5) * 360,
  };
}

interface RouteOptions {
  startMs: number;
  intervalMs: number;
  cruiseSpeedKmh: number;
}

/** Drives from `origin` through `corners`, slowing at each, and ends with a stationary fix. */
export function createGridRoute(
  origin: Coordinates,
  corners: GridPoint[],
  { startMs, intervalMs, cruiseSpeedKmh }: RouteOptions,
): Fix[] {
  const fixes: Fix[] = [];
  const addFix = (position: Coordinates, speedKmh: number) =>
    fixes.push({
      ...position,
      speedKmh,
      headingDeg: null,
      ts: startMs + fixes.length * intervalMs,
    });
  let from = offsetOnGrid(origin, [0, 0]);
  for (const to of corners.map(corner => offsetOnGrid(origin, corner))) {
    const lengthM = getDistanceM(from, to);
    const topSpeedKmh = cruiseSpeedKmh * Math.min(1, 0.4 + lengthM / 3000);
    let progress = 0;
    while (progress < 1) {
      const speedKmh = Math.ceil(
        topSpeedKmh * (0.3 + 0.7 * Math.sin(Math.PI * progress)),
      );
      addFix(
        {
          lat: from.lat + (to.lat - from.lat) * progress,
          lng: from.lng + (to.lng - from.lng) * progress,
        },
        speedKmh,
      );
      progress += ((speedKmh / 3.6) * (intervalMs / SECOND_MS)) / lengthM;
    }
    from = to;
  }
  addFix(from, 0);
  return fixes;
}
