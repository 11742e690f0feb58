import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import {
  getMaintenanceStatus,
  type MaintenanceStatus,
} from '../../../../contracts/maintenance';
import type { MaintenanceItem, Vehicle } from '../../../shared/types/documents';

export function formatCalendarDate(date: Date | number): string {
  return format(date, 'yyyy-MM-dd');
}

export function getItemStatus(
  item: MaintenanceItem,
  vehicle: Vehicle,
): MaintenanceStatus {
  return getMaintenanceStatus(
    item,
    formatCalendarDate(Date.now()),
    vehicle.odometerKm,
  );
}

function getElapsedRatio(start: number, current: number, end: number): number {
  return current >= end ? 1 : Math.max(0, (current - start) / (end - start));
}

/** Returns from 0 to 1 how far the item is from being scheduled to its nearer due value. */
export function getItemProgress(
  { dueDate, dueKm, scheduledAt, scheduledAtKm }: MaintenanceItem,
  vehicle: Vehicle,
): number {
  return Math.max(
    dueDate
      ? getElapsedRatio(scheduledAt, Date.now(), parseISO(dueDate).getTime())
      : 0,
    dueKm ? getElapsedRatio(scheduledAtKm, vehicle.odometerKm, dueKm) : 0,
  );
}
