import { expect } from '@playwright/test';
import { getDistanceM } from '../../contracts/geo';
import { DAY_MS } from '../../contracts/time';
import { sendFixes } from '../../dev/simulator/operatorClient';
import {
  BROWSER_OPTIONS,
  getButton,
  getField,
  getText,
  pressButtons,
} from '../support/browser';
import {
  createDrive,
  createZone,
  getPosition,
  ORIGIN,
} from '../support/routes';
import { createUser, generateDigits, server, test } from './fixtures';

let owner;
let deviceId;
let vehicleId;

function sendPosition(distanceM, speedKmh = 0) {
  return sendFixes(deviceId, [{ ...getPosition(distanceM), speedKmh }]);
}

test.beforeEach(async () => {
  owner = await createUser('Lucía', {
    subscriptions: [{ kind: 'auto', status: 'active', country: 'AR' }],
  });
  deviceId = generateDigits();
  ({ vehicleId } = await owner.call('linkVehicle', {
    activationCode: `DEV${deviceId}`,
    alias: 'Cronos',
    plate: 'AB123CD',
    type: 'car',
    odometerKm: 1000,
  }));
});

test('a vehicle linked in the app moves on its map', async ({ openApp }) => {
  deviceId = generateDigits();
  const page = await openApp(owner);
  await pressButtons(page, 'See list', 'Add vehicle');
  await getField(page, 'Activation code').fill(`dev-${deviceId}`);
  await getField(page, 'Name').fill('Hilux');
  await getField(page, 'Plate').fill('af 482-kd');
  await getField(page, 'Odometer (km)').fill('49.580');
  await pressButtons(page, 'Link vehicle');
  await expect(getText(page, '49,580 km')).toBeVisible();

  await sendPosition(0);
  await expect(page.locator('[data-position]')).toHaveAttribute(
    'data-position',
    '-34.6000,-58.4000',
  );
  await sendPosition(1000, 40);
  await expect(page.locator('[data-position]')).toHaveAttribute(
    'data-position',
    '-34.5910,-58.4000',
  );
});

test('with 20 zones the editor shows 20/20 and Save is disabled', async ({
  openApp,
}) => {
  for (let index = 0; index < 20; index++) {
    await owner.call('saveZone', {
      vehicleId,
      zone: createZone({ id: `zone-${index}` }),
    });
  }
  const page = await openApp(owner);
  await pressButtons(page, 'Cronos', 'Zones', 'New zone');
  await expect(getButton(page, 'Save')).toBeDisabled();
  await expect(getText(page, '20/20')).toBeVisible();
});

test('a fix 500 m outside a zone produces one zone exit notification', async ({
  openApp,
}) => {
  await sendPosition(0);
  const page = await openApp(owner);
  await pressButtons(page, 'Cronos', 'Zones', 'New zone');
  await getField(page, 'Name').fill('Home');
  await pressButtons(page, 'Save');
  await expect(getText(page, '200 m · on enter and exit')).toBeVisible();
  await sendPosition(700);
  await sendPosition(710);
  await pressButtons(page, 'Back', 'Back', 'Notifications, 1 unread');
  await expect(getText(page, 'Cronos left Home')).toHaveCount(1);
});

test('moving the map moves the center of the zone', async ({ openApp }) => {
  await owner.call('saveZone', { vehicleId, zone: createZone() });
  const page = await openApp(owner);
  await pressButtons(page, 'Cronos', 'Zones', 'Casa');
  await page.getByRole('img', { name: 'Zone center' }).waitFor();
  await page.mouse.move(300, 220);
  await page.mouse.down();
  await page.mouse.move(60, 220, { steps: 12 });
  await page.mouse.up();
  await pressButtons(page, 'Save');
  await expect(getText(page, 'Safe zones')).toBeVisible();
  const [zone] = (await server.database.vehicles.doc(vehicleId).get()).data()
    .zones;
  expect(zone.lng).toBeGreaterThan(ORIGIN.lng + 0.001);
  expect(getDistanceM({ ...zone, lng: ORIGIN.lng }, ORIGIN)).toBeLessThan(5);
});

test('in parked mode a fix 200 m away produces an alert, from which theft is reported', async ({
  openApp,
  emails,
}) => {
  await sendPosition(0);
  const page = await openApp(owner);
  await pressButtons(page, 'Cronos');
  await page.getByRole('switch', { name: 'Parked mode' }).click();
  await expect(page.getByRole('switch', { name: 'Parked mode' })).toBeChecked();
  await sendPosition(200);
  await pressButtons(
    page,
    'Back',
    'Cronos moved',
    'Report theft',
    'Yes, it was stolen',
  );
  await expect(getText(page, /^Theft report recorded/)).toBeVisible();
  await expect
    .poll(() => emails.filter(({ to }) => to === owner.email))
    .toMatchObject([{ subject: 'Cronos moved' }]);
});

test('with a limit of 80, three fixes at 95 km/h produce one overspeed alert', async ({
  openApp,
}) => {
  const page = await openApp(owner);
  await pressButtons(page, 'Cronos', 'Speed');
  await page.getByRole('radio', { name: '80' }).click();
  await pressButtons(page, 'Save');
  await expect(getButton(page, /^Speed.*80 km\/h/)).toBeVisible();
  for (const distanceM of [0, 100, 200]) {
    await sendPosition(distanceM, 95);
  }
  await pressButtons(page, 'Back', 'Notifications, 1 unread');
  await expect(getText(page, 'Cronos, 95 km/h (limit 80)')).toHaveCount(1);
});

test('trip history offers 30 days, and the oldest one opens its trip', async ({
  openApp,
}) => {
  const oldestDate = new Date(Date.now() - 29 * DAY_MS).toLocaleDateString(
    'sv',
    { timeZone: BROWSER_OPTIONS.timezoneId },
  );
  const startMs = Date.parse(`${oldestDate}T12:00:00-03:00`);
  await sendFixes(
    deviceId,
    createDrive({ durationSeconds: 600 }).map(fix => ({
      ...fix,
      ts: new Date(startMs + fix.ts),
    })),
  );
  const page = await openApp(owner);
  await pressButtons(page, 'Cronos', 'Trips');
  await expect(page.getByRole('radio')).toHaveCount(30);
  await page.getByRole('radio').last().click();
  await pressButtons(page, '12:00 – 12:10');
  await page.getByRole('slider').click();
  await expect(getText(page, '60 km/h · 12:05')).toBeVisible();
});

test('a maintenance item is added and marked done', async ({ openApp }) => {
  const page = await openApp(owner);
  await pressButtons(page, 'Cronos', 'Service', 'New item');
  await getField(page, 'Item').fill('Oil change');
  await getField(page, 'Due at (km)').fill('1,420');
  await pressButtons(page, 'Save');
  await expect(getText(page, 'In 420 km')).toBeVisible();
  await pressButtons(page, 'Done');
  await expect(getText(page, 'Completed')).toBeVisible();
});

test('an unlinked vehicle leaves Home', async ({ openApp }) => {
  const page = await openApp(owner);
  await pressButtons(page, 'Cronos', 'Edit', 'Unlink vehicle', 'Yes, unlink');
  await expect(getButton(page, 'Add vehicle')).toBeVisible();
});
