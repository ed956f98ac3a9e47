import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { createAppStores, loadAppStores } from '@/application/app-stores';
import type { AppDependencies } from '@/application/ports/app-dependencies';

import { AppContext } from './app-context';
import { ErrorBoundary } from './components/error-boundary';
import { ToastProvider } from './components/toast';
import { RootNavigator } from './navigation/root-navigator';
import { ThemeProvider } from './theme/theme-provider';
import { FONT_ASSETS } from './theme/typography';

export function App({ dependencies }: { dependencies: AppDependencies }): ReactNode {
  const [context] = useState(() => ({ dependencies, stores: createAppStores(dependencies) }));
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const areSettingsLoaded = useStore(context.stores.settingsStore, (state) => state.isLoaded);
  const isReady = areSettingsLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => void loadAppStores(context.stores), [context]);
  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppContext value={context}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ThemeProvider>
              <ErrorBoundary>
                <ToastProvider>
                  <RootNavigator />
                </ToastProvider>
              </ErrorBoundary>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}
