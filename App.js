import './i18n';

import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { queryClient } from './api/queryClient';
import ServicesProvider from './context/ServicesProvider';
import ThemeProvider from './context/ThemeProvider';
import { useAppFonts } from './hooks/useAppFonts';
import { useStoredState } from './hooks/useStoredState';
import AppNavigation from './navigation/AppNavigation';
import CrashBoundary from './screens/crash/CrashBoundary';

SplashScreen.preventAutoHideAsync();

export default function App({ services }) {
  const areFontsLoaded = useAppFonts();
  const isStateRestored = useStoredState(services.secureStorage);
  const isReady = areFontsLoaded && isStateRestored;

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesProvider services={services}>
            <QueryClientProvider client={queryClient}>
              <ThemeProvider>
                <StatusBar style="light" />
                <CrashBoundary>
                  <AppNavigation />
                </CrashBoundary>
              </ThemeProvider>
            </QueryClientProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
