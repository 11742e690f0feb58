import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';
import Config from 'react-native-config';
import { consoleCrashReporter } from '../shared/services/consoleCrashReporter';
import { createFirebaseBackend } from '../shared/services/firebaseBackend';
import type { AppServices } from '../shared/types/services';
import { parseBuildConfig } from '../shared/utils/buildConfig';
import { connectivity } from './connectivity';
import { DateTimeInput } from './DateTimeInput';
import { createForegroundService } from './foregroundService';
import { createLocalNotifications } from './localNotifications';
import {
  createLocationBackgroundExecution,
  createLocationService,
} from './location';
import { createMapboxComponents } from './maps/mapboxComponents';
import { tilelessComponents } from './maps/tilelessComponents';
import { createPermissionService } from './permissions';
import { systemActions } from './systemActions';

const EMULATOR_PORTS = { auth: 9099, firestore: 8080, functions: 5001 };

export function createNativeServices(): AppServices {
  const config = parseBuildConfig(Config, __DEV__ ? 'debug' : 'release');
  const crashReporter = consoleCrashReporter;
  const storage = createAsyncStorage('tero');
  const location = createLocationService(crashReporter);
  return {
    config: {
      operationsPhones: {
        AR: config.OPERATIONS_PHONE_AR,
        CL: config.OPERATIONS_PHONE_CL,
        UY: config.OPERATIONS_PHONE_UY,
      },
      supportEmail: config.SUPPORT_EMAIL,
      deviceLocale: Intl.DateTimeFormat().resolvedOptions().locale,
    },
    backend: createFirebaseBackend({
      firebaseOptions: {
        projectId: config.FIREBASE_PROJECT_ID,
        apiKey: config.FIREBASE_API_KEY,
      },
      authPersistence: getReactNativePersistence(storage),
      emulator: config.FIREBASE_EMULATOR_HOST
        ? { host: config.FIREBASE_EMULATOR_HOST, ports: EMULATOR_PORTS }
        : undefined,
    }),
    storage,
    connectivity,
    location,
    permissions: createPermissionService(storage),
    localNotifications: createLocalNotifications(crashReporter),
    backgroundExecution:
      Platform.OS === 'android'
        ? createForegroundService(crashReporter)
        : createLocationBackgroundExecution(location),
    system: systemActions,
    crashReporter,
    // Android's Mapbox view crashes without a token.
    maps: config.MAPBOX_ACCESS_TOKEN
      ? createMapboxComponents(config.MAPBOX_ACCESS_TOKEN, crashReporter)
      : tilelessComponents,
    DateTimeInput,
  };
}
