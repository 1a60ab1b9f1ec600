import path from 'node:path';
import { parseArgs } from 'node:util';

import { CACHE_DIRECTORY, OUTPUT_DIRECTORY, PROJECT_DIRECTORY } from './paths';
import { PINNED_FILES, PINNED_FILES_BASE_URL } from './pinnedFiles';
import { runPipeline } from './pipeline';

const INPUT_PATHS = ['content', 'src/domain', 'package-lock.json'];
const DOWNLOAD_TIMEOUT_MS = 6_000;
// A release has no fallback, so it waits for a slow connection.
const RELEASE_DOWNLOAD_TIMEOUT_MS = 60_000;

async function buildContent(): Promise<void> {
  const { release } = parseArgs({ options: { release: { type: 'boolean', default: false } } }).values;
  const status = await runPipeline({
    inputPaths: INPUT_PATHS.map((inputPath) => path.join(PROJECT_DIRECTORY, inputPath)),
    outputDirectory: OUTPUT_DIRECTORY,
    pinnedFiles: PINNED_FILES,
    loaderOptions: {
      cacheDirectory: CACHE_DIRECTORY,
      mirrorDirectory: process.env.CONTENT_MIRROR,
      baseUrl: PINNED_FILES_BASE_URL,
      timeoutMs: release ? RELEASE_DOWNLOAD_TIMEOUT_MS : DOWNLOAD_TIMEOUT_MS,
    },
    isRelease: release,
    loadBuilders: async () => (await import('./builders')).BUILDERS,
    logWarning: console.warn,
  });
  console.log(status === 'built' ? 'Built assets/content.' : 'assets/content is up to date.');
}

buildContent().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
