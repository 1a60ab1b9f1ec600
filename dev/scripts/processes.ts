import { type ChildProcess, spawn } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

// Without these, the Expo CLI contacts its own servers before it starts.
const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

interface ExpoOptions {
  /** Defaults to the dev entry's directory. */
  projectDirectory?: string;
  environment?: Record<string, string>;
}

export function spawnExpo(args: string[], { projectDirectory, environment }: ExpoOptions = {}): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory ?? path.join(ROOT_DIRECTORY, 'dev'),
    // Lazy bundles cannot be served from outside the project root, which here is dev/.
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, EXPO_NO_METRO_LAZY: '1', ...environment },
    stdio: 'inherit',
  });
}

export function spawnScript(scriptPath: string): ChildProcess {
  return spawn(process.execPath, ['--import', 'tsx', scriptPath], {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}
