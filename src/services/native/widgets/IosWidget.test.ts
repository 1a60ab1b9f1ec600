import { readFileSync } from 'node:fs';
import path from 'node:path';
import { runInNewContext } from 'node:vm';
import { transformSync } from '@babel/core';
import { createWidgetTimeline } from '../../../../test/support/widgetStore';
import { widgetPlugins } from '../../../../widgets.config';
import { listWidgetEntries } from '../../../domain/widgets/entries';
import { WIDGET_NAMES } from '../../../domain/widgets/types';
import { getWidgetColors } from '../../../ui/theme/widgetColors';

const LAYOUT_PATH = path.join(__dirname, 'IosWidget.tsx');
const PLUGIN_OPTIONS = Object.fromEntries(widgetPlugins);
const WIDGET_FAMILIES = PLUGIN_OPTIONS['expo-widgets'].widgets.flatMap(({ name, ios }) =>
  ios.supportedFamilies.map((family) => [name, family]),
);

/** Compiles the layout as Metro does, then evaluates it with only its @expo/ui imports in scope. */
function loadIsolatedLayout() {
  const source = readFileSync(LAYOUT_PATH, 'utf8');
  const caller = { name: 'metro', platform: 'ios', engine: 'hermes', isDev: false };
  const exports = {};
  runInNewContext(transformSync(source, { filename: LAYOUT_PATH, caller }).code, {
    exports,
    require: () => ({}),
  });

  const importedNames = [...source.matchAll(/import {([^}]+)} from '@expo\/ui/g)].flatMap(([, names]) =>
    names.match(/\w+/g),
  );
  const globals = Object.fromEntries(importedNames.map((name) => [name, (...args) => ({ [name]: args })]));
  const createElement = (component, props) => component(props);
  return runInNewContext(`(${exports.IosWidget})`, { ...globals, _jsx: createElement, _jsxs: createElement });
}

let renderLayout;
let timeline;

beforeAll(async () => {
  renderLayout = loadIsolatedLayout();
  timeline = await createWidgetTimeline();
});

function renderToJson(widgetName, widgetFamily, entry) {
  const content = { widgetName, entry, language: 'tr', colorSchemes: getWidgetColors(timeline.appearance) };
  return JSON.stringify(renderLayout({ content }, { widgetFamily, colorScheme: 'dark' }));
}

test.each(Object.keys(PLUGIN_OPTIONS))(
  '%s is configured with the widgets that the app publishes',
  (plugin) => {
    expect(PLUGIN_OPTIONS[plugin].widgets.map(({ name }) => name)).toEqual(WIDGET_NAMES);
  },
);

test.each(WIDGET_FAMILIES)('%s renders every entry with its link as %s', (widgetName, widgetFamily) => {
  for (const entry of listWidgetEntries(timeline, widgetName)) {
    expect(renderToJson(widgetName, widgetFamily, entry)).toContain(
      JSON.stringify({ widgetURL: [entry.url] }),
    );
  }
});

test('the countdown ends at the next time', () => {
  const [entry] = timeline.prayerEntries;
  const expectedInterval = { lower: new Date(entry.timestamp), upper: new Date(entry.next.timestamp) };
  expect(renderToJson('NextPrayer', 'systemSmall', entry)).toContain(JSON.stringify(expectedInterval));
});

test('the placeholder renders without props', () => {
  expect(JSON.stringify(renderLayout({}, { widgetFamily: 'systemSmall' }))).toContain('Vird');
});

test('the timeline has no null or undefined, which a property list cannot store', () => {
  expect(JSON.stringify(timeline, (_, value) => value ?? null)).not.toContain('null');
});
