import { MS_PER_DAY } from '../../src/domain/dates';
import { createSessionHistory, createTally } from '../support/seedData';
import { createEmail, setUpAccountServers } from './support/accountFixture';

const YEAR_MS = 365 * MS_PER_DAY;

const api = setUpAccountServers();
let first;
let second;

beforeEach(async () => {
  const email = createEmail();
  first = await api.createSession(email);
  second = await api.createSession(email);
});

/** `offsetMs` is relative to the server's clock. */
function createCounterChange(target, offsetMs = 0, fields = {}) {
  const updatedAt = api.clock.now() + offsetMs;
  return {
    collection: 'counters',
    record: {
      id: 'free:',
      label: '',
      target,
      runKey: '2027-01-07',
      continuedRunKey: null,
      updatedAt,
      deleted: false,
      ...fields,
    },
  };
}

function createTallyChanges(tallyCount) {
  return createSessionHistory(tallyCount, 100, '2027-01-07').map((record) => ({
    collection: 'tallies',
    record,
  }));
}

async function fetchTargets(session = first) {
  return (await api.syncChanges(session)).changes.map(({ record }) => record.target);
}

describe('conflicts', () => {
  test('a newer updatedAt replaces the record', async () => {
    await api.syncChanges(first, [createCounterChange(33, -2)]);
    await api.syncChanges(second, [createCounterChange(99, -1)]);
    expect(await fetchTargets()).toEqual([99]);
  });

  test('an older updatedAt gets the winner back, even from before its cursor', async () => {
    const { cursor } = await api.syncChanges(first, [createCounterChange(99, -1)]);
    const response = await api.syncChanges(second, [createCounterChange(33, -2)], cursor);
    expect(response.changes).toEqual([createCounterChange(99, -1)]);
  });

  test.each([
    [33, 99],
    [99, 33],
  ])('a tie has the same winner when %i arrives before %i', async (firstTarget, secondTarget) => {
    await api.syncChanges(first, [createCounterChange(firstTarget)]);
    await api.syncChanges(second, [createCounterChange(secondTarget)]);
    expect(await fetchTargets()).toEqual([33]);
  });
});

describe('a clock that is a year ahead', () => {
  test('has its updatedAt corrected to the arrival time', async () => {
    const response = await api.syncChanges(first, [createCounterChange(33, YEAR_MS)]);
    expect(response.changes).toEqual([createCounterChange(33)]);
  });

  test('loses to a later edit, also when its request is repeated', async () => {
    const futureChange = createCounterChange(33, YEAR_MS);
    await api.syncChanges(first, [futureChange]);
    api.clock.timestamp += 1000;
    await api.syncChanges(second, [createCounterChange(99)]);
    api.clock.timestamp += 1000;
    await api.syncChanges(first, [futureChange]);
    expect(await fetchTargets()).toEqual([99]);
  });

  test('does not roll its own record back with a delayed request', async () => {
    await api.syncChanges(first, [createCounterChange(99, YEAR_MS + 1)]);
    await api.syncChanges(first, [createCounterChange(33, YEAR_MS)]);
    expect(await fetchTargets()).toEqual([99]);
  });

  test('can edit the record after the clock is corrected', async () => {
    const { cursor } = await api.syncChanges(first, [createCounterChange(33, YEAR_MS)]);
    api.clock.timestamp += 1000;
    await api.syncChanges(first, [createCounterChange(99)], cursor);
    expect(await fetchTargets()).toEqual([99]);
  });

  test('does not roll a tally back from a restored backup', async () => {
    const createChange = (count) => ({
      collection: 'tallies',
      record: createTally({
        dhikrId: 'free:',
        date: '2028-01-07',
        count,
        updatedAt: api.clock.now() + YEAR_MS + count,
      }),
    });
    await api.syncChanges(first, [createChange(9)]);
    expect((await api.syncChanges(second, [createChange(5)])).changes).toEqual([createChange(9)]);
  });
});

