import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NarrationEntry } from '../../content/sources';
import { useFormat } from '../../i18n/useFormat';
import { ArabicText } from '../../ui/ArabicText';
import { CardListItem } from '../../ui/CardListItem';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme/context';
import { Touchable } from '../../ui/Touchable';
import { NarrationCitation } from '../shared/NarrationCitation';

interface NarrationEntryRowProps {
  entry: NarrationEntry;
  /** The last row rounds off its section's card. */
  isLast: boolean;
}

export const NarrationEntryRow = memo(function NarrationEntryRow({ entry, isLast }: NarrationEntryRowProps) {
  const { soft } = useColors();
  const navigation = useNavigation();
  const { duaId } = entry;
  return (
    <CardListItem isFirst={false} isLast={isLast}>
      {duaId === undefined ? (
        <View style={styles.content}>
          <EntryDetails entry={entry} />
        </View>
      ) : (
        <Touchable onPress={() => navigation.navigate('Dua', { id: duaId })} style={styles.content}>
          <EntryDetails entry={entry} />
          <Icon name="chevron-right" color={soft} />
        </Touchable>
      )}
    </CardListItem>
  );
});

function EntryDetails({ entry: { title, text, citation, narration } }: { entry: NarrationEntry }) {
  const { language } = useFormat();
  return (
    <View testID="narration" style={styles.details}>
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
  content: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingVertical: 12 },
  details: { flex: 1, gap: 4 },
});
