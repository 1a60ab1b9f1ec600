import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useCallback, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { getDefaultLanguage } from '../domain/language';
import { DEFAULT_SETTINGS } from '../domain/settings';
import { ReadFailureScreen } from '../screens/recovery/ReadFailure';
import { ServicesContext } from '../services/context';
import type { Services } from '../services/types';
import { startListeners } from '../state/listeners';
import type { AppStore } from '../state/types';
import { loadFonts } from '../ui/theme/loadFonts';
import { App } from './App';
import { getLaunchPath } from './links';
import { ThemedColumn } from './ThemedColumn';

type Startup =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; store: AppStore; launchPath: string | null };

interface RootProps {
  services: Services;
  getStore(): Promise<AppStore>;
}

async function loadApp({ services, getStore }: RootProps): Promise<Startup> {
  try {
    const [store] = await Promise.all([getStore(), loadFonts()]);
    return { status: 'ready', store, launchPath: await getLaunchPath(services) };
  } catch (error) {
    return { status: 'failed', error };
  }
}

/** Holds the splash screen until saved data and fonts are loaded. */
export function Root({ services, getStore }: RootProps) {
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });
  const startLoading = useCallback(
    () => void loadApp({ services, getStore }).then(setStartup),
    [services, getStore],
  );

  useEffect(startLoading, [startLoading]);
  useEffect(() => {
    if (startup.status !== 'loading') hideSplashScreen();
    if (startup.status === 'ready') startListeners(startup.store, services);
  }, [startup, services]);

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          {startup.status === 'ready' && (
            <Provider store={startup.store}>
              <App launchPath={startup.launchPath} />
            </Provider>
          )}
          {startup.status === 'failed' && (
            <ThemedColumn
              {...DEFAULT_SETTINGS}
              language={getDefaultLanguage(services.device.getLanguageCode())}
            >
              <ReadFailureScreen error={startup.error} onRetry={startLoading} />
            </ThemedColumn>
          )}
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
