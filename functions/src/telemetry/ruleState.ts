import type { RawFix } from '../../../contracts/fixes';
import type { OverspeedState } from './rules/overspeed';
import type { ParkedState } from './rules/parkedMode';
import type { TamperState } from './rules/tamper';
import type { Trip } from './rules/trips';
import type { ZoneState } from './rules/zones';

/** What the telemetry rules remember between requests. Times are epoch milliseconds. */
export interface RuleState {
  unconfirmedJump: RawFix | null;
  openTrip: Trip | null;
  zones: ZoneState;
  /** Null while parked mode is off. */
  parked: ParkedState | null;
  overspeed: OverspeedState;
  tamper: TamperState;
}

export const INITIAL_RULE_STATE: RuleState = {
  unconfirmedJump: null,
  openTrip: null,
  zones: { insideZoneIds: [], recentTransitions: [] },
  parked: null,
  overspeed: { wasOverLimit: false, lastAlertMs: null },
  tamper: {},
};
