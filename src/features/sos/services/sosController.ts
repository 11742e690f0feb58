import { createStore, type StoreApi } from 'zustand';
import {
  isSosPositionCurrent,
  SOS_POSITION_WINDOW_MS,
  type SosStatus,
} from '../../../../contracts/sos';
import { SECOND_MS } from '../../../../contracts/time';
import {
  isLocationGranted,
  setBackgroundTask,
} from '../../../shared/services/backgroundTasks';
import {
  OUTBOX_RETRY_INTERVAL_MS,
  type Outbox,
  type OutboxCall,
  type SettledListener,
} from '../../../shared/services/outbox';
import type { Unsubscribe } from '../../../shared/types/backend';
import type { SessionEnvironment } from '../../../shared/types/environment';
import type { DevicePosition } from '../../../shared/types/services';
import { generateId } from '../../../shared/utils/ids';
import {
  combineSubscriptions,
  createSubscriptionToggle,
} from '../../../shared/utils/subscriptions';
import { createPersistedStore } from '../../../store/createPersistedStore';

export const SOS_HOLD_MS = 3 * SECOND_MS;
export const SOS_CANCEL_WINDOW_MS = 5 * SECOND_MS;

export interface OwnSos {
  alertId: string;
  /** Uncancelled alerts that this one replaced. Cancelling it cancels them too. */
  earlierAlertIds: string[];
  ts: number;
  position: DevicePosition | null;
  /** True if the position came after the first attempt, which the server may have stored without it. */
  isPositionLate: boolean;
  status: SosStatus;
}

export interface SosController {
  store: StoreApi<{ alert: OwnSos | null }>;
  holdStore: StoreApi<{ startedAt: number | null }>;
  /** Starts GPS, and sends the SOS unless `endHold` is called within SOS_HOLD_MS. */
  beginHold(): void;
  endHold(): void;
  sendAlert(): void;
  cancelAlert(): void;
  start(): Unsubscribe;
}

export function isSosActive(
  alert: OwnSos | null,
): alert is OwnSos & { status: 'sending' | 'sent' } {
  return alert?.status === 'sending' || alert?.status === 'sent';
}

function serializePosition({ lat, lng, accuracyM, ts }: DevicePosition) {
  return { lat, lng, accuracyM, ts: new Date(ts).toISOString() };
}

