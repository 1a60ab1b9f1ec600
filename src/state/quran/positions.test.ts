import { createFakeServices } from '../../../test/support/fakeServices';
import { loadStore } from '../store';
import { savePosition, selectLatestPosition, selectResumePosition } from './positions';

const AL_BAQARA = { kind: 'surah', number: 2 };
const SECOND_JUZ = { kind: 'juz', number: 2 };

let services;
let store;

beforeEach(async () => {
  services = createFakeServices();
  store = await loadStore(services);
});

function saveAyah(scope, ayah, options) {
  services.clock.timestamp += 1000;
  store.dispatch(savePosition(scope, { surah: 2, ayah }, options));
}

test('a surah keeps its position while a juz is read', () => {
  saveAyah(AL_BAQARA, 30);
  saveAyah(SECOND_JUZ, 200);
  expect(selectResumePosition(store.getState(), AL_BAQARA).ayah).toBe(30);
});

test('the latest position is the one saved last', () => {
  saveAyah(AL_BAQARA, 30);
  saveAyah(SECOND_JUZ, 200);
  saveAyah({ kind: 'mushaf' }, 6);
  saveAyah(SECOND_JUZ, 201);
  expect(selectLatestPosition(store.getState())).toMatchObject({ reader: 'juz', ayah: 201 });
});

test('a finished surah has no resume position', () => {
  saveAyah(AL_BAQARA, 286, { finished: true });
  expect(selectResumePosition(store.getState(), AL_BAQARA)).toBeUndefined();
});

test('a position that names no verse is ignored', () => {
  saveAyah(SECOND_JUZ, 200);
  saveAyah(AL_BAQARA, 287);
  expect(selectLatestPosition(store.getState()).ayah).toBe(200);
});
