import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { StarNumber } from '../../ui/Star';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme/context';
import { Touchable } from '../../ui/Touchable';

export interface TextRowProps {
  title: string;
  /** Truncated to one line. */
  preview: string;
  /** The row's 1-based number in its list. */
  number?: number;
  /** How many times the text is recited. Shown if above 1. */
  count?: number;
  /** A control of its own, outside the pressable area. */
  control?: ReactNode;
  onPress(): void;
}

/** A dua or a surah in a list on the deep sheet. */
export function TextRow({ title, preview, number, count = 1, control, onPress }: TextRowProps) {
  const { t } = useTranslation('dhikr');
  const { soft } = useColors();
  return (
    <View testID="dua-row" style={styles.row}>
      <Touchable onPress={onPress} style={styles.content}>
        {number !== undefined && <StarNumber value={number} />}
        <View style={styles.titles}>
          <Text variant="heading" maxScale={1.4}>
            {title}
          </Text>
          <View style={styles.details}>
            {count > 1 && (
              <Text variant="label" size={12.5} maxScale={1.4} tone="mark">
                {t('times', { count })}
              </Text>
            )}
            <Text variant="caption" tone="soft" maxScale={1.4} numberOfLines={1} style={styles.preview}>
              {preview}
            </Text>
          </View>
        </View>
        {control === undefined && <Icon name="chevron-right" color={soft} />}
      </Touchable>
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  titles: { flex: 1 },
  details: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  preview: { flex: 1 },
});
