import { tz } from '@date-fns/tz';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import type { Transaction } from 'firebase-admin/firestore';
import { COUNTRY_TIME_ZONES } from '../../../contracts/countries';
import {
  getMaintenanceStatus,
  MAINTENANCE_LEAD_DAYS,
  MAINTENANCE_LEAD_KM,
  type MaintenanceItemDocument,
} from '../../../contracts/maintenance';
import type { Dependencies } from '../dependencies';
import { addNotification } from '../notifications/addNotification';
import { processDocuments } from '../shared/paging';

/** Returns the earliest time and odometer reading at which one of `items` becomes due. */
function getNextCheck(items: MaintenanceItemDocument[], timeZone: string) {
  const dueTimes = items.flatMap(({ dueDate }) =>
    dueDate
      ? subDays(
          parseISO(dueDate, { in: tz(timeZone) }),
          MAINTENANCE_LEAD_DAYS,
        ).getTime()
      : [],
  );
  const dueReadings = items.flatMap(({ dueKm }) =>
    dueKm ? dueKm - MAINTENANCE_LEAD_KM : [],
  );
  return {
    maintenanceCheckAt:
      dueTimes.length > 0 ? new Date(Math.min(...dueTimes)) : null,
    maintenanceCheckKm:
      dueReadings.length > 0 ? Math.min(...dueReadings) : null,
  };
}

async function remindOwner(
  transaction: Transaction,
  dependencies: Dependencies,
  vehicleId: string,
  now: Date,
): Promise<void> {
  const { database } = dependencies;
  const reference = database.vehicles.doc(vehicleId);
  const vehicle = (await transaction.get(reference)).data();
  const owner =
    vehicle &&
    (await transaction.get(database.users.doc(vehicle.ownerId))).data();
  if (!vehicle?.subscriptionActive || !owner) {
    return;
  }
  const items = await transaction.get(
    database
      .getMaintenanceItems(vehicleId)
      .where('doneAt', '==', null)
      .where('remindedAt', '==', null),
  );
  const timeZone = COUNTRY_TIME_ZONES[owner.country];
  const today = formatISO(now, { representation: 'date', in: tz(timeZone) });

  const upcomingItems: MaintenanceItemDocument[] = [];
  for (const snapshot of items.docs) {
    const item = snapshot.data();
    const { isDue, remaining, unit } = getMaintenanceStatus(
      item,
      today,
      vehicle.odometerKm,
    );
    if (!isDue) {
      upcomingItems.push(item);
      continue;
    }
    transaction.update(snapshot.ref, { remindedAt: now });
    addNotification(transaction, dependencies, {
      userId: vehicle.ownerId,
      refId: vehicleId,
      eventKey: [
        snapshot.id,
        item.scheduledAt.getTime(),
        item.dueDate,
        item.dueKm,
      ].join(),
      content: {
        type: 'maintenance',
        params: {
          vehicleAlias: vehicle.alias,
          title: item.title,
          remaining,
          unit,
        },
      },
    });
  }
  transaction.update(reference, getNextCheck(upcomingItems, timeZone));
}

export function sendMaintenanceReminders(
  dependencies: Dependencies,
  now: Date,
): Promise<void> {
  const { database } = dependencies;
  return processDocuments(
    database.vehicles.where('maintenanceCheckAt', '<=', now),
    ({ id }) =>
      database.firestore.runTransaction(transaction =>
        remindOwner(transaction, dependencies, id, now),
      ),
  );
}
