import type * as ExpoAudio from 'expo-audio';

export type AudioLibrary = Pick<typeof ExpoAudio, 'createAudioPlayer' | 'setAudioModeAsync'>;

/** Until this mode is set, any playback pauses other apps' audio on both platforms. */
export const MIXING_AUDIO_MODE = { interruptionMode: 'mixWithOthers' } as const;

/** iOS reports the volume keys to the counter only while the audio session stays active. */
export const PLAYER_OPTIONS = { keepAudioSessionActive: true };
