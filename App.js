import { useMemo } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { guardServices } from './src/api/support/guardedServices';
import { DialogProvider } from './src/components/dialogs/DialogProvider';
import { DoubleTapGuard } from './src/components/DoubleTapGuard';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { ToastHost } from './src/components/ToastHost';
import { RuntimeContext } from './src/hooks/useRuntime';
import { useStartup } from './src/hooks/useStartup';
import { AppNavigator } from './src/navigation/AppNavigator';
import {
  RenderErrorScreen,
  StartupScreen,
} from './src/screens/Startup/StartupScreen';

function AppContent({ services }) {
  const startup = useStartup(services);
  const { runtime } = startup;
  if (!runtime) {
    return (
      <RuntimeContext value={{ services }}>
        <DialogProvider services={services}>
          <StartupScreen startup={startup} />
        </DialogProvider>
      </RuntimeContext>
    );
  }
  return (
    <ErrorBoundary logger={services.logger} Fallback={RenderErrorScreen}>
      <RuntimeContext value={runtime}>
        <Provider store={runtime.store}>
          <DialogProvider services={services}>
            <AppNavigator />
          </DialogProvider>
          <ToastHost />
        </Provider>
      </RuntimeContext>
    </ErrorBoundary>
  );
}

/** `services` is the app's only route to the device; see docs/services.md. */
export default function App({ services }) {
  // A new services object restarts the runtime.
  const guardedServices = useMemo(() => guardServices(services), [services]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="light-content" />
        <DoubleTapGuard>
          <AppContent services={guardedServices} />
        </DoubleTapGuard>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
