import { z } from 'zod';
import { createCodeSchema, createLabelSchema, idSchema } from './fields';
import type { Fix } from './fixes';
import type { Zone } from './zones';

export const MIN_SPEED_LIMIT_KMH = 20;
export const MAX_SPEED_LIMIT_KMH = 200;
export const MAX_ALIAS_LENGTH = 40;
export const MAX_ODOMETER_KM = 5_000_000;

export const vehicleTypeSchema = z.enum(['car', 'moto']);
export type VehicleType = z.infer<typeof vehicleTypeSchema>;

export const tamperKindSchema = z.enum(['power_cut', 'jamming', 'tow']);
export type TamperKind = z.infer<typeof tamperKindSchema>;

export const vehicleDetailsSchema = z.object({
  alias: createLabelSchema(MAX_ALIAS_LENGTH),
  plate: createCodeSchema(/^[A-ZÑ\d]{1,12}$/, '1-12 letters or digits'),
  type: vehicleTypeSchema,
  odometerKm: z.number().min(0).max(MAX_ODOMETER_KM),
});

export const speedLimitSchema = z.object({
  speedLimitOn: z.boolean(),
  speedLimitKmh: z.int().min(MIN_SPEED_LIMIT_KMH).max(MAX_SPEED_LIMIT_KMH),
});
export type SpeedLimit = z.infer<typeof speedLimitSchema>;

export const linkVehicleSchema = vehicleDetailsSchema.extend({
  activationCode: createCodeSchema(/^[A-Z\d]{4,40}$/, '4-40 letters or digits'),
});

export const vehicleReferenceSchema = z.object({ vehicleId: idSchema });

export const updateVehicleSchema = vehicleReferenceSchema.extend({
  ...vehicleDetailsSchema.partial().shape,
  ...speedLimitSchema.partial().shape,
});

export const setParkedModeSchema = vehicleReferenceSchema.extend({
  parked: z.boolean(),
});

export interface VehicleDocument
  extends z.infer<typeof vehicleDetailsSchema>, SpeedLimit {
  ownerId: string;
  deviceId: string;
  parked: boolean;
  zones: Zone[];
  lastFix: (Omit<Fix, 'ts'> & { ts: Date }) | null;
  lastFixAt: Date | null;
  theftReportedAt: Date | null;
  createdAt: Date;
}
