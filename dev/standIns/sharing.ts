import { captureRef } from 'react-native-view-shot';
import type { Sharing } from '../../src/services/sharing';
import { createDevValue } from '../values';

export const lastShared = createDevValue<{ kind: 'clipboard' | 'text' | 'image'; content: string } | null>(
  'lastShared',
  null,
  { transient: true },
);

export const sharing: Sharing = {
  async copyText(content) {
    lastShared.set({ kind: 'clipboard', content });
    await navigator.clipboard.writeText(content);
  },
  shareText: async (content) => lastShared.set({ kind: 'text', content }),
  shareImage: async (view) =>
    lastShared.set({ kind: 'image', content: await captureRef(view, { format: 'png', result: 'data-uri' }) }),
};
