import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/context';

const ITEMS = [
  { name: 'dhikr', icon: 'beads' },
  { name: 'memorisation', icon: 'brain' },
  { name: 'reading', icon: 'bookmark-outline' },
  { name: 'reminders', icon: 'bell-outline' },
  { name: 'prayer', icon: 'mosque' },
  { name: 'qada', icon: 'format-list-checks' },
] as const;
const MIN_ITEM_WIDTH = 140;

export function SyncScopeCard() {
  const { t } = useTranslation('account');
  const flexBasis = MIN_ITEM_WIDTH * useTheme().fontScale;
  return (
    <Card title={t('scope.title')}>
      <View style={styles.grid}>
        {ITEMS.map(({ name, icon }) => (
          <View key={name} style={[styles.item, { flexBasis }]}>
            <IconTile name={icon} size={36} />
            <Text variant="label" style={styles.label}>
              {t(`scope.${name}`)}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption" tone="soft">
        {t('scope.local')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  item: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flex: 1 },
});
