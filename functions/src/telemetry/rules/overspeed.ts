import type { Fix } from '../../../../contracts/fixes';
import { MINUTE_MS } from '../../../../contracts/time';
import type { SpeedLimit } from '../../../../contracts/vehicles';

const REPEAT_INTERVAL_MS = 10 * MINUTE_MS;

export interface OverspeedState {
  wasOverLimit: boolean;
  lastAlertMs: number | null;
}

/** The caller resets `state` when a trip opens, so the repeat interval applies per trip. */
export function evaluateOverspeed(
  state: OverspeedState,
  { speedLimitOn, speedLimitKmh }: SpeedLimit,
  fix: Fix,
): {
  state: OverspeedState;
  event: { speedKmh: number; speedLimitKmh: number } | null;
} {
  const isOverLimit = speedLimitOn && fix.speedKmh > speedLimitKmh;
  const isRepeat =
    state.lastAlertMs !== null &&
    fix.ts - state.lastAlertMs < REPEAT_INTERVAL_MS;
  if (!isOverLimit || !state.wasOverLimit || isRepeat) {
    return { state: { ...state, wasOverLimit: isOverLimit }, event: null };
  }
  // 80.3 km/h with a limit of 80 must not read as "80 km/h".
  const speedKmh = Math.max(Math.round(fix.speedKmh), speedLimitKmh + 1);
  return {
    state: { wasOverLimit: true, lastAlertMs: fix.ts },
    event: { speedKmh, speedLimitKmh },
  };
}
