import { getDistanceM, type Coordinates } from './geo';
import { HOUR_MS } from './time';

const MOVING_SPEED_KMH = 5;
const JUMP_DISTANCE_M = 5000;
const JUMP_SPEED_KMH = 400;

export interface TimedPosition extends Coordinates {
  /** Epoch milliseconds. */
  ts: number;
}

/** A position as the tracker reported it. */
export interface RawFix extends TimedPosition {
  speedKmh: number | null;
  headingDeg: number | null;
}

/** A position that passed the jump filter, with its reported or derived speed. */
export interface Fix extends RawFix {
  speedKmh: number;
}

export interface FixFilterState {
  lastFix: Fix | null;
  unconfirmedJump: RawFix | null;
}

export function isMoving(fix: { speedKmh: number }): boolean {
  return fix.speedKmh > MOVING_SPEED_KMH;
}

function getAverageSpeedKmh(from: TimedPosition, to: TimedPosition): number {
  return getDistanceM(from, to) / 1000 / ((to.ts - from.ts) / HOUR_MS);
}

export function isJump(from: TimedPosition, to: TimedPosition): boolean {
  return (
    getDistanceM(from, to) > JUMP_DISTANCE_M &&
    getAverageSpeedKmh(from, to) > JUMP_SPEED_KMH
  );
}

function deriveSpeed(rawFix: RawFix, previous: TimedPosition | null): Fix {
  const speedKmh =
    rawFix.speedKmh ?? (previous ? getAverageSpeedKmh(previous, rawFix) : 0);
  return { ...rawFix, speedKmh };
}

/**
 * Withholds an implausible jump until the next fix confirms it, so the result has
 * zero, one or two fixes. `rawFix` must be newer than `state.lastFix`.
 */
export function filterFix(
  state: FixFilterState,
  rawFix: RawFix,
): { state: FixFilterState; fixes: Fix[] } {
  const { lastFix, unconfirmedJump } = state;
  if (!lastFix || !isJump(lastFix, rawFix)) {
    const fix = deriveSpeed(rawFix, lastFix);
    return { state: { lastFix: fix, unconfirmedJump: null }, fixes: [fix] };
  }
  if (unconfirmedJump && rawFix.ts <= unconfirmedJump.ts) {
    return { state, fixes: [] };
  }
  if (!unconfirmedJump || isJump(unconfirmedJump, rawFix)) {
    return { state: { lastFix, unconfirmedJump: rawFix }, fixes: [] };
  }
  const fix = deriveSpeed(rawFix, unconfirmedJump);
  return {
    state: { lastFix: fix, unconfirmedJump: null },
    fixes: [deriveSpeed(unconfirmedJump, null), fix],
  };
}
