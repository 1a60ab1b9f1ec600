import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services/context';
import { Button } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { useAdhanPlayback } from './useAdhanPlayback';

/** Previews the adhan until it ends, is stopped, or the screen is left. */
export function ListenButton() {
  const { t } = useTranslation('notifications');
  const { adhanPlayer } = useServices();
  const [status, setStatus] = useState<'idle' | 'playing' | 'silentMode'>('idle');
  const stopPreview = useCallback(() => setStatus('idle'), []);
  const startPreview = () => setStatus(adhanPlayer.isSilentMode() ? 'silentMode' : 'playing');
  const isPlaying = status === 'playing';
  useAdhanPlayback(isPlaying, stopPreview);
  useFocusEffect(useCallback(() => stopPreview, [stopPreview]));
  return (
    <>
      <Button
        variant="secondary"
        icon={isPlaying ? 'stop' : 'play'}
        label={t(isPlaying ? 'adhan.stop' : 'adhan.listen')}
        onPress={isPlaying ? stopPreview : startPreview}
      />
      {status !== 'idle' && (
        <Text role="status" variant="caption" centered>
          {t(isPlaying ? 'adhan.silentModeHint' : 'adhan.silentMode')}
        </Text>
      )}
    </>
  );
}
