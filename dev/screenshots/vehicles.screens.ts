import { createAccount } from '../seed/accounts';
import { DEMO_DEVICE_IDS, DEMO_HOME } from '../seed/demoValues';
import { setSubscriptionStatus } from '../simulator/accountActions';
import { sendFixes } from '../simulator/operatorClient';
import { offsetOnGrid } from '../streetGrid';
import { server, test } from './fixtures';

test('vehicles', async ({ phone, page }) => {
  await phone.openApp('lucia');
  await phone.pressNamedButton(/ 3$/);
  await phone.captureScreen('vehicles-01-list');
  await phone.pressNamedButton('Hilux');
  await phone.captureScreen('vehicles-02-map-stale');
  await phone.pressButtons('common.back');
  await phone.pressNamedButton('Cronos');
  await phone.captureScreen('vehicles-03-map');
  await phone.pressButtons('vehicles.tiles.speed');
  await phone.captureScreen('vehicles-04-speed-limit');
  await phone.pressButtons('common.back', 'vehicles.tiles.zones');
  await phone.captureScreen('vehicles-05-zones');
  await phone.pressNamedButton('Colegio');
  await phone.captureScreen('vehicles-06-zone-editor');
  await phone.fillField('zones.name', 'Escuela');
  await phone.pressButtons('common.back');
  await phone.captureScreen('vehicles-07-discard-changes');
  await phone.pressButtons(
    'common.discard',
    'common.back',
    'vehicles.tiles.trips',
  );
  await page.getByRole('radio').nth(1).click();
  await phone.captureScreen('vehicles-08-trips');
  await page.getByRole('button', { name: '→' }).first().click();
  await phone.captureScreen('vehicles-09-trip');
  await phone.pressButtons(
    'common.back',
    'common.back',
    'vehicles.tiles.maintenance',
  );
  await phone.captureScreen('vehicles-10-maintenance');
  await phone.pressNamedButton('VTV');
  await phone.captureScreen('vehicles-11-maintenance-editor');
  await phone.pressButtons('common.back', 'common.back', 'common.edit');
  await phone.captureScreen('vehicles-12-edit');

  await page.context().setOffline(true);
  await phone.pressButtons('common.back');
  await phone.captureScreen('vehicles-13-map-offline');
  await phone.pressButtons('vehicles.tiles.zones');
  await phone.captureScreen('vehicles-14-zones-offline');
  await phone.pressButtons('common.back', 'vehicles.tiles.trips');
  await page.getByRole('radio').nth(1).click();
  await phone.pressNamedButton('→');
  await phone.captureScreen('vehicles-15-trip-offline');
});

test('theft and suspension', async ({ phone }) => {
  await sendFixes(DEMO_DEVICE_IDS.parked, [
    { ...offsetOnGrid(DEMO_HOME, [2.4, 0]), speedKmh: 38 },
  ]);
  await phone.openApp('lucia');
  await phone.pressNamedButton(/Cronos (se movió|moved)/);
  await phone.captureScreen('vehicles-16-theft-alert');
  await phone.pressButtons('theft.report');
  await phone.captureScreen('vehicles-17-theft-confirmation');
  await phone.pressButtons('theft.confirm');
  await phone.captureScreen('vehicles-18-theft-reported');
  await setSubscriptionStatus('lucia@example.com', 'suspended');
  await phone.captureScreen('vehicles-19-suspended');
});

test('a first vehicle', async ({ phone }) => {
  await createAccount(server, {
    id: 'ana',
    subscriptions: [{ kind: 'auto', status: 'active', country: 'AR' }],
  });
  await phone.openApp('ana');
  await phone.pressButtons('vehicles.add', 'vehicles.link');
  await phone.captureScreen('vehicles-20-add-invalid');
  await phone.fillField('vehicles.form.activationCode', 'XYZ-123');
  await phone.fillField('vehicles.form.alias', 'Gol');
  await phone.fillField('vehicles.form.plate', 'AC 310 LP');
  await phone.fillField('vehicles.form.odometer', '82.400');
  await phone.pressButtons('vehicles.link');
  await phone.captureScreen('vehicles-21-add-refused');
  await phone.fillField('vehicles.form.activationCode', 'DEV5');
  await phone.pressButtons('vehicles.link', 'vehicles.tiles.zones');
  await phone.captureScreen('vehicles-22-zones-empty');
  await phone.pressButtons('common.back', 'vehicles.tiles.trips');
  await phone.captureScreen('vehicles-23-trips-empty');
  await phone.pressButtons('common.back', 'vehicles.tiles.maintenance');
  await phone.captureScreen('vehicles-24-maintenance-empty');
});
