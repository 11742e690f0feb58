import { browserLocalPersistence } from 'firebase/auth';
import { AppRegistry } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { App } from '../../App';
import { consoleCrashReporter } from '../../src/shared/services/consoleCrashReporter';
import { createFirebaseBackend } from '../../src/shared/services/firebaseBackend';
import type { AppServices } from '../../src/shared/types/services';
import { HOST, PORTS, PROJECT_ID } from '../settings';
import { DateTimeInput } from './DateTimeInput';
import {
  connectivity,
  createLocalNotifications,
  createLocationService,
  createPermissionService,
  createStorage,
  systemActions,
} from './deviceServices';
import { previewMaps } from './maps';

// Each `phone` has its own storage, so two tabs can be two users. `login` signs one in once.
const parameters = new URLSearchParams(location.search);
const loginUserId = parameters.get('login');
const phoneName = loginUserId ?? parameters.get('phone') ?? 'default';
const storage = createStorage(phoneName);

const services: AppServices = {
  config: {
    operationsPhones: { AR: '000-0001', CL: '000-0002', UY: '000-0003' },
    supportEmail: 'support@example.com',
    deviceLocale: navigator.language,
  },
  backend: createFirebaseBackend({
    firebaseOptions: { projectId: PROJECT_ID, apiKey: `demo-${phoneName}` },
    authPersistence: browserLocalPersistence,
    emulator: { host: HOST, ports: PORTS },
  }),
  storage,
  connectivity,
  location: createLocationService(),
  permissions: createPermissionService(
    storage,
    parameters.get('deny')?.split(',') ?? [],
  ),
  localNotifications: createLocalNotifications(),
  backgroundExecution: { canRunWithoutLocation: true, setTask: () => {} },
  system: systemActions,
  crashReporter: consoleCrashReporter,
  maps: previewMaps,
  DateTimeInput,
};

if (loginUserId) {
  await services.permissions.requestPermission('notifications');
  await services.permissions.requestPermission('location');
  await services.permissions.requestPermission('backgroundLocation');
  // The Auth emulator accepts unsigned JSON as a custom token.
  await services.backend.signIn(JSON.stringify({ uid: loginUserId }));
  parameters.delete('login');
  parameters.set('phone', phoneName);
  history.replaceState(null, '', `?${parameters}`);
}

function Root() {
  return (
    <GestureHandlerRootView>
      <App services={services} />
    </GestureHandlerRootView>
  );
}

AppRegistry.registerComponent('Tero', () => Root);
AppRegistry.runApplication('Tero', {
  rootTag: document.getElementById('root'),
});
