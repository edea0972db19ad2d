import './theme/global.css';

import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/app/ErrorBoundary';
import { FailureScreen } from './components/app/FailureScreen';
import { LanguageProvider } from './components/app/LanguageProvider';
import { ToastProvider } from './components/ui/ToastProvider';
import { DatabaseTooNewError } from './db/openDatabase';
import { createQueryClient } from './hooks/createQueryClient';
import { usePostSync } from './hooks/usePostSync';
import { ServiceContextProvider } from './hooks/useServiceContext';
import { useStartup } from './hooks/useStartup';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppDependencies } from './platform/dependencies';
import { fontSources } from './theme/fonts';
import { colors } from './theme/tokens';

interface AppProps {
  dependencies: AppDependencies;
}

function AppContent({ dependencies }: AppProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const startup = useStartup(dependencies);
  usePostSync(startup.data?.context);
  // After a font error the system font takes over, which is better than not starting.
  const isLoading = startup.isPending || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  if (startup.isError) {
    const isTooNew = startup.error instanceof DatabaseTooNewError;
    return (
      <FailureScreen
        cause={isTooNew ? 'databaseTooNew' : 'databaseUnavailable'}
        onRetry={() => void startup.refetch()}
      />
    );
  }
  return (
    <ErrorBoundary>
      <ServiceContextProvider value={startup.data.context}>
        <ToastProvider>
          <BottomSheetModalProvider>
            <RootNavigator isOnboarded={startup.data.isOnboarded} />
          </BottomSheetModalProvider>
        </ToastProvider>
      </ServiceContextProvider>
    </ErrorBoundary>
  );
}

export function App({ dependencies }: AppProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <LanguageProvider>
          <QueryClientProvider client={queryClient}>
            <AppContent dependencies={dependencies} />
          </QueryClientProvider>
        </LanguageProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
