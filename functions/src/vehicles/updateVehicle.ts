import type { Handler } from '../shared/handlers';
import { runVehicleTransaction } from './vehicleAccess';

export const updateVehicle: Handler<'updateVehicle'> = (
  dependencies,
  caller,
  { vehicleId, ...changes },
) =>
  runVehicleTransaction(
    dependencies,
    caller,
    vehicleId,
    ({ transaction, reference }) => {
      const now = dependencies.clock.now();
      const odometerChanges =
        changes.odometerKm === undefined
          ? {}
          : { odometerReadAt: now, maintenanceCheckAt: now };
      transaction.set(
        reference,
        { ...changes, ...odometerChanges },
        { merge: true },
      );
    },
  );
