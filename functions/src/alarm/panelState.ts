import type {
  AlarmSiteDocument,
  ConfirmedAlarmState,
} from '../../../contracts/alarm';

export interface PanelEvent {
  type: ConfirmedAlarmState | 'alarm';
  ts: Date;
  commandId?: string | null;
}

/** Returns the site fields that `event` changes. An older event never overrides a newer one. */
export function applyPanelEvent(
  site: AlarmSiteDocument,
  { type, ts, commandId }: PanelEvent,
): Partial<AlarmSiteDocument> {
  if (type === 'alarm') {
    const latestAt = site.triggeredAt ?? site.disarmedAt;
    return latestAt && ts < latestAt ? {} : { triggeredAt: ts };
  }

  const { pendingCommand } = site;
  const isConfirmation =
    pendingCommand !== null && pendingCommand.id === commandId;
  const changes: Partial<AlarmSiteDocument> = {};
  if (type === 'disarmed' && !(site.disarmedAt && ts < site.disarmedAt)) {
    changes.disarmedAt = ts;
    changes.triggeredAt =
      site.triggeredAt && ts < site.triggeredAt ? site.triggeredAt : null;
  }
  if (site.confirmedAt && ts < site.confirmedAt) {
    return isConfirmation
      ? {
          ...changes,
          state: pendingCommand.previousState,
          pendingCommand: null,
        }
      : changes;
  }

  const requestedState =
    pendingCommand?.action === 'arm' ? 'armed' : 'disarmed';
  const isStillPending =
    pendingCommand !== null && !isConfirmation && type !== requestedState;
  return {
    ...changes,
    state: type,
    confirmedAt: ts,
    lastFailure: null,
    // An unrelated event sets the state, but the command can still be confirmed or time out.
    pendingCommand: isStillPending
      ? { ...pendingCommand, previousState: type }
      : null,
  };
}
