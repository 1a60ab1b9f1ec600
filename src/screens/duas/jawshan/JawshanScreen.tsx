import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getJawshanInfo } from '../../../content/jawshan';
import { isValidChapter } from '../../../domain/jawshan/pages';
import { selectJawshanChapter } from '../../../state/duas/jawshanPosition';
import { useAppSelector, useAppStore } from '../../../state/hooks';
import { Button } from '../../../ui/Button';
import { StackScreen } from '../../../ui/StackScreen';
import { Text } from '../../../ui/Text';
import type { ScreenProps } from '../../routes';
import { NotFoundScreen } from '../../shared/NotFoundScreen';
import { ReadingToolbar } from '../../shared/ReadingToolbar';
import { TextSizeButtons } from '../../shared/TextSizeButtons';
import { useKeepAwake } from '../../shared/useKeepAwake';
import { ChapterDialog } from './ChapterDialog';
import { JawshanPageList } from './JawshanPageList';
import { useJawshanLabels } from './useJawshanLabels';

export function JawshanScreen({ route: { params } }: ScreenProps<'Jawshan'>) {
  const { t } = useTranslation('duas');
  const linkedChapter = params?.chapter;
  if (linkedChapter !== undefined && !isValidChapter(linkedChapter))
    return <NotFoundScreen message={t('jawshan.notFound')} />;
  return <JawshanReader key={linkedChapter} linkedChapter={linkedChapter} />;
}

function JawshanReader({ linkedChapter }: { linkedChapter?: number }) {
  const { t } = useTranslation('duas');
  const store = useAppStore();
  const [startChapter, setStartChapter] = useState(
    () => linkedChapter ?? selectJawshanChapter(store.getState()),
  );
  // Remounts the list, also for a jump back to the current `startChapter`.
  const [jumpCount, setJumpCount] = useState(0);
  const [isDialogOpen, setDialogOpen] = useState(false);
  useKeepAwake();

  function jumpToChapter(chapter: number): void {
    setStartChapter(chapter);
    setJumpCount(jumpCount + 1);
    setDialogOpen(false);
  }

  return (
    <StackScreen
      title={t('jawshan.title')}
      subtitle={<CurrentChapter />}
      actions={
        <Button
          iconOnly
          icon="format-list-numbered"
          label={t('jawshan.goTo')}
          onPress={() => setDialogOpen(true)}
        />
      }
      toolbar={getJawshanInfo().hasArabic ? <ReadingToolbar /> : <MeaningOnlyToolbar />}
    >
      <JawshanPageList key={jumpCount} startChapter={startChapter} onJump={jumpToChapter} />
      {isDialogOpen && <ChapterDialog onSelect={jumpToChapter} onClose={() => setDialogOpen(false)} />}
    </StackScreen>
  );
}

function CurrentChapter() {
  const { formatChapter } = useJawshanLabels();
  const chapter = useAppSelector(selectJawshanChapter);
  return (
    <Text testID="jawshan-position" variant="caption" tone="soft" maxScale={1.2}>
      {formatChapter(chapter)}
    </Text>
  );
}

/** For a build without the Arabic text, where the layer toggles would have no effect. */
function MeaningOnlyToolbar() {
  const { t } = useTranslation('duas');
  return (
    <View style={styles.toolbar}>
      <Text variant="caption" tone="soft" maxScale={1.2} style={styles.note}>
        {t('jawshan.meaningOnly')}
      </Text>
      <TextSizeButtons setting="fontScale" />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  note: { flex: 1, paddingStart: 4 },
});
