import { decodeChunks, encodeChunks } from '../../../contracts/fixChunks';
import { detectTrips } from '../../../functions/src/telemetry/rules/trips';
import { createDrive, createFix } from '../../support/routes';

function summarizeTrips(fixes) {
  return detectTrips(decodeChunks(encodeChunks(fixes))).trips.map(
    ({ start, end, km, maxSpeedKmh }) => ({
      startSeconds: start.ts / 1000,
      endSeconds: end.ts / 1000,
      km: Number(km.toFixed(2)),
      maxSpeedKmh: Math.round(maxSpeedKmh),
    }),
  );
}

const firstKilometer = createDrive({ durationSeconds: 60 });

test.each([
  [120, 0],
  [121, 121],
])(
  'with the previous fix %i s older, the trip starts at second %i',
  (gapSeconds, startSeconds) => {
    const drive = createDrive({
      startSeconds: gapSeconds,
      durationSeconds: 60,
    });
    expect(summarizeTrips([createFix(0, 0), ...drive])).toMatchObject([
      { startSeconds },
    ]);
  },
);

test('movement within 150 m of the start is not a trip', () => {
  expect(
    summarizeTrips([
      createFix(0, 0, 20),
      createFix(30, 140, 20),
      createFix(60, 0, 20),
    ]),
  ).toEqual([]);
});

test('a 5-minute stop ends the trip at its first stationary fix', () => {
  const nextDrive = createDrive({
    startSeconds: 370,
    startM: 1000,
    durationSeconds: 60,
  });
  expect(
    summarizeTrips([
      ...firstKilometer,
      createFix(70, 1000),
      createFix(200, 1000),
      ...nextDrive,
    ]),
  ).toMatchObject([{ endSeconds: 70 }, { startSeconds: 370 }]);
});

test('drift during a short stop adds no distance', () => {
  const drift = [1000, 1030, 970, 1030].map((distanceM, index) =>
    createFix(70 + index * 30, distanceM),
  );
  const nextDrive = createDrive({
    startSeconds: 200,
    startM: 1000,
    durationSeconds: 60,
  });
  expect(
    summarizeTrips([...firstKilometer, ...drift, ...nextDrive]),
  ).toMatchObject([{ km: 2 }]);
});

test('a missing speed is derived from the previous fix', () => {
  expect(
    summarizeTrips(firstKilometer.map(fix => ({ ...fix, speedKmh: null }))),
  ).toMatchObject([{ km: 1, maxSpeedKmh: 60 }]);
});

test('three 4-minute gaps do not split a 40-minute drive', () => {
  const isInGap = ({ ts }) =>
    [5, 15, 25].some(
      minute => ts > minute * 60_000 && ts < (minute + 4) * 60_000,
    );
  expect(
    summarizeTrips(
      createDrive({ durationSeconds: 2400, speedKmh: 50 }).filter(
        fix => !isInGap(fix),
      ),
    ),
  ).toMatchObject([{ km: 33.33 }]);
});

test('the distance covered during a 14-hour gap is not counted', () => {
  const drive = createDrive({
    startSeconds: 14 * 3600,
    startM: 74_000,
    durationSeconds: 180,
  });
  expect(summarizeTrips([createFix(0, 0), ...drive])).toMatchObject([
    { km: 3 },
  ]);
});

test('a confirmed jump starts a new trip and adds no distance', () => {
  const farDrive = createDrive({
    startSeconds: 70,
    startM: 490_000,
    durationSeconds: 60,
  });
  expect(summarizeTrips([...firstKilometer, ...farDrive])).toMatchObject([
    { km: 1 },
    { km: 1 },
  ]);
});
