import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PrayerDay } from '../../../domain/prayer/types';
import { isWithinWindow } from '../../../domain/prayer/voluntarySchedule';
import { getKerahatWindows } from '../../../domain/prayer/windows';
import { useFormat } from '../../../i18n/useFormat';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme/context';
import { RADIUS } from '../../../ui/theme/tokens';
import { formatWindow, formatZonedTime } from './formatWindow';
import { SunArc } from './SunArc';

const KERAHAT_KEYS = ['sunrise', 'noon', 'sunset'] as const;

export function KerahatSummary({ day, tz, now }: { day: PrayerDay; tz: string; now: number }) {
  const { t } = useTranslation('tools');
  const { language } = useFormat();
  const colors = useColors();
  const windows = getKerahatWindows(day, tz);
  const pendingWindow = Object.values(windows).find(({ end }) => now < end);
  const isKerahatNow = pendingWindow !== undefined && isWithinWindow(pendingWindow, now);

  return (
    <View testID="kerahat-summary">
      <SunArc windows={windows} now={now}>
        {pendingWindow ? (
          <>
            <Text size={13.5} maxScale={1.1} centered>
              {t(isKerahatNow ? 'kerahat.active' : 'kerahat.next')}
            </Text>
            <Text variant="display" size={42} centered>
              {formatZonedTime(isKerahatNow ? pendingWindow.end : pendingWindow.start, tz, language)}
            </Text>
          </>
        ) : (
          <Text variant="heading" maxScale={1.1} centered style={styles.finished}>
            {t('kerahat.finished')}
          </Text>
        )}
      </SunArc>
      <View style={styles.windows}>
        {KERAHAT_KEYS.map((key) => {
          const isActive = isWithinWindow(windows[key], now);
          return (
            <View
              key={key}
              accessible
              style={[styles.window, isActive && { backgroundColor: colors.action }]}
            >
              <Text variant="caption" tone={isActive ? 'onAction' : 'soft'} maxScale={1.1} centered>
                {t(`kerahat.windows.${key}`)}
              </Text>
              <Text variant="label" tone={isActive ? 'onAction' : 'text'} maxScale={1.3} centered>
                {formatWindow(windows[key], tz, language)}
              </Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  finished: { marginBottom: 12 },
  windows: { flexDirection: 'row' },
  window: { flex: 1, paddingVertical: 8, borderRadius: RADIUS.chip },
});
