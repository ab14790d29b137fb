import { useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { AppContext } from './hooks/appContext';
import { useDeviceTranslator } from './hooks/useDeviceTranslator';
import { TranslatorProvider } from './i18n/TranslatorProvider';
import { SessionSwitch } from './navigation/SessionSwitch';
import type { AppDependencies } from './services/session';
import { createSessionManager } from './services/sessionManager';
import { ThemeProvider } from './theme/ThemeProvider';

export function App({ dependencies }: { dependencies: AppDependencies }) {
  const { device, crashReporter } = dependencies.platform;
  const app = useMemo(
    () => ({ ...dependencies, sessionManager: createSessionManager(dependencies) }),
    [dependencies],
  );
  const translator = useDeviceTranslator(device, null);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppContext.Provider value={app}>
          <TranslatorProvider translator={translator}>
            <ThemeProvider preference="system">
              <ErrorBoundary onError={crashReporter.reportError}>
                <SessionSwitch />
              </ErrorBoundary>
            </ThemeProvider>
          </TranslatorProvider>
        </AppContext.Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
