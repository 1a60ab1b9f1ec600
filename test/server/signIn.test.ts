import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../src/domain/dates';
import { fetchLatestMail, findCode } from './support/accountApi';
import { createEmail, setUpAccountServers } from './support/accountFixture';

const api = setUpAccountServers();
let email;

beforeEach(() => {
  email = createEmail();
});

function postSignIn(body, serverIndex = 0, clientAddress = '127.0.0.1') {
  return api.sendRequest(
    '/auth/sign-in',
    { body, headers: { 'x-forwarded-for': clientAddress } },
    serverIndex,
  );
}

async function requestCode(typedEmail = email, recipient = typedEmail) {
  await postSignIn({ email: typedEmail });
  return findCode((await fetchLatestMail(api.urls[0], recipient)).text);
}

function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

/** Sends the requests concurrently over both servers, and returns how many got each status. */
async function countStatuses(requestCount, sendIndexedRequest) {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, (_, index) => sendIndexedRequest(index)),
  );
  const counts = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

async function getSyncStatus({ token }) {
  return (await api.sendRequest('/sync', { token, body: { cursor: 0, changes: [] } })).status;
}

describe('a code', () => {
  test('gives a token that another server process accepts', async () => {
    const { body: session } = await postSignIn({ email, code: await requestCode() }, 1);
    expect(await getSyncStatus(session)).toBe(200);
  });

  test('is accepted once among concurrent attempts', async () => {
    const code = await requestCode();
    expect(await countStatuses(4, (index) => postSignIn({ email, code }, index))).toEqual({ 200: 1, 403: 3 });
  });

  test.each([
    [10 * MS_PER_MINUTE - 1, 200],
    [10 * MS_PER_MINUTE, 403],
  ])('after %i ms gets status %i', async (elapsedMs, expectedStatus) => {
    const code = await requestCode();
    api.clock.timestamp += elapsedMs;
    expect((await postSignIn({ email, code })).status).toBe(expectedStatus);
  });

  test.each([
    [4, 200],
    [5, 403],
  ])('after %i concurrent wrong attempts gets status %i', async (attemptCount, expectedStatus) => {
    const code = await requestCode();
    await countStatuses(attemptCount, (index) => postSignIn({ email, code: getWrongCode(code) }, index));
    expect((await postSignIn({ email, code })).status).toBe(expectedStatus);
  });

  test('is compared with only five of 30 concurrent attempts', async () => {
    const code = await requestCode();
    await countStatuses(30, (index) => postSignIn({ email, code: getWrongCode(code) }, index));
    expect(await api.runQuery(`select attempt_count from sign_in_codes where email = '${email}'`)).toEqual([
      { attempt_count: 5 },
    ]);
  });

  test('is invalidated by the next one', async () => {
    const code = await requestCode();
    await requestCode();
    expect((await postSignIn({ email, code })).status).toBe(403);
  });

  test('does not sign in another address', async () => {
    expect((await postSignIn({ email: createEmail(), code: await requestCode() })).status).toBe(403);
  });

  test('is accepted with spaces and in Arabic digits', async () => {
    const code = (await requestCode()).replace(/\d/g, (digit) => ` ${'٠١٢٣٤٥٦٧٨٩'[digit]}`);
    expect((await postSignIn({ email, code })).status).toBe(200);
  });

  test('is not stored in clear', async () => {
    const code = await requestCode();
    const [row] = await api.runQuery(`select * from sign_in_codes where email = '${email}'`);
    expect(Object.values(row).join()).not.toContain(code);
  });

  test.each([
    ['tr', 'Vird giriş kodunuz'],
    ['ar', 'رمز الدخول إلى وِرد'],
  ])('is mailed in language %s', async (language, expectedSubject) => {
    await postSignIn({ email, language });
    expect((await fetchLatestMail(api.urls[0], email)).subject).toBe(expectedSubject);
  });
});

