import { z } from 'zod';
import {
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timeSchema,
} from './fields';
import { MINUTE_MS } from './time';

/** An SOS takes a position dated less than this long before or after the hold. */
export const SOS_POSITION_WINDOW_MS = 2 * MINUTE_MS;

const positionSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
  accuracyM: z.number().min(0),
  ts: timeSchema,
});

export const sendSosSchema = z.object({
  alertId: idSchema,
  ts: timeSchema,
  position: positionSchema.nullish(),
});
export const updateSosPositionSchema = z.object({
  alertId: idSchema,
  position: positionSchema,
});
export const cancelSosSchema = z.object({ alertId: idSchema });

/** `sending` exists only on the phone, until the server replies. */
export type SosStatus = 'sending' | 'sent' | 'cancelled' | 'failed';

export interface SosAlertDocument {
  userId: string;
  lat: number | null;
  lng: number | null;
  ts: Date;
  status: Exclude<SosStatus, 'sending'>;
  createdAt: Date;
}

export function isSosPositionCurrent(
  positionMs: number,
  alertMs: number,
): boolean {
  return Math.abs(alertMs - positionMs) < SOS_POSITION_WINDOW_MS;
}
