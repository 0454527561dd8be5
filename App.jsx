import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import OverlayProvider from './src/components/layout/OverlayProvider';
import { ServicesContext } from './src/contexts/ServicesContext';
import ErrorBoundary from './src/features/startup/components/ErrorBoundary';
import PreferencesProvider from './src/features/startup/components/PreferencesProvider';
import StartupGate from './src/features/startup/components/StartupGate';
import AppNavigator from './src/navigation/AppNavigator';
import { createStore } from './src/store/createStore';

/** `services` holds the device adapters, or the stand-ins that a dev entry or a test hands in. */
export default function App({ services }) {
  const [store] = useState(() => createStore(services));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoreProvider store={store}>
              <PreferencesProvider>
                <StartupGate>
                  <ErrorBoundary>
                    <OverlayProvider>
                      <AppNavigator />
                    </OverlayProvider>
                  </ErrorBoundary>
                </StartupGate>
              </PreferencesProvider>
            </StoreProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
