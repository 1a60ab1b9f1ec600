import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QADA_PRAYERS, type QadaPrayer, type QadaTally } from '../../../domain/qada/tally';
import { useServices } from '../../../services/context';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { updateQada } from '../../../state/qada/qadaActions';
import { Button } from '../../../ui/Button';
import { ListCard } from '../../../ui/Card';
import { useUndoStack } from '../../shared/useUndoStack';
import type { ScreenProps } from '../../routes';
import { HeroScreen } from '../HeroScreen';
import { QadaEditDialog } from './QadaEditDialog';
import { QadaRow } from './QadaRow';
import { QadaSummary } from './QadaSummary';

export function QadaScreen({ navigation }: ScreenProps<'Qada'>) {
  const { t } = useTranslation(['tools', 'common']);
  const { feedback } = useServices();
  const dispatch = useAppDispatch();
  const vibrateOnTap = useAppSelector((state) => state.settings.vibrateOnTap);
  const { undoStack, canUndo } = useUndoStack();
  const [editedPrayer, setEditedPrayer] = useState<QadaPrayer | null>(null);

  function updateTally(prayer: QadaPrayer, update: (tally: QadaTally) => QadaTally): void {
    undoStack.push(dispatch(updateQada([prayer], update)));
    if (vibrateOnTap) feedback.vibrate('tap');
  }

  return (
    <HeroScreen
      title={t('qada.title')}
      actions={
        <Button
          iconOnly
          icon="undo"
          label={t('common:undo')}
          disabled={!canUndo}
          onPress={undoStack.undoLast}
        />
      }
      hero={<QadaSummary />}
    >
      <ListCard>
        {QADA_PRAYERS.map((prayer) => (
          <QadaRow
            key={prayer}
            prayer={prayer}
            onUpdate={(update) => updateTally(prayer, update)}
            onEdit={() => setEditedPrayer(prayer)}
          />
        ))}
      </ListCard>
      <Button
        variant="secondary"
        icon="calendar-range"
        label={t('span.title')}
        onPress={() => navigation.navigate('QadaSpan')}
      />
      {editedPrayer && (
        <QadaEditDialog
          prayer={editedPrayer}
          onSave={(tally) => updateTally(editedPrayer, () => tally)}
          onClose={() => setEditedPrayer(null)}
        />
      )}
    </HeroScreen>
  );
}
