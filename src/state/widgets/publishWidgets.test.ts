import { relaunchStore } from '../../../test/support/fakeServices';
import { BERLIN, createSeedCalendar, USKUDAR } from '../../../test/support/prayerSeed';
import { createWidgetStore } from '../../../test/support/widgetStore';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../domain/dates';
import { calendarStored } from '../prayer/calendars';
import { setListedRegion } from '../prayer/regionActions';
import { settingsChanged } from '../settings';
import { startWidgetListeners } from './listeners';
import { publishWidgets } from './publishWidgets';

async function startListening() {
  const context = await createWidgetStore();
  startWidgetListeners(context.store, context.services);
  return context;
}

test('a relaunch on the same day publishes nothing', async () => {
  const { store, services, timelines } = await startListening();
  startWidgetListeners(await relaunchStore(store, services), services);
  expect(timelines).toHaveLength(1);
});

test('a setting that the widgets do not use publishes nothing', async () => {
  const { store, timelines } = await startListening();
  store.dispatch(settingsChanged({ clickSound: true }));
  expect(timelines).toHaveLength(1);
});

test.each([
  ['language', settingsChanged({ language: 'ar' })],
  ['theme', settingsChanged({ theme: 'dark' })],
  ['accent', settingsChanged({ accent: 'rust' })],
  ['edition', settingsChanged({ meaningEdition: 'rowwad' })],
  ['region', setListedRegion(BERLIN)],
  ['calendar', calendarStored(createSeedCalendar(USKUDAR, '2026-12-31', 10))],
])('a change of %s publishes again', async (_, action) => {
  const { store, timelines } = await startListening();
  store.dispatch(action);
  expect(timelines).toHaveLength(2);
});

test.each([
  ['on the next day', MS_PER_DAY],
  ['with the clock set back', -MS_PER_MINUTE],
])('a return to the foreground %s publishes again', async (_, offsetMs) => {
  const { services, timelines } = await startListening();
  services.clock.timestamp += offsetMs;
  services.lifecycle.setForeground(true);
  expect(timelines[1].prayerEntries[0].timestamp).toBe(services.clock.now());
});

test('a failed publish is retried by the next call', async () => {
  const { store, services, timelines } = await createWidgetStore();
  jest.spyOn(services.widgets, 'publish').mockRejectedValueOnce(new Error('Storage is full'));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await store.dispatch(publishWidgets());
  await store.dispatch(publishWidgets());
  expect(timelines).toHaveLength(1);
});
