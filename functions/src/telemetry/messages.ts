import { z } from 'zod';
import {
  latitudeSchema,
  longitudeSchema,
  timeSchema,
} from '../../../contracts/fields';
import type { RawFix } from '../../../contracts/fixes';
import { DAY_MS, MAX_CLOCK_SKEW_MS } from '../../../contracts/time';
import { TRIP_RETENTION_DAYS } from '../../../contracts/trips';
import type { TamperKind } from '../../../contracts/vehicles';
import { describeIssue } from '../shared/parseInput';

const MAX_ACCURACY_M = 150;

export const deviceIdSchema = z.string().trim().min(1).max(64);

/** What a tracker reports besides its position. These count even if the position does not. */
export interface Signals {
  ts: number;
  ignition: boolean | null;
  tamperKinds: TamperKind[];
}

/** One tracker message, reduced to its usable parts. */
export interface DeviceMessage {
  /** The message's index in its request. */
  index: number;
  deviceId: string;
  ts: number;
  rawFix: RawFix | null;
  signals: Signals | null;
  /** Why a part was dropped, or null. */
  rejectionReason: string | null;
}

const positionSchema = z
  .object({
    ts: timeSchema,
    lat: latitudeSchema,
    lng: longitudeSchema,
    speedKmh: z.number().min(0).max(1000).nullish(),
    headingDeg: z.number().min(0).max(360).nullish(),
    accuracyM: z.number().min(0).max(MAX_ACCURACY_M).nullish(),
  })
  .refine(({ lat, lng }) => lat !== 0 || lng !== 0, {
    path: ['lat'],
    error: 'position (0, 0) means that the tracker has no fix',
  });

function getTimeRejection(time: Date, now: Date): string | null {
  const ageMs = now.getTime() - time.getTime();
  if (ageMs < -MAX_CLOCK_SKEW_MS) {
    return `ts "${time.toISOString()}" is over 5 minutes in the future`;
  }
  if (ageMs > TRIP_RETENTION_DAYS * DAY_MS) {
    return `ts "${time.toISOString()}" is over ${TRIP_RETENTION_DAYS} days old`;
  }
  return null;
}

function parsePosition(
  position: unknown,
  now: Date,
): Pick<DeviceMessage, 'rawFix' | 'rejectionReason'> {
  if (position === null) {
    return { rawFix: null, rejectionReason: null };
  }
  const result = positionSchema.safeParse(position, { reportInput: true });
  if (!result.success) {
    return { rawFix: null, rejectionReason: describeIssue(result.error) };
  }
  const { ts, lat, lng, speedKmh = null, headingDeg = null } = result.data;
  const rejectionReason = getTimeRejection(ts, now);
  const rawFix = {
    ts: ts.getTime(),
    lat,
    lng,
    speedKmh,
    headingDeg: headingDeg === null ? null : Math.round(headingDeg) % 360,
  };
  return { rawFix: rejectionReason ? null : rawFix, rejectionReason };
}

interface ReportedMessage extends Omit<Signals, 'ts'> {
  index: number;
  deviceId: string;
  time: Date;
  /** Unvalidated position fields, or null if the message has none. */
  position: unknown;
}

export function createDeviceMessage(
  { index, deviceId, time, position, ignition, tamperKinds }: ReportedMessage,
  now: Date,
): DeviceMessage {
  const ts = time.getTime();
  const timeRejection = getTimeRejection(time, now);
  const { rawFix, rejectionReason } = parsePosition(position, now);
  return {
    index,
    deviceId,
    ts,
    rawFix,
    signals: timeRejection ? null : { ts, ignition, tamperKinds },
    rejectionReason: timeRejection ?? rejectionReason,
  };
}
