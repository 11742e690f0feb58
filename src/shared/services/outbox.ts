import type { StoreApi } from 'zustand';
import type {
  CallableInput,
  CallableResult,
} from '../../../contracts/callables';
import { SECOND_MS } from '../../../contracts/time';
import { createPersistedStore } from '../../store/createPersistedStore';
import type { Unsubscribe } from '../types/backend';
import type { SessionEnvironment } from '../types/environment';
import { combineSubscriptions } from '../utils/subscriptions';
import { setBackgroundTask } from './backgroundTasks';
import { isTransientError } from './requestError';

export const OUTBOX_RETRY_INTERVAL_MS = 10 * SECOND_MS;

type OutboxCallName =
  'sendSos' | 'updateSosPosition' | 'cancelSos' | 'endShareSession';
export type OutboxCall = {
  [Name in OutboxCallName]: { name: Name; input: CallableInput<Name> };
}[OutboxCallName];

/** `result` is null if the server refused the call for good. */
export type SettledListener = (
  call: OutboxCall,
  result: CallableResult<OutboxCallName> | null,
) => void;

interface OutboxState {
  calls: OutboxCall[];
  /** When a queued call last failed; null once the queue is empty. */
  lastFailureMs: number | null;
}

/** A persisted queue of the calls that must not be lost. Every call in it is idempotent. */
export interface Outbox {
  store: StoreApi<OutboxState>;
  /** Adds `call` in place of the queued calls that match `isReplaced`, and attempts it. */
  enqueueCall(
    call: OutboxCall,
    isReplaced?: (queued: OutboxCall) => boolean,
  ): void;
  removeCalls(predicate: (call: OutboxCall) => boolean): void;
  watchSettled(listener: SettledListener): Unsubscribe;
  /** Attempts every call that is not in flight, and resolves when all attempts have ended. */
  flushCalls(): Promise<void>;
  /** Flushes now, at each interval and whenever the connection returns. */
  start(): Unsubscribe;
}

export async function createOutbox(
  environment: SessionEnvironment,
): Promise<Outbox> {
  const { services, storage, statusStore } = environment;
  const store = await createPersistedStore<OutboxState>(storage, 'outbox', {
    calls: [],
    lastFailureMs: null,
  });
  const attempts = new Map<OutboxCall, Promise<void>>();
  const listeners = new Set<SettledListener>();

  function removeCalls(predicate: (call: OutboxCall) => boolean): void {
    const calls = store.getState().calls.filter(call => !predicate(call));
    store.setState(
      calls.length > 0 ? { calls } : { calls, lastFailureMs: null },
    );
  }

  async function attemptCall(call: OutboxCall): Promise<void> {
    let result: CallableResult<OutboxCallName> | null = null;
    try {
      result = await services.backend.callFunction(call.name, call.input);
    } catch (error) {
      if (isTransientError(error)) {
        if (store.getState().calls.includes(call)) {
          store.setState({ lastFailureMs: Date.now() });
        }
        return;
      }
      services.crashReporter.reportError(error);
    }
    listeners.forEach(listener => listener(call, result));
    removeCalls(other => other === call);
  }

  async function flushCalls(): Promise<void> {
    for (const call of store
      .getState()
      .calls.filter(queued => !attempts.has(queued))) {
      attempts.set(
        call,
        attemptCall(call).finally(() => attempts.delete(call)),
      );
    }
    await Promise.all(attempts.values());
  }

  function updateBackgroundTask(): void {
    setBackgroundTask(environment, 'outbox', store.getState().calls.length > 0);
  }

  return {
    store,
    flushCalls,
    removeCalls,
    enqueueCall(call, isReplaced) {
      store.setState(({ calls }) => ({
        calls: [...calls.filter(queued => !isReplaced?.(queued)), call],
      }));
      flushCalls();
    },
    watchSettled(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    start() {
      const timer = setInterval(flushCalls, OUTBOX_RETRY_INTERVAL_MS);
      updateBackgroundTask();
      flushCalls();
      return combineSubscriptions(
        () => clearInterval(timer),
        store.subscribe(updateBackgroundTask),
        statusStore.subscribe(
          (status, previous) =>
            status.isOnline && !previous.isOnline && flushCalls(),
        ),
        () => setBackgroundTask(environment, 'outbox', false),
      );
    },
  };
}
