import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './src/components/shell/ErrorBoundary';
import { ToastHost } from './src/components/shell/ToastHost';
import { AccountProvider } from './src/context/AccountProvider';
import { DeviceServicesContext } from './src/context/DeviceServicesContext';
import { useStartup } from './src/hooks/session/useStartup';
import { AppNavigator } from './src/navigation/AppNavigator';
import { SignInScreen } from './src/screens/auth/SignInScreen';
import { getAccountKey, useSessionStore } from './src/stores/sessionStore';
import type { DeviceServices } from './src/types/deviceServices';

void preventAutoHideAsync();

export function App({ services }: { services: DeviceServices }): ReactNode {
  const isReady = useStartup(services);
  const accountKey = useSessionStore(({ session }) => session && getAccountKey(session));
  if (!isReady) return null;

  return (
    <DeviceServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ErrorBoundary>
            {accountKey ? (
              <AccountProvider key={accountKey} accountKey={accountKey}>
                <AppNavigator />
              </AccountProvider>
            ) : (
              <SignInScreen />
            )}
          </ErrorBoundary>
          <ToastHost />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DeviceServicesContext>
  );
}
