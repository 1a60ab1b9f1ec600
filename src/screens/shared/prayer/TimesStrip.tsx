import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type PrayerDay, TIME_NAMES, type TimeName } from '../../../domain/prayer/types';
import { useFormat } from '../../../i18n/useFormat';
import { Text } from '../../../ui/Text';
import { useColors, useTheme } from '../../../ui/theme/context';
import { RADIUS } from '../../../ui/theme/tokens';
import { useColumnWidth } from '../../../ui/windowLayout';

/** The window width that six times in one row need at the default text size. */
const MIN_SINGLE_ROW_WIDTH = 320;

/** A day's six times: in one row, or in two when the text is large. */
export function TimesStrip({ day, currentName }: { day: PrayerDay; currentName: TimeName }) {
  const { t } = useTranslation('prayer');
  const { formatTime } = useFormat();
  const { fontScale } = useTheme();
  const colors = useColors();
  const width = useColumnWidth();
  const cellStyle = width >= MIN_SINGLE_ROW_WIDTH * fontScale ? styles.sixthCell : styles.thirdCell;
  return (
    <View style={styles.container}>
      <View style={styles.cells}>
        {TIME_NAMES.map((name) => {
          const isCurrent = name === currentName;
          const tone = isCurrent ? 'onAction' : 'text';
          return (
            <View
              key={name}
              testID={`time-${name}`}
              style={[styles.cell, cellStyle, isCurrent && { backgroundColor: colors.action }]}
            >
              <Text variant="caption" tone={tone} maxScale={1.5} numberOfLines={1} centered>
                {t(`times.${name}`)}
              </Text>
              <Text variant="heading" size={14.5} tone={tone} maxScale={1.5} centered>
                {formatTime(day[name])}
              </Text>
            </View>
          );
        })}
      </View>
      {day.source === 'computed' && (
        <Text variant="caption" size={12} tone="soft" maxScale={1.4} centered>
          {t('source.computed')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8 },
  cells: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { paddingVertical: 8, borderRadius: RADIUS.chip },
  sixthCell: { flex: 1 },
  thirdCell: { flexGrow: 1, flexBasis: '30%' },
});
