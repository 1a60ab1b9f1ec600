import { mkdirSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY, spawnExpo } from './processes';

const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist/preview');

// Expo exports only to a directory inside its project root.
spawnExpo(['export', '--platform', 'web', '--output-dir', 'dist', ...process.argv.slice(2)]).on(
  'exit',
  (exitCode) => {
    if (exitCode !== 0) process.exit(exitCode ?? 1);
    rmSync(PREVIEW_DIRECTORY, { recursive: true, force: true });
    mkdirSync(path.dirname(PREVIEW_DIRECTORY), { recursive: true });
    renameSync(path.join(ROOT_DIRECTORY, 'dev/dist'), PREVIEW_DIRECTORY);
  },
);
