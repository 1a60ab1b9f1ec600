import { createVolumeKeys } from '../../src/services/volumeKeys';

const VOLUME_KEYS = ['ArrowUp', 'ArrowDown'];

export const volumeKeys = createVolumeKeys((onPress) => {
  function handleKeyDown(event: KeyboardEvent): void {
    if (!VOLUME_KEYS.includes(event.key)) return;
    event.preventDefault();
    if (!event.repeat) onPress();
  }
  window.addEventListener('keydown', handleKeyDown);
  return () => window.removeEventListener('keydown', handleKeyDown);
});
