import { filterFix, type Fix, type RawFix } from '../../../contracts/fixes';
import type { NotificationContent } from '../../../contracts/notifications';
import type { VehicleRecord } from '../shared/records';
import type { DeviceMessage, Signals } from './messages';
import { INITIAL_RULE_STATE, type RuleState } from './ruleState';
import { evaluateOverspeed } from './rules/overspeed';
import { evaluateDisplacement, evaluateIgnition } from './rules/parkedMode';
import { evaluateTamper } from './rules/tamper';
import { advanceTrip, type Trip } from './rules/trips';
import { evaluateZones } from './rules/zones';

interface VehicleAlert {
  ts: number;
  /** Distinguishes alerts of one type at one `ts`: a zone ID or a tamper kind. */
  qualifier?: string;
  content: NotificationContent;
}

/** Runs one vehicle's messages through the rules and accumulates what must be written. */
export class TelemetryEvaluation {
  readonly ruleState: RuleState;
  lastFix: Fix | null;
  odometerKm: number;
  readonly alerts: VehicleAlert[] = [];
  readonly tripsByStartMs = new Map<number, Trip>();
  readonly newFixes: RawFix[] = [];
  readonly lateFixes: RawFix[] = [];
  readonly vehicle: VehicleRecord;

  constructor(vehicle: VehicleRecord) {
    this.vehicle = vehicle;
    this.ruleState = { ...vehicle.ruleState };
    this.lastFix = vehicle.lastFix && {
      ...vehicle.lastFix,
      ts: vehicle.lastFix.ts.getTime(),
    };
    this.odometerKm = vehicle.odometerKm;
  }

  addPosition(rawFix: RawFix): void {
    if (this.lastFix && rawFix.ts <= this.lastFix.ts) {
      if (rawFix.ts < this.lastFix.ts) {
        this.lateFixes.push(rawFix);
      }
      return;
    }
    this.newFixes.push(rawFix);
    const { state, fixes } = filterFix(
      {
        lastFix: this.lastFix,
        unconfirmedJump: this.ruleState.unconfirmedJump,
      },
      rawFix,
    );
    this.ruleState.unconfirmedJump = state.unconfirmedJump;
    for (const fix of fixes) {
      this.applyTripRule(fix);
      this.applyZoneRule(fix);
      this.applyDisplacementRule(fix);
      this.applyOverspeedRule(fix);
      this.lastFix = fix;
    }
  }

  addSignals({ ts, ignition, tamperKinds }: Signals): void {
    const vehicleAlias = this.vehicle.alias;
    if (this.ruleState.parked && ignition !== null) {
      const { state, event } = evaluateIgnition(
        this.ruleState.parked,
        ignition,
        ts,
      );
      this.ruleState.parked = state;
      if (event) {
        this.alerts.push({
          ts,
          content: { type: 'moved_parked', params: { vehicleAlias, ...event } },
        });
      }
    }
    for (const tamperKind of tamperKinds) {
      const { state, isAlert } = evaluateTamper(
        this.ruleState.tamper,
        tamperKind,
        ts,
      );
      this.ruleState.tamper = state;
      if (isAlert) {
        this.alerts.push({
          ts,
          qualifier: tamperKind,
          content: { type: 'tamper', params: { vehicleAlias, tamperKind } },
        });
      }
    }
  }

  private applyTripRule(fix: Fix): void {
    const previousTrip = this.ruleState.openTrip;
    const trip = advanceTrip(previousTrip, this.lastFix, fix);
    const isSameTrip = trip?.start.ts === previousTrip?.start.ts;
    this.ruleState.openTrip = trip;
    if (!isSameTrip) {
      this.ruleState.overspeed = INITIAL_RULE_STATE.overspeed;
    }
    if (!trip?.isConfirmed || trip === previousTrip) {
      return;
    }
    this.tripsByStartMs.set(trip.start.ts, trip);
    if (fix.ts > this.vehicle.odometerReadAt.getTime()) {
      const countedKm =
        isSameTrip && previousTrip?.isConfirmed ? previousTrip.km : 0;
      this.odometerKm += trip.km - countedKm;
    }
  }

  private applyZoneRule(fix: Fix): void {
    const { state, events } = evaluateZones(
      this.ruleState.zones,
      this.vehicle.zones,
      fix,
    );
    this.ruleState.zones = state;
    for (const { type, zone } of events) {
      const params = { vehicleAlias: this.vehicle.alias, zoneName: zone.name };
      this.alerts.push({
        ts: fix.ts,
        qualifier: zone.id,
        content: { type, params },
      });
    }
  }

  private applyDisplacementRule(fix: Fix): void {
    if (!this.ruleState.parked) {
      return;
    }
    const { state, event } = evaluateDisplacement(this.ruleState.parked, fix);
    this.ruleState.parked = state;
    if (event) {
      const params = { vehicleAlias: this.vehicle.alias, ...event };
      this.alerts.push({
        ts: fix.ts,
        content: { type: 'moved_parked', params },
      });
    }
  }

  private applyOverspeedRule(fix: Fix): void {
    const { state, event } = evaluateOverspeed(
      this.ruleState.overspeed,
      this.vehicle,
      fix,
    );
    this.ruleState.overspeed = state;
    if (event) {
      const params = { vehicleAlias: this.vehicle.alias, ...event };
      this.alerts.push({ ts: fix.ts, content: { type: 'overspeed', params } });
    }
  }
}

/** Pure: reads and writes nothing, and leaves `vehicle` unchanged. */
export function evaluateMessages(
  vehicle: VehicleRecord,
  messages: DeviceMessage[],
): TelemetryEvaluation {
  const evaluation = new TelemetryEvaluation(vehicle);
  const historyStartMs = vehicle.historyStartsAt?.getTime() ?? 0;
  for (const { rawFix, signals } of messages.toSorted(
    (first, second) => first.ts - second.ts,
  )) {
    if (rawFix && rawFix.ts >= historyStartMs) {
      evaluation.addPosition(rawFix);
    }
    if (signals && signals.ts >= historyStartMs) {
      evaluation.addSignals(signals);
    }
  }
  return evaluation;
}
