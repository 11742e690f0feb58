import {
  GrpcStatus,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import pRetry from 'p-retry';
import type { Dependencies } from '../dependencies';
import { hasErrorCode } from '../shared/errors';
import type { VehicleRecord } from '../shared/records';
import { evaluateMessages } from './evaluateMessages';
import type { DeviceMessage } from './messages';
import { writeEvaluation } from './writeEvaluation';

/** The most values that one Firestore `in` filter takes. */
const MAX_GROUP_SIZE = 30;
const CONFLICT_RETRY_OPTIONS = {
  retries: 20,
  minTimeout: 10,
  maxTimeout: 500,
  randomize: true,
  shouldRetry: isWriteConflict,
};

export interface RejectedFix {
  index: number;
  reason: string;
}

export interface IngestResult {
  acceptedCount: number;
  rejectedFixes: RejectedFix[];
}

interface DeviceBatch {
  deviceId: string;
  messages: DeviceMessage[];
}

function isWriteConflict(error: unknown): boolean {
  return hasErrorCode(
    error,
    GrpcStatus.FAILED_PRECONDITION,
    GrpcStatus.ABORTED,
    GrpcStatus.NOT_FOUND,
  );
}

function groupByDevice(messages: DeviceMessage[]): DeviceBatch[] {
  const batches = new Map<string, DeviceBatch>();
  for (const message of messages) {
    const batch = batches.get(message.deviceId) ?? {
      deviceId: message.deviceId,
      messages: [],
    };
    batch.messages.push(message);
    batches.set(message.deviceId, batch);
  }
  return [...batches.values()];
}

function getRejectionReason(
  message: DeviceMessage,
  vehicle: VehicleRecord | undefined,
): string | null {
  if (!vehicle) {
    return `deviceId "${message.deviceId}" is not linked to a vehicle`;
  }
  if (!vehicle.subscriptionActive) {
    return `deviceId "${message.deviceId}" has a suspended subscription`;
  }
  if (
    vehicle.historyStartsAt &&
    message.ts < vehicle.historyStartsAt.getTime()
  ) {
    return `ts "${new Date(message.ts).toISOString()}" is before the device was linked to its current vehicle`;
  }
  return message.rejectionReason;
}

/** One optimistic transaction: a query, then a commit that fails if a vehicle has changed. */
async function commitDevices(
  dependencies: Dependencies,
  devices: DeviceBatch[],
): Promise<RejectedFix[]> {
  const { database } = dependencies;
  const snapshots = await database.vehicles
    .where(
      'deviceId',
      'in',
      devices.map(({ deviceId }) => deviceId),
    )
    .get();
  const snapshotsByDeviceId = new Map<
    string,
    QueryDocumentSnapshot<VehicleRecord>
  >(snapshots.docs.map(snapshot => [snapshot.get('deviceId'), snapshot]));

  const batch = database.firestore.batch();
  const rejectedFixes: RejectedFix[] = [];
  for (const { deviceId, messages } of devices) {
    const snapshot = snapshotsByDeviceId.get(deviceId);
    const vehicle = snapshot?.data();
    if (snapshot && vehicle?.subscriptionActive) {
      writeEvaluation(
        batch,
        dependencies,
        snapshot,
        evaluateMessages(vehicle, messages),
      );
    }
    for (const message of messages) {
      const reason = getRejectionReason(message, vehicle);
      if (reason) {
        rejectedFixes.push({ index: message.index, reason });
      }
    }
  }
  await batch.commit();
  return rejectedFixes;
}

/** After a conflict each device retries alone, so a busy one cannot starve its group. */
async function ingestGroup(
  dependencies: Dependencies,
  devices: DeviceBatch[],
): Promise<RejectedFix[]> {
  try {
    return await commitDevices(dependencies, devices);
  } catch (error) {
    if (!isWriteConflict(error)) {
      throw error;
    }
    const results = await Promise.all(
      devices.map(device =>
        pRetry(
          () => commitDevices(dependencies, [device]),
          CONFLICT_RETRY_OPTIONS,
        ),
      ),
    );
    return results.flat();
  }
}

/** Stores `messages` and raises their alerts. Returns those that were wholly or partly dropped. */
export async function ingestMessages(
  dependencies: Dependencies,
  messages: DeviceMessage[],
): Promise<RejectedFix[]> {
  const devices = groupByDevice(messages);
  const results: Promise<RejectedFix[]>[] = [];
  for (let offset = 0; offset < devices.length; offset += MAX_GROUP_SIZE) {
    results.push(
      ingestGroup(dependencies, devices.slice(offset, offset + MAX_GROUP_SIZE)),
    );
  }
  return (await Promise.all(results)).flat();
}
