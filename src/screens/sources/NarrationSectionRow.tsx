import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { NarrationSectionId } from '../../content/sources';
import { Icon, type IconName } from '../../ui/Icon';
import { IconTile } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/context';
import { RADIUS } from '../../ui/theme/tokens';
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
  const { palette } = useTheme();
  return (
    <Touchable
      aria-expanded={row.isExpanded}
      onPress={onPress}
      style={[styles.row, row.isExpanded && styles.expanded, { backgroundColor: palette.card }]}
    >
      <IconTile name={SECTION_ICONS[row.key]} />
      <View style={styles.titles}>
        <Text variant="heading" maxScale={1.4}>
          {t(`sources.narrationSections.${row.key}`)}
        </Text>
        <Text variant="caption" maxScale={1.4} tone="soft">
          {t('sources.narrationCount', { count: row.entryCount })}
        </Text>
      </View>
      <Icon name={row.isExpanded ? 'chevron-up' : 'chevron-down'} color={palette.softInk} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginTop: 8,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADIUS.card,
  },
  expanded: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  titles: { flex: 1 },
});
