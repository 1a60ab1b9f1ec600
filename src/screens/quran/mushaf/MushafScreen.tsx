import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { locateVerse } from '../../../content/quran';
import { isPageNumber, PAGE_COUNT } from '../../../domain/quran/mushaf';
import { useAppStore } from '../../../state/hooks';
import { selectResumePosition } from '../../../state/quran/positions';
import type { ScreenProps } from '../../routes';
import { NotFoundScreen } from '../../shared/NotFoundScreen';
import { PageReader } from './PageReader';

export function MushafScreen({ route, navigation }: ScreenProps<'Mushaf'>) {
  const { t } = useTranslation('quran');
  const store = useAppStore();
  const [savedPage] = useState(() => {
    const position = selectResumePosition(store.getState(), { kind: 'mushaf' });
    return position ? locateVerse(position).page : 1;
  });
  const page = route.params?.page ?? savedPage;

  if (!isPageNumber(page)) return <NotFoundScreen message={t('errors.page', { max: PAGE_COUNT })} />;
  return <PageReader page={page} onPageChange={(nextPage) => navigation.setParams({ page: nextPage })} />;
}
