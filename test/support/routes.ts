import { destination } from '@turf/destination';

export const ORIGIN = { lat: -34.6, lng: -58.4 };

/** Returns the position `distanceM` north of ORIGIN. */
export function getPosition(distanceM) {
  const [lng, lat] = destination([ORIGIN.lng, ORIGIN.lat], distanceM, 0, {
    units: 'meters',
  }).geometry.coordinates;
  return { lat, lng };
}

/** Returns a fix `seconds` after time 0 and `distanceM` north of ORIGIN. */
export function createFix(seconds, distanceM, speedKmh = 0, fields = {}) {
  return {
    ts: seconds * 1000,
    ...getPosition(distanceM),
    speedKmh,
    headingDeg: 0,
    ...fields,
  };
}

/** Returns the fixes of a drive north at a constant speed, including both ends. */
export function createDrive({
  startSeconds = 0,
  startM = 0,
  durationSeconds,
  speedKmh = 60,
  intervalSeconds = 10,
}) {
  return Array.from(
    { length: durationSeconds / intervalSeconds + 1 },
    (_, index) => {
      const elapsedSeconds = index * intervalSeconds;
      return createFix(
        startSeconds + elapsedSeconds,
        startM + (elapsedSeconds * speedKmh) / 3.6,
        speedKmh,
      );
    },
  );
}

export function createZone(fields = {}) {
  return {
    id: 'home',
    name: 'Casa',
    ...ORIGIN,
    radiusM: 100,
    onEnter: true,
    onExit: true,
    ...fields,
  };
}
