import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getDefaultMethod } from '../../domain/prayer/defaults';
import { METHOD_IDS, type MethodId, type Region } from '../../domain/prayer/types';
import { useAppDispatch } from '../../state/hooks';
import { setCalculation } from '../../state/prayer/regionActions';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { DividedList } from '../../ui/Divider';
import { RadioRow } from '../../ui/RadioRow';

export function MethodDialog({ region, onClose }: { region: Region; onClose(): void }) {
  const { t } = useTranslation(['prayer', 'common']);
  const dispatch = useAppDispatch();
  const defaultMethod = getDefaultMethod(region.country);
  const methods = [defaultMethod, ...METHOD_IDS.filter((method) => method !== defaultMethod)];

  function chooseMethod(method: MethodId): void {
    dispatch(setCalculation({ method }));
    onClose();
  }

  return (
    <Dialog
      title={t('settings.method')}
      onClose={onClose}
      actions={[<Button key="close" variant="secondary" label={t('common:close')} onPress={onClose} />]}
    >
      <View role="radiogroup" aria-label={t('settings.method')}>
        <DividedList>
          {methods.map((method) => (
            <RadioRow
              key={method}
              title={t(`methods.${method}`)}
              subtitle={method === defaultMethod ? t('settings.recommended') : undefined}
              selected={method === region.method}
              onPress={() => chooseMethod(method)}
            />
          ))}
        </DividedList>
      </View>
    </Dialog>
  );
}