export async function createSosController(
  environment: SessionEnvironment,
  outbox: Outbox,
): Promise<SosController> {
  const { services, storage, statusStore, openRoute } = environment;
  const store = await createPersistedStore<{ alert: OwnSos | null }>(
    storage,
    'sos',
    { alert: null },
  );
  const holdStore = createStore<{ startedAt: number | null }>(() => ({
    startedAt: null,
  }));
  const setGpsActive = createSubscriptionToggle(() =>
    services.location.watchPosition(handlePosition),
  );
  let holdTimer: ReturnType<typeof setTimeout> | undefined;
  let positionWindowTimer: ReturnType<typeof setTimeout> | undefined;

  /** GPS and background execution run while the alert is queued or can still get its position. */
  function updateResources(): void {
    const { alert } = store.getState();
    const windowLeftMs =
      isSosActive(alert) && !alert.position
        ? alert.ts + SOS_POSITION_WINDOW_MS - Date.now()
        : 0;
    const canUseGps = isLocationGranted(statusStore.getState().permissions);
    const isBusy =
      alert?.status === 'sending' || (canUseGps && windowLeftMs > 0);
    setGpsActive(
      canUseGps && (isBusy || holdStore.getState().startedAt !== null),
    );
    setBackgroundTask(environment, 'sos', isBusy);
    clearTimeout(positionWindowTimer);
    if (windowLeftMs > 0) {
      positionWindowTimer = setTimeout(updateResources, windowLeftMs);
    }
  }

  function setAlert(alert: OwnSos | null): void {
    store.setState({ alert });
    updateResources();
  }

  /** Replaces any queued send of the same alert. */
  function enqueueSend({ alertId, ts, position }: OwnSos): void {
    const sendCall: OutboxCall = {
      name: 'sendSos',
      input: {
        alertId,
        ts: new Date(ts).toISOString(),
        position: position && serializePosition(position),
      },
    };
    outbox.enqueueCall(
      sendCall,
      call => call.name === 'sendSos' && call.input.alertId === alertId,
    );
  }

  function enqueuePosition(alertId: string, position: DevicePosition): void {
    outbox.enqueueCall({
      name: 'updateSosPosition',
      input: { alertId, position: serializePosition(position) },
    });
  }

  function handlePosition(position: DevicePosition): void {
    const { alert } = store.getState();
    if (
      isSosActive(alert) &&
      !alert.position &&
      isSosPositionCurrent(position.ts, alert.ts)
    ) {
      setAlert({ ...alert, position, isPositionLate: true });
      if (alert.status === 'sent') {
        enqueuePosition(alert.alertId, position);
      } else {
        enqueueSend({ ...alert, position });
      }
    }
    // Android's timers stall while the CPU sleeps, so each fix also triggers an overdue retry.
    const { lastFailureMs } = outbox.store.getState();
    if (
      lastFailureMs !== null &&
      Date.now() - lastFailureMs > OUTBOX_RETRY_INTERVAL_MS
    ) {
      outbox.flushCalls();
    }
  }

  const handleSettled: SettledListener = (call, result) => {
    const { alert } = store.getState();
    if (
      call.name !== 'sendSos' ||
      alert?.alertId !== call.input.alertId ||
      alert.status !== 'sending'
    ) {
      return;
    }
    const status = result?.status ?? 'failed';
    if (status === 'sent' && alert.position && alert.isPositionLate) {
      enqueuePosition(alert.alertId, alert.position);
    }
    setAlert({ ...alert, status });
  };

  function endHold(): void {
    clearTimeout(holdTimer);
    holdStore.setState({ startedAt: null });
    updateResources();
  }

  function sendAlert(): void {
    const previous = store.getState().alert;
    const ts = Date.now();
    const lastPosition = services.location.getLastPosition();
    const alert: OwnSos = {
      alertId: generateId(),
      earlierAlertIds: isSosActive(previous)
        ? [...previous.earlierAlertIds, previous.alertId]
        : [],
      ts,
      position:
        lastPosition && isSosPositionCurrent(lastPosition.ts, ts)
          ? lastPosition
          : null,
      isPositionLate: false,
      status: 'sending',
    };
    setAlert(alert);
    enqueueSend(alert);
    endHold();
    services.system.vibrate('heavy');
    openRoute({ name: 'Sos', params: undefined });
  }

  function cancelAlert(): void {
    const { alert } = store.getState();
    if (isSosActive(alert)) {
      outbox.removeCalls(
        ({ name }) => name === 'sendSos' || name === 'updateSosPosition',
      );
      // A send whose response was lost may have arrived, so the server is always told.
      [...alert.earlierAlertIds, alert.alertId].forEach(alertId =>
        outbox.enqueueCall({ name: 'cancelSos', input: { alertId } }),
      );
      setAlert({ ...alert, status: 'cancelled', position: null });
    }
  }

  return {
    store,
    holdStore,
    endHold,
    sendAlert,
    cancelAlert,
    beginHold() {
      clearTimeout(holdTimer);
      holdTimer = setTimeout(sendAlert, SOS_HOLD_MS);
      holdStore.setState({ startedAt: Date.now() });
      services.system.vibrate('light');
      updateResources();
    },
    start() {
      const { alert } = store.getState();
      const stopWatching = combineSubscriptions(
        outbox.watchSettled(handleSettled),
        statusStore.subscribe(updateResources),
      );
      if (alert?.status === 'sending') {
        // The app may have stopped after saving the alert and before saving the outbox.

        enqueueSend(alert);
        openRoute({ name: 'Sos', params: undefined });
      }
      updateResources();
      return combineSubscriptions(stopWatching, endHold, () => setAlert(null));
    },
  };
}
