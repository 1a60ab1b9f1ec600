import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getVerseMeaning } from '../../../content/quran';
import type { Verse } from '../../../domain/quran/types';
import { useAppSelector } from '../../../state/hooks';
import { selectLayers } from '../../../state/settings';
import { Button } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { MeaningNote } from '../MeaningNote';
import { useMeaningEdition } from '../useMeaningEdition';
import { useQuranLabels } from '../useQuranLabels';
import { VerseBar } from '../VerseBar';

export function SelectedVersePanel({ verse, onClose }: { verse: Verse; onClose(): void }) {
  const { t } = useTranslation('common');
  const { formatVerse } = useQuranLabels();
  const layers = useAppSelector(selectLayers);
  const edition = useMeaningEdition();
  const meaning = layers.meaning ? getVerseMeaning(verse, edition) : undefined;
  return (
    <View testID="selected-verse" style={styles.panel}>
      <View style={styles.heading}>
        <Text role="heading" variant="heading" maxScale={1.3} tone="action">
          {formatVerse(verse)}
        </Text>
        <Button iconOnly icon="close" label={t('close')} onPress={onClose} />
      </View>
      {meaning && (
        <ScrollView key={meaning.text} tabIndex={0} style={styles.meaning}>
          <Text maxScale={1.4} direction="ltr" accessibilityLanguage="tr">
            {meaning.text}
          </Text>
          <MeaningNote meaning={meaning} chosenEdition={edition} />
        </ScrollView>
      )}
      <VerseBar verse={verse} edition={meaning?.edition} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { maxHeight: '45%', paddingHorizontal: 20, paddingBottom: 12 },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  meaning: { flexGrow: 0, marginBottom: 12 },
});
