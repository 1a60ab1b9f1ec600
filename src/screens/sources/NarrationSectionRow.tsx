import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { NarrationSectionId } from '../../content/sources';
import { CardListItem } from '../../ui/CardListItem';
import { Icon, type IconName } from '../../ui/Icon';
import { IconTile } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme/context';
import { Touchable } from '../../ui/Touchable';
import type { SectionRow } from './narrationRows';

const SECTION_ICONS: Record<NarrationSectionId, IconName> = {
  duas: 'open-hands',
  notes: 'note-text-outline',
  categories: 'beads',
  names: 'star-four-points',
  dailyHadith: 'script-text-outline',
  virtues: 'book-open-page-variant',
  prayers: 'mosque',
};

/** The top of a section's card. The entry rows continue the card while it is expanded. */
export function NarrationSectionRow({ row, onPress }: { row: SectionRow; onPress(): void }) {
  const { t } = useTranslation('duas');
  const { soft } = useColors();
  return (
    <CardListItem isFirst isLast={!row.isExpanded}>
      <Touchable aria-expanded={row.isExpanded} onPress={onPress} style={styles.row}>
        <IconTile name={SECTION_ICONS[row.key]} />
        <View style={styles.titles}>
          <Text variant="heading" maxScale={1.4}>
            {t(`sources.narrationSections.${row.key}`)}
          </Text>
          <Text variant="caption" maxScale={1.4} tone="soft">
            {t('sources.narrationCount', { count: row.entryCount })}
          </Text>
        </View>
        <Icon name={row.isExpanded ? 'chevron-up' : 'chevron-down'} color={soft} />
      </Touchable>
    </CardListItem>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
  titles: { flex: 1 },
});
