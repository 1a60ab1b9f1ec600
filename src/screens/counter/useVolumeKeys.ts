import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../../services/context';

/** Takes over the volume keys only while this screen is in front, and the app in the foreground. */
export function useVolumeKeys(isEnabled: boolean, onPress: () => void): void {
  const { volumeKeys, lifecycle } = useServices();
  const isForeground = useSyncExternalStore(lifecycle.subscribe, lifecycle.isForeground);
  useFocusEffect(
    useCallback(
      () => (isEnabled && isForeground ? volumeKeys.subscribe(onPress) : undefined),
      [volumeKeys, isEnabled, isForeground, onPress],
    ),
  );
}
