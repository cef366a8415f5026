import 'react-native-get-random-values';

import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorFallback } from './components/ErrorFallback';
import { EMPTY_DRAFT } from './domain/reduceCalculator';
import { CalculatorProvider } from './hooks/useCalculator';
import { EntitlementProvider } from './hooks/useEntitlement';
import { HistoryProvider } from './hooks/useHistory';
import { LayerProvider } from './hooks/useIsTopLayer';
import { useLaunchState } from './hooks/useLaunchState';
import { ServicesContext } from './hooks/useServices';
import { SettingsProvider } from './hooks/useSettings';
import { ToastProvider } from './hooks/useToast';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/Services';

// The splash stays until the theme and the entitlement are known, so neither flashes wrongly.
void SplashScreen.preventAutoHideAsync();

function AppContent(): ReactNode {
  const launchState = useLaunchState();
  // The form may have caused the render error, so a restart begins with an empty one.
  const [hasRestarted, setHasRestarted] = useState(false);

  useEffect(() => {
    if (launchState) SplashScreen.hide();
  }, [launchState]);

  if (!launchState) return null;
  return (
    <ToastProvider>
      <EntitlementProvider initialEntitlement={launchState.entitlement}>
        <SettingsProvider initialSettings={launchState.settings}>
          <HistoryProvider>
            <ErrorBoundary FallbackComponent={ErrorFallback} onReset={() => setHasRestarted(true)}>
              <CalculatorProvider initialDraft={hasRestarted ? EMPTY_DRAFT : launchState.draft}>
                <LayerProvider>
                  <RootNavigator />
                </LayerProvider>
              </CalculatorProvider>
            </ErrorBoundary>
          </HistoryProvider>
        </SettingsProvider>
      </EntitlementProvider>
    </ToastProvider>
  );
}

export function App({ services }: { services: Services }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <AppContent />
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
