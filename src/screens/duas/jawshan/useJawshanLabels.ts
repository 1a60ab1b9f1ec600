import { useTranslation } from 'react-i18next';
import { CLOSING_CHAPTER, getChapterRange } from '../../../domain/jawshan/pages';

export function useJawshanLabels() {
  const { t } = useTranslation('duas');

  function formatChapter(chapter: number): string {
    return chapter === CLOSING_CHAPTER ? t('jawshan.closing') : t('jawshan.chapter', { chapter });
  }

  function formatPage(pageNumber: number): string {
    const range = getChapterRange(pageNumber);
    return range ? t('jawshan.chapterRange', range) : t('jawshan.closing');
  }

  return { formatChapter, formatPage };
}
