import { Fragment, memo } from 'react';
import { Text as NativeText, StyleSheet, View } from 'react-native';
import { getPage, getRangeVerses } from '../../../content/quran';
import { getVerseSeparator } from '../../../domain/quran/mushaf';
import type { Verse } from '../../../domain/quran/types';
import { formatVerseKey } from '../../../domain/quran/verseKey';
import { useAppSelector } from '../../../state/hooks';
import { ArabicRuns, ArabicText } from '../../../ui/ArabicText';
import { useTheme } from '../../../ui/theme/context';
import { RADIUS } from '../../../ui/theme/tokens';
import { SurahOpening } from '../SurahOpening';

/** A page holds far more text than a screen of the verse reader, so it is set smaller. */
const PAGE_TEXT_SCALE = 0.85;
const ARABIC_ONLY = { arabic: true, reading: false };
const FRAME_MARGIN = 8;

interface PageTextProps {
  page: number;
  selectedVerse: Verse | null;
  onSelectVerse(verse: Verse | null): void;
}

/** The verses of one page in a ruled frame, as one flowing paragraph for each surah. */
export const PageText = memo(function PageText({ page, selectedVerse, onSelectVerse }: PageTextProps) {
  const { palette } = useTheme();
  const scale = useAppSelector((state) => state.settings.fontScale) * PAGE_TEXT_SCALE;
  return (
    <View style={[styles.frame, { backgroundColor: palette.card, borderColor: palette.strongTint }]}>
      {getPage(page).segments.map((segment) => (
        <View key={segment.surah}>
          {segment.fromAyah === 1 && (
            <SurahOpening surah={segment.surah} layers={ARABIC_ONLY} scale={scale} />
          )}
          <ArabicText scale={scale} centered>
            {getRangeVerses(segment).map((verse) => (
              <Fragment key={verse.ayah}>
                {verse.ayah > segment.fromAyah && getVerseSeparator(verse)}
                <NativeText
                  testID={`page-verse-${formatVerseKey(verse)}`}
                  suppressHighlighting
                  onPress={() => onSelectVerse(verse === selectedVerse ? null : verse)}
                  style={verse === selectedVerse && { backgroundColor: palette.tint }}
                >
                  <ArabicRuns arabic={verse.arabic} ayah={verse.ayah} />
                </NativeText>
              </Fragment>
            ))}
          </ArabicText>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    justifyContent: 'center',
    margin: FRAME_MARGIN,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: RADIUS.sheet - FRAME_MARGIN,
  },
});
