import { createWidget } from 'expo-widgets';
import { listWidgetEntries } from '../../../domain/widgets/entries';
import { WIDGET_NAMES } from '../../../domain/widgets/types';
import type { CreateWidgets } from '../../widgets';
import { IosWidget } from './IosWidget';

export const createWidgets: CreateWidgets = (getColors) => ({
  async publish(timeline) {
    const colorSchemes = getColors(timeline.appearance);
    const { language } = timeline.appearance;
    for (const widgetName of WIDGET_NAMES) {
      // createWidget stores the layout, so the layout and its props always come from one app version.
      createWidget(widgetName, IosWidget).updateTimeline(
        listWidgetEntries(timeline, widgetName).map((entry) => ({
          date: new Date(entry.timestamp),
          props: { content: { widgetName, entry, language, colorSchemes } },
        })),
      );
    }
  },
});
