import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServices } from '../../../services/context';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/context';
import { CompassDial } from './CompassDial';
import { useCompass } from './useCompass';

const MAX_DIAL_SIZE = 380;

interface CompassProps {
  bearing: number;
  /** The parent must then remount the compass, which subscribes again. */
  onPermissionGranted(): void;
}

export function Compass({ bearing, onPermissionGranted }: CompassProps) {
  const { t } = useTranslation('tools');
  const { palette } = useTheme();
  const { width, height } = useWindowDimensions();
  const { animatedHeading, guidance, failure, needsCalibration } = useCompass(bearing);
  const size = Math.round(Math.min(width - 40, height * 0.45, MAX_DIAL_SIZE));
  const isAligned = guidance === 'aligned';
  const usageHint = t(needsCalibration ? 'qibla.calibrate' : 'qibla.holdFlat');

  return (
    <View style={styles.compass}>
      <View
        accessible
        role="img"
        aria-label={t('qibla.compassLabel', { degrees: bearing })}
        style={styles.dial}
      >
        <View style={guidance === null && styles.hidden}>
          <Icon name="navigation" size={26} color={isAligned ? palette.bead : undefined} />
        </View>
        <CompassDial heading={animatedHeading} size={size} bearing={bearing} isAligned={isAligned} />
      </View>
      <Text aria-live="polite" variant={guidance ? 'figure' : 'title'} maxScale={1.2} centered>
        {guidance ? t(`qibla.turn.${guidance}`) : t('qibla.fromNorth', { degrees: bearing })}
      </Text>
      <Text aria-live="polite" tone="soft" size={13.5} maxScale={1.4} centered>
        {failure ? t(`qibla.failure.${failure}`) : usageHint}
      </Text>
      {needsCalibration && <Icon name="infinity" size={36} color={palette.bead} />}
      {failure === 'denied' && <PermissionButton onGranted={onPermissionGranted} />}
    </View>
  );
}

/** Asks for the permission, and after a refusal leads to the system settings. */
function PermissionButton({ onGranted }: { onGranted(): void }) {
  const { t } = useTranslation('tools');
  const { location } = useServices();
  const [wasRefused, setWasRefused] = useState(false);

  async function requestPermission(): Promise<void> {
    if (await location.requestPermission()) onGranted();
    else setWasRefused(true);
  }

  return (
    <Button
      label={t(wasRefused ? 'qibla.openSettings' : 'qibla.allow')}
      onPress={wasRefused ? location.openSettings : requestPermission}
      style={styles.permission}
    />
  );
}

const styles = StyleSheet.create({
  compass: { alignItems: 'center', gap: 4, paddingVertical: 8 },
  // The corners of the rotated square must not widen the page or cover the button.
  dial: { alignItems: 'center', overflow: 'hidden' },
  hidden: { opacity: 0 },
  permission: { marginTop: 8 },
});
