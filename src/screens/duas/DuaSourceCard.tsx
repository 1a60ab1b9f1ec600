import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Dua } from '../../domain/duas/types';
import { useFormat } from '../../i18n/useFormat';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { Text } from '../../ui/Text';
import { NarrationCitation } from '../shared/NarrationCitation';

/** Where the wording comes from, and the note on when and how often it is recited. */
export function DuaSourceCard({ dua }: { dua: Dua }) {
  const { t } = useTranslation('duas');
  const { language, joinDetails } = useFormat();
  const navigation = useNavigation();
  const { narration, firstVerse, group, note, noteSource } = dua;
  const source = { tr: dua.source, ar: dua.arabicSource };
  return (
    <Card testID="dua-source" title={t('page.source')} style={styles.card}>
      {narration ? (
        <NarrationCitation citation={source} grade={narration.grade} />
      ) : (
        <View style={styles.reference}>
          <Text size={13.5} style={styles.referenceText}>
            {joinDetails(group?.[language], source[language])}
          </Text>
          {firstVerse && (
            <Button
              variant="plain"
              icon="book-open-page-variant-outline"
              label={t('page.openInQuran')}
              onPress={() => navigation.navigate('Surah', firstVerse)}
              style={styles.quranButton}
            />
          )}
        </View>
      )}
      {note && (
        <>
          <Divider />
          <Text size={13.5}>{note[language]}</Text>
        </>
      )}
      {noteSource && <NarrationCitation citation={noteSource.citation} grade={noteSource.narration.grade} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  reference: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  referenceText: { flexGrow: 1, flexShrink: 1 },
  quranButton: { margin: -8 },
});
