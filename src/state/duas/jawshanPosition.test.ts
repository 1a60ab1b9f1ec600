import { createFakeServices, relaunchStore } from '../../../test/support/fakeServices';
import { loadStore } from '../store';
import { saveJawshanChapter, selectJawshanChapter } from './jawshanPosition';

test('the chapter survives a relaunch', async () => {
  const services = createFakeServices();
  const store = await loadStore(services);
  store.dispatch(saveJawshanChapter(24));
  const relaunchedStore = await relaunchStore(store, services);
  expect(selectJawshanChapter(relaunchedStore.getState())).toBe(24);
});

test('opening chapter 1 on a new device stores no record', async () => {
  const store = await loadStore(createFakeServices());
  store.dispatch(saveJawshanChapter(1));
  expect(store.getState().jawshanPositions.byId).toEqual({});
});

test('saving the same chapter again leaves the record unchanged', async () => {
  const store = await loadStore(createFakeServices());
  store.dispatch(saveJawshanChapter(24));
  const expectedRecords = store.getState().jawshanPositions.byId;
  store.dispatch(saveJawshanChapter(24));
  expect(store.getState().jawshanPositions.byId).toBe(expectedRecords);
});

test('restarting replaces a later chapter with chapter 1', async () => {
  const store = await loadStore(createFakeServices());
  store.dispatch(saveJawshanChapter(101));
  store.dispatch(saveJawshanChapter(1));
  expect(selectJawshanChapter(store.getState())).toBe(1);
});
