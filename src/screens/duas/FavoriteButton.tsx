import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { addFavorite } from '../../state/duas/favorites';
import { duaFavorites } from '../../state/duas/records';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { Icon } from '../../ui/Icon';
import { useColors } from '../../ui/theme/context';
import { Touchable } from '../../ui/Touchable';
import { useUndoToast } from '../shared/useUndoToast';

export function FavoriteButton({ duaId }: { duaId: string }) {
  const { t } = useTranslation('duas');
  const { mark } = useColors();
  const dispatch = useAppDispatch();
  const dispatchWithUndo = useUndoToast();
  const isFavorite = useAppSelector((state) => duaFavorites.selectById(state, duaId) !== undefined);

  function toggleFavorite(): void {
    if (isFavorite) dispatchWithUndo(duaFavorites.deleteRecord(duaId), t('favorites.removed'));
    else dispatch(addFavorite(duaId));
  }

  return (
    <Touchable
      aria-label={t(isFavorite ? 'favorites.remove' : 'favorites.add')}
      onPress={toggleFavorite}
      style={styles.button}
    >
      {isFavorite ? <Icon name="heart" size={24} color={mark} /> : <Icon name="heart-outline" size={24} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
