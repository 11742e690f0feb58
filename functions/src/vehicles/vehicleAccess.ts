import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { createSubscriptionError } from '../accounts/subscriptions';
import type { Dependencies } from '../dependencies';
import { createError } from '../shared/errors';
import type { Caller } from '../shared/handlers';
import type { VehicleRecord } from '../shared/records';

/** Another user's vehicle gives the same error as a missing one. */
export function requireOwnedVehicle(
  vehicle: VehicleRecord | undefined,
  caller: Caller,
  vehicleId: string,
): VehicleRecord {
  if (vehicle?.ownerId !== caller.id) {
    throw createError(
      'not_found',
      `vehicleId "${vehicleId}" is not a vehicle of the caller`,
    );
  }
  return vehicle;
}

interface VehicleTransaction {
  transaction: Transaction;
  reference: DocumentReference<VehicleRecord>;
  vehicle: VehicleRecord;
}

/** Runs `update` in a transaction, if the caller owns the vehicle and its service is active. */
export function runVehicleTransaction<Result>(
  { database }: Dependencies,
  caller: Caller,
  vehicleId: string,
  update: (context: VehicleTransaction) => Result | Promise<Result>,
): Promise<Result> {
  const reference = database.vehicles.doc(vehicleId);
  return database.firestore.runTransaction(async transaction => {
    const vehicle = requireOwnedVehicle(
      (await transaction.get(reference)).data(),
      caller,
      vehicleId,
    );
    if (!vehicle.subscriptionActive) {
      throw createSubscriptionError('auto');
    }
    return update({ transaction, reference, vehicle });
  });
}
