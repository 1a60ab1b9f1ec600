import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import type { Dua } from '../../domain/duas/types';
import { selectFavoriteDuas } from '../../state/duas/favorites';
import { useAppSelector } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { Divider } from '../../ui/Divider';
import { EmptyState } from '../../ui/EmptyState';
import { DRAW_DISTANCE, listStyles } from '../../ui/listLayout';
import { ListAd } from '../shared/ListAd';
import { DuaRow } from './DuaRow';
import { FavoriteButton } from './FavoriteButton';

function renderFavorite({ item }: { item: Dua }) {
  return <DuaRow dua={item} count={item.defaultCount} control={<FavoriteButton duaId={item.id} />} />;
}

export function FavoriteList({ onBrowse }: { onBrowse(): void }) {
  const { t } = useTranslation('duas');
  const duas = useAppSelector(selectFavoriteDuas);
  return (
    <FlashList
      data={duas}
      keyExtractor={({ id }) => id}
      renderItem={renderFavorite}
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={
        <EmptyState
          icon="heart-outline"
          title={t('favorites.emptyTitle')}
          message={t('favorites.emptyMessage')}
        >
          <Button label={t('favorites.browse')} onPress={onBrowse} />
        </EmptyState>
      }
      ListFooterComponent={ListAd}
      // The default would keep a newly added first row above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      drawDistance={DRAW_DISTANCE}
      contentContainerStyle={listStyles.content}
    />
  );
}
