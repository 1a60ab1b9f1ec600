import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { useAppSelector } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { DividedList } from '../../ui/Divider';
import { Row } from '../../ui/Row';
import { CounterSwitches } from '../shared/CounterSwitches';
import { TextSizeButtons } from '../shared/TextSizeButtons';

export function OptionsDialog({ onLock, onClose }: { onLock(): void; onClose(): void }) {
  const { t } = useTranslation(['counter', 'common']);
  const { formatPercent } = useFormat();
  const scale = useAppSelector((state) => state.settings.counterFontScale);
  return (
    <Dialog
      title={t('options.title')}
      onClose={onClose}
      actions={[<Button key="close" label={t('common:close')} onPress={onClose} />]}
    >
      <DividedList>
        <Row
          title={t('options.textSize')}
          subtitle={formatPercent(Math.round(scale * 100), 100)}
          control={<TextSizeButtons setting="counterFontScale" />}
        />
        <Row title={t('locked.enter')} subtitle={t('locked.description')} onPress={onLock} />
        <CounterSwitches />
      </DividedList>
    </Dialog>
  );
}
