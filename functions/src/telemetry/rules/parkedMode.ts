import { isMoving, type Fix } from '../../../../contracts/fixes';
import { getDistanceM, type Coordinates } from '../../../../contracts/geo';
import { MINUTE_MS } from '../../../../contracts/time';

const MAX_DISPLACEMENT_M = 150;
const REPEAT_INTERVAL_MS = 10 * MINUTE_MS;

export interface ParkedState {
  parkedPoint: Coordinates;
  enabledAtMs: number;
  lastAlertMs: number | null;
  /** Where the last displacement alert was raised. */
  lastAlertPoint: Coordinates | null;
  /** The first ignition-off after the last alert; only a later ignition-on is a new start. */
  ignitionOffMs: number | null;
}

interface ParkedResult {
  state: ParkedState;
  /** `distanceM` is null when the cause is the ignition. */
  event: { distanceM: number | null } | null;
}

export function createParkedState(
  { lat, lng }: Coordinates,
  enabledAtMs: number,
): ParkedState {
  return {
    parkedPoint: { lat, lng },
    enabledAtMs,
    lastAlertMs: null,
    lastAlertPoint: null,
    ignitionOffMs: null,
  };
}

function isWithinRepeatInterval(
  { lastAlertMs }: ParkedState,
  ts: number,
): boolean {
  return lastAlertMs !== null && ts - lastAlertMs < REPEAT_INTERVAL_MS;
}

export function evaluateDisplacement(
  state: ParkedState,
  fix: Fix,
): ParkedResult {
  const distanceM = getDistanceM(state.parkedPoint, fix);
  const isAtLastAlertPoint =
    state.lastAlertPoint !== null &&
    !isMoving(fix) &&
    getDistanceM(state.lastAlertPoint, fix) <= MAX_DISPLACEMENT_M;
  if (
    distanceM <= MAX_DISPLACEMENT_M ||
    isAtLastAlertPoint ||
    isWithinRepeatInterval(state, fix.ts)
  ) {
    return { state, event: null };
  }
  return {
    state: {
      ...state,
      lastAlertMs: fix.ts,
      lastAlertPoint: { lat: fix.lat, lng: fix.lng },
      ignitionOffMs: null,
    },
    event: { distanceM: Math.round(distanceM) },
  };
}

export function evaluateIgnition(
  state: ParkedState,
  ignition: boolean,
  ts: number,
): ParkedResult {
  if (!ignition) {
    const isFirstOffAfterAlert =
      state.ignitionOffMs === null &&
      state.lastAlertMs !== null &&
      ts > state.lastAlertMs;
    return {
      state: isFirstOffAfterAlert ? { ...state, ignitionOffMs: ts } : state,
      event: null,
    };
  }
  const offSinceMs =
    state.lastAlertMs === null ? state.enabledAtMs : state.ignitionOffMs;
  const isNewStart =
    offSinceMs !== null && ts > Math.max(offSinceMs, state.enabledAtMs);
  if (!isNewStart || isWithinRepeatInterval(state, ts)) {
    return { state, event: null };
  }
  return {
    state: { ...state, lastAlertMs: ts, ignitionOffMs: null },
    event: { distanceM: null },
  };
}
