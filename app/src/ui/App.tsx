import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { UiPorts } from '../ports/uiPorts';
import { ToastHost } from './components/Toast';
import { RootNavigator } from './navigation/RootNavigator';
import { RenderErrorScreen, SplashScreen, StartFailureScreen } from './start/StartScreens';
import { useAppStart, type LoadContext } from './start/useAppStart';
import { AppStateProvider } from './state/AppStateProvider';
import { UiPortsContext, useUiPorts } from './state/uiPorts';
import { useBundledFonts } from './theme/useBundledFonts';
import { useTheme } from './theme/useTheme';

type AppProps = {
  /** Called again when the user retries after a failure. */
  loadContext: LoadContext;
  uiPorts: UiPorts;
};

export function App({ loadContext, uiPorts }: AppProps) {
  const { colors } = useTheme();
  return (
    <GestureHandlerRootView
      role="main"
      style={[styles.root, { backgroundColor: colors.background }]}
    >
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <UiPortsContext value={uiPorts}>
          <StatusBar style="auto" />
          <AppContent loadContext={loadContext} />
        </UiPortsContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent({ loadContext }: Pick<AppProps, 'loadContext'>) {
  const { hideSplashScreen } = useUiPorts();
  const areFontsSettled = useBundledFonts();
  const { startState, retryStart } = useAppStart(loadContext);
  const isStarting = !areFontsSettled || startState.kind === 'loading';

  useEffect(() => {
    if (!isStarting) {
      hideSplashScreen();
    }
  }, [isStarting, hideSplashScreen]);

  if (isStarting) {
    return <SplashScreen />;
  }
  if (startState.kind === 'failed') {
    return <StartFailureScreen error={startState.error} onRetry={retryStart} />;
  }
  const { appState } = startState;
  return (
    // The provider is outside the boundary, so that sending outlives a render error.
    <AppStateProvider appState={appState}>
      <ErrorBoundary
        FallbackComponent={RenderErrorScreen}
        onError={(error) => appState.context.logError('Rendering failed', error)}
      >
        <RootNavigator />
        <ToastHost />
      </ErrorBoundary>
    </AppStateProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