describe('the cursor', () => {
  test('selects only later changes', async () => {
    const { cursor } = await api.syncChanges(first, createTallyChanges(3));
    await api.syncChanges(second, [createCounterChange(33)]);
    expect((await api.syncChanges(first, [], cursor)).changes).toEqual([createCounterChange(33)]);
  });

  test('pages through more than 500 records', async () => {
    const changes = createTallyChanges(600);
    await api.syncChanges(first, changes.slice(0, 300));
    await api.syncChanges(first, changes.slice(300));

    const firstPage = await api.syncChanges(second);
    const lastPage = await api.syncChanges(second, [], firstPage.cursor);
    expect([firstPage, lastPage]).toMatchObject([
      { hasMore: true, changes: changes.slice(0, 500) },
      { hasMore: false, changes: changes.slice(500) },
    ]);
  });

  test('crosses a long range of superseded versions', async () => {
    await api.runQuery(`update accounts set last_version = 2000 where id = '${first.account.id}'`);
    await api.syncChanges(first, [createCounterChange(33)]);

    const emptyPage = await api.syncChanges(second);
    expect([emptyPage, await api.syncChanges(second, [], emptyPage.cursor)]).toMatchObject([
      { hasMore: true, changes: [] },
      { hasMore: false, changes: [createCounterChange(33)] },
    ]);
  });

  test('misses nothing while two processes commit concurrently', async () => {
    const changes = createTallyChanges(60);
    let isWriting = true;
    const writes = Promise.all(changes.map((change, index) => api.syncChanges(first, [change], 0, index)));
    void writes.finally(() => (isWriting = false));

    const receivedIds = [];
    let cursor = 0;
    async function readPage() {
      const page = await api.syncChanges(second, [], cursor);
      receivedIds.push(...page.changes.map(({ record }) => record.id));
      cursor = page.cursor;
    }
    while (isWriting) await readPage();
    await readPage();

    expect(receivedIds.sort()).toEqual(changes.map(({ record }) => record.id).sort());
  });

  test('restarts from the beginning if it is past the last version', async () => {
    await api.syncChanges(first, [createCounterChange(33)]);
    expect(await api.syncChanges(second, [], 2 ** 40)).toMatchObject({
      cursor: 1,
      changes: [createCounterChange(33)],
    });
  });
});

describe('isolation', () => {
  test('another account reads nothing', async () => {
    await api.syncChanges(first, [createCounterChange(33)]);
    expect(await fetchTargets(await api.createSession())).toEqual([]);
  });

  test('another account writes its own copy of the same record id', async () => {
    const other = await api.createSession();
    await api.syncChanges(first, [createCounterChange(33, -1)]);
    await api.syncChanges(other, [createCounterChange(99, 0, { accountId: first.account.id })]);
    expect([await fetchTargets(first), await fetchTargets(other)]).toEqual([[33], [99]]);
  });
});

describe('input', () => {
  test('invalid changes are rejected by index, and the rest are stored', async () => {
    const changes = [
      null,
      { collection: 'unknown', record: {} },
      createCounterChange(0),
      createCounterChange(33),
    ];
    const { rejections } = await api.syncChanges(first, changes);
    expect(rejections).toMatchObject([
      { index: 0 },
      { index: 1 },
      { index: 2, reason: expect.stringContaining('target') },
    ]);
    expect(await fetchTargets()).toEqual([33]);
  });

  test('a second change to one record in a request is rejected', async () => {
    const { rejections } = await api.syncChanges(first, [createCounterChange(33), createCounterChange(99)]);
    expect(rejections).toMatchObject([{ index: 1 }]);
  });

  test.each(['a\u0000b', '\ud83d', `'); drop table records; --`, '{"a",\\}', '🤲 ذِكْر'])(
    'the text %j is kept unchanged',
    async (label) => {
      const change = createCounterChange(33, 0, { id: `free:${label}`, label });
      await api.syncChanges(first, [change]);
      expect((await api.syncChanges(second)).changes).toEqual([change]);
    },
  );

  test.each([
    ['501 changes', { cursor: 0, changes: Array(501).fill({}) }, 400],
    ['a negative cursor', { cursor: -1, changes: [] }, 400],
    ['a body over 1 MiB', { cursor: 0, changes: ['a'.repeat(2 ** 20)] }, 413],
  ])('%s is refused', async (_name, body, expectedStatus) => {
    expect((await api.sendRequest('/sync', { ...first, body })).status).toBe(expectedStatus);
  });

  test('an account at its storage limit gets no new record', async () => {
    await api.runQuery(`update accounts set stored_length = 100000000 where id = '${first.account.id}'`);
    const { rejections } = await api.syncChanges(first, [createCounterChange(33)]);
    expect(rejections).toEqual([{ index: 0, reason: 'The account has reached its storage limit' }]);
  });
});
