import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { BeadCircle } from '../../ui/BeadCircle';
import { Icon, type IconName } from '../../ui/Icon';
import { Star } from '../../ui/Star';
import { useTheme } from '../../ui/theme/context';

const SIZE = 76;
const BEAD_COUNT = 24;
const BEAD_RADIUS = 2;

/** An icon in a star within a ring of beads, for an accent surface. */
export function IconMedallion({ icon }: { icon: IconName }) {
  const { bead } = useTheme().palette;
  return (
    <View aria-hidden style={styles.medallion}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <BeadCircle
          center={SIZE / 2}
          radius={SIZE / 2 - BEAD_RADIUS}
          beadCount={BEAD_COUNT}
          getBead={() => ({ radius: BEAD_RADIUS, color: bead })}
        />
      </Svg>
      <Star size={SIZE - 18} stroke={bead}>
        <Icon name={icon} size={24} color={bead} />
      </Star>
    </View>
  );
}

const styles = StyleSheet.create({
  medallion: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
