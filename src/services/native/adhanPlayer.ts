import type { AlertSettingsModule } from '../../../modules/alert-settings';
import type { AdhanPlayer } from '../notifications';
import type { Unsubscribe } from '../types';
import { type AudioLibrary, MIXING_AUDIO_MODE, PLAYER_OPTIONS } from './audio';

/** `alertSettings` is null on iOS. */
export function createAdhanPlayer(
  audio: AudioLibrary,
  alertSettings: AlertSettingsModule | null,
): AdhanPlayer {
  let stopCurrentPlayback: Unsubscribe | undefined;

  function play(asset: number, onEnd: () => void): Unsubscribe {
    stopCurrentPlayback?.();
    const player = audio.createAudioPlayer(asset, PLAYER_OPTIONS);
    let hasStarted = false;
    let hasEnded = false;
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      // A call, or a switch to silent mode, pauses the player. The adhan must not resume later.
      const isInterrupted = hasStarted && !status.playing && !status.isBuffering;
      hasStarted ||= status.playing;
      if (status.didJustFinish || status.error || isInterrupted) stopPlayback();
    });

    function stopPlayback(): void {
      if (hasEnded) return;
      hasEnded = true;
      subscription.remove();
      player.pause();
      player.remove();
      player.release();
      // The audio mode is global, and the counter's click must not pause other apps' audio.
      audio.setAudioModeAsync(MIXING_AUDIO_MODE).catch(console.warn);
      onEnd();
    }

    async function startPlayback(): Promise<void> {
      await audio.setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'doNotMix' });
      if (!hasEnded) player.play();
    }

    startPlayback().catch((error: unknown) => {
      console.warn(error);
      stopPlayback();
    });
    stopCurrentPlayback = stopPlayback;
    return stopPlayback;
  }

  return { play, isSilentMode: () => alertSettings?.isRingerSilent() ?? false };
}
