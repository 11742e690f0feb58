import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';
import {
  startInstantAlerts,
  startTokenRegistration,
} from '../features/notifications/services/alertDelivery';
import { startNotificationPresenter } from '../features/notifications/services/notificationPresenter';
import {
  createSharingController,
  type SharingController,
} from '../features/sharing/services/sharingController';
import {
  createSosController,
  type SosController,
} from '../features/sos/services/sosController';
import { createOutbox, type Outbox } from '../shared/services/outbox';
import {
  createQueryClient,
  persistQueryCache,
} from '../shared/services/queryCache';
import { createUserStorage } from '../shared/services/userStorage';
import type {
  AppEnvironment,
  SessionEnvironment,
} from '../shared/types/environment';
import type { AppRoute } from '../shared/types/navigation';
import { combineSubscriptions } from '../shared/utils/subscriptions';
import { startProfileSync } from './profileSync';

export interface UserSession {
  userId: string;
  queryClient: QueryClient;
  outbox: Outbox;
  sos: SosController;
  sharing: SharingController;
  routeStore: StoreApi<{ pendingRoute: AppRoute | null }>;
  /** Ends the user's share sessions, removes the push token and signs out. */
  signOut(): Promise<void>;
  /** Stops all background work and erases the user's data from the phone. */
  close(): Promise<void>;
}

/** Reads only local storage, so it resolves without a connection. */
export async function startUserSession(
  app: AppEnvironment,
  userId: string,
): Promise<UserSession> {
  const { backend, crashReporter, localNotifications } = app.services;
  const storage = createUserStorage(app.services.storage, userId);
  const queryClient = createQueryClient();
  const routeStore = createStore<{ pendingRoute: AppRoute | null }>(() => ({
    pendingRoute: null,
  }));
  const environment: SessionEnvironment = {
    ...app,
    userId,
    backend,
    queryClient,
    storage,
    openRoute: pendingRoute => routeStore.setState({ pendingRoute }),
  };

  const [stopPersisting, cacheRestored] = persistQueryCache(
    queryClient,
    storage,
  );
  await cacheRestored.catch(crashReporter.reportError);
  const outbox = await createOutbox(environment);
  const sos = await createSosController(environment, outbox);
  const sharing = await createSharingController(environment, outbox);
  const stopAll = combineSubscriptions(
    stopPersisting,
    startProfileSync(environment),
    sharing.start(),
    sos.start(),
    outbox.start(),
    startInstantAlerts(environment),
    startTokenRegistration(environment),
    await startNotificationPresenter(environment),
  );

  return {
    userId,
    queryClient,
    outbox,
    sos,
    sharing,
    routeStore,
    async signOut() {
      sharing.store
        .getState()
        .sessions.forEach(({ id }) => sharing.endSession(id, 'cancelled'));
      const token = app.deviceStore.getState().installationToken;
      await Promise.all([
        outbox.flushCalls(),
        backend
          .callFunction('unregisterPushToken', { token })
          .catch(crashReporter.reportError),
      ]);
      await backend.signOut();
    },
    async close() {
      stopAll();
      queryClient.clear();
      await Promise.all([storage.erase(), localNotifications.cancelAll()]);
    },
  };
}
