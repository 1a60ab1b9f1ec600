import { useTranslation } from 'react-i18next';
import { getRangeVerses, getVerseMeaning } from '../../content/quran';
import type { Verse } from '../../domain/quran/types';
import { formatNumberRange } from '../../domain/quran/verseKey';
import { formatShareableText, type ShareableText } from '../../domain/shareableText';
import { useFormat } from '../../i18n/useFormat';
import { useServices } from '../../services/context';
import { useAppStore } from '../../state/hooks';
import { selectLayers } from '../../state/settings';
import { showToast } from '../../ui/toast';
import { useQuranLabels } from './useQuranLabels';

export function useVerseSharing(verse: Verse) {
  const { t } = useTranslation('quran');
  const { formatDigits } = useFormat();
  const { getSurahName } = useQuranLabels();
  const { sharing } = useServices();
  const store = useAppStore();

  /** Two verses that the edition translates as one text are shared together. */
  function createShareableText(): ShareableText {
    const { text, edition, fromAyah, toAyah } = getVerseMeaning(
      verse,
      store.getState().settings.meaningEdition,
    );
    const verses = getRangeVerses({ surah: verse.surah, fromAyah, toAyah });
    return {
      passages: verses,
      reading: verses.map(({ reading }) => reading).join('\n'),
      meaning: text,
      source: t('verse.source', {
        name: getSurahName(verse.surah),
        ayahs: formatDigits(formatNumberRange(fromAyah, toAyah)),
      }),
      meaningCredit: t('meaningCredit', { edition: t(`editions.${edition}`) }),
    };
  }

  /** Copies the layers that the reader shows. */
  async function copyVerse(): Promise<void> {
    try {
      await sharing.copyText(formatShareableText(createShareableText(), selectLayers(store.getState())));
      showToast(t('verse.copied'));
    } catch {
      showToast(t('verse.copyFailed'));
    }
  }

  return { createShareableText, copyVerse };
}
