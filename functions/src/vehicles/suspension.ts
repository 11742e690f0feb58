import type {
  QueryDocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import type { VehicleRecord } from '../shared/records';
import { getOfflineAlertTime } from './parkedMode';

/** Copies the subscription status to a vehicle, and stops or restarts its deadlines. */
export function setVehicleServiceActive(
  transaction: Transaction,
  dependencies: Dependencies,
  snapshot: QueryDocumentSnapshot<VehicleRecord>,
  isActive: boolean,
): void {
  const { subscriptionActive, parked } = snapshot.data();
  if (subscriptionActive !== isActive) {
    transaction.update(snapshot.ref, {
      subscriptionActive: isActive,
      offlineAlertAt:
        isActive && parked ? getOfflineAlertTime(dependencies) : null,
      maintenanceCheckAt: isActive ? dependencies.clock.now() : null,
    });
  }
}
