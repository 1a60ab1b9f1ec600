import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Star } from '../../../ui/Star';
import { Text } from '../../../ui/Text';
import { SurfaceContext, useTheme } from '../../../ui/theme/context';
import { RADIUS } from '../../../ui/theme/tokens';
import { useAdhanPlayback } from './useAdhanPlayback';

// The bar covers only the header's title, so the back button and the counting area stay usable.
const HEADER_BUTTON_WIDTH = 56;

/** Plays the adhan while mounted. */
export function AdhanBar({ title, onEnd }: { title: string; onEnd(): void }) {
  const { t } = useTranslation('notifications');
  const { palette, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  useAdhanPlayback(true, onEnd);
  const backgroundColor = scheme === 'light' ? palette.ink : palette.strongTint;
  return (
    <SurfaceContext value="deep">
      <View testID="adhan-bar" role="status" style={[styles.bar, { top: insets.top + 4, backgroundColor }]}>
        <Star size={36} stroke={palette.bead}>
          <Icon name="mosque" size={17} color={palette.bead} />
        </Star>
        <View style={styles.texts}>
          <Text variant="label" maxScale={1} numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" size={11.5} tone="soft" maxScale={1} numberOfLines={1}>
            {t('adhan.playing')}
          </Text>
        </View>
        <Button iconOnly variant="primary" icon="stop" label={t('adhan.stop')} onPress={onEnd} />
      </View>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    start: HEADER_BUTTON_WIDTH,
    end: HEADER_BUTTON_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 8,
    borderRadius: RADIUS.dialog,
  },
  texts: { flex: 1 },
});
