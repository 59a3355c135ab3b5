import {useEffect, useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {NightSky} from './src/assets/NightSky';
import {CrashFallback} from './src/components/states/CrashFallback';
import {ThemeProvider} from './src/components/providers/ThemeProvider';
import {ToastHost} from './src/components/providers/ToastHost';
import {DependenciesContext} from './src/hooks/useDependencies';
import {AppNavigation} from './src/navigation/AppNavigation';
import type {AppDependencies} from './src/platform/AppDependencies';
import {configureApiClient} from './src/services/apiClient';
import {monitorConnectivity} from './src/services/connectivity';
import {getToken, rejectToken, useAccountStore} from './src/store/accountStore';
import {useSettingsStore} from './src/store/settingsStore';

async function initializeApp({apiBaseUrl, apiAdapter}: AppDependencies) {
  configureApiClient({
    baseUrl: apiBaseUrl,
    adapter: apiAdapter,
    getToken,
    onTokenRejected: rejectToken,
  });
  monitorConnectivity(apiBaseUrl);
  await Promise.all([
    useAccountStore.persist.rehydrate(),
    useSettingsStore.persist.rehydrate(),
  ]);
}

export function App({dependencies}: {dependencies: AppDependencies}) {
  const [isInitialized, setIsInitialized] = useState(false);

  useEffect(() => {
    initializeApp(dependencies).then(() => setIsInitialized(true));
  }, [dependencies]);

  return (
    <DependenciesContext value={dependencies}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider preload={false}>
            <ThemeProvider>
              <ErrorBoundary FallbackComponent={CrashFallback}>
                {isInitialized ? <AppNavigation /> : <NightSky starCount={0} />}
              </ErrorBoundary>
              <ToastHost />
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DependenciesContext>
  );
}
