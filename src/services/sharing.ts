import type { View } from 'react-native';

export interface Sharing {
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Captures `view` as a PNG and opens the share sheet. The view needs `collapsable={false}`. */
  shareImage(view: View): Promise<void>;
}
