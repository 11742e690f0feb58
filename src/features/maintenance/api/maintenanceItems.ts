import { selectAll, useLiveQuery } from '../../../shared/hooks/useLiveQuery';
import { defineLiveQuery } from '../../../shared/services/liveQueries';
import type { MaintenanceItem } from '../../../shared/types/documents';

export function useMaintenanceItems(vehicleId: string) {
  return useLiveQuery(
    defineLiveQuery<MaintenanceItem>({
      collection: `vehicles/${vehicleId}/maintenanceItems`,
    }),
    selectAll,
  );
}
