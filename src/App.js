import { useEffect, useState } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ConfirmProvider, ToastHost } from './components';
import { ServicesContext } from './contexts/ServicesContext';
import { useServices } from './hooks/useServices';
import { I18nProvider } from './i18n/I18nProvider';
import { AppNavigator } from './navigation/AppNavigator';
import { FailureScreen } from './screens/launch/FailureScreen';
import { LaunchScreen } from './screens/launch/LaunchScreen';
import { AppThemeProvider } from './theme/AppThemeProvider';

/** `services` is the result of `createServices`; App starts and stops it. */
export function App({ services }) {
  return (
    <ServicesContext value={services}>
      <StoreProvider store={services.store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <AppThemeProvider>
                <I18nProvider>
                  <StatusBar barStyle="light-content" />
                  <ErrorBoundary
                    FallbackComponent={FailureScreen}
                    onError={error => services.adapters.logger.logError(error)}
                  >
                    <AppContent />
                  </ErrorBoundary>
                </I18nProvider>
              </AppThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}

function AppContent() {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [isStarted, setIsStarted] = useState(false);

  useEffect(() => {
    services.start().then(() => setIsStarted(true), showBoundary);
    return () => {
      services.stop();
    };
  }, [services, showBoundary]);

  if (!isStarted) {
    return <LaunchScreen />;
  }
  return (
    <ConfirmProvider>
      <AppNavigator />
      <ToastHost />
    </ConfirmProvider>
  );
}
