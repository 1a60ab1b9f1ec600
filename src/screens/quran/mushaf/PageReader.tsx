import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getPage, getVerse } from '../../../content/quran';
import type { Verse } from '../../../domain/quran/types';
import { useAppDispatch } from '../../../state/hooks';
import { savePosition } from '../../../state/quran/positions';
import { StackScreen } from '../../../ui/StackScreen';
import { TextSizeButtons } from '../../shared/TextSizeButtons';
import { useKeepAwake } from '../../shared/useKeepAwake';
import { HeaderAction } from '../HeaderAction';
import { useQuranLabels } from '../useQuranLabels';
import { PageControls } from './PageControls';
import { PageSwiper } from './PageSwiper';
import { PageText } from './PageText';
import { SelectedVersePanel } from './SelectedVersePanel';

/** Reads the mushaf page by page. A tap on a verse shows its meaning and its bar. */
export function PageReader({ page, onPageChange }: { page: number; onPageChange(page: number): void }) {
  const { t } = useTranslation('quran');
  const { getSurahName } = useQuranLabels();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [tappedVerse, setTappedVerse] = useState<Verse | null>(null);
  const [{ surah, fromAyah }] = getPage(page).segments;
  const selectedVerse = tappedVerse?.page === page ? tappedVerse : null;
  const currentVerse = selectedVerse ?? getVerse({ surah, ayah: fromAyah });
  useKeepAwake();

  useEffect(() => {
    dispatch(savePosition({ kind: 'mushaf' }, currentVerse));
  }, [dispatch, currentVerse]);

  function openVerseReader(): void {
    navigation.dispatch(
      StackActions.replace('Surah', { surah: currentVerse.surah, ayah: currentVerse.ayah }),
    );
  }

  return (
    <StackScreen
      title={getSurahName(currentVerse.surah)}
      actions={
        <View style={styles.actions}>
          <TextSizeButtons setting="fontScale" />
          <HeaderAction icon="view-agenda-outline" label={t('mushaf.verses')} onPress={openVerseReader} />
        </View>
      }
    >
      <PageSwiper
        page={page}
        onPageChange={onPageChange}
        renderPage={(number) => (
          <PageText
            page={number}
            selectedVerse={number === page ? selectedVerse : null}
            onSelectVerse={setTappedVerse}
          />
        )}
      />
      {selectedVerse ? (
        <SelectedVersePanel verse={selectedVerse} onClose={() => setTappedVerse(null)} />
      ) : (
        <PageControls page={page} onPageChange={onPageChange} />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', gap: 4 } });
