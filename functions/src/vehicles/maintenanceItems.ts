import { MAX_PENDING_MAINTENANCE_COUNT } from '../../../contracts/maintenance';
import { createError } from '../shared/errors';
import type { Handler } from '../shared/handlers';
import { runVehicleTransaction } from './vehicleAccess';

export const saveMaintenanceItem: Handler<'saveMaintenanceItem'> = (
  dependencies,
  caller,
  { vehicleId, item },
) =>
  runVehicleTransaction(
    dependencies,
    caller,
    vehicleId,
    async ({ transaction, reference, vehicle }) => {
      const { id, title, dueDate = null, dueKm = null } = item;
      const items = dependencies.database.getMaintenanceItems(vehicleId);
      const stored = (await transaction.get(items.doc(id))).data();
      if (stored?.dueDate === dueDate && stored.dueKm === dueKm) {
        transaction.update(items.doc(id), { title });
        return;
      }
      if (!stored || stored.doneAt) {
        const pendingCount = (
          await transaction.get(items.where('doneAt', '==', null).count())
        ).data().count;
        if (pendingCount >= MAX_PENDING_MAINTENANCE_COUNT) {
          throw createError(
            'maintenance_limit_reached',
            `vehicleId "${vehicleId}" already has ${pendingCount} pending items`,
          );
        }
      }
      // New due values make the item pending again and reset its reminder.
      const now = dependencies.clock.now();
      transaction.set(items.doc(id), {
        vehicleId,
        title,
        dueDate,
        dueKm,
        doneAt: null,
        remindedAt: null,
        scheduledAt: now,
        scheduledAtKm: vehicle.odometerKm,
      });
      transaction.update(reference, { maintenanceCheckAt: now });
    },
  );

export const completeMaintenanceItem: Handler<'completeMaintenanceItem'> = (
  dependencies,
  caller,
  { vehicleId, itemId },
) =>
  runVehicleTransaction(
    dependencies,
    caller,
    vehicleId,
    async ({ transaction }) => {
      const itemReference = dependencies.database
        .getMaintenanceItems(vehicleId)
        .doc(itemId);
      const item = (await transaction.get(itemReference)).data();
      if (!item) {
        throw createError('not_found', `itemId "${itemId}" does not exist`);
      }
      transaction.update(itemReference, {
        doneAt: item.doneAt ?? dependencies.clock.now(),
      });
    },
  );

export const deleteMaintenanceItem: Handler<'deleteMaintenanceItem'> = (
  dependencies,
  caller,
  { vehicleId, itemId },
) =>
  runVehicleTransaction(dependencies, caller, vehicleId, ({ transaction }) => {
    transaction.delete(
      dependencies.database.getMaintenanceItems(vehicleId).doc(itemId),
    );
  });
