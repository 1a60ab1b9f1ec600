import { createFakeServices, relaunchStore } from '../../../test/support/fakeServices';
import { createMemoRecord, createMemoSeed, TODAY } from '../../../test/support/memoSeed';
import { loadStore } from '../store';
import { activateMemoRecord, deleteMemoRecord, editCustomText, gradeReview } from './memoActions';
import { memoRecords, selectActiveMemoCount } from './records';
import { reviewPageChanged, selectReviewPageIndex } from './reviewPositions';

const JUZ = { source: 'juz', ref: '30' };
const JUZ_REVIEW = { id: 'juz:30', reviewCount: 0, isPractice: false };

async function createFixture(records) {
  const services = createFakeServices({}, { ...createMemoSeed(records), now: `${TODAY}T12:00` });
  const store = await loadStore(services);
  return { services, store, getRecord: (id) => memoRecords.selectById(store.getState(), id) };
}

function createSurahRecords(recordCount) {
  return Array.from({ length: recordCount }, (_, index) => createMemoRecord('surah', String(index + 1)));
}

test('adding a paused text resumes it with its schedule', async () => {
  const { store, getRecord } = await createFixture([
    createMemoRecord('juz', '30', { active: false, level: 2 }),
  ]);
  store.dispatch(activateMemoRecord(JUZ));
  expect(getRecord('juz:30')).toMatchObject({ active: true, level: 2 });
});

test('adding a deleted text resets its schedule and keeps its review counts', async () => {
  const deletedRecord = createMemoRecord('juz', '30', { deleted: true, level: 2, reviewCounts: { 2026: 7 } });
  const { store, getRecord } = await createFixture([deletedRecord]);
  store.dispatch(activateMemoRecord(JUZ));
  expect(getRecord('juz:30')).toMatchObject({ level: 0, reviewCounts: { 2026: 7 } });
});

test('editing a custom text keeps its schedule', async () => {
  const { store, getRecord } = await createFixture([
    createMemoRecord('custom', 'poem', { level: 2, customText: 'eski' }),
  ]);
  store.dispatch(
    editCustomText('custom:poem', { customTitle: 'Şiir', customText: 'yeni', customMeaning: '' }),
  );
  expect(getRecord('custom:poem')).toMatchObject({ level: 2, customText: 'yeni' });
});

test('a second grade on the same day changes nothing', async () => {
  const { store, getRecord } = await createFixture(createSurahRecords(1));
  store.dispatch(gradeReview('surah:1', 'good'));
  const gradedRecord = getRecord('surah:1');
  expect(store.dispatch(gradeReview('surah:1', 'good'))).toBeNull();
  expect(getRecord('surah:1')).toBe(gradedRecord);
});

test('undoing a deletion restores the record as paused if the free limit was reached meanwhile', async () => {
  const { store, getRecord } = await createFixture(createSurahRecords(3));
  const undo = store.dispatch(deleteMemoRecord('surah:1'));
  store.dispatch(activateMemoRecord(JUZ));
  store.dispatch(undo);
  expect(getRecord('surah:1').active).toBe(false);
});

test('a lapsed subscriber can undo a deletion above the free limit', async () => {
  const { store } = await createFixture(createSurahRecords(6));
  store.dispatch(store.dispatch(deleteMemoRecord('surah:1')));
  expect(selectActiveMemoCount(store.getState())).toBe(6);
});

test('the review page survives a relaunch', async () => {
  const { store, services } = await createFixture([]);
  store.dispatch(reviewPageChanged({ ...JUZ_REVIEW, pageIndex: 7 }));
  expect(selectReviewPageIndex((await relaunchStore(store, services)).getState(), JUZ_REVIEW)).toBe(7);
});

test.each([
  ['an earlier review', { reviewCount: 0, isPractice: false }],
  ['practice', { reviewCount: 1, isPractice: true }],
])('a review ignores the page saved during %s', async (_name, savedKey) => {
  const { store } = await createFixture([]);
  store.dispatch(reviewPageChanged({ id: 'juz:30', ...savedKey, pageIndex: 7 }));
  expect(selectReviewPageIndex(store.getState(), { ...JUZ_REVIEW, reviewCount: 1 })).toBe(0);
});
