import { loadStore } from '../../src/state/store';
import { publishWidgets } from '../../src/state/widgets/publishWidgets';
import { createFakeServices } from './fakeServices';
import { createPrayerSlices } from './prayerSeed';

/** A store whose widget service appends each published timeline to `timelines`. */
export async function createWidgetStore({
  now = '2027-01-01T09:00+03:00',
  slices = createPrayerSlices(),
} = {}) {
  const timelines = [];
  const widgets = { publish: async (timeline) => void timelines.push(timeline) };
  const services = createFakeServices({ widgets }, { now, slices });
  return { services, timelines, store: await loadStore(services) };
}

export async function createWidgetTimeline(seedData) {
  const { store, timelines } = await createWidgetStore(seedData);
  await store.dispatch(publishWidgets());
  return timelines[0];
}
