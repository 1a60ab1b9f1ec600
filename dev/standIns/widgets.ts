import type { Widgets } from '../../src/services/widgets';

export const widgets: Widgets = {};
