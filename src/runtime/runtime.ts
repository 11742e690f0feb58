import { createStore, type StoreApi } from 'zustand';
import { createI18n, resolveLocale } from '../i18n';
import type { AppEnvironment } from '../shared/types/environment';
import type { AppServices } from '../shared/types/services';
import { createDeviceStore } from '../store/deviceStore';
import { createStatusStore } from '../store/statusStore';
import { startUserSession, type UserSession } from './userSession';

export interface Runtime extends AppEnvironment {
  sessionStore: StoreApi<{ session: UserSession | null }>;
}

async function startRuntime(services: AppServices): Promise<Runtime> {
  const [deviceStore, statusStore] = await Promise.all([
    createDeviceStore(services.storage),
    createStatusStore(services),
  ]);
  const i18n = await createI18n(
    resolveLocale(
      services.config.deviceLocale,
      deviceStore.getState().language,
    ),
  );
  const environment = { services, i18n, deviceStore, statusStore };
  const sessionStore = createStore<{ session: UserSession | null }>(() => ({
    session: null,
  }));

  async function switchUser(userId: string | null): Promise<void> {
    const previousSession = sessionStore.getState().session;
    if (userId === (previousSession?.userId ?? null)) {
      return;
    }
    sessionStore.setState({ session: null });
    await previousSession?.close();
    deviceStore.setState({ userId });
    if (userId) {
      sessionStore.setState({
        session: await startUserSession(environment, userId),
      });
    }
  }

  await switchUser(deviceStore.getState().userId);
  let lastSwitch = Promise.resolve();
  services.backend.watchUserId(userId => {
    lastSwitch = lastSwitch
      .then(() => switchUser(userId))
      .catch(services.crashReporter.reportError);
  });
  return { ...environment, sessionStore };
}

const runtimes = new WeakMap<AppServices, Promise<Runtime>>();

/**
 * Starts the runtime once per set of services. It lives outside React because Android unmounts
 * the app when its activity is destroyed, while uploads and retries must go on.
 */
export function getRuntime(services: AppServices): Promise<Runtime> {
  const runtime = runtimes.get(services) ?? startRuntime(services);
  runtimes.set(services, runtime);
  return runtime;
}
