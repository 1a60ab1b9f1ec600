import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { listJuz } from '../../../content/quran';
import { JUZ_COUNT } from '../../../domain/quran/mushaf';
import { isInRange } from '../../../domain/quran/verseKey';
import type { ScreenProps } from '../../routes';
import { NotFoundScreen } from '../../shared/NotFoundScreen';
import type { ReaderRequest } from './useReaderPosition';
import { VerseReader } from './VerseReader';

export function JuzScreen({ route: { params } }: ScreenProps<'Juz'>) {
  const { t } = useTranslation('quran');
  const request = useMemo((): ReaderRequest => {
    const { juz, surah, ayah = 1 } = params;
    return { scope: { kind: 'juz', number: juz }, verse: surah === undefined ? undefined : { surah, ayah } };
  }, [params]);
  const segments = listJuz()[params.juz - 1]?.segments;
  const { verse } = request;

  if (!segments)
    return <NotFoundScreen title={t('notFound.juz')} message={t('errors.juz', { max: JUZ_COUNT })} />;
  if (verse && !segments.some((segment) => isInRange(verse, segment))) {
    return (
      <NotFoundScreen title={t('notFound.ayah')} message={t('errors.outsideJuz', { juz: params.juz })} />
    );
  }
  return <VerseReader key={params.juz} request={request} />;
}
