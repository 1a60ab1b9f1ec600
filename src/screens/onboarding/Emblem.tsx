import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { BeadCircle } from '../../ui/BeadCircle';
import { Icon, type IconName } from '../../ui/Icon';
import { Star } from '../../ui/Star';
import { Text } from '../../ui/Text';
import { useColors, useTheme } from '../../ui/theme/context';

const BEAD_COUNT = 33;
const BEAD_RADIUS_RATIO = 0.03;

interface EmblemProps {
  /** Null shows the app's name. */
  icon: IconName | null;
  size: number;
  /** The share of the beads that is gold, from 0 to 1. */
  fraction: number;
}

/** The app's ring of beads around a star. The beads show the progress through onboarding. */
export function Emblem({ icon, size, fraction }: EmblemProps) {
  const { palette } = useTheme();
  const colors = useColors();
  const beadRadius = size * BEAD_RADIUS_RATIO;
  return (
    <View aria-hidden style={[styles.emblem, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <BeadCircle
          center={size / 2}
          radius={size / 2 - beadRadius}
          beadCount={BEAD_COUNT}
          getBead={(index) => ({
            radius: beadRadius,
            color: index / BEAD_COUNT < fraction ? palette.bead : colors.divider,
          })}
        />
      </Svg>
      <Star size={size * 0.78} fill={palette.headerInset} stroke={colors.divider}>
        {icon ? (
          <Icon name={icon} size={size * 0.3} />
        ) : (
          <Text variant="calligraphy" size={size * 0.3} maxScale={1} direction="rtl" centered>
            وِرْد
          </Text>
        )}
      </Star>
    </View>
  );
}

const styles = StyleSheet.create({ emblem: { alignItems: 'center', justifyContent: 'center' } });
