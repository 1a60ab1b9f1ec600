import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { computeSha256 } from './files';
import { runPipeline } from './pipeline';

const RECORDING = 'recording';

let temporaryDirectory, warnings, options;

const resolvePath = (relativePath) => path.join(temporaryDirectory, relativePath);
const readOutput = () => JSON.parse(readFileSync(resolvePath('output/nested/result.json'), 'utf8'));
const buildResult = (context) =>
  context.writeJson('nested/result.json', context.getPinnedFile('adhan.ogg')?.toString() ?? null);

beforeEach(() => {
  temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'vird-pipeline-'));
  mkdirSync(resolvePath('input'));
  mkdirSync(resolvePath('mirror'));
  writeFileSync(resolvePath('input/source.ts'), 'first');
  writeFileSync(resolvePath('mirror/adhan.ogg'), RECORDING);
  warnings = [];
  options = {
    inputPaths: [resolvePath('input')],
    outputDirectory: resolvePath('output'),
    pinnedFiles: [{ name: 'adhan.ogg', sha256: computeSha256(RECORDING) }],
    loaderOptions: { cacheDirectory: resolvePath('cache'), mirrorDirectory: resolvePath('mirror') },
    isRelease: false,
    loadBuilders: async () => [buildResult],
    logWarning: (message) => warnings.push(message),
  };
});

afterEach(() => rmSync(temporaryDirectory, { recursive: true }));

test('passes a pinned file to the builders', async () => {
  await runPipeline(options);
  expect(readOutput()).toBe(RECORDING);
});

test('builds without a missing pinned file and logs one line', async () => {
  rmSync(resolvePath('mirror/adhan.ogg'));
  await runPipeline(options);
  expect(readOutput()).toBeNull();
  expect(warnings).toEqual([expect.stringMatching(/^Pinned file adhan.ogg is unavailable: .*$/)]);
});

test('fails a release without a pinned file, even if the output is up to date', async () => {
  rmSync(resolvePath('mirror/adhan.ogg'));
  await runPipeline(options);
  await expect(runPipeline({ ...options, isRelease: true })).rejects.toThrow('Missing: adhan.ogg');
});

test('skips the build if no input changed', async () => {
  await runPipeline(options);
  expect(await runPipeline(options)).toBe('upToDate');
});

test('rebuilds after an input file changes', async () => {
  await runPipeline(options);
  writeFileSync(resolvePath('input/source.ts'), 'second');
  expect(await runPipeline(options)).toBe('built');
});

test('rebuilds after the available pinned files change', async () => {
  await runPipeline(options);
  rmSync(resolvePath('mirror/adhan.ogg'));
  expect(await runPipeline(options)).toBe('built');
});

test('rebuilds after an interrupted build, even if the inputs are reverted', async () => {
  await runPipeline(options);
  writeFileSync(resolvePath('input/source.ts'), 'second');
  const loadBuilders = async () => [() => Promise.reject(new Error('interrupted'))];
  await expect(runPipeline({ ...options, loadBuilders })).rejects.toThrow('interrupted');
  writeFileSync(resolvePath('input/source.ts'), 'first');
  expect(await runPipeline(options)).toBe('built');
});

test('deletes the output of the previous build', async () => {
  mkdirSync(resolvePath('output'));
  writeFileSync(resolvePath('output/obsolete.json'), '{}');
  await runPipeline(options);
  expect(existsSync(resolvePath('output/obsolete.json'))).toBe(false);
});
