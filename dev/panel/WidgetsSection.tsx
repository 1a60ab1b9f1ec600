import { getWidgetEntry } from '../../src/domain/widgets/entries';
import { WIDGET_NAMES } from '../../src/domain/widgets/types';
import { AndroidWidget } from '../../src/services/native/widgets/AndroidWidget';
import { getWidgetColors } from '../../src/ui/theme/widgetColors';
import { clock, clockOffsetMs } from '../standIns/system';
import { widgetTimeline } from '../standIns/widgets';
import { useDevValue } from '../values';
import { renderWidgetAsHtml } from './renderWidgetAsHtml';

const WIDGET_SIZES = {
  NextPrayer: { width: 160, height: 170 },
  TodayTimes: { width: 264, height: 150 },
  DailyVerse: { width: 264, height: 190 },
};

export function WidgetsSection() {
  const timeline = useDevValue(widgetTimeline);
  useDevValue(clockOffsetMs);
  if (!timeline) return null;
  const { language } = timeline.appearance;
  const colors = getWidgetColors(timeline.appearance).light;
  return (
    <section aria-label="Widgets">
      <h3>Widgets (Android layout)</h3>
      {WIDGET_NAMES.map((widgetName) => {
        const entry = getWidgetEntry(timeline, widgetName, clock.now());
        const size = WIDGET_SIZES[widgetName];
        return (
          <a
            key={widgetName}
            data-testid={`widget-${widgetName}`}
            href={entry.url.replace(/^vird:\/+/, '/')}
            style={{ ...size, display: 'block', marginBottom: 8, textDecoration: 'none' }}
          >
            {renderWidgetAsHtml(<AndroidWidget {...{ widgetName, entry, language, colors, size }} />)}
          </a>
        );
      })}
    </section>
  );
}
