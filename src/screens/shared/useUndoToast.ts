import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../state/hooks';
import type { AppThunk, Undo } from '../../state/types';
import { showToast } from '../../ui/toast';

/** Dispatches a reversible action, and shows `message` with an undo button. */
export function useUndoToast() {
  const { t } = useTranslation('common');
  const dispatch = useAppDispatch();
  return function dispatchWithUndo(action: AppThunk<Undo>, message: string): void {
    const undo = dispatch(action);
    showToast(message, { label: t('undo'), onPress: () => dispatch(undo) });
  };
}
