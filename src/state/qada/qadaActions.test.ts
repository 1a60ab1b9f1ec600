import { createFakeServices, relaunchStore } from '../../../test/support/fakeServices';
import { createRecordTable } from '../../../test/support/seedData';
import { addToTally, completeOnePrayer, QADA_PRAYERS } from '../../domain/qada/tally';
import { loadStore } from '../store';
import { qada, selectQadaTally, selectQadaTotal } from './qada';
import { updateQada } from './qadaActions';

const OTHER_DEVICE_UPDATED_AT = Date.parse('2026-06-01T12:00Z');

async function createStore(records = []) {
  const services = createFakeServices({}, { slices: { qada: createRecordTable(records) } });
  return { services, store: await loadStore(services) };
}

function addOwed(prayers, owed) {
  return updateQada(prayers, (tally) => addToTally(tally, { owed }));
}

test('only a changed prayer has a record to upload', async () => {
  const { store } = await createStore();
  store.dispatch(addOwed(['asr'], 1));
  expect(Object.keys(qada.selectTable(store.getState()))).toEqual(['asr']);
});

test('a first change that is undone stays older than the tally of another device', async () => {
  const { store } = await createStore();
  const undo = store.dispatch(addOwed(['asr'], 1));
  store.dispatch(undo);
  expect(qada.selectById(store.getState(), 'asr').updatedAt).toBeLessThan(OTHER_DEVICE_UPDATED_AT);
});

test('a synced tally that is cleared becomes the newest version', async () => {
  const { store, services } = await createStore([{ id: 'asr', owed: 120, completed: 0, syncedAt: 1 }]);
  store.dispatch(addOwed(['asr'], -120));
  expect(qada.selectById(store.getState(), 'asr')).toMatchObject({
    owed: 0,
    updatedAt: services.clock.now(),
  });
});

test('undo reverts every prayer of a span', async () => {
  const { store } = await createStore([{ id: 'witr', owed: 3, completed: 2 }]);
  const undo = store.dispatch(addOwed(QADA_PRAYERS, 365));
  store.dispatch(undo);
  expect(selectQadaTotal(store.getState())).toEqual({ owed: 3, completed: 2 });
});

test('undo keeps a later change', async () => {
  const { store } = await createStore([{ id: 'asr', owed: 10, completed: 0 }]);
  const undo = store.dispatch(updateQada(['asr'], completeOnePrayer));
  store.dispatch(addOwed(['asr'], 100));
  store.dispatch(undo);
  expect(selectQadaTally(store.getState(), 'asr')).toMatchObject({ owed: 110, completed: 0 });
});

test('a tally survives a relaunch', async () => {
  const { store, services } = await createStore();
  store.dispatch(addOwed(['imsak'], 120));
  const relaunchedStore = await relaunchStore(store, services);
  expect(selectQadaTally(relaunchedStore.getState(), 'imsak').owed).toBe(120);
});
