import fc from 'fast-check';

import { MS_PER_DAY } from '../../src/domain/dates';
import { incrementCounter, resetCounter } from '../../src/state/counter/counterActions';
import { selectCounterRun } from '../../src/state/counter/counterSelectors';
import { deleteRun, loadFullHistory } from '../../src/state/counter/history';
import { qada } from '../../src/state/qada/qada';
import { createEmail, setUpAccountServers } from './support/accountFixture';
import { DHIKR, setUpPhones, syncInOrder } from './support/testPhone';

/** Runs of this dhikr get deleted, so it is checked for convergence but not for its total. */
const DELETABLE_DHIKR = { ...DHIKR, dhikrId: 'name:1' };
const YEAR_MS = 365 * MS_PER_DAY;

// Shrinking a failure takes many more runs than passing does.
jest.setTimeout(180_000);

const api = setUpAccountServers();
const createPhone = setUpPhones(api);

/** Each applies an edit, and returns the number of counts that it added to DHIKR. */
const EDITS = {
  count(phone, value) {
    phone.countTaps(value);
    return value;
  },
  countAndUndo(phone) {
    phone.dispatch(phone.dispatch(incrementCounter(DHIKR)).undo);
  },
  reset: (phone) => void phone.dispatch(resetCounter(DHIKR)),
  saveRecord: (phone, value) =>
    void phone.dispatch(qada.saveRecord({ id: 'witr', owed: value, completed: 0 })),
  deleteRecord: (phone) => void phone.dispatch(qada.deleteRecord('witr')),
  countDeletable: (phone, value) => phone.countTaps(value, DELETABLE_DHIKR),
  async deleteRun(phone) {
    await phone.dispatch(loadFullHistory());
    phone.dispatch(deleteRun(selectCounterRun(phone.getState(), DELETABLE_DHIKR)));
  },
};

const editArbitrary = fc.record({
  name: fc.constantFrom('count', 'saveRecord', ...Object.keys(EDITS)),
  value: fc.integer({ min: 1, max: 9 }),
});

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(2),
  elapsedMs: fc.constantFrom(0, 1, 5000, MS_PER_DAY / 4),
  editBefore: fc.option(editArbitrary),
  editDuring: fc.option(editArbitrary, { freq: 2 }),
  fault: fc.constantFrom('none', 'none', 'dropRequest', 'dropResponse'),
  /** Selects one of the phone's earlier requests, dropped or not, to reach the server now. */
  replayIndex: fc.option(fc.nat(), { freq: 2 }),
  relaunches: fc.constantFrom(false, false, false, true),
  clockOffsetMs: fc.option(fc.constantFrom(0, 3000, YEAR_MS, -YEAR_MS), { freq: 2 }),
});

/** Returns the number of counts that the step added to DHIKR. */
async function runStep(phone, step) {
  let addedCount = 0;
  async function applyEdit(edit) {
    if (edit) addedCount += (await EDITS[edit.name](phone, edit.value)) ?? 0;
  }

  const { proxy, services } = phone;
  api.clock.timestamp += step.elapsedMs;
  services.clock.offsetMs = step.clockOffsetMs ?? services.clock.offsetMs;
  await applyEdit(step.editBefore);

  Object.assign(proxy, { fault: step.fault, beforeNextResponse: () => applyEdit(step.editDuring) });
  await phone.syncAccount();
  Object.assign(proxy, { fault: 'none', beforeNextResponse: null });

  if (step.replayIndex !== null)
    await proxy.forwardRequest(proxy.requests[step.replayIndex % proxy.requests.length]);
  if (step.relaunches) await phone.relaunchApp();
  return addedCount;
}

function sumDhikrCounts({ tallies }) {
  return Object.values(tallies)
    .filter(({ dhikrId }) => dhikrId === DHIKR.dhikrId)
    .reduce((total, { count }) => total + count, 0);
}

test('three phones end equal, with no count lost, through dropped, repeated and reordered requests', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 5, maxLength: 25, size: 'max' }),
    async (steps) => {
      const email = createEmail();
      const phones = [await createPhone(), await createPhone(), await createPhone()];
      for (const phone of phones) await phone.signIn(email);

      let expectedCount = 0;
      for (const step of steps) expectedCount += await runStep(phones[step.phoneIndex], step);
      await syncInOrder(...phones, ...phones);
      for (const phone of phones) await phone.dispatch(loadFullHistory());

      const [records, ...otherRecords] = phones.map((phone) => phone.getRecords());
      expect(otherRecords).toEqual([records, records]);
      expect(sumDhikrCounts(records)).toBe(expectedCount);
    },
  );
  await fc.assert(property, { numRuns: 15 });
});
