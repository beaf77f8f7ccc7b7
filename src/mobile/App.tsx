import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './components/ToastHost';
import { createQueryClient } from './config/query-client';
import { SessionManagerContext } from './contexts/SessionManagerContext';
import type { DeviceServices } from './device/device-services';
import { createI18n } from './locales/i18n';
import { LINKING_OPTIONS, NAVIGATION_THEME } from './navigation/options';
import { SessionGate } from './navigation/SessionGate';
import { RecoveryScreen } from './screens/access/RecoveryScreen';
import { createSessionManager } from './services/session/session-manager';
import { runBackgroundSync } from './services/sync/background-sync';

export function App({ services }: { services: DeviceServices }): ReactNode {
  const [i18n] = useState(createI18n);
  const [queryClient] = useState(createQueryClient);
  const [sessionManager] = useState(() => createSessionManager(services));

  useEffect(() => {
    void sessionManager.restoreSession();
    return () => void sessionManager.suspendSession();
  }, [sessionManager]);

  useEffect(
    () =>
      services.backgroundFetch.subscribe(signal =>
        runBackgroundSync(sessionManager, signal),
      ),
    [services, sessionManager],
  );

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <QueryClientProvider client={queryClient}>
            <SessionManagerContext value={sessionManager}>
              <StatusBar barStyle="light-content" />
              {/* The session lives above the boundary, so sync outlasts a render error. */}
              <ErrorBoundary FallbackComponent={RecoveryScreen}>
                <NavigationContainer
                  linking={LINKING_OPTIONS}
                  theme={NAVIGATION_THEME}
                >
                  <SessionGate />
                </NavigationContainer>
              </ErrorBoundary>
              <ToastHost />
            </SessionManagerContext>
          </QueryClientProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
