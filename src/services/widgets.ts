import type { WidgetAppearance, WidgetColorSchemes, WidgetTimeline } from '../domain/widgets/types';

export interface Widgets {
  /** Stores `timeline` where the widgets can read it without the app, and redraws them. */
  publish(timeline: WidgetTimeline): Promise<void>;
}

/** The palette belongs to the UI layer, so the entry point passes `getColors` in. */
export type CreateWidgets = (getColors: (appearance: WidgetAppearance) => WidgetColorSchemes) => Widgets;
