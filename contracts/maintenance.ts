import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import { createLabelSchema, idSchema } from './fields';
import { MAX_ODOMETER_KM } from './vehicles';

export const MAINTENANCE_LEAD_DAYS = 7;
export const MAINTENANCE_LEAD_KM = 500;
export const MAX_PENDING_MAINTENANCE_COUNT = 50;
export const MAX_MAINTENANCE_TITLE_LENGTH = 60;

export const maintenanceItemSchema = z
  .object({
    id: idSchema,
    title: createLabelSchema(MAX_MAINTENANCE_TITLE_LENGTH),
    dueDate: z.iso
      .date()
      .startsWith('20', 'expected a year from 2000 to 2099')
      .nullish(),
    dueKm: z.int().min(1).max(MAX_ODOMETER_KM).nullish(),
  })
  .refine(item => item.dueDate || item.dueKm, {
    path: ['dueDate'],
    error: 'expected dueDate, dueKm or both',
  });

export const saveMaintenanceItemSchema = z.object({
  vehicleId: idSchema,
  item: maintenanceItemSchema,
});
export const maintenanceItemReferenceSchema = z.object({
  vehicleId: idSchema,
  itemId: idSchema,
});

export interface MaintenanceItemDocument {
  vehicleId: string;
  title: string;
  /** A calendar date, `yyyy-MM-dd`. */
  dueDate: string | null;
  dueKm: number | null;
  doneAt: Date | null;
  remindedAt: Date | null;
  /** The time and odometer reading at which the due values were set. */
  scheduledAt: Date;
  scheduledAtKm: number;
}

type DueValues = Pick<MaintenanceItemDocument, 'dueDate' | 'dueKm'>;

export interface MaintenanceStatus {
  isDue: boolean;
  /** Negative when overdue. */
  remaining: number;
  unit: 'km' | 'days';
}

/**
 * Returns the status by the more urgent of the two due values; the date if they are level.
 * `today` is a calendar date, `yyyy-MM-dd`.
 */
export function getMaintenanceStatus(
  { dueDate, dueKm }: DueValues,
  today: string,
  odometerKm: number,
): MaintenanceStatus {
  const days =
    dueDate === null
      ? Infinity
      : differenceInCalendarDays(parseISO(dueDate), parseISO(today));
  const km = dueKm === null ? Infinity : Math.ceil(dueKm - odometerKm);
  return days / MAINTENANCE_LEAD_DAYS <= km / MAINTENANCE_LEAD_KM
    ? { isDue: days <= MAINTENANCE_LEAD_DAYS, remaining: days, unit: 'days' }
    : { isDue: km <= MAINTENANCE_LEAD_KM, remaining: km, unit: 'km' };
}
