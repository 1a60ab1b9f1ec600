import { Asset } from 'expo-asset';
import type { AdhanPlayer } from '../../src/services/notifications';
import { createDevValue } from '../values';

const silentMode = createDevValue('silentMode', false, { choices: [false, true] });
const playCount = createDevValue('adhanPlayCount', 0, { transient: true });
const isPlaying = createDevValue('isAdhanPlaying', false, { transient: true });

let stopCurrentPlayback: (() => void) | null = null;

export const adhanPlayer: AdhanPlayer = {
  isSilentMode: silentMode.get,
  play(asset, onEnd) {
    stopCurrentPlayback?.();
    const audio = new Audio(Asset.fromModule(asset).uri);

    function stopPlayback(): void {
      if (stopCurrentPlayback !== stopPlayback) return;
      stopCurrentPlayback = null;
      audio.pause();
      isPlaying.set(false);
      onEnd();
    }

    stopCurrentPlayback = stopPlayback;
    playCount.set(playCount.get() + 1);
    isPlaying.set(true);
    audio.addEventListener('ended', stopPlayback);
    // Browsers refuse playback until the user has interacted with the page.
    audio.play().catch(console.warn);
    return stopPlayback;
  },
};
