import { useTranslation } from 'react-i18next';
import type { Bookmark } from '../../../domain/quran/records';
import { useAppSelector } from '../../../state/hooks';
import { selectBookmarks } from '../../../state/quran/bookmarks';
import { EmptyState } from '../../../ui/EmptyState';
import { BookmarkButton } from '../BookmarkButton';
import { BrowseList } from './BrowseList';
import { ContinueRow } from './ContinueRow';
import { LayerPreviewRow } from './LayerPreviewRow';

function renderBookmark({ item }: { item: Bookmark }) {
  return <LayerPreviewRow verseKey={item} control={<BookmarkButton verse={item} />} />;
}

export function BookmarkList() {
  const { t } = useTranslation('quran');
  return (
    <BrowseList
      data={useAppSelector(selectBookmarks)}
      keyExtractor={(bookmark) => bookmark.id}
      renderItem={renderBookmark}
      ListHeaderComponent={ContinueRow}
      ListEmptyComponent={
        <EmptyState
          icon="bookmark-outline"
          title={t('bookmarks.emptyTitle')}
          message={t('bookmarks.emptyMessage')}
        />
      }
    />
  );
}
