import type { WidgetTimeline } from '../../src/domain/widgets/types';
import type { Widgets } from '../../src/services/widgets';
import { createDevValue } from '../values';

export const widgetTimeline = createDevValue<WidgetTimeline | null>('widgetTimeline', null);

export const widgets: Widgets = { publish: async (timeline) => widgetTimeline.set(timeline) };
