import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { getDhikr } from '../../../content/dhikr';
import { useFormat } from '../../../i18n/useFormat';
import { useAppSelector } from '../../../state/hooks';
import { selectLayers } from '../../../state/settings';
import { StackScreen } from '../../../ui/StackScreen';
import { ReadingToolbar } from '../../shared/ReadingToolbar';
import { useKeepAwake } from '../../shared/useKeepAwake';
import { useOpenCounter } from '../../shared/useOpenCounter';
import { HeaderAction } from '../HeaderAction';
import { SurahCardDialog } from '../SurahCardDialog';
import { useMeaningEdition } from '../useMeaningEdition';
import { useQuranLabels } from '../useQuranLabels';
import { ReaderOptionsDialog } from './ReaderOptionsDialog';
import { RestartButton } from './RestartButton';
import { type ReaderRequest, useReaderPosition } from './useReaderPosition';
import { VerseList } from './VerseList';

const NARROW_WINDOW_WIDTH = 360;
// One element, so that React skips the toolbar when the position changes.
const TOOLBAR = <ReadingToolbar />;

/** Reads a surah or a juz verse by verse. */
export function VerseReader({ request }: { request: ReaderRequest }) {
  const { t } = useTranslation('quran');
  const { joinDetails } = useFormat();
  const { getSurahName } = useQuranLabels();
  const openCounter = useOpenCounter();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const layers = useAppSelector(selectLayers);
  const scale = useAppSelector((state) => state.settings.fontScale);
  const edition = useMeaningEdition();
  const { verses, verse, jumpCount, isJustResumed, jumpToVerse, trackScroll } = useReaderPosition(request);
  const [dialog, setDialog] = useState<'card' | 'options' | null>(null);
  const closeDialog = () => setDialog(null);
  useKeepAwake();

  return (
    <StackScreen
      title={getSurahName(verse.surah)}
      subtitle={joinDetails(
        t('juzNumber', { juz: verse.juz }),
        t(isNarrow ? 'shortPageNumber' : 'pageNumber', { page: verse.page }),
      )}
      toolbar={TOOLBAR}
      actions={
        <>
          <HeaderAction
            icon="star-four-points-outline"
            label={t('reader.virtues')}
            onPress={() => setDialog('card')}
          />
          <HeaderAction
            icon="beads"
            label={t('reader.count')}
            aria-label={t('reader.countSurah')}
            onPress={() => openCounter(getDhikr(`surah:${verse.surah}`))}
          />
          <HeaderAction
            icon="dots-horizontal"
            label={t('reader.more')}
            aria-label={t('reader.moreOptions')}
            onPress={() => setDialog('options')}
          />
        </>
      }
    >
      {/* These values invalidate every measured height, so the list remounts at the current verse. */}
      <VerseList
        key={JSON.stringify([jumpCount, layers, scale, edition])}
        scope={request.scope}
        verses={verses}
        initialVerse={verse}
        onScroll={trackScroll}
      />
      {isJustResumed && <RestartButton onPress={() => jumpToVerse()} />}
      {dialog === 'card' && <SurahCardDialog surah={verse.surah} onClose={closeDialog} />}
      {dialog === 'options' && (
        <ReaderOptionsDialog
          scope={request.scope}
          verses={verses}
          verse={verse}
          onJump={jumpToVerse}
          onClose={closeDialog}
        />
      )}
    </StackScreen>
  );
}
