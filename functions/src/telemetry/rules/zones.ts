import type { TimedPosition } from '../../../../contracts/fixes';
import { getDistanceM, type Coordinates } from '../../../../contracts/geo';
import { SECOND_MS } from '../../../../contracts/time';
import { isInsideZone, type Zone } from '../../../../contracts/zones';

const HYSTERESIS_M = 30;
const DEBOUNCE_MS = 60 * SECOND_MS;

export interface ZoneState {
  insideZoneIds: string[];
  /** The transitions whose debounce period has not ended. */
  recentTransitions: { zoneId: string; ts: number }[];
}

interface ZoneEvent {
  type: 'zone_enter' | 'zone_exit';
  zone: Zone;
}

export function evaluateZones(
  state: ZoneState,
  zones: Zone[],
  fix: TimedPosition,
): { state: ZoneState; events: ZoneEvent[] } {
  const insideZoneIds = new Set(state.insideZoneIds);
  const recentTransitions = state.recentTransitions.filter(
    ({ ts }) => fix.ts - ts < DEBOUNCE_MS,
  );
  const events: ZoneEvent[] = [];

  for (const zone of zones) {
    const wasInside = insideZoneIds.has(zone.id);
    const isInside =
      getDistanceM(zone, fix) <= zone.radiusM + (wasInside ? HYSTERESIS_M : 0);
    if (
      isInside === wasInside ||
      recentTransitions.some(({ zoneId }) => zoneId === zone.id)
    ) {
      continue;
    }
    recentTransitions.push({ zoneId: zone.id, ts: fix.ts });
    if (isInside) {
      insideZoneIds.add(zone.id);
    } else {
      insideZoneIds.delete(zone.id);
    }
    if (isInside ? zone.onEnter : zone.onExit) {
      events.push({ type: isInside ? 'zone_enter' : 'zone_exit', zone });
    }
  }
  return {
    state: { insideZoneIds: [...insideZoneIds], recentTransitions },
    events,
  };
}

export function removeZoneState(state: ZoneState, zoneId: string): ZoneState {
  return {
    insideZoneIds: state.insideZoneIds.filter(id => id !== zoneId),
    recentTransitions: state.recentTransitions.filter(
      transition => transition.zoneId !== zoneId,
    ),
  };
}

/** Sets the state of a new or moved zone without an event. With no position, it is inside. */
export function resetZoneState(
  state: ZoneState,
  zone: Zone,
  lastPosition: Coordinates | null,
): ZoneState {
  const nextState = removeZoneState(state, zone.id);
  const isInside = !lastPosition || isInsideZone(zone, lastPosition);
  return isInside
    ? { ...nextState, insideZoneIds: [...nextState.insideZoneIds, zone.id] }
    : nextState;
}
