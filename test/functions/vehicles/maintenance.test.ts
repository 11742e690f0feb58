import { DAY_MS, MINUTE_MS } from '../../../contracts/time';
import { createDrive } from '../../support/routes';
import {
  database,
  expectRefusal,
  readDocuments,
  readNotifications,
  runJobsAfter,
  server,
  setClock,
} from '../../support/testServer';
import { createVehicleOwner, linkVehicle } from '../../support/vehicles';

let owner;
let vehicle;

beforeEach(async () => {
  owner = await createVehicleOwner();
  vehicle = await linkVehicle(owner);
});

function saveItem(fields) {
  return vehicle.call('saveMaintenanceItem', {
    item: { id: 'oil', title: 'Aceite', ...fields },
  });
}

async function countRemindersAfter(durationMs) {
  await runJobsAfter(durationMs);
  return (await readNotifications(owner, 'maintenance')).length;
}

test('an item needs a date or a reading', async () => {
  await expectRefusal(saveItem({}), 'invalid_input');
});

test("a date is due 7 days ahead, from midnight in the user's country", async () => {
  await saveItem({ dueDate: '2027-03-20' });
  setClock('2027-03-12T23:59:00-03:00');
  expect([
    await countRemindersAfter(0),
    await countRemindersAfter(MINUTE_MS),
    await countRemindersAfter(DAY_MS),
  ]).toEqual([0, 1, 1]);
});

test('a reading is due 500 km ahead', async () => {
  await saveItem({ dueKm: 1501 });
  expect(await countRemindersAfter(0)).toBe(0);
  await vehicle.sendFixes(...createDrive({ durationSeconds: 70 }));
  expect(await countRemindersAfter(0)).toBe(1);
});

test.each([
  ['its due value', { dueKm: 1200 }, 2],
  ['only its title', { dueKm: 1100, title: 'Filtro' }, 1],
])(
  'after editing %s, a due item has the expected reminder count',
  async (_description, fields, expectedCount) => {
    await saveItem({ dueKm: 1100 });
    await runJobsAfter(0);
    await saveItem(fields);
    expect(await countRemindersAfter(MINUTE_MS)).toBe(expectedCount);
  },
);

test('a completed item has doneAt and no reminder', async () => {
  await saveItem({ dueKm: 1100 });
  await vehicle.call('completeMaintenanceItem', { itemId: 'oil' });
  expect(
    await readDocuments(database.getMaintenanceItems(vehicle.id)),
  ).toMatchObject([{ doneAt: server.clock.now() }]);
  expect(await countRemindersAfter(0)).toBe(0);
});

test('a deleted item has no reminder', async () => {
  await saveItem({ dueKm: 1100 });
  await vehicle.call('deleteMaintenanceItem', { itemId: 'oil' });
  expect(await countRemindersAfter(0)).toBe(0);
});
