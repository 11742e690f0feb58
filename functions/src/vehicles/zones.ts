import { MAX_ZONE_COUNT } from '../../../contracts/zones';
import { createError } from '../shared/errors';
import type { Handler } from '../shared/handlers';
import { removeZoneState, resetZoneState } from '../telemetry/rules/zones';
import { runVehicleTransaction } from './vehicleAccess';

export const saveZone: Handler<'saveZone'> = (
  dependencies,
  caller,
  { vehicleId, zone },
) =>
  runVehicleTransaction(
    dependencies,
    caller,
    vehicleId,
    ({ transaction, reference, vehicle }) => {
      const stored = vehicle.zones.find(({ id }) => id === zone.id);
      if (!stored && vehicle.zones.length >= MAX_ZONE_COUNT) {
        throw createError(
          'zone_limit_reached',
          `vehicleId "${vehicleId}" already has ${MAX_ZONE_COUNT} zones`,
        );
      }
      const hasSameArea =
        stored?.lat === zone.lat &&
        stored.lng === zone.lng &&
        stored.radiusM === zone.radiusM;
      const zoneState = vehicle.ruleState.zones;
      transaction.update(reference, {
        zones: stored
          ? vehicle.zones.map(other => (other === stored ? zone : other))
          : [...vehicle.zones, zone],
        'ruleState.zones': hasSameArea
          ? zoneState
          : resetZoneState(zoneState, zone, vehicle.lastFix),
      });
    },
  );

export const deleteZone: Handler<'deleteZone'> = (
  dependencies,
  caller,
  { vehicleId, zoneId },
) =>
  runVehicleTransaction(
    dependencies,
    caller,
    vehicleId,
    ({ transaction, reference, vehicle }) => {
      transaction.update(reference, {
        zones: vehicle.zones.filter(({ id }) => id !== zoneId),
        'ruleState.zones': removeZoneState(vehicle.ruleState.zones, zoneId),
      });
    },
  );
