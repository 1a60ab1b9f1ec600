import { StyleSheet, View } from 'react-native';
import { getVerseMeaning } from '../../../content/quran';
import type { Verse } from '../../../domain/quran/types';
import { formatVerseKey } from '../../../domain/quran/verseKey';
import { useAppSelector } from '../../../state/hooks';
import { selectLayers } from '../../../state/settings';
import { LayeredText } from '../../../ui/LayeredText';
import { MeaningNote } from '../MeaningNote';
import { SurahOpening } from '../SurahOpening';
import { useMeaningEdition } from '../useMeaningEdition';
import { VerseBar } from '../VerseBar';

export function VerseItem({ verse }: { verse: Verse }) {
  const layers = useAppSelector(selectLayers);
  const scale = useAppSelector((state) => state.settings.fontScale);
  const edition = useMeaningEdition();
  const meaning = getVerseMeaning(verse, edition);
  return (
    <View testID={`verse-${formatVerseKey(verse)}`} style={styles.verse}>
      {verse.ayah === 1 && <SurahOpening surah={verse.surah} layers={layers} scale={scale} />}
      <LayeredText
        passages={[verse]}
        reading={verse.reading}
        meaning={verse.ayah === meaning.toAyah ? meaning.text : ''}
        layers={layers}
        scale={scale}
      />
      {layers.meaning && <MeaningNote meaning={meaning} chosenEdition={edition} />}
      <VerseBar verse={verse} edition={layers.meaning ? meaning.edition : undefined} />
    </View>
  );
}

const styles = StyleSheet.create({ verse: { gap: 12, paddingHorizontal: 20, paddingTop: 12 } });
