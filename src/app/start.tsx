import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { getDefaultLanguage } from '../domain/language';
import { i18n } from '../i18n';
import type { Services } from '../services/types';
import { observeState } from '../state/observeState';
import { loadStore } from '../state/store';
import type { AppStore } from '../state/types';
import { registerBackgroundRefresh } from './backgroundRefresh';
import { Root } from './Root';

async function loadLocalizedStore(services: Services): Promise<AppStore> {
  const store = await loadStore(services);
  const applyLanguage = () => void i18n.changeLanguage(store.getState().settings.language);
  applyLanguage();
  observeState(store, (state) => [state.settings.language], applyLanguage);
  return store;
}

export function startApp(services: Services): void {
  // The screens and background tasks share one store: two would overwrite each other's writes.
  let storePromise: Promise<AppStore> | undefined;
  function getStore(): Promise<AppStore> {
    storePromise ??= loadLocalizedStore(services).catch((error: unknown) => {
      storePromise = undefined;
      throw error;
    });
    return storePromise;
  }

  void preventAutoHideAsync();
  void i18n.changeLanguage(getDefaultLanguage(services.device.getLanguageCode()));
  registerBackgroundRefresh(services, getStore);
  registerRootComponent(() => <Root services={services} getStore={getStore} />);
}
