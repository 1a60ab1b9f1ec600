import { useEffect } from 'react';
import { getAdhanAsset } from '../../../content/adhan';
import { useServices } from '../../../services/context';

/**
 * Plays the whole adhan while `isPlaying`. A volume key or leaving the app stops it.
 * `onEnd` must be a stable reference, and must set `isPlaying` to false.
 */
export function useAdhanPlayback(isPlaying: boolean, onEnd: () => void): void {
  const { adhanPlayer, volumeKeys, lifecycle } = useServices();
  useEffect(() => {
    const asset = isPlaying ? getAdhanAsset() : null;
    if (asset === null) return;
    const stopPlayback = adhanPlayer.play(asset, onEnd);
    const unsubscribers = [
      volumeKeys.subscribe(stopPlayback, 'stopPlayback'),
      lifecycle.subscribe((isForeground) => !isForeground && stopPlayback()),
    ];
    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      stopPlayback();
    };
  }, [isPlaying, onEnd, adhanPlayer, volumeKeys, lifecycle]);
}
