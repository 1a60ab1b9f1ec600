import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { countReviews, type MemoRecord } from '../../../domain/memorisation/record';
import { useFormat } from '../../../i18n/useFormat';
import { useAppDispatch } from '../../../state/hooks';
import { deleteMemoRecord, pauseMemoRecord } from '../../../state/memorisation/memoActions';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { DividedList } from '../../../ui/Divider';
import { Row } from '../../../ui/Row';
import { Text } from '../../../ui/Text';
import { useUndoToast } from '../../shared/useUndoToast';
import { LevelBeads } from '../LevelBeads';
import { useMemoFormat } from '../useMemoFormat';

interface RecordDialogProps {
  record: MemoRecord;
  /** Handled by the screen, which stays mounted while the paywall is open. */
  onResume(): void;
  onClose(): void;
}

export function RecordDialog({ record, onResume, onClose }: RecordDialogProps) {
  const { t } = useTranslation(['memorisation', 'common']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const dispatchWithUndo = useUndoToast();
  const { joinDetails } = useFormat();
  const title = useMemoFormat().formatTitle(record);
  const { id } = record;

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={[<Button key="close" label={t('common:close')} onPress={onClose} />]}
    >
      <Text variant="heading" maxScale={1.3} centered>
        {joinDetails(t(`levels.level${record.level}`), t('reviewCount', { count: countReviews(record) }))}
      </Text>
      <LevelBeads schedule={record} />
      <DividedList>
        {record.active ? (
          <Row
            icon="pause"
            title={t('list.pause')}
            subtitle={t('list.pauseHint')}
            trailing={null}
            onPress={() => closeAndRun(() => dispatch(pauseMemoRecord(id)))}
          />
        ) : (
          <Row icon="play" title={t('list.resume')} trailing={null} onPress={() => closeAndRun(onResume)} />
        )}
        {record.source === 'custom' && (
          <Row
            icon="pencil-outline"
            title={t('custom.editTitle')}
            onPress={() => closeAndRun(() => navigation.navigate('MemorisationCustomText', { id }))}
          />
        )}
        <Row
          icon="trash-can-outline"
          title={t('common:delete')}
          trailing={null}
          onPress={() =>
            closeAndRun(() => dispatchWithUndo(deleteMemoRecord(id), t('list.deleted', { title })))
          }
        />
      </DividedList>
    </Dialog>
  );
}
