import type { AudioPlayer } from 'expo-audio';
import { type AudioLibrary, MIXING_AUDIO_MODE, PLAYER_OPTIONS } from './audio';

/** Returns a function that plays `asset` from its start. */
export function createClickPlayer(audio: AudioLibrary, asset: number): () => Promise<void> {
  let pendingPlayer: Promise<AudioPlayer> | undefined;

  async function loadPlayer(): Promise<AudioPlayer> {
    await audio.setAudioModeAsync(MIXING_AUDIO_MODE).catch(console.warn);
    return audio.createAudioPlayer(asset, PLAYER_OPTIONS);
  }

  return async () => {
    pendingPlayer ??= loadPlayer();
    const player = await pendingPlayer;
    // On iOS `play` takes effect before a pending seek, and a player at its end pauses again.
    await player.seekTo(0, 0, 0);
    player.play();
  };
}
