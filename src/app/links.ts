import {
  getActionFromState,
  getStateFromPath,
  type InitialState,
  type LinkingOptions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { Linking } from 'react-native';
import { type StackParams, stackRoutes } from '../screens/routes';
import type { Services } from '../services/types';
import type { RootState } from '../state/types';

const APP_SCHEME = 'vird://';
// A development build is launched through a link of expo-dev-client's own, which names no screen.
const NON_PATH_PREFIX = /^([\w+]+:\/\/expo-development-client.*|vird:\/*|https?:\/\/[^/]+\/*)/;

const config: LinkingOptions<StackParams>['config'] = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: { screens: { Home: '', Quran: 'quran', Dhikr: 'dhikr', Duas: 'duas', More: 'more' } },
    ...Object.fromEntries(Object.entries(stackRoutes).map(([name, { link }]) => [name, link])),
    NotFound: '*',
  },
};

/** A repeated query parameter keeps its first value, so that screens never receive an array. */
function removeRepeatedParams(path: string): string {
  const [pathname = '', query] = path.split(/\?(.*)/);
  if (!query) return pathname;
  const pairs = query.split('&').filter((pair) => pair.includes('='));
  const names = pairs.map((pair) => pair.split('=')[0]);
  return `${pathname}?${pairs.filter((_, index) => names.indexOf(names[index]) === index).join('&')}`;
}

function parsePath(path: string): ReturnType<typeof getStateFromPath> {
  try {
    // The route keeps this path as its URL, which must not be relative.
    return getStateFromPath(removeRepeatedParams(path).replace(/^\/*/, '/'), config);
  } catch {
    // Malformed percent-encoding throws.
    return getStateFromPath('/not-found', config);
  }
}

export const linking: LinkingOptions<StackParams> = {
  prefixes: [APP_SCHEME],
  config,
  getStateFromPath: parsePath,
};

/** Opens a link's `path` above the current screen. */
export function openPath(navigation: NavigationContainerRef<StackParams>, path: string): void {
  const state = parsePath(path);
  const action = state && getActionFromState(state, config);
  if (action) navigation.dispatch(action);
}

/** The path of the notification or link that launched the app, or null for a plain launch. */
export async function getLaunchPath({ notificationLinks }: Services): Promise<string | null> {
  const url = await Linking.getInitialURL();
  return notificationLinks.takeLaunchPath() ?? (url?.replace(NON_PATH_PREFIX, '') || null);
}

/** A link comes first, then the counter that was open when the app was killed, then onboarding. */
export function getInitialState(launchPath: string | null, state: RootState): InitialState | undefined {
  const path = launchPath ?? state.counterStatus.openPath;
  if (path === null && !state.settings.onboardingComplete) return { routes: [{ name: 'Onboarding' }] };
  return parsePath(path ?? '');
}
