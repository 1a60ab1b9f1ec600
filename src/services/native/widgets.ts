import type { Widgets } from '../widgets';

export const widgets: Widgets = {};
