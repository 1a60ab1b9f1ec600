import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { Provider } from 'react-redux';
import { useAppStore } from '../state/hooks';
import { ScreenVisibility } from './coveredScreens';

/**
 * Mounts a screen when it is first focused, and withholds store updates from it while it is covered.
 * The screens below the counter therefore cost nothing at start-up or on a tap.
 */
function FocusGate({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  const store = useAppStore();
  const [hasBeenFocused, setHasBeenFocused] = useState(navigation.isFocused);
  useEffect(() => navigation.addListener('focus', () => setHasBeenFocused(true)), [navigation]);

  const gatedStore = useMemo(
    () => ({
      ...store,
      subscribe(listener: () => void) {
        let isFocused = navigation.isFocused();
        const unsubscribers = [
          store.subscribe(() => isFocused && listener()),
          navigation.addListener('blur', () => (isFocused = false)),
          navigation.addListener('focus', () => {
            isFocused = true;
            listener();
          }),
        ];
        return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
      },
    }),
    [store, navigation],
  );

  return hasBeenFocused ? <Provider store={gatedStore}>{children}</Provider> : null;
}

export function renderFocusGate({ children }: { children: ReactNode }) {
  return (
    <FocusGate>
      <ScreenVisibility>{children}</ScreenVisibility>
    </FocusGate>
  );
}
