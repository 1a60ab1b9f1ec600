import { toLocalDate } from '../../domain/dates';
import { buildWidgetTimeline } from '../../domain/widgets/timeline';
import { selectTimesSource } from '../prayer/selectors';
import type { AppThunk, RootState } from '../types';
import { createWidgetSource } from './widgetSource';
import { UNPUBLISHED_STATUS, widgetStatusChanged } from './widgetStatus';

/** Changes whenever the timeline would, and needs no content or prayer times to compute. */
function computeSignature(state: RootState, now: number): string {
  const { language, theme, accent, meaningEdition } = state.settings;
  const source = selectTimesSource(state);
  return JSON.stringify([
    toLocalDate(now),
    new Date(now).getTimezoneOffset(),
    language,
    theme,
    accent,
    meaningEdition,
    source?.region,
    source?.calendar?.downloadedAt,
    source?.computesMissingDays,
  ]);
}

/** Publishes the coming days' timeline unless it is unchanged. Never rejects: the next call retries a failure. */
export function publishWidgets(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const now = services.clock.now();
    const signature = computeSignature(getState(), now);
    const published = getState().widgetStatus;
    if (signature === published.signature && now >= published.timestamp) return;
    // Recorded first, so that a call made while this one is pending compares against this timeline.
    dispatch(widgetStatusChanged({ signature, timestamp: now }));
    try {
      await services.widgets.publish(buildWidgetTimeline(createWidgetSource(getState(), now), now));
    } catch (error) {
      dispatch(widgetStatusChanged(UNPUBLISHED_STATUS));
      console.warn('Failed to publish the widget timeline', error);
    }
  };
}
