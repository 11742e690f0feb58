import { provisionAccount } from '../../functions/src/accounts/provisionAccount';
import { ingestFixes } from '../../functions/src/telemetry/ingestFixes';
import {
  advanceClock,
  createUser,
  database,
  readDocument,
  readDocuments,
  server,
} from './testServer';

const AUTO_SUBSCRIPTION = {
  kind: 'auto',
  status: 'active',
  country: 'AR',
};
export const VEHICLE_DETAILS = {
  activationCode: 'DEV1',
  alias: 'Cronos',
  plate: 'AF482KD',
  type: 'car',
  odometerKm: 1000,
};

export function createVehicleOwner(id = 'owner') {
  return createUser(id, { subscriptions: [AUTO_SUBSCRIPTION] });
}

export function setSubscriptionStatus({ email }, kind, status) {
  return provisionAccount(server, {
    email,
    plan: 'basic',
    unlimitedTracking: false,
    subscriptions: [{ kind, status, country: 'AR' }],
  });
}

/** Links a vehicle. Time 0 of its fixes is the time of linking. */
export async function linkVehicle(owner, deviceId = '1') {
  const { vehicleId } = await owner.call('linkVehicle', {
    ...VEHICLE_DETAILS,
    activationCode: `DEV${deviceId}`,
  });
  const linkedAtMs = server.clock.now().getTime();
  return {
    id: vehicleId,
    linkedAtMs,
    call: (name, input = {}) => owner.call(name, { vehicleId, ...input }),
    readDocument: () => readDocument(database.vehicles.doc(vehicleId)),
    readTrips: () => readDocuments(database.getTrips(vehicleId)),
    readChunks: () => readDocuments(database.getFixChunks(vehicleId)),
    /** Advances the clock to the latest fix first. */
    sendFixes(...fixes) {
      advanceClock(
        Math.max(
          0,
          linkedAtMs +
            Math.max(...fixes.map(({ ts }) => ts)) -
            server.clock.now().getTime(),
        ),
      );
      return ingestFixes(server, {
        fixes: fixes.map(fix => ({
          ...fix,
          deviceId,
          ts: new Date(linkedAtMs + fix.ts).toISOString(),
        })),
      });
    },
  };
}