describe('an address', () => {
  test('is one account whatever its case and surrounding spaces', async () => {
    const accounts = [];
    for (const typedEmail of [' Ali@Example.COM ', 'ali@example.com']) {
      const code = await requestCode(typedEmail, 'ali@example.com');
      accounts.push((await postSignIn({ email: typedEmail, code })).body.account);
    }
    expect(accounts[0]).toEqual({ id: accounts[1].id, email: 'ali@example.com' });
  });

  test.each([
    '',
    'ali',
    'a@example.com\r\nBcc: b@example.com',
    'a@example.com,b@example.com',
    `${'a'.repeat(250)}@example.com`,
  ])('that is malformed (%#) is refused', async (malformedEmail) => {
    expect((await postSignIn({ email: malformedEmail })).status).toBe(400);
  });

  test.each([
    ['a code request', {}],
    ['a wrong code', { code: '000000' }],
  ])('gets the same response to %s with and without an account', async (_name, fields) => {
    await api.createSession(email);
    const known = await postSignIn({ email, ...fields });
    const unknown = await postSignIn({ email: createEmail(), ...fields });
    expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
  });
});

describe('limits over two processes', () => {
  test('an address gets five codes an hour, from any clients', async () => {
    expect(await countStatuses(8, (index) => postSignIn({ email }, index, `192.0.2.${index}`))).toEqual({
      202: 5,
      429: 3,
    });
  });

  test('an address gets ten codes a day', async () => {
    api.clock.timestamp = Math.ceil(api.clock.timestamp / MS_PER_DAY) * MS_PER_DAY;
    for (let hour = 0; hour < 2; hour += 1) {
      await countStatuses(5, (index) => postSignIn({ email }, index));
      api.clock.timestamp += MS_PER_HOUR;
    }
    const { status, headers } = await postSignIn({ email });
    expect([status, headers.get('retry-after')]).toEqual([429, String(22 * 3600)]);
  });

  test('a client gets 60 codes an hour, for any addresses', async () => {
    expect(await countStatuses(62, (index) => postSignIn({ email: createEmail() }, index))).toEqual({
      202: 60,
      429: 2,
    });
  });

  test('the clients of one IPv6 subnet share 120 attempts an hour', async () => {
    const counts = await countStatuses(122, (index) =>
      postSignIn({ email, code: '000000' }, index, `2001:db8::${index}`),
    );
    expect(counts).toEqual({ 403: 120, 429: 2 });
  });
});

describe('a token', () => {
  test('is not stored in clear', async () => {
    const { token } = await api.createSession();
    expect(JSON.stringify(await api.runQuery('select * from sessions'))).not.toContain(token);
  });

  test('is revoked at sign-out, while the other phone stays signed in', async () => {
    const sessions = [await api.createSession(email), await api.createSession(email)];
    await api.sendRequest('/auth/sign-out', sessions[0]);
    expect(await Promise.all(sessions.map(getSyncStatus))).toEqual([401, 200]);
  });

  test('expires after a year without use', async () => {
    const [usedSession, idleSession] = [await api.createSession(), await api.createSession()];
    api.clock.timestamp += 200 * MS_PER_DAY;
    await getSyncStatus(usedSession);
    api.clock.timestamp += 200 * MS_PER_DAY;
    expect(await Promise.all([usedSession, idleSession].map(getSyncStatus))).toEqual([200, 401]);
  });

  test.each([
    ['POST', '/sync'],
    ['POST', '/auth/sign-out'],
    ['POST', '/account/purchases'],
    ['DELETE', '/account'],
  ])('is required by %s %s', async (method, path) => {
    expect((await api.sendRequest(path, { method })).status).toBe(401);
  });
});

describe('deleting an account', () => {
  test.each(['sessions', 'records', 'purchases'])('deletes its %s', async (tableName) => {
    const session = await api.createSession(email);
    await api.syncChanges(session, [
      { collection: 'qada', record: { id: 'witr', owed: 1, completed: 0, updatedAt: 1, deleted: false } },
    ]);
    await api.sendRequest('/account/purchases', {
      ...session,
      body: { receipt: 'dev-receipt:4000000000000' },
    });
    const query = `select 1 from ${tableName} where account_id = '${session.account.id}'`;
    expect(await api.runQuery(query)).toHaveLength(1);

    await api.sendRequest('/account', { ...session, method: 'DELETE' });
    expect(await api.runQuery(query)).toEqual([]);
  });

  test('leaves other accounts alone', async () => {
    const otherSession = await api.createSession();
    await api.sendRequest('/account', { ...(await api.createSession()), method: 'DELETE' });
    expect(await getSyncStatus(otherSession)).toBe(200);
  });
});
