import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listEditions } from '../../content/quran';
import type { SelectableEdition } from '../../domain/quran/types';
import { useAppDispatch } from '../../state/hooks';
import { settingsChanged } from '../../state/settings';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { RadioRow } from '../../ui/RadioRow';
import { useMeaningEdition } from './useMeaningEdition';

export function EditionChoice({ onChosen }: { onChosen(): void }) {
  const { t } = useTranslation('quran');
  const dispatch = useAppDispatch();
  const selectedEdition = useMeaningEdition();

  function chooseEdition(meaningEdition: SelectableEdition): void {
    if (meaningEdition !== selectedEdition) dispatch(settingsChanged({ meaningEdition }));
    onChosen();
  }

  return (
    <View role="radiogroup" aria-label={t('editionChoice')}>
      {listEditions().map((edition) => (
        <RadioRow
          key={edition}
          title={t(`editions.${edition}`)}
          subtitle={t(`editionDescriptions.${edition}`)}
          selected={edition === selectedEdition}
          onPress={() => chooseEdition(edition)}
        />
      ))}
    </View>
  );
}

export function EditionDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation(['quran', 'common']);
  return (
    <Dialog
      title={t('editionChoice')}
      onClose={onClose}
      actions={[<Button key="close" label={t('common:close')} onPress={onClose} />]}
    >
      <EditionChoice onChosen={onClose} />
    </Dialog>
  );
}
