import { existsSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import type { BuildContext, Builder, PinnedFileName } from './context';
import { computeSha256, writeFileAtomically } from './files';
import type { PinnedFile } from './pinnedFiles';
import { loadPinnedFile, type PinnedLoaderOptions } from './pinnedLoader';

const FINGERPRINT_FILE_NAME = '.fingerprint';

interface PipelineOptions {
  /** Files and directories whose contents determine the output. */
  inputPaths: string[];
  outputDirectory: string;
  pinnedFiles: PinnedFile[];
  loaderOptions: PinnedLoaderOptions;
  isRelease: boolean;
  /** Called only if the output is stale, because importing the builders parses their data packages. */
  loadBuilders(): Promise<Builder[]>;
  logWarning(message: string): void;
}

type PinnedData = Map<PinnedFileName, Buffer>;

async function loadPinnedData(options: PipelineOptions): Promise<PinnedData> {
  const pinnedData: PinnedData = new Map();
  await Promise.all(
    options.pinnedFiles.map(async (file) => {
      const result = await loadPinnedFile(file, options.loaderOptions);
      if (result.ok) pinnedData.set(file.name, result.data);
      else options.logWarning(`Pinned file ${file.name} is unavailable: ${result.reason}.`);
    }),
  );
  const missingNames = options.pinnedFiles.map((file) => file.name).filter((name) => !pinnedData.has(name));
  if (options.isRelease && missingNames.length > 0) {
    throw new Error(`A release build requires every pinned file. Missing: ${missingNames.join(', ')}.`);
  }
  return pinnedData;
}

function listFiles(inputPath: string): string[] {
  if (!statSync(inputPath).isDirectory()) return [inputPath];
  return readdirSync(inputPath).flatMap((name) => listFiles(path.join(inputPath, name)));
}

function computeFingerprint(inputPaths: string[], pinnedData: PinnedData): string {
  const fileHashes = inputPaths
    .flatMap(listFiles)
    .filter((filePath) => !filePath.endsWith('.test.ts'))
    .map((filePath) => `${filePath} ${computeSha256(readFileSync(filePath))}`);
  return computeSha256([...fileHashes, ...pinnedData.keys()].sort().join('\n'));
}

function createContext(outputDirectory: string, pinnedData: PinnedData): BuildContext {
  const writeFile: BuildContext['writeFile'] = (relativePath, data) =>
    writeFileAtomically(path.join(outputDirectory, relativePath), data);
  return {
    getPinnedFile: (name) => pinnedData.get(name) ?? null,
    writeFile,
    writeJson: (relativePath, data) => writeFile(relativePath, JSON.stringify(data)),
  };
}

export async function runPipeline(options: PipelineOptions): Promise<'built' | 'upToDate'> {
  const pinnedData = await loadPinnedData(options);
  const fingerprint = computeFingerprint(options.inputPaths, pinnedData);
  const fingerprintPath = path.join(options.outputDirectory, FINGERPRINT_FILE_NAME);
  if (existsSync(fingerprintPath) && readFileSync(fingerprintPath, 'utf8') === fingerprint) return 'upToDate';

  // The fingerprint is deleted first and written last, so an interrupted build is always stale.
  const builders = await options.loadBuilders();
  rmSync(fingerprintPath, { force: true });
  rmSync(options.outputDirectory, { recursive: true, force: true });
  const context = createContext(options.outputDirectory, pinnedData);
  for (const builder of builders) await builder(context);
  writeFileAtomically(fingerprintPath, fingerprint);
  return 'built';
}
