import { MINUTE_MS } from '../../../../contracts/time';
import type { TamperKind } from '../../../../contracts/vehicles';

const REPEAT_INTERVAL_MS = 10 * MINUTE_MS;
const MAX_STORED_ALERT_COUNT = 50;

/** Recent alert times by kind, ascending. They tell a late message from a resent one. */
export type TamperState = Partial<Record<TamperKind, number[]>>;

export function evaluateTamper(
  state: TamperState,
  kind: TamperKind,
  ts: number,
): { state: TamperState; isAlert: boolean } {
  const alertTimes = state[kind] ?? [];
  if (alertTimes.some(alertMs => Math.abs(ts - alertMs) < REPEAT_INTERVAL_MS)) {
    return { state, isAlert: false };
  }
  const nextAlertTimes = [...alertTimes, ts]
    .sort((first, second) => first - second)
    .slice(-MAX_STORED_ALERT_COUNT);
  // A message older than a full list cannot be told from a resent one.
  return {
    state: { ...state, [kind]: nextAlertTimes },
    isAlert: nextAlertTimes.includes(ts),
  };
}
