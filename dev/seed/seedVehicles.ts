import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import type { Fix } from '../../contracts/fixes';
import type { Coordinates } from '../../contracts/geo';
import { HOUR_MS, SECOND_MS } from '../../contracts/time';
import type { Dependencies } from '../../functions/src/dependencies';
import { ingestFixes } from '../../functions/src/telemetry/ingestFixes';
import { createGridRoute, offsetOnGrid, type GridPoint } from '../streetGrid';
import type { SeededAccount } from './accounts';
import { DEMO_DEVICE_IDS, DEMO_HOME, DEMO_SANTIAGO } from './demoValues';

const WORK_OFFSET: GridPoint = [16, -24];
const ROUTE_TO_WORK: GridPoint[] = [
  [0, -6],
  [7, -6],
  [7, -20],
  [16, -20],
  WORK_OFFSET,
];
const ROUTE_FROM_WORK: GridPoint[] = [
  [-6, 0],
  [-6, 17],
  [-12, 17],
  [-12, 21],
  [-16, 21],
  [-16, 24],
];

function ingestRoute(
  dependencies: Dependencies,
  deviceId: string,
  fixes: Fix[],
) {
  return ingestFixes(dependencies, {
    fixes: fixes.map(fix => ({
      ...fix,
      deviceId,
      ts: new Date(fix.ts).toISOString(),
    })),
  });
}

/** Drives to work and back, arriving home about `hoursAgo` hours ago. */
async function seedCommute(
  dependencies: Dependencies,
  deviceId: string,
  home: Coordinates,
  hoursAgo: number,
  returnSpeedKmh = 62,
): Promise<void> {
  const getOptions = (startHoursAgo: number, cruiseSpeedKmh: number) => ({
    startMs: Date.now() - startHoursAgo * HOUR_MS,
    intervalMs: 5 * SECOND_MS,
    cruiseSpeedKmh,
  });
  await ingestRoute(dependencies, deviceId, [
    ...createGridRoute(home, ROUTE_TO_WORK, getOptions(hoursAgo + 3.3, 70)),
    ...createGridRoute(
      offsetOnGrid(home, WORK_OFFSET),
      ROUTE_FROM_WORK,
      getOptions(hoursAgo + 0.3, returnSpeedKmh),
    ),
  ]);
}

async function seedMainVehicle(
  dependencies: Dependencies,
  owner: SeededAccount,
): Promise<string> {
  const deviceId = DEMO_DEVICE_IDS.parked;
  const { vehicleId } = await owner.call('linkVehicle', {
    activationCode: `DEV${deviceId}`,
    alias: 'Cronos',
    plate: 'AF482KD',
    type: 'car',
    odometerKm: 41_000,
  });
  const zones: [
    name: string,
    offset: GridPoint,
    radiusM: number,
    onExit: boolean,
  ][] = [
    ['Casa', [0, 0], 200, true],
    ['Trabajo', WORK_OFFSET, 300, true],
    ['Colegio', [-18, -16], 450, false],
    ['Club', [30, 2], 700, false],
  ];
  for (const [name, offset, radiusM, onExit] of zones) {
    await owner.call('saveZone', {
      vehicleId,
      zone: {
        id: name,
        name,
        ...offsetOnGrid(DEMO_HOME, offset),
        radiusM,
        onEnter: name !== 'Casa',
        onExit,
      },
    });
  }
  const items = [
    { id: 'oil', title: 'Cambio de aceite', dueKm: 50_000 },
    {
      id: 'inspection',
      title: 'VTV',
      dueDate: formatISO(addDays(new Date(), 66), { representation: 'date' }),
    },
    { id: 'tires', title: 'Rotación de cubiertas', dueKm: 45_000 },
  ];
  for (const item of items) {
    await owner.call('saveMaintenanceItem', { vehicleId, item });
  }
  await owner.call('completeMaintenanceItem', { vehicleId, itemId: 'tires' });
  await owner.call('updateVehicle', {
    vehicleId,
    odometerKm: 49_520,
    speedLimitOn: true,
    speedLimitKmh: 80,
  });
  for (const daysAgo of [6, 5, 3, 2, 1, 0]) {
    const returnSpeedKmh = daysAgo < 2 ? 95 + daysAgo : 62;
    await seedCommute(
      dependencies,
      deviceId,
      DEMO_HOME,
      0.2 + daysAgo * 23.9,
      returnSpeedKmh,
    );
  }
  return vehicleId;
}

/** Returns the ID of the vehicle that stays parked at home. */
export async function seedVehicles(
  dependencies: Dependencies,
  owner: SeededAccount,
  chileanOwner: SeededAccount,
): Promise<string> {
  const { driving, offline, chilean } = DEMO_DEVICE_IDS;
  const mainVehicleId = await seedMainVehicle(dependencies, owner);
  await owner.call('linkVehicle', {
    activationCode: `DEV${driving}`,
    alias: 'La Honda',
    plate: 'A153QRT',
    type: 'moto',
    odometerKm: 12_340,
  });
  const { vehicleId } = await owner.call('linkVehicle', {
    activationCode: `DEV${offline}`,
    alias: 'Hilux',
    plate: 'AD907MB',
    type: 'car',
    odometerKm: 131_800,
  });
  await owner.call('updateVehicle', {
    vehicleId,
    speedLimitOn: true,
    speedLimitKmh: 80,
  });
  await seedCommute(
    dependencies,
    offline,
    offsetOnGrid(DEMO_HOME, [-31, 12]),
    75,
  );
  await chileanOwner.call('linkVehicle', {
    activationCode: `DEV${chilean}`,
    alias: 'Swift',
    plate: 'LKRT42',
    type: 'car',
    odometerKm: 28_150,
  });
  await seedCommute(dependencies, chilean, DEMO_SANTIAGO, 1);
  return mainVehicleId;
}
