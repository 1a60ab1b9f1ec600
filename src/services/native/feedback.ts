import { type AudioPlayer, createAudioPlayer } from 'expo-audio';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Vibration } from 'react-native';
import clickSound from '../../../assets/content/sounds/click.wav';
import type { CountEvent } from '../../domain/counter/beads';
import type { Feedback } from '../types';

const VIBRATIONS: Record<CountEvent, () => unknown> = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  lap: () => notificationAsync(NotificationFeedbackType.Success),
  step: () => Vibration.vibrate(250),
  target: () => Vibration.vibrate([0, 500, 150, 500]),
};

let clickPlayer: AudioPlayer | undefined;

export const feedback: Feedback = {
  vibrate: (event) => void VIBRATIONS[event](),
  playClick() {
    // iOS reports the volume keys only while the audio session is active.
    clickPlayer ??= createAudioPlayer(clickSound, { keepAudioSessionActive: true });
    void clickPlayer.seekTo(0);
    clickPlayer.play();
  },
};
