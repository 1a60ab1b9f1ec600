import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../ui/Icon';
import { IconTile } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/context';
import { Touchable } from '../../ui/Touchable';

const TILE_SIZE = 54;
const MAX_LABEL_SCALE = 1.6;

export function Shortcuts() {
  const { t } = useTranslation('prayer', { keyPrefix: 'home.shortcuts' });
  const { navigate } = useNavigation();
  return (
    <View style={styles.shortcuts}>
      <Shortcut
        icon="star-four-points"
        label={t('names')}
        onPress={() => navigate('Tabs', { screen: 'Dhikr', params: { section: 'names' } })}
      />
      <Shortcut icon="shield-star" label={t('jawshan')} onPress={() => navigate('Jawshan')} />
      <Shortcut icon="compass" label={t('qibla')} onPress={() => navigate('Qibla')} />
      <Shortcut icon="brain" label={t('memorisation')} onPress={() => navigate('Memorisation')} />
      <Shortcut icon="calendar-month" label={t('month')} onPress={() => navigate('MonthTimes')} />
    </View>
  );
}

function Shortcut({ icon, label, onPress }: { icon: IconName; label: string; onPress(): void }) {
  // The width grows with the label, so large text wraps the shortcuts onto a second row.
  const flexBasis = TILE_SIZE * Math.min(useTheme().fontScale, MAX_LABEL_SCALE);
  return (
    <Touchable onPress={onPress} style={[styles.shortcut, { flexBasis }]}>
      <IconTile name={icon} size={TILE_SIZE} />
      <Text variant="caption" maxScale={MAX_LABEL_SCALE} centered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: 12 },
  shortcut: { flexGrow: 1, maxWidth: '33%', alignItems: 'center', gap: 4 },
});
