import { createModalQueue } from './modalQueue';

const DISMISSAL_MS = 500;

function createFixture() {
  const presentedNames = [];
  const enqueueModal = createModalQueue(DISMISSAL_MS);
  return { presentedNames, openModal: (name) => enqueueModal(() => presentedNames.push(name)) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a second modal waits while the first is open', () => {
  const { presentedNames, openModal } = createFixture();
  openModal('first');
  openModal('second');
  jest.runAllTimers();
  expect(presentedNames).toEqual(['first']);
});

test('a modal that replaces another waits for its dismissal', () => {
  const { presentedNames, openModal } = createFixture();
  const closeFirst = openModal('first');
  closeFirst();
  openModal('second');
  jest.advanceTimersByTime(DISMISSAL_MS - 1);
  expect(presentedNames).toEqual(['first']);
  jest.advanceTimersByTime(1);
  expect(presentedNames).toEqual(['first', 'second']);
});

test('a modal that closes while waiting is skipped', () => {
  const { presentedNames, openModal } = createFixture();
  const closeFirst = openModal('first');
  const closeSecond = openModal('second');
  openModal('third');
  closeSecond();
  closeFirst();
  jest.runAllTimers();
  expect(presentedNames).toEqual(['first', 'third']);
});

test('a modal is presented at once after the queue has emptied', () => {
  const { presentedNames, openModal } = createFixture();
  const closeFirst = openModal('first');
  closeFirst();
  jest.runAllTimers();
  openModal('second');
  expect(presentedNames).toEqual(['first', 'second']);
});
