import { createStore, type StoreApi } from 'zustand';
import type { EndReason } from '../../../../contracts/sharing';
import {
  isLocationGranted,
  setBackgroundTask,
} from '../../../shared/services/backgroundTasks';
import { watchLiveQuery } from '../../../shared/services/liveQueries';
import type { Outbox } from '../../../shared/services/outbox';
import type { Unsubscribe } from '../../../shared/types/backend';
import type { ShareSession } from '../../../shared/types/documents';
import type { SessionEnvironment } from '../../../shared/types/environment';
import { generateId } from '../../../shared/utils/ids';
import {
  combineSubscriptions,
  createSubscriptionToggle,
} from '../../../shared/utils/subscriptions';
import { createPersistedStore } from '../../../store/createPersistedStore';
import { createOpenSessionsQuery } from '../api/sessions';
import { scheduleEscortReminders } from './escortReminders';
import { startLivePointUpload } from './livePointUploader';

const MAX_STORED_ID_COUNT = 100;

interface LocalSessionIds {
  /** Only these upload: another phone on the same account must not send its own position. */
  startedIds: string[];
  /** These count as over at once, even before the server knows. */
  endedIds: string[];
}

export interface SharingController {
  /** The user's open sessions. */
  store: StoreApi<{ sessions: ShareSession[] }>;
  /** Returns the ID for a session that this phone is about to start. */
  createSessionId(): string;
  endSession(sessionId: string, endReason: EndReason): void;
  start(): Unsubscribe;
}

function isRunning({ status, endsAt }: ShareSession): boolean {
  return status === 'active' && (endsAt === null || Date.now() < endsAt);
}

/** Keeps GPS, uploads, reminders and background execution consistent with the user's sessions. */
export async function createSharingController(
  environment: SessionEnvironment,
  outbox: Outbox,
): Promise<SharingController> {
  const { services, storage, statusStore, userId, openRoute } = environment;
  const idStore = await createPersistedStore<LocalSessionIds>(
    storage,
    'sessions',
    { startedIds: [], endedIds: [] },
  );
  const store = createStore<{ sessions: ShareSession[] }>(() => ({
    sessions: [],
  }));
  const uploads = new Map<string, Unsubscribe>();
  const promptedIds = new Set<string>();
  let reminderEndsAt: number | null | undefined;
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;
  // Android's timers stall while the CPU sleeps, so each fix also checks the deadlines.
  const setExpiryCheckActive = createSubscriptionToggle(() =>
    services.location.watchPosition(reconcileSessions),
  );

  function updateUploads(sessionIds: string[]): void {
    // Subscribed first, so that it stops an expired upload before the fix reaches it.
    setExpiryCheckActive(sessionIds.length > 0);
    for (const [sessionId, stopUpload] of uploads) {
      if (!sessionIds.includes(sessionId)) {
        stopUpload();
        uploads.delete(sessionId);
      }
    }
    for (const sessionId of sessionIds.filter(id => !uploads.has(id))) {
      uploads.set(sessionId, startLivePointUpload(services, sessionId));
    }
    setBackgroundTask(environment, 'sharing', uploads.size > 0);
  }

  function updateEscortPrompts(escorts: ShareSession[]): void {
    const endsAt =
      escorts.length > 0
        ? Math.max(...escorts.flatMap(escort => escort.endsAt ?? []))
        : null;
    if (endsAt !== reminderEndsAt) {
      reminderEndsAt = endsAt;
      scheduleEscortReminders(environment, endsAt);
    }
    const expired = escorts.find(
      escort => !isRunning(escort) && !promptedIds.has(escort.id),
    );
    if (expired) {
      promptedIds.add(expired.id);
      openRoute({ name: 'Escort', params: undefined });
    }
  }

  function reconcileSessions(): void {
    const { sessions } = store.getState();
    const running = sessions.filter(isRunning);
    const canUseGps = isLocationGranted(statusStore.getState().permissions);
    const { startedIds } = idStore.getState();
    updateUploads(
      running
        .filter(
          ({ id, shareLocation }) =>
            canUseGps && shareLocation && startedIds.includes(id),
        )
        .map(({ id }) => id),
    );
    updateEscortPrompts(sessions.filter(({ kind }) => kind === 'escort'));

    clearTimeout(expiryTimer);
    const deadlines = running.flatMap(({ endsAt }) => endsAt ?? []);
    if (deadlines.length > 0) {
      expiryTimer = setTimeout(
        reconcileSessions,
        Math.min(...deadlines) - Date.now(),
      );
    }
  }

  function setSessions(sessions: ShareSession[]): void {
    store.setState({
      sessions: sessions.filter(
        ({ id }) => !idStore.getState().endedIds.includes(id),
      ),
    });
    reconcileSessions();
  }

  function storeSessionId(
    listName: keyof LocalSessionIds,
    sessionId: string,
  ): void {
    idStore.setState(state => ({
      [listName]: [...state[listName], sessionId].slice(-MAX_STORED_ID_COUNT),
    }));
  }

  return {
    store,
    createSessionId() {
      const sessionId = generateId();
      storeSessionId('startedIds', sessionId);
      return sessionId;
    },
    endSession(sessionId, endReason) {
      outbox.enqueueCall({
        name: 'endShareSession',
        input: { sessionId, endReason },
      });
      storeSessionId('endedIds', sessionId);
      setSessions(store.getState().sessions);
    },
    start: () =>
      combineSubscriptions(
        watchLiveQuery(
          environment,
          createOpenSessionsQuery(userId),
          setSessions,
        ),
        statusStore.subscribe(reconcileSessions),
        () => setSessions([]),
      ),
  };
}
