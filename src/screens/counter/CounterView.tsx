import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { listDhikrParagraphs } from '../../content/dhikr';
import type { Run } from '../../domain/counter/tally';
import { compactJournal } from '../../state/counter/history';
import type { CountResult } from '../../state/counter/runActions';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { settingsChanged } from '../../state/settings';
import type { AppThunk, Undo } from '../../state/types';
import { Button } from '../../ui/Button';
import { TopBar } from '../../ui/TopBar';
import { useIsNarrowLayout, useIsShortWindow } from '../../ui/windowLayout';
import { TextSizeButtons } from '../shared/TextSizeButtons';
import { useKeepAwake } from '../shared/useKeepAwake';
import { BlackScreen, type BlackScreenMode } from './BlackScreen';
import { type Completion, CompletionDialog } from './CompletionDialog';
import { ControlButton } from './ControlButton';
import { CounterPad } from './CounterPad';
import { OptionsDialog } from './OptionsDialog';
import { isLongText } from './RecitedText';
import { ResetDialog } from './ResetDialog';
import { useCounting } from './useCounting';
import type { UndoStack } from '../shared/useUndoStack';
import { useVolumeKeys } from './useVolumeKeys';

interface CounterViewProps {
  title: string;
  subtitle: ReactNode;
  /** A long text shows its size buttons instead, where they fit. */
  topBarAction?: ReactNode;
  /** Drawn at the top of the pad. */
  progress?: ReactNode;
  run: Run;
  /** Must be a stable reference. */
  increment: AppThunk<CountResult | null>;
  reset: AppThunk<Undo>;
  undoStack: UndoStack;
  canUndo: boolean;
  /** The middle control of the bottom row. */
  control: ReactNode;
  /** Set while counting is stopped at the target. */
  completion: Completion | null;
}

/** The counting screen, for a single dhikr and for a guided sequence. */
export function CounterView(props: CounterViewProps) {
  const { run, undoStack, canUndo, completion } = props;
  const { t } = useTranslation('counter');
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const isCompact = useIsShortWindow();
  const isNarrow = useIsNarrowLayout();
  const volumeCount = useAppSelector((state) => state.settings.volumeCount);
  const [overlay, setOverlay] = useState<'options' | 'reset' | BlackScreenMode | null>(null);
  const { countOne, getLastTouch } = useCounting(props.increment, undoStack);
  const paragraphs = useMemo(() => listDhikrParagraphs(run.dhikrId), [run.dhikrId]);
  const isBlack = overlay === 'dimmed' || overlay === 'locked';
  // It waits under the touch lock, because a pocket would press its buttons.
  const showsCompletion = completion !== null && (overlay === null || overlay === 'dimmed');

  useKeepAwake();
  useVolumeKeys(volumeCount || overlay === 'locked', countOne);
  useEffect(() => dispatch(compactJournal()), [dispatch, run.dhikrId, run.runKey]);

  const closeOverlay = () => setOverlay(null);
  const resetRun = () => undoStack.push(dispatch(props.reset));

  return (
    <>
      <View aria-hidden={showsCompletion} style={styles.screen}>
        {isBlack ? (
          <BlackScreen mode={overlay} run={run} onCount={countOne} onExit={closeOverlay} />
        ) : (
          <View
            style={[
              styles.screen,
              { paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, isCompact ? 4 : 16) },
            ]}
          >
            <TopBar
              title={props.title}
              subtitle={props.subtitle}
              actions={
                <>
                  {isLongText(paragraphs) && !isNarrow ? (
                    <TextSizeButtons setting="counterFontScale" />
                  ) : (
                    props.topBarAction
                  )}
                  <Button
                    iconOnly
                    icon="tune-variant"
                    label={t('options.title')}
                    onPress={() => setOverlay('options')}
                  />
                </>
              }
            />
            <CounterPad run={run} paragraphs={paragraphs} progress={props.progress} onCount={countOne} />
            <View style={styles.controls}>
              <ControlButton icon="undo" label={t('undo')} disabled={!canUndo} onPress={undoStack.undoLast} />
              <ControlButton icon="restore" label={t('reset.label')} onPress={() => setOverlay('reset')} />
              {props.control}
              <ControlButton
                icon="volume-plus"
                label={t('volumeKeys')}
                checked={volumeCount}
                onPress={() => dispatch(settingsChanged({ volumeCount: !volumeCount }))}
              />
              <ControlButton
                icon="weather-night"
                label={t('dimmed.enter')}
                onPress={() => setOverlay('dimmed')}
              />
            </View>
          </View>
        )}
      </View>
      {overlay === 'options' && <OptionsDialog onLock={() => setOverlay('locked')} onClose={closeOverlay} />}
      {overlay === 'reset' && <ResetDialog onReset={resetRun} onClose={closeOverlay} />}
      {showsCompletion && (
        <CompletionDialog
          {...completion}
          getLastTouch={getLastTouch}
          onReset={resetRun}
          onUndo={canUndo ? undoStack.undoLast : undefined}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  controls: { flexDirection: 'row', paddingHorizontal: '3%' },
});
