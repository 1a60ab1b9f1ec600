import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerWidgetTaskHandler, requestWidgetUpdate, type WidgetInfo } from 'react-native-android-widget';
import { DEFAULT_SETTINGS } from '../../../domain/settings';
import { getWidgetEntry } from '../../../domain/widgets/entries';
import { LAUNCH_URL } from '../../../domain/widgets/timeline';
import {
  type NoticeEntry,
  WIDGET_NAMES,
  type WidgetName,
  type WidgetTimeline,
} from '../../../domain/widgets/types';
import type { CreateWidgets } from '../../widgets';
import { AndroidWidget } from './AndroidWidget';

const TIMELINE_KEY = 'widgets/timeline';

/** For a widget that is added before the app's first launch, when no language has been chosen. */
const FIRST_LAUNCH_NOTICE: NoticeEntry = {
  kind: 'notice',
  timestamp: 0,
  url: LAUNCH_URL,
  title: 'Vird',
  message: 'Uygulamayı açın\nافتح التطبيق',
};

export const createWidgets: CreateWidgets = (getColors) => {
  function renderCurrentEntry(timeline: WidgetTimeline | null, widgetInfo: WidgetInfo) {
    const widgetName = widgetInfo.widgetName as WidgetName;
    const entry = timeline ? getWidgetEntry(timeline, widgetName, Date.now()) : FIRST_LAUNCH_NOTICE;
    const appearance = timeline?.appearance ?? DEFAULT_SETTINGS;
    const { light, dark } = getColors(appearance);
    const props = { widgetName, entry, language: appearance.language, size: widgetInfo };
    return {
      light: <AndroidWidget {...props} colors={light} />,
      dark: <AndroidWidget {...props} colors={dark} />,
    };
  }

  // Android runs this headless task without the store or any screen.
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const json = await AsyncStorage.getItem(TIMELINE_KEY);
    renderWidget(renderCurrentEntry(json === null ? null : JSON.parse(json), widgetInfo));
  });

  return {
    async publish(timeline) {
      await AsyncStorage.setItem(TIMELINE_KEY, JSON.stringify(timeline));
      const renderWidget = (widgetInfo: WidgetInfo) => renderCurrentEntry(timeline, widgetInfo);
      await Promise.all(WIDGET_NAMES.map((widgetName) => requestWidgetUpdate({ widgetName, renderWidget })));
    },
  };
};
