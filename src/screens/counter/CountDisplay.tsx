import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, StyleSheet, Text as NativeText } from 'react-native';
import type { Run } from '../../domain/counter/tally';
import { useFormat } from '../../i18n/useFormat';
import { selectRunProgress } from '../../state/counter/tallySelectors';
import { useAppSelector, useAppStore } from '../../state/hooks';
import type { RootState } from '../../state/types';
import { Text } from '../../ui/Text';
import { LiveCount } from './LiveCount';

interface CountDisplayProps {
  run: Run;
  width: number;
  color?: string;
  onCount(): void;
}

/** The count and the target. Fingers pass through it; to a screen reader or a keyboard it is the count button. */
export function CountDisplay({ run, width, color, onCount }: CountDisplayProps) {
  const { t } = useTranslation('counter');
  const { formatNumber } = useFormat();
  const store = useAppStore();
  const selectCount = (state: RootState) => selectRunProgress(state, run).count;
  const digitCount = useAppSelector((state) => Math.max(2, String(selectCount(state)).length));
  const colorStyle = color !== undefined && { color };

  function countAndAnnounce(): void {
    onCount();
    AccessibilityInfo.announceForAccessibility(formatNumber(selectCount(store.getState())));
  }

  return (
    <Pressable
      role="button"
      accessibilityHint={t('countHint')}
      onPress={countAndAnnounce}
      onAccessibilityTap={countAndAnnounce}
      style={[styles.display, { width, height: width }]}
    >
      <Text
        testID="counter-value"
        variant="display"
        size={Math.round((width * 1.9) / (digitCount + 1.7))}
        centered
        style={colorStyle}
      >
        <LiveCount selectCount={selectCount} />
      </Text>
      <Text
        tone="soft"
        size={Math.max(14, Math.round(width * 0.11))}
        maxScale={1.1}
        centered
        style={[styles.target, colorStyle]}
      >
        {`${t('targetPrefix')} `}
        <NativeText testID="counter-target">{formatNumber(run.target)}</NativeText>
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // A fixed frame keeps a change of the count from laying out the rest of the screen.
  display: { position: 'absolute', justifyContent: 'center', overflow: 'hidden', pointerEvents: 'none' },
  target: { marginTop: -4 },
});
