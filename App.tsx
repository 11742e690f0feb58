import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { SafeAreaProvider, type Metrics } from 'react-native-safe-area-context';
import { RootNavigator } from './src/navigation/RootNavigator';
import { getRuntime, type Runtime } from './src/runtime/runtime';
import { CrashFallback } from './src/shared/components/CrashFallback';
import { ToastHost } from './src/shared/components/ToastHost';
import { EnvironmentContext } from './src/shared/hooks/useEnvironment';
import type { AppServices } from './src/shared/types/services';

interface AppProps {
  services: AppServices;
  initialMetrics?: Metrics | null;
}

export function App({ services, initialMetrics }: AppProps) {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  useEffect(() => {
    getRuntime(services).then(setRuntime, services.crashReporter.reportError);
  }, [services]);

  if (!runtime) {
    return null;
  }
  return (
    <SafeAreaProvider initialMetrics={initialMetrics}>
      <StatusBar barStyle="light-content" />
      <EnvironmentContext value={runtime}>
        <I18nextProvider i18n={runtime.i18n}>
          <ErrorBoundary
            FallbackComponent={CrashFallback}
            onError={services.crashReporter.reportError}
          >
            <RootNavigator sessionStore={runtime.sessionStore} />
            <ToastHost />
          </ErrorBoundary>
        </I18nextProvider>
      </EnvironmentContext>
    </SafeAreaProvider>
  );
}
