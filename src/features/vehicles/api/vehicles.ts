import { useUserId } from '../../../shared/hooks/useEnvironment';
import { useLiveQuery } from '../../../shared/hooks/useLiveQuery';
import { defineLiveQuery } from '../../../shared/services/liveQueries';
import type { Vehicle } from '../../../shared/types/documents';

function createVehiclesQuery(userId: string) {
  return defineLiveQuery<Vehicle>({
    collection: 'vehicles',
    filters: [['ownerId', '==', userId]],
    orderBy: ['createdAt', 'asc'],
  });
}

/** Lists select only the IDs, so that a fix re-renders only that vehicle's components. */
export function useVehicleIds() {
  return useLiveQuery(createVehiclesQuery(useUserId()), vehicles =>
    vehicles.map(({ id }) => id),
  );
}

export function useVehicle(vehicleId: string) {
  return useLiveQuery(
    createVehiclesQuery(useUserId()),
    vehicles => vehicles.find(({ id }) => id === vehicleId) ?? null,
  );
}
