import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../../services/context';
import { useAppSelector, useAppStore } from '../../../state/hooks';
import { subscribeToAdhan } from '../../../state/notifications/foregroundAdhan';
import { AdhanBar } from './AdhanBar';

/** Plays the adhan that falls due while the app is open, above whichever screen is in front. */
export function AdhanOverlay() {
  const services = useServices();
  const store = useAppStore();
  const isMuted = useAppSelector((state) => state.settings.adhanMuted);
  const [title, setTitle] = useState<string | null>(null);
  const closeBar = useCallback(() => setTitle(null), []);
  useEffect(() => subscribeToAdhan(store, services, (adhan) => setTitle(adhan.title)), [store, services]);
  return title !== null && !isMuted && <AdhanBar title={title} onEnd={closeBar} />;
}
