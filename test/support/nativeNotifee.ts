import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

/**
 * Calls `loadModule` with Notifee's own JavaScript, which validates every argument, on top of a
 * mocked native module. Notifee reads the platform at import, so each load needs a new registry.
 */
export function loadWithNotifee(platformName, loadModule) {
  const nativeModule = Object.fromEntries(
    [
      'addListener',
      'removeListeners',
      'cancelAllNotifications',
      'createChannel',
      'createTriggerNotification',
      'displayNotification',
      'getInitialNotification',
      'getNotificationSettings',
      'stopForegroundService',
    ].map(methodName => [methodName, jest.fn(async () => null)]),
  );
  // React Native's exports are lazy, so they resolve in whichever registry is current.
  function configureReactNative() {
    NativeModules.NotifeeApiModule = nativeModule;
    jest.replaceProperty(Platform, 'OS', platformName);
  }
  let moduleExports;
  jest.isolateModules(() => {
    configureReactNative();
    moduleExports = { ...loadModule(), nativeEmitter: DeviceEventEmitter };
  });
  configureReactNative();
  return { nativeModule, ...moduleExports };
}
