import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { usePreventRemove } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Run } from '../../domain/counter/tally';
import { Icon } from '../../ui/Icon';
import { Star } from '../../ui/Star';
import { Text } from '../../ui/Text';
import { RADIUS } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';
import { CountDisplay } from './CountDisplay';
import { TapArea } from './TapArea';

/** `dimmed` counts touches. `locked` ignores them, and counts with the volume keys alone. */
export type BlackScreenMode = 'dimmed' | 'locked';

// The darkest grey that has a contrast of 4.5 on black.
const TEXT_COLOR = '#787878';
const OUTLINE_COLOR = '#3A3A3A';
const EXIT_PRESS_MS = { dimmed: 800, locked: 1500 };

interface BlackScreenProps {
  mode: BlackScreenMode;
  run: Run;
  onCount(): void;
  onExit(): void;
}

export function BlackScreen({ mode, run, onCount, onExit }: BlackScreenProps) {
  const { t } = useTranslation('counter');
  const insets = useSafeAreaInsets();
  // A pocket can make Android's back gesture.
  usePreventRemove(mode === 'locked', () => {});

  const content = (
    <View style={styles.content}>
      <Icon name={mode === 'locked' ? 'lock-outline' : 'weather-night'} size={28} color={TEXT_COLOR} />
      <Star size={232} stroke={OUTLINE_COLOR}>
        <CountDisplay run={run} width={168} color={TEXT_COLOR} onCount={onCount} />
      </Star>
      <Text variant="caption" centered style={styles.text}>
        {t(`${mode}.hint`)}
      </Text>
    </View>
  );

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom + 16 }]}>
      <StatusBar hidden />
      {mode === 'dimmed' ? <TapArea onCount={onCount}>{content}</TapArea> : content}
      <Touchable
        delayLongPress={EXIT_PRESS_MS[mode]}
        onLongPress={onExit}
        onAccessibilityTap={onExit}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={onExit}
        style={styles.exit}
      >
        <Text variant="label" maxScale={1.3} centered style={styles.text}>
          {t(`${mode}.exit`)}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: '#000000' },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 16, padding: 24 },
  text: { color: TEXT_COLOR },
  exit: {
    alignSelf: 'center',
    justifyContent: 'center',
    marginHorizontal: 16,
    paddingHorizontal: 24,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: OUTLINE_COLOR,
  },
});
