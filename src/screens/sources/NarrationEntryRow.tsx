import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NarrationEntry } from '../../content/sources';
import { useFormat } from '../../i18n/useFormat';
import { ArabicText } from '../../ui/ArabicText';
import { Divider } from '../../ui/Divider';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/context';
import { RADIUS } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';
import { NarrationCitation } from '../shared/NarrationCitation';

interface NarrationEntryRowProps {
  entry: NarrationEntry;
  /** The last row rounds off its section's card. */
  isLast: boolean;
}

export const NarrationEntryRow = memo(function NarrationEntryRow({ entry, isLast }: NarrationEntryRowProps) {
  const { palette } = useTheme();
  const navigation = useNavigation();
  const { duaId } = entry;
  return (
    <View
      testID="narration"
      style={[styles.row, isLast && styles.lastRow, { backgroundColor: palette.card }]}
    >
      <Divider />
      {duaId === undefined ? (
        <View style={styles.content}>
          <EntryDetails entry={entry} />
        </View>
      ) : (
        <Touchable onPress={() => navigation.navigate('Dua', { id: duaId })} style={styles.content}>
          <EntryDetails entry={entry} />
          <Icon name="chevron-right" color={palette.softInk} />
        </Touchable>
      )}
    </View>
  );
});

function EntryDetails({ entry: { title, text, citation, narration } }: { entry: NarrationEntry }) {
  const { language } = useFormat();
  return (
    <View style={styles.details}>
      {title && (
        <Text variant="heading" size={14} maxScale={1.5}>
          {title[language]}
        </Text>
      )}
      {text && language === 'ar' && <ArabicText passages={[text]} size={18} />}
      {text && language === 'tr' && (
        <Text size={13.5} maxScale={1.5}>
          {text.meaning}
        </Text>
      )}
      <NarrationCitation citation={citation} grade={narration.grade} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 16 },
  lastRow: { paddingBottom: 4, borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  content: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingVertical: 12 },
  details: { flex: 1, gap: 4 },
});
