import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { VerseScope } from '../../../domain/quran/records';
import type { Verse, VerseKey } from '../../../domain/quran/types';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { Divider } from '../../../ui/Divider';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/Row';
import { Text } from '../../../ui/Text';
import { EditionChoice } from '../EditionChoice';
import { GoToField } from '../GoToField';
import { useQuranLabels } from '../useQuranLabels';

interface ReaderOptionsDialogProps {
  scope: VerseScope;
  verses: readonly Verse[];
  /** The verse at the top of the reader. */
  verse: Verse;
  onJump(verse: VerseKey): void;
  onClose(): void;
}

export function ReaderOptionsDialog({ scope, verses, verse, onJump, onClose }: ReaderOptionsDialogProps) {
  const { t } = useTranslation(['quran', 'common']);
  const { formatSurahTitle } = useQuranLabels();
  const navigation = useNavigation();
  // A juz can hold only part of the surah.
  const ayahs = verses.filter(({ surah }) => surah === verse.surah).map(({ ayah }) => ayah);

  function jumpToAyah(ayah: number): void {
    onClose();
    onJump({ surah: verse.surah, ayah });
  }

  function openMushaf(): void {
    onClose();
    navigation.dispatch(StackActions.replace('Mushaf', { page: verse.page }));
  }

  function openMemorisation(): void {
    onClose();
    navigation.navigate('MemorisationAdd', { source: scope.kind, ref: String(scope.number) });
  }

  return (
    <Dialog
      title={formatSurahTitle(verse.surah)}
      onClose={onClose}
      actions={[<Button key="close" variant="secondary" label={t('common:close')} onPress={onClose} />]}
    >
      <GoToField
        label={t('goTo.verse')}
        range={{ min: Math.min(...ayahs), max: Math.max(...ayahs) }}
        onSubmit={jumpToAyah}
      />
      <View>
        <Divider />
        <Row
          leading={<Icon name="book-open-page-variant-outline" />}
          title={t('reader.openMushaf')}
          onPress={openMushaf}
        />
        <Divider />
        <Row
          leading={<Icon name="brain" />}
          title={t(`reader.memorise.${scope.kind}`)}
          onPress={openMemorisation}
        />
        <Divider />
      </View>
      <View>
        <Text role="heading" variant="label">
          {t('editionChoice')}
        </Text>
        <EditionChoice onChosen={onClose} />
      </View>
    </Dialog>
  );
}
