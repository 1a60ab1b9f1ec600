import { useMemo, useRef } from 'react';
import type { CountEvent } from '../../domain/counter/beads';
import { isTremor } from '../../domain/counter/touches';
import type { Settings } from '../../domain/settings';
import { useServices } from '../../services/context';
import type { Feedback } from '../../services/types';
import type { CountResult } from '../../state/counter/runActions';
import { useAppStore } from '../../state/hooks';
import type { AppThunk } from '../../state/types';
import type { UndoStack } from '../shared/useUndoStack';

export interface TouchTiming {
  timestamp: number;
  /** Since the touch before it; Infinity for the first. */
  intervalMs: number;
}

const VIBRATION_SETTINGS = {
  tap: 'vibrateOnTap',
  lap: 'vibrateOnLap',
  step: 'vibrateOnTarget',
  target: 'vibrateOnTarget',
} as const;

function giveFeedback(feedback: Feedback, settings: Settings, event: CountEvent): void {
  if (settings[VIBRATION_SETTINGS[event]]) feedback.vibrate(event);
  else if (settings.vibrateOnTap) feedback.vibrate('tap');
  if (settings.clickSound) feedback.playClick();
}

/** The path of one count. It reads the store, not props, so counts made between two renders are all applied. */
export function useCounting(increment: AppThunk<CountResult | null>, undoStack: UndoStack) {
  const store = useAppStore();
  const { clock, feedback } = useServices();
  const lastTouch = useRef<TouchTiming | null>(null);

  return useMemo(
    () => ({
      getLastTouch: () => lastTouch.current,
      countOne(): void {
        const { settings } = store.getState();
        const timestamp = clock.now();
        const intervalMs = timestamp - (lastTouch.current?.timestamp ?? -Infinity);
        if (settings.tremorGuard && isTremor(intervalMs)) return;
        lastTouch.current = { timestamp, intervalMs };

        const result = store.dispatch(increment);
        if (!result) return;
        undoStack.push(result.undo);
        giveFeedback(feedback, settings, result.event);
      },
    }),
    [store, clock, feedback, increment, undoStack],
  );
}
