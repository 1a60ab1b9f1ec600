import { useTranslation } from 'react-i18next';
import type { SelectableEdition, VerseMeaning } from '../../domain/quran/types';
import { Text } from '../../ui/Text';

/** Says so if `meaning` covers two verses, or comes from an edition other than `chosenEdition`. */
export function MeaningNote({
  meaning,
  chosenEdition,
}: {
  meaning: VerseMeaning;
  chosenEdition: SelectableEdition;
}) {
  const { t } = useTranslation('quran');
  const { edition, fromAyah, toAyah } = meaning;
  if (edition === chosenEdition && fromAyah === toAyah) return null;
  return (
    <Text testID="meaning-note" variant="caption" tone="soft">
      {edition === chosenEdition
        ? t('verse.merged', { fromAyah, toAyah })
        : t('verse.substituted', { edition: t(`editions.${edition}`) })}
    </Text>
  );
}
