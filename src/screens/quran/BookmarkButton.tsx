import { useTranslation } from 'react-i18next';
import type { VerseKey } from '../../domain/quran/types';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { addBookmark, removeBookmark, selectIsBookmarked } from '../../state/quran/bookmarks';
import { useUndoToast } from '../shared/useUndoToast';
import { VerseButton } from './VerseButton';

export function BookmarkButton({ verse }: { verse: VerseKey }) {
  const { t } = useTranslation('quran');
  const dispatch = useAppDispatch();
  const dispatchWithUndo = useUndoToast();
  const isBookmarked = useAppSelector((state) => selectIsBookmarked(state, verse));

  function toggleBookmark(): void {
    if (isBookmarked) dispatchWithUndo(removeBookmark(verse), t('bookmarks.removed'));
    else dispatch(addBookmark(verse));
  }

  return (
    <VerseButton
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      label={t(isBookmarked ? 'bookmarks.remove' : 'bookmarks.add')}
      tone={isBookmarked ? 'mark' : 'text'}
      onPress={toggleBookmark}
    />
  );
}
