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
  remainingDays: number | null;
  remainingKm: number | null;
  isDueByDate: boolean;
  isDueByOdometer: boolean;
  isDue: boolean;
}

/** `today` is a calendar date, `yyyy-MM-dd`. Remaining values are negative when overdue. */
export function getMaintenanceStatus(
  { dueDate, dueKm }: DueValues,
  today: string,
  odometerKm: number,
): MaintenanceStatus {
  const remainingDays =
    dueDate === null
      ? null
      : differenceInCalendarDays(parseISO(dueDate), parseISO(today));
  const remainingKm = dueKm === null ? null : dueKm - odometerKm;
  const isDueByDate =
    remainingDays !== null && remainingDays <= MAINTENANCE_LEAD_DAYS;
  const isDueByOdometer =
    remainingKm !== null && remainingKm <= MAINTENANCE_LEAD_KM;
  return {
    remainingDays,
    remainingKm,
    isDueByDate,
    isDueByOdometer,
    isDue: isDueByDate || isDueByOdometer,
  };
}
