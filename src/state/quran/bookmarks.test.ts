import { createFakeServices, relaunchStore } from '../../../test/support/fakeServices';
import { createRecordTable } from '../../../test/support/seedData';
import { getVerse } from '../../content/quran';
import { loadStore } from '../store';
import { addBookmark, removeBookmark, selectBookmarks } from './bookmarks';

const VERSE = { surah: 2, ayah: 255 };
const listBookmarkIds = (store) => selectBookmarks(store.getState()).map(({ id }) => id);

test('bookmarks are listed in mushaf order', async () => {
  const store = await loadStore(createFakeServices());
  for (const verse of [{ surah: 10, ayah: 1 }, VERSE, { surah: 2, ayah: 30 }])
    store.dispatch(addBookmark(verse));
  expect(listBookmarkIds(store)).toEqual(['2:30', '2:255', '10:1']);
});

test('a bookmark survives a relaunch', async () => {
  const services = createFakeServices();
  const store = await loadStore(services);
  store.dispatch(addBookmark(VERSE));
  expect(listBookmarkIds(await relaunchStore(store, services))).toEqual(['2:255']);
});

test('a bookmark does not store the text of its verse', async () => {
  const store = await loadStore(createFakeServices());
  store.dispatch(addBookmark(getVerse(VERSE)));
  expect(selectBookmarks(store.getState())[0]).not.toHaveProperty('arabic');
});

test('a removed bookmark is not listed', async () => {
  const store = await loadStore(createFakeServices());
  store.dispatch(addBookmark(VERSE));
  store.dispatch(removeBookmark(VERSE));
  expect(listBookmarkIds(store)).toEqual([]);
});

test('a stored bookmark that names no verse is not listed', async () => {
  const bookmarks = createRecordTable([{ id: '1:8', surah: 1, ayah: 8 }]);
  expect(listBookmarkIds(await loadStore(createFakeServices({}, { slices: { bookmarks } })))).toEqual([]);
});
