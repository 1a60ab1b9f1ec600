import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getJuz } from '../../../content/quran';
import { JUZ_COUNT, SURAH_COUNT } from '../../../domain/quran/mushaf';
import type { VerseScope } from '../../../domain/quran/records';
import { ListCard } from '../../../ui/Card';
import { Ornament } from '../../../ui/Ornament';
import { Row } from '../../../ui/Row';
import { StarNumber } from '../../../ui/Star';
import { useQuranLabels } from '../useQuranLabels';

function NextSurahRow({ currentSurah }: { currentSurah: number }) {
  const { t } = useTranslation('quran');
  const { formatSurahTitle } = useQuranLabels();
  const navigation = useNavigation();
  const surah = (currentSurah % SURAH_COUNT) + 1;
  return (
    <Row
      leading={<StarNumber value={surah} />}
      title={formatSurahTitle(surah)}
      subtitle={t(surah === 1 ? 'reader.restart' : 'reader.nextSurah')}
      onPress={() => navigation.dispatch(StackActions.replace('Surah', { surah, ayah: 1 }))}
    />
  );
}

function NextJuzRow({ currentJuz }: { currentJuz: number }) {
  const { t } = useTranslation('quran');
  const navigation = useNavigation();
  const juz = (currentJuz % JUZ_COUNT) + 1;
  const [{ surah, fromAyah }] = getJuz(juz).segments;
  return (
    <Row
      leading={<StarNumber value={juz} />}
      title={t('juzNumber', { juz })}
      subtitle={t(juz === 1 ? 'reader.restart' : 'reader.nextJuz')}
      onPress={() => navigation.dispatch(StackActions.replace('Juz', { juz, surah, ayah: fromAyah }))}
    />
  );
}

/** Links to the next surah or juz. The first follows the last. */
export function ReaderFooter({ scope, minHeight }: { scope: VerseScope; minHeight: number }) {
  return (
    <View style={[styles.footer, { minHeight }]}>
      <Ornament />
      <ListCard>
        {scope.kind === 'surah' ? (
          <NextSurahRow currentSurah={scope.number} />
        ) : (
          <NextJuzRow currentJuz={scope.number} />
        )}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: 24, paddingHorizontal: 20, paddingVertical: 24 } });
