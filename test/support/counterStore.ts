import { incrementCounter } from '../../src/state/counter/counterActions';
import { selectCounterRun } from '../../src/state/counter/counterSelectors';
import { selectRunProgress } from '../../src/state/counter/tallySelectors';
import { loadStore } from '../../src/state/store';
import { createFakeServices } from './fakeServices';

/** A real store on `seedData`, with shortcuts for the counter of `dhikr`. */
export async function loadCounterStore(dhikr, seedData = {}) {
  const services = createFakeServices({}, seedData);
  const store = await loadStore(services);
  const getRun = () => selectCounterRun(store.getState(), dhikr);
  return {
    ...store,
    getRun,
    getCount: () => selectRunProgress(store.getState(), getRun()).count,
    countTaps(tapCount) {
      for (let tapIndex = 0; tapIndex < tapCount; tapIndex += 1) store.dispatch(incrementCounter(dhikr));
    },
    reopenOn(date) {
      services.clock.timestamp = Date.parse(`${date}T12:00`);
      services.lifecycle.setForeground(true);
    },
  };
}
