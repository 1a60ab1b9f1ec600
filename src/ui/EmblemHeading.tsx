import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Star } from './Star';
import { Text } from './Text';
import { useTheme } from './theme/context';

/** The top of an AccentCard: an icon in a gold star beside two lines of text. */
export function EmblemHeading({
  icon,
  title,
  subtitle,
}: {
  icon: IconName;
  title: string;
  subtitle: string;
}) {
  const { palette } = useTheme();
  return (
    <View style={styles.heading}>
      <Star size={60} stroke={palette.bead}>
        <Icon name={icon} size={26} color={palette.bead} />
      </Star>
      <View style={styles.titles}>
        <Text role="heading" variant="title" size={17} maxScale={1.2}>
          {title}
        </Text>
        <Text variant="caption" size={13} maxScale={1.3} tone="soft">
          {subtitle}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { flex: 1 },
});
