import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { computeSha256 } from './files';
import { loadPinnedFile } from './pinnedLoader';

const BODY = 'pinned contents';
const FILE = {
  name: 'elmalili.json',
  repository: 'owner/name',
  commit: 'abc123',
  path: 'data/Elmalılı.json',
  sha256: computeSha256(BODY),
};
const LOADED = { ok: true, data: Buffer.from(BODY) };

let server, handleRequest, requestPaths, temporaryDirectory, mirrorDirectory, options;

beforeEach(async () => {
  requestPaths = [];
  handleRequest = (response) => response.end(BODY);
  server = createServer((request, response) => {
    requestPaths.push(request.url);
    handleRequest(response);
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'vird-pinned-'));
  mirrorDirectory = path.join(temporaryDirectory, 'mirror');
  options = {
    cacheDirectory: path.join(temporaryDirectory, 'cache'),
    mirrorDirectory: undefined,
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    timeoutMs: 10_000,
  };
  mkdirSync(mirrorDirectory);
  mkdirSync(options.cacheDirectory);
});

afterEach(async () => {
  server.closeAllConnections();
  await new Promise((resolve) => server.close(resolve));
  rmSync(temporaryDirectory, { recursive: true });
});

test('downloads from the percent-encoded path at the pinned commit', async () => {
  expect(await loadPinnedFile(FILE, options)).toEqual(LOADED);
  expect(requestPaths).toEqual(['/owner/name/abc123/data/Elmal%C4%B1l%C4%B1.json']);
});

test('reads a downloaded file from the cache', async () => {
  await loadPinnedFile(FILE, options);
  expect(await loadPinnedFile(FILE, options)).toEqual(LOADED);
  expect(requestPaths).toHaveLength(1);
});

test('downloads again if the cached file is corrupt', async () => {
  writeFileSync(path.join(options.cacheDirectory, FILE.name), 'corrupt');
  expect(await loadPinnedFile(FILE, options)).toEqual(LOADED);
});

test('rejects a download with a wrong checksum and does not cache it', async () => {
  handleRequest = (response) => response.end('other contents');
  expect((await loadPinnedFile(FILE, options)).reason).toContain(`expected ${FILE.sha256}`);
  expect(readdirSync(options.cacheDirectory)).toEqual([]);
});

test('reports an HTTP error status', async () => {
  handleRequest = (response) => response.writeHead(404).end();
  expect((await loadPinnedFile(FILE, options)).reason).toContain('HTTP 404');
});

test.each([
  ['before the headers', () => {}],
  ['during the body', (response) => response.write('pinned')],
])('times out if the server stalls %s', async (_, handler) => {
  handleRequest = handler;
  expect((await loadPinnedFile(FILE, { ...options, timeoutMs: 100 })).reason).toContain('timeout');
});

test('reads the mirror without a request', async () => {
  writeFileSync(path.join(mirrorDirectory, FILE.name), BODY);
  expect(await loadPinnedFile(FILE, { ...options, mirrorDirectory })).toEqual(LOADED);
  expect(requestPaths).toEqual([]);
});

test('rejects a mirror file with a wrong checksum', async () => {
  writeFileSync(path.join(mirrorDirectory, FILE.name), 'corrupt');
  expect((await loadPinnedFile(FILE, { ...options, mirrorDirectory })).reason).toContain('sha256');
});

test('makes no request if the mirror lacks the file', async () => {
  expect((await loadPinnedFile(FILE, { ...options, mirrorDirectory })).ok).toBe(false);
  expect(requestPaths).toEqual([]);
});

test('makes no request if mirrorDirectory is an empty string', async () => {
  expect((await loadPinnedFile(FILE, { ...options, mirrorDirectory: '' })).ok).toBe(false);
  expect(requestPaths).toEqual([]);
});
