import { createFakeServices, relaunchStore } from '../../../test/support/fakeServices';
import { loadStore } from '../store';
import { addFavorite, selectFavoriteDuas } from './favorites';
import { duaFavorites } from './records';

async function createStoreWithFavorites(duaIds) {
  const services = createFakeServices();
  const store = await loadStore(services);
  for (const duaId of duaIds) {
    services.clock.timestamp += 1000;
    store.dispatch(addFavorite(duaId));
  }
  return { store, services };
}

function listFavoriteIds(store) {
  return selectFavoriteDuas(store.getState()).map(({ id }) => id);
}

test('lists the newest favourite first', async () => {
  const { store } = await createStoreWithFavorites(['salavat', 'tehlil']);
  expect(listFavoriteIds(store)).toEqual(['tehlil', 'salavat']);
});

test('an undone removal restores the favourite at its former index', async () => {
  const { store, services } = await createStoreWithFavorites(['salavat', 'tehlil', 'telbiye']);
  services.clock.timestamp += 1000;
  const undo = store.dispatch(duaFavorites.deleteRecord('tehlil'));
  store.dispatch(undo);
  expect(listFavoriteIds(store)).toEqual(['telbiye', 'tehlil', 'salavat']);
});

test('omits a favourite whose dua is not in this build', async () => {
  const { store } = await createStoreWithFavorites(['salavat', 'from-a-newer-version']);
  expect(listFavoriteIds(store)).toEqual(['salavat']);
});

test('favourites survive a relaunch', async () => {
  const { store, services } = await createStoreWithFavorites(['salavat']);
  expect(listFavoriteIds(await relaunchStore(store, services))).toEqual(['salavat']);
});
