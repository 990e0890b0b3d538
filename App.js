import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ErrorBoundary } from './components/ErrorBoundary';
import { iconFont } from './components/Icon';
import { ToastHost } from './components/ToastHost';
import { useLanguageSync } from './hooks/useLanguage';
import { ServicesContext } from './hooks/useServices';
import { RootNavigator } from './navigation/RootNavigator';
import { fontFiles, layout } from './theme';

preventAutoHideAsync();

export function App({ services }) {
  const { reportError, session } = services;
  const [areFontsLoaded, fontError] = useFonts({ ...fontFiles, ...iconFont });
  const isRestored = useStore(session.store, (state) => state.isRestored);
  const isLanguageLoaded = useLanguageSync(services);
  const isReady = isRestored && isLanguageLoaded && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    session.restore().catch(reportError);
  }, [reportError, session]);

  useEffect(() => {
    if (isReady) {
      hideAsync();
    }
  }, [isReady]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <GestureHandlerRootView style={layout.fill}>
          <SafeAreaProvider>
            <KeyboardProvider>
              {isReady && (
                <ErrorBoundary onError={reportError}>
                  <RootNavigator />
                </ErrorBoundary>
              )}
              <ToastHost />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
