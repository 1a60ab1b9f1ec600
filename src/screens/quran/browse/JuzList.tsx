import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getSurah, listJuz } from '../../../content/quran';
import type { Juz, VerseRange } from '../../../domain/quran/types';
import { useFormat } from '../../../i18n/useFormat';
import { Button } from '../../../ui/Button';
import { Chip } from '../../../ui/Chip';
import { Row } from '../../../ui/Row';
import { StarNumber } from '../../../ui/Star';
import { useQuranLabels } from '../useQuranLabels';
import { BrowseList } from './BrowseList';
import { ContinueRow } from './ContinueRow';

function isWholeSurah({ surah, fromAyah, toAyah }: VerseRange): boolean {
  return fromAyah === 1 && toAyah === getSurah(surah).verseCount;
}

function JuzRow({ juz, isExpanded, onToggle }: { juz: Juz; isExpanded: boolean; onToggle(): void }) {
  const { t } = useTranslation('quran');
  const { joinDetails } = useFormat();
  const { getSurahName, formatRange, formatVerse } = useQuranLabels();
  const navigation = useNavigation();
  const [{ surah, fromAyah }] = juz.segments;
  return (
    <View testID={`juz-${juz.number}`}>
      <Row
        leading={<StarNumber value={juz.number} />}
        title={t('juzNumber', { juz: juz.number })}
        subtitle={joinDetails(
          formatVerse({ surah, ayah: fromAyah }),
          t('pageNumber', { page: juz.firstPage }),
        )}
        onPress={() => navigation.navigate('Juz', { juz: juz.number })}
        control={
          <Button
            iconOnly
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            label={t('juzSurahs', { juz: juz.number })}
            aria-expanded={isExpanded}
            onPress={onToggle}
          />
        }
      />
      {isExpanded && (
        <View style={styles.segments}>
          {juz.segments.map((segment) => (
            <Chip
              key={segment.surah}
              label={isWholeSurah(segment) ? getSurahName(segment.surah) : formatRange(segment)}
              onPress={() =>
                navigation.navigate('Juz', { juz: juz.number, surah: segment.surah, ayah: segment.fromAyah })
              }
            />
          ))}
        </View>
      )}
    </View>
  );
}

export function JuzList() {
  const [expandedNumbers, setExpandedNumbers] = useState<number[]>([]);

  function toggleJuz(juz: number): void {
    setExpandedNumbers(
      expandedNumbers.includes(juz)
        ? expandedNumbers.filter((number) => number !== juz)
        : [...expandedNumbers, juz],
    );
  }

  return (
    <BrowseList
      data={listJuz()}
      renderItem={({ item }) => (
        <JuzRow
          juz={item}
          isExpanded={expandedNumbers.includes(item.number)}
          onToggle={() => toggleJuz(item.number)}
        />
      )}
      ListHeaderComponent={ContinueRow}
    />
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingStart: 56, paddingBottom: 12 },
});
