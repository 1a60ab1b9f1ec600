import type { VolumeManager } from 'react-native-volume-manager';
import { clamp } from '../../domain/numbers';
import type { VolumeKeyCapture } from '../volumeKeys';

type VolumeLibrary = Pick<
  typeof VolumeManager,
  'addVolumeListener' | 'enable' | 'getVolume' | 'setVolume' | 'showNativeVolumeUI'
>;

// A press moves the level by 1/16, and iOS reports levels rounded to 0.05.
const ANCHOR_RANGE = { min: 0.15, max: 0.85 };
const LEVEL_TOLERANCE = 0.03;
const ECHO_TIMEOUT_MS = 250;
// A held key first repeats after about 600 ms, and then about every 100 ms.
const FIRST_REPEAT_RANGE_MS = { min: 450, max: 700 };
const MAX_REPEAT_INTERVAL_MS = 140;

/** Turns level changes into presses, leaving out a held key's repeats. */
function createRepeatFilter(onPress: () => void): () => void {
  let previousChangeAt = -Infinity;
  let deferredPress: ReturnType<typeof setTimeout> | undefined;
  return () => {
    const intervalMs = performance.now() - previousChangeAt;
    previousChangeAt = performance.now();
    if (intervalMs < MAX_REPEAT_INTERVAL_MS) {
      clearTimeout(deferredPress);
    } else if (intervalMs >= FIRST_REPEAT_RANGE_MS.min && intervalMs <= FIRST_REPEAT_RANGE_MS.max) {
      // This is a press unless another repeat follows it.
      deferredPress = setTimeout(onPress, MAX_REPEAT_INTERVAL_MS);
    } else {
      onPress();
    }
  };
}

/**
 * iOS reports volume levels, not key presses, and nothing at full or zero volume. The capture holds the level
 * at an anchor clear of both ends, takes each move away from it as a press, and restores the level on stopping.
 */
export function createVolumeLevelCapture(library: VolumeLibrary): VolumeKeyCapture {
  async function holdLevel(minLevel: number, onLevelChange: () => void): Promise<() => Promise<void>> {
    // Levels are reported only while the audio session is active, which the background ends.
    await library.enable(true, false);
    const { volume: originalLevel } = await library.getVolume();
    const anchorLevel = clamp(originalLevel, minLevel, ANCHOR_RANGE.max);
    await library.setVolume(anchorLevel, { showUI: false });
    const subscription = library.addVolumeListener(({ volume }) => {
      // setVolume is echoed as a change to the anchor.
      if (Math.abs(volume - anchorLevel) < LEVEL_TOLERANCE) return;
      void library.setVolume(anchorLevel, { showUI: false });
      onLevelChange();
    });
    return async () => {
      subscription.remove();
      await library.setVolume(originalLevel, { showUI: false });
      // The echo of this change must reach neither the system's volume panel nor the next capture.
      await new Promise((resolve) => setTimeout(resolve, ECHO_TIMEOUT_MS));
      await library.showNativeVolumeUI({ enabled: true });
    };
  }

  // Captures are chained, so that one never reads another's anchor as the original level.
  let previousRelease = Promise.resolve();
  return (onPress, purpose) => {
    // Raising the level would make playback louder than the user set it.
    const minLevel = purpose === 'stopPlayback' ? 0 : ANCHOR_RANGE.min;
    const hold = previousRelease.then(() => holdLevel(minLevel, createRepeatFilter(onPress)));
    return () => {
      previousRelease = hold.then((releaseLevel) => releaseLevel()).catch(console.warn);
    };
  };
}
