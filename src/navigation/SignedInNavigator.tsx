import {
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { NotificationPromptScreen } from '../features/auth/screens/NotificationPromptScreen';
import { ProfileSetupScreen } from '../features/auth/screens/ProfileSetupScreen';
import { useUserSession } from '../runtime/useUserSession';
import { useProfile } from '../shared/hooks/useAccount';
import { useDeviceState, usePermissions } from '../shared/hooks/useEnvironment';
import type { RouteParams } from '../shared/types/navigation';
import { MAIN_SCREENS } from './mainScreens';
import { NAVIGATION_THEME, SCREEN_OPTIONS, Stack } from './stack';

/** Returns the first-run screen that the user has yet to complete, if any. */
function useFirstRunScreen() {
  const profile = useProfile().data;
  const { permissions } = usePermissions();
  const hasAnsweredPrompt = useDeviceState(
    state => state.hasAnsweredNotificationPrompt,
  );
  if (profile?.displayName === '') {
    return <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />;
  }
  if (
    profile &&
    permissions.notifications === 'undetermined' &&
    !hasAnsweredPrompt
  ) {
    return (
      <Stack.Screen
        name="NotificationPrompt"
        component={NotificationPromptScreen}
      />
    );
  }
  return null;
}

export function SignedInNavigator() {
  const { routeStore } = useUserSession();
  const { pendingRoute } = useStore(routeStore);
  const navigationRef = useNavigationContainerRef<RouteParams>();
  const [isMounted, setIsMounted] = useState(false);
  const firstRunScreen = useFirstRunScreen();
  const canNavigate = isMounted && !firstRunScreen;

  useEffect(() => {
    if (!pendingRoute || !canNavigate) {
      return;
    }
    routeStore.setState({ pendingRoute: null });
    const currentRoute = navigationRef.getCurrentRoute();
    if (
      currentRoute?.name !== pendingRoute.name ||
      !shallow(currentRoute.params, pendingRoute.params)
    ) {
      navigationRef.dispatch(
        StackActions.push(pendingRoute.name, pendingRoute.params),
      );
    }
  }, [pendingRoute, canNavigate, navigationRef, routeStore]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      onReady={() => setIsMounted(true)}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {firstRunScreen ?? MAIN_SCREENS}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
