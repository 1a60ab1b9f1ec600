import { createFakeServices } from '../../../test/support/fakeServices';
import { MONDAY_ROUTINE } from '../../../test/support/reminderSeed';
import { createRoutineSequence } from '../../domain/notifications/reminderRules';
import { incrementSequence } from '../counter/sequences';
import { loadStore } from '../store';
import { selectRoutineProgress } from './routineProgress';

const ROUTINE = { ...MONDAY_ROUTINE, steps: [{ dhikrId: 'surah:112', label: '', count: 3 }] };

test.each([
  ['an unfinished routine continues after midnight', 2, '2027-01-08T00:10', '2027-01-07'],
  ['an unfinished routine starts afresh in the morning', 2, '2027-01-08T06:30', '2027-01-08'],
  ['a finished routine starts afresh after midnight', 3, '2027-01-08T00:10', '2027-01-08'],
  ['an unstarted routine belongs to the new day', 0, '2027-01-08T00:10', '2027-01-08'],
])('%s', async (_name, tapCount, now, expectedDate) => {
  const store = await loadStore(createFakeServices({}, { now: '2027-01-07T23:58' }));
  const sequence = createRoutineSequence(ROUTINE, '2027-01-07');
  for (let tapIndex = 0; tapIndex < tapCount; tapIndex += 1) store.dispatch(incrementSequence(sequence));
  expect(selectRoutineProgress(store.getState(), ROUTINE, Date.parse(now)).date).toBe(expectedDate);
});
