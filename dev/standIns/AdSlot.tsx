import { StyleSheet, View } from 'react-native';
import { Text } from '../../src/ui/Text';
import { useColors } from '../../src/ui/theme/context';
import { RADIUS } from '../../src/ui/theme/tokens';
import { createDevValue, useDevValue } from '../values';

const adSlot = createDevValue('adSlot', 'blank', { choices: ['blank', 'visible'] });

export function AdSlot() {
  const colors = useColors();
  if (useDevValue(adSlot) === 'blank') return null;
  return (
    <View testID="ad-slot" style={[styles.box, { borderColor: colors.soft }]}>
      <Text variant="caption" tone="soft" centered>
        Ad slot
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    height: 60,
    justifyContent: 'center',
    marginVertical: 8,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS.chip,
  },
});
