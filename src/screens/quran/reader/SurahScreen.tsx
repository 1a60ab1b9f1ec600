import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getSurah, hasVerse } from '../../../content/quran';
import { SURAH_COUNT } from '../../../domain/quran/mushaf';
import type { ScreenProps } from '../../routes';
import { NotFoundScreen } from '../../shared/NotFoundScreen';
import { useQuranLabels } from '../useQuranLabels';
import type { ReaderRequest } from './useReaderPosition';
import { VerseReader } from './VerseReader';

export function SurahScreen({ route: { params } }: ScreenProps<'Surah'>) {
  const { t } = useTranslation('quran');
  const { getSurahName } = useQuranLabels();
  const request = useMemo((): ReaderRequest => {
    const { surah, ayah } = params;
    return {
      scope: { kind: 'surah', number: surah },
      verse: ayah === undefined ? undefined : { surah, ayah },
    };
  }, [params]);

  if (!hasVerse({ surah: params.surah, ayah: 1 })) {
    return <NotFoundScreen title={t('notFound.surah')} message={t('errors.surah', { max: SURAH_COUNT })} />;
  }
  if (request.verse && !hasVerse(request.verse)) {
    const message = t('errors.ayah', {
      name: getSurahName(params.surah),
      max: getSurah(params.surah).verseCount,
    });
    return <NotFoundScreen title={t('notFound.ayah')} message={message} />;
  }
  return <VerseReader key={params.surah} request={request} />;
}
