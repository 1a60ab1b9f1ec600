import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { DayOverview } from '../../domain/prayer/countdown';
import type { PrayerTime } from '../../domain/prayer/timeline';
import { formatDuration } from '../../i18n/scheduleFormat';
import { useFormat } from '../../i18n/useFormat';
import { Text } from '../../ui/Text';
import { TickingDigits } from '../shared/prayer/TickingDigits';

const MAX_DIGIT_SIZE = 54;
/** The font size, as a share of the window's width, at which six digits fit between the ornaments. */
const DIGIT_SIZE_RATIO = 0.14;

interface CountdownProps extends Pick<DayOverview, 'day' | 'fastingTime' | 'isKerahat'> {
  next: PrayerTime;
  /** Changes once a minute. */
  now: number;
}

/** Counts down to the next time. In Ramadan it counts to iftar or suhoor, with the next time below. */
export function Countdown({ day, next, fastingTime, isKerahat, now }: CountdownProps) {
  const { t } = useTranslation('prayer');
  const { language, formatTime, joinDetails } = useFormat();
  const digitSize = Math.min(MAX_DIGIT_SIZE, useWindowDimensions().width * DIGIT_SIZE_RATIO);
  const formatTimeLeft = (timestamp: number) => formatDuration(timestamp - now, language);

  const { timestamp } = fastingTime ?? next;
  const title = t(`home.until.${fastingTime?.kind ?? next.name}`);
  const details = [
    timestamp !== next.timestamp && `${t(`home.until.${next.name}`)} ${formatTimeLeft(next.timestamp)}`,
    next.date > day.date && t('home.tomorrow', { time: formatTime(next.time) }),
    isKerahat && t('home.kerahat'),
  ].filter(Boolean);
  return (
    <View
      accessible
      role="timer"
      aria-label={joinDetails(`${title} ${formatTimeLeft(timestamp)}`, ...details)}
      style={styles.countdown}
    >
      <Text tone="soft" maxScale={1.2} centered style={styles.title}>
        {title}
      </Text>
      <TickingDigits timestamp={timestamp} size={digitSize} />
      {details.length > 0 && (
        <Text variant="caption" tone="soft" maxScale={1.3} centered style={styles.details}>
          {details.join('\n')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingHorizontal: 20, paddingVertical: 8 },
  title: { marginBottom: -4 },
  details: { marginTop: -4, marginBottom: 4 },
});
