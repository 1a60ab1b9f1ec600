import fc from 'fast-check';
import { createFakeServices, relaunchStore } from '../../../test/support/fakeServices';
import { getMemoPage } from '../../content/memorisation/pages';
import { findMemoText } from '../../content/memorisation/texts';
import { groupBy } from '../../domain/collections';
import { addDays, listDates } from '../../domain/dates';
import { maskParagraphs } from '../../domain/memorisation/masking';
import { countReviews } from '../../domain/memorisation/record';
import { getNextInterval } from '../../domain/memorisation/schedule';
import { loadStore } from '../store';
import { storeEntitlementReceived } from '../subscription/entitlement';
import { checkRecordCapacity } from '../subscription/recordLimit';
import { activateMemoRecord, gradeReview, pauseMemoRecord } from './memoActions';
import { memoRecords, selectActiveMemoCount } from './records';

// One simulated user, against the real store: free at first, subscribed for the summer, then lapsed.
const DATES = listDates('2027-01-07', 365);
const SUBSCRIPTION = { from: '2027-05-01', until: '2027-09-01' };

const grades = fc.constantFrom('good', 'good', 'good', 'hard', 'again');
const dayPlans = fc.record({
  isSkipped: fc.constantFrom(false, false, false, true),
  undoneGrade: grades,
  grades: fc.array(grades, { minLength: 10, maxLength: 10 }),
  toggledSurah: fc.option(fc.integer({ min: 105, max: 114 }), { freq: 2 }),
});

const reviews = [];
const practices = [];
const activations = [];

function toggleSurah(store, surah, date) {
  const id = `surah:${surah}`;
  if (memoRecords.selectById(store.getState(), id)?.active) return store.dispatch(pauseMemoRecord(id));
  const isAllowed = store.dispatch(checkRecordCapacity('memorisation', selectActiveMemoCount));
  const activeCount = memoRecords.selectAll(store.getState()).filter(({ active }) => active).length;
  activations.push({ date, activeCount, isAllowed });
  if (isAllowed) store.dispatch(activateMemoRecord({ source: 'surah', ref: String(surah) }));
}

function attemptReview(store, before, { date, grade, undoneGrade }) {
  const getRecord = () => memoRecords.selectById(store.getState(), before.id);
  const undo = store.dispatch(gradeReview(before.id, undoneGrade));
  if (undo) store.dispatch(undo);
  const afterUndo = getRecord();
  store.dispatch(gradeReview(before.id, grade));
  const attempts = before.active && before.dueDate <= date ? reviews : practices;
  attempts.push({
    date,
    grade,
    before,
    afterUndo,
    after: getRecord(),
    activeCount: selectActiveMemoCount(store.getState()),
  });
}

function listReviews(grade) {
  return reviews.filter((review) => review.grade === grade);
}

function listHiddenFlags(record) {
  const page = getMemoPage(findMemoText(record), 0, { edition: 'rowwad', includesReading: true });
  return maskParagraphs(page.paragraphs, record.level, countReviews(record)).flatMap(({ lines }) =>
    lines[1].words.map(({ isHidden }) => isHidden),
  );
}

beforeAll(async () => {
  const services = createFakeServices();
  let store = await loadStore(services);
  const plans = fc.sample(dayPlans, { seed: 1448, numRuns: DATES.length });
  for (const [dayIndex, date] of DATES.entries()) {
    const plan = plans[dayIndex];
    services.clock.timestamp = Date.parse(`${date}T21:30`);
    if (date.endsWith('-15')) store = await relaunchStore(store, services);
    if (date === SUBSCRIPTION.from) {
      const expiresAt = Date.parse(`${SUBSCRIPTION.until}T00:00`);
      store.dispatch(storeEntitlementReceived({ pro: true, expiresAt, source: 'store', receipt: 'receipt' }));
    }
    if (plan.isSkipped) continue;
    if (plan.toggledSurah) toggleSurah(store, plan.toggledSurah, date);
    for (const [index, record] of memoRecords.selectAll(store.getState()).entries()) {
      attemptReview(store, record, { date, grade: plan.grades[index], undoneGrade: plan.undoneGrade });
    }
  }
}, 30_000);

beforeEach(() => expect.hasAssertions());

test('Good multiplies the interval by the previous ease', () => {
  for (const { before, after } of listReviews('good')) {
    const product = (before.intervalDays * Math.round(before.ease * 100)) / 100;
    expect(after.intervalDays).toBe(Math.min(365, Math.max(1, Math.round(product))));
  }
});

test('Good raises the ease by 0.1', () => {
  for (const { before, after } of listReviews('good')) {
    expect(after.ease).toBeCloseTo(Math.min(3, before.ease + 0.1));
  }
});

test('Hard multiplies the interval by 1.2', () => {
  for (const { before, after } of listReviews('hard')) {
    expect(after.intervalDays).toBe(Math.min(365, Math.max(1, Math.round(before.intervalDays * 1.2))));
  }
});

test('Hard lowers the ease by 0.15', () => {
  for (const { before, after } of listReviews('hard')) {
    expect(after.ease).toBeCloseTo(Math.max(1.3, before.ease - 0.15));
  }
});

test('Again resets the interval', () => {
  for (const { after } of listReviews('again')) {
    expect(after.intervalDays).toBe(1);
  }
});

test('Again lowers the ease by 0.2', () => {
  for (const { before, after } of listReviews('again')) {
    expect(after.ease).toBeCloseTo(Math.max(1.3, before.ease - 0.2));
  }
});

test("the next review is due after the button's interval, counted from the day of the grade", () => {
  for (const { date, grade, before, after } of reviews) {
    expect(after.dueDate).toBe(addDays(date, getNextInterval(before, grade)));
  }
});

test('the level is the number of runs of three Good grades, up to 3', () => {
  for (const recordReviews of groupBy(reviews, ({ before }) => before.id).values()) {
    let gradeHistory = '';
    for (const { grade, after } of recordReviews) {
      gradeHistory += `${grade} `;
      expect(after.level).toBe(Math.min(3, gradeHistory.match(/good good good/g)?.length ?? 0));
    }
  }
});

test('undo restores every field but the modification time', () => {
  for (const { before, afterUndo } of reviews)
    expect(afterUndo).toEqual({ ...before, updatedAt: expect.any(Number) });
});

test('practice before the due date, or while paused, changes nothing', () => {
  for (const { before, after } of practices) expect(after).toBe(before);
});

test('each review at level 1 hides a different half from the previous one', () => {
  for (const { before, after } of reviews.filter(
    (review) => review.before.level === 1 && review.after.level === 1,
  )) {
    expect(listHiddenFlags(after)).not.toEqual(listHiddenFlags(before));
  }
});

test('a fourth active record is allowed only during the subscription', () => {
  for (const { date, activeCount, isAllowed } of activations) {
    const isSubscribed = date >= SUBSCRIPTION.from && date < SUBSCRIPTION.until;
    expect(isAllowed).toBe(activeCount < 3 || isSubscribed);
  }
});

test('records above the free limit are still reviewed after the subscription lapses', () => {
  for (const { before, after } of reviews.filter(
    ({ date, activeCount }) => date >= SUBSCRIPTION.until && activeCount > 3,
  )) {
    expect(countReviews(after)).toBe(countReviews(before) + 1);
  }
});

test('the simulated year reaches every level', () => {
  expect(new Set(reviews.map(({ after }) => after.level))).toEqual(new Set([0, 1, 2, 3]));
});
