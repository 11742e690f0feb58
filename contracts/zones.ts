import { z } from 'zod';
import {
  createLabelSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
} from './fields';
import { getDistanceM, type Coordinates } from './geo';

export const MAX_ZONE_COUNT = 20;
export const MIN_ZONE_RADIUS_M = 100;
export const MAX_ZONE_RADIUS_M = 5000;
export const MAX_ZONE_NAME_LENGTH = 40;

export const zoneSchema = z.object({
  id: idSchema,
  name: createLabelSchema(MAX_ZONE_NAME_LENGTH),
  lat: latitudeSchema,
  lng: longitudeSchema,
  radiusM: z.int().min(MIN_ZONE_RADIUS_M).max(MAX_ZONE_RADIUS_M),
  onEnter: z.boolean(),
  onExit: z.boolean(),
});
export type Zone = z.infer<typeof zoneSchema>;

export const saveZoneSchema = z.object({
  vehicleId: idSchema,
  zone: zoneSchema,
});
export const deleteZoneSchema = z.object({
  vehicleId: idSchema,
  zoneId: idSchema,
});

export function isInsideZone(zone: Zone, position: Coordinates): boolean {
  return getDistanceM(zone, position) <= zone.radiusM;
}

/** Returns the smallest zone that contains `position`. */
export function findZoneAt(
  zones: Zone[],
  position: Coordinates,
): Zone | undefined {
  return zones
    .filter(zone => isInsideZone(zone, position))
    .sort((first, second) => first.radiusM - second.radiusM)[0];
}
