import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Occasion } from '../../domain/hijri/current';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/context';
import { RADIUS } from '../../ui/theme/tokens';

/** Names today's holiday or tonight's holy night. */
export function OccasionBadge({ occasion }: { occasion: Occasion }) {
  const { t } = useTranslation('prayer');
  const { palette } = useTheme();
  const color = palette.onBead;
  const name = t(`religiousDays.${occasion.id}`);
  return (
    <View style={[styles.badge, { backgroundColor: palette.bead }]}>
      <Icon name="star-crescent" size={16} color={color} />
      <Text
        testID="occasion"
        variant="label"
        size={13.5}
        maxScale={1.3}
        centered
        style={[styles.name, { color }]}
      >
        {occasion.hasStarted ? name : t('home.tonight', { name })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    maxWidth: '88%',
    marginVertical: 4,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: RADIUS.card,
  },
  name: { flexShrink: 1 },
});
