import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Star } from './Star';
import { useTheme } from './theme/context';
import { useIsShortWindow } from './windowLayout';

/** An icon in a gold star, at the top of a dialog. It shrinks on a short window. */
export function DialogEmblem({ icon }: { icon: IconName }) {
  const { palette } = useTheme();
  const size = useIsShortWindow() ? 56 : 92;
  return (
    <View style={styles.emblem}>
      <Star size={size} stroke={palette.bead}>
        <Icon name={icon} size={Math.round(size * 0.44)} color={palette.onAccent} />
      </Star>
    </View>
  );
}

const styles = StyleSheet.create({ emblem: { alignItems: 'center' } });
