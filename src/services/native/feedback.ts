import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';
import clickSound from '../../../assets/content/sounds/click.wav';
import type { CountEvent } from '../../domain/counter/beads';
import type { Feedback } from '../types';
import { createClickPlayer } from './clickPlayer';

const VIBRATIONS: Record<CountEvent, () => unknown> = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  lap: () => notificationAsync(NotificationFeedbackType.Success),
  step: () => Vibration.vibrate(250),
  // Two pulses. An iOS pulse always lasts about 400 ms, and its pattern lists the delay before each start.
  target: () => Vibration.vibrate(Platform.OS === 'ios' ? [0, 650] : [0, 500, 150, 500]),
};

const playClick = createClickPlayer({ createAudioPlayer, setAudioModeAsync }, clickSound);

export const feedback: Feedback = {
  vibrate: (event) => void VIBRATIONS[event](),
  playClick: () => void playClick().catch(console.warn),
};
