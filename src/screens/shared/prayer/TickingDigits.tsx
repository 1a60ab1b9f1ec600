import { StyleSheet } from 'react-native';
import { splitDuration } from '../../../domain/prayer/countdown';
import { useFormat } from '../../../i18n/useFormat';
import { DirectionView } from '../../../ui/direction';
import { Text } from '../../../ui/Text';
import { useNow } from '../useNow';

const TICK_INTERVAL_MS = 1000;

/** The time left until `timestamp`, as H:MM:SS. Nothing else renders on a tick. */
export function TickingDigits({ timestamp, size = 54 }: { timestamp: number; size?: number }) {
  const { formatDigits } = useFormat();
  const { hours, minutes, seconds } = splitDuration(timestamp - useNow(TICK_INTERVAL_MS));
  // The font has no tabular digits. A box that fits the widest pair keeps the line from shifting every second.
  const secondsBox = { width: size * 1.34, marginEnd: size * -0.2 };
  return (
    <DirectionView testID="countdown" direction="ltr" style={styles.digits}>
      <Text variant="display" size={size} direction="ltr">
        {formatDigits(`${hours}:${String(minutes).padStart(2, '0')}:`)}
      </Text>
      <Text variant="display" size={size} direction="ltr" style={secondsBox}>
        {formatDigits(String(seconds).padStart(2, '0'))}
      </Text>
    </DirectionView>
  );
}

const styles = StyleSheet.create({ digits: { flexDirection: 'row', justifyContent: 'center' } });
