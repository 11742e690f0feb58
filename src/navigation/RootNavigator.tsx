import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';
import { EnterCodeScreen } from '../features/auth/screens/EnterCodeScreen';
import { SignInScreen } from '../features/auth/screens/SignInScreen';
import type { Runtime } from '../runtime/runtime';
import { UserSessionContext } from '../runtime/useUserSession';
import { UserIdContext } from '../shared/hooks/useEnvironment';
import { createQueryClient } from '../shared/services/queryCache';
import { SignedInNavigator } from './SignedInNavigator';
import { NAVIGATION_THEME, SCREEN_OPTIONS, Stack } from './stack';

function SignedOutNavigator() {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <NavigationContainer theme={NAVIGATION_THEME}>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="EnterCode" component={EnterCodeScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>
  );
}

export function RootNavigator({ sessionStore }: Pick<Runtime, 'sessionStore'>) {
  const { session } = useStore(sessionStore);
  if (!session) {
    return <SignedOutNavigator />;
  }
  return (
    <UserSessionContext key={session.userId} value={session}>
      <UserIdContext value={session.userId}>
        <QueryClientProvider client={session.queryClient}>
          <SignedInNavigator />
        </QueryClientProvider>
      </UserIdContext>
    </UserSessionContext>
  );
}
