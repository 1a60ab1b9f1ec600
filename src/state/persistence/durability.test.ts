import fc from 'fast-check';
import { createFakeServices, createMemoryStorage, flushStorage } from '../../../test/support/fakeServices';
import { createRecordTable } from '../../../test/support/seedData';
import { MS_PER_DAY, toLocalDate } from '../../domain/dates';
import { continueCounter, incrementCounter, resetCounter, setCounterTarget } from '../counter/counterActions';
import { selectCounterRun } from '../counter/counterSelectors';
import { compactJournal, loadFullHistory } from '../counter/history';
import { selectAllTallies, selectRunProgress } from '../counter/tallySelectors';
import { loadStore } from '../store';

const DHIKRS = ['dua:subhanallah', 'name:33', 'free:'].map((dhikrId) => ({
  dhikrId,
  label: '',
  defaultTarget: 5,
}));

const operationArbitrary = fc.record({
  type: fc.constantFrom(
    'tap',
    'tap',
    'tap',
    'tap',
    'undo',
    'reset',
    'target',
    'continue',
    'midnight',
    'compact',
  ),
  dhikr: fc.constantFrom(...DHIKRS),
  amount: fc.integer({ min: 1, max: 20 }),
  /** The number of this operation's writes that reach storage before a kill, or null for no kill. */
  writesBeforeKill: fc.oneof(
    { arbitrary: fc.constant(null), weight: 3 },
    { arbitrary: fc.nat(3), weight: 1 },
  ),
});

/** Every counted tap as `date dhikrId`, sorted. */
function listReportedTaps(store) {
  return selectAllTallies(store.getState())
    .flatMap(({ date, dhikrId, count }) => Array(count).fill(`${date} ${dhikrId}`))
    .sort();
}

function listCurrentCounts(store) {
  return DHIKRS.map(
    (dhikr) => selectRunProgress(store.getState(), selectCounterRun(store.getState(), dhikr)).count,
  );
}

/** Launches the app on `entries`, and records a snapshot of storage after each write. */
async function launchApp(services, entries) {
  const storage = createMemoryStorage(entries);
  const snapshots = [[...storage.values]];
  storage.setItem = async (key, value) => void snapshots.push([...storage.values.set(key, value)]);
  const store = await loadStore({ ...services, storage });
  await flushStorage(store);
  return { store, snapshots, undoStack: [] };
}

/** Applies `operation`, and returns the taps that the report must hold afterwards. */
function applyOperation({ type, dhikr, amount }, { store, undoStack }, clock, expectedTaps) {
  switch (type) {
    case 'tap': {
      const result = store.dispatch(incrementCounter(dhikr));
      if (!result) return expectedTaps;
      undoStack.push({ undo: result.undo, expectedTaps });
      return [...expectedTaps, `${toLocalDate(clock.now())} ${dhikr.dhikrId}`].sort();
    }
    case 'undo': {
      const entry = undoStack.pop();
      if (entry) store.dispatch(entry.undo);
      return entry?.expectedTaps ?? expectedTaps;
    }
    case 'reset':
      undoStack.push({ undo: store.dispatch(resetCounter(dhikr)), expectedTaps });
      break;
    case 'target':
      undoStack.push({ undo: store.dispatch(setCounterTarget(dhikr, amount)), expectedTaps });
      break;
    case 'continue':
      store.dispatch(continueCounter(dhikr));
      break;
    case 'midnight':
      clock.timestamp += amount * MS_PER_DAY;
      break;
    case 'compact':
      store.dispatch(compactJournal());
  }
  return expectedTaps;
}

function createServices() {
  return createFakeServices(
    {},
    { slices: { goals: createRecordTable([{ id: 'name:33', daily: true, order: 0 }]) } },
  );
}

const operationsArbitrary = fc.array(operationArbitrary, { minLength: 30, maxLength: 120, size: 'max' });

test('the report equals what was counted, whichever write a kill interrupts', async () => {
  await fc.assert(
    fc.asyncProperty(operationsArbitrary, async (operations) => {
      const services = createServices();
      let app = await launchApp(services, services.storage.values);
      let expectedTaps = [];
      for (const operation of operations) {
        const tapsBefore = expectedTaps;
        const snapshotIndexBefore = app.snapshots.length - 1;
        expectedTaps = applyOperation(operation, app, services.clock, expectedTaps);
        await flushStorage(app.store);
        expect(listReportedTaps(app.store)).toEqual(expectedTaps);
        if (operation.writesBeforeKill === null) continue;

        // An interrupted operation happened wholly or not at all, and everything before it is kept.
        const snapshot =
          app.snapshots[snapshotIndexBefore + operation.writesBeforeKill] ?? app.snapshots.at(-1);
        const allowedOutcomes =
          snapshot === app.snapshots.at(-1) ? [expectedTaps] : [tapsBefore, expectedTaps];
        app = await launchApp(services, snapshot);
        await app.store.dispatch(loadFullHistory());
        expectedTaps = listReportedTaps(app.store);
        expect(allowedOutcomes).toContainEqual(expectedTaps);
      }
    }),
    { numRuns: 60 },
  );
});

test('a relaunch shows the counts that were on screen', async () => {
  await fc.assert(
    fc.asyncProperty(operationsArbitrary, async (operations) => {
      const services = createServices();
      const app = await launchApp(services, services.storage.values);
      for (const operation of operations) applyOperation(operation, app, services.clock, []);
      services.lifecycle.setForeground(true);
      await flushStorage(app.store);

      const { store } = await launchApp(services, app.snapshots.at(-1));
      await store.dispatch(loadFullHistory());
      expect(listCurrentCounts(store)).toEqual(listCurrentCounts(app.store));
    }),
    { numRuns: 60 },
  );
});
