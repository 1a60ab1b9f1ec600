import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { Sharing } from '../sharing';

export const sharing: Sharing = {
  async copyText(text) {
    await setStringAsync(text);
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareImage(view) {
    await shareAsync(await captureRef(view, { format: 'png' }), { mimeType: 'image/png', UTI: 'public.png' });
  },
};
