import { AppRegistry } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './src/native/createNativeServices';

// Created at load time, because Notifee needs its background handlers before any component mounts.
const services = createNativeServices();

function Root() {
  return (
    <GestureHandlerRootView>
      <App services={services} initialMetrics={initialWindowMetrics} />
    </GestureHandlerRootView>
  );
}

AppRegistry.registerComponent(appName, () => Root);
