import { useRef, useState } from 'react';
import type { View } from 'react-native';
import { useServices } from '../../../services/context';

/** Opens the share sheet from a dialog. The dialog must stay open until `onShared`: iOS presents from it. */
export function useShareSheet(onShared: () => void) {
  const { sharing } = useServices();
  const pictureRef = useRef<View>(null);
  const [status, setStatus] = useState<'idle' | 'sharing' | 'failed'>('idle');

  function trackRequest(request: Promise<void>): void {
    setStatus('sharing');
    request.then(onShared, () => setStatus('failed'));
  }

  function shareText(text: string): void {
    trackRequest(sharing.shareText(text));
  }

  function sharePicture(): void {
    if (pictureRef.current) trackRequest(sharing.shareImage(pictureRef.current));
  }

  return { status, pictureRef, shareText, sharePicture };
}
