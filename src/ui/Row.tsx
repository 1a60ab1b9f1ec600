import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useColors } from './theme/context';
import { Touchable } from './Touchable';

export interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Drawn before the title instead of `icon`. */
  leading?: ReactNode;
  /** Drawn after the title, inside the pressable area. A pressable row shows a chevron by default. */
  trailing?: ReactNode;
  /** A control of its own, outside the pressable area. */
  control?: ReactNode;
  onPress?(): void;
  testID?: string;
}

export function Row({ title, subtitle, icon, leading, trailing, control, onPress, testID }: RowProps) {
  const colors = useColors();
  const showsChevron = onPress !== undefined && trailing === undefined && control === undefined;
  const content = (
    <>
      {icon ? <IconTile name={icon} /> : leading}
      <View style={styles.titles}>
        <Text variant="heading">{title}</Text>
        {subtitle ? (
          <Text variant="caption" tone="soft">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {showsChevron ? <Icon name="chevron-right" color={colors.soft} /> : trailing}
    </>
  );
  return (
    <View testID={testID} style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {control}
    </View>
  );
}

export function IconTile({ name, size = 40 }: { name: IconName; size?: number }) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.35, backgroundColor: colors.tint },
      ]}
    >
      <Icon name={name} size={Math.min(26, size * 0.55)} color={colors.onTint} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingVertical: 12,
  },
  titles: { flex: 1 },
  tile: { alignItems: 'center', justifyContent: 'center' },
});
