import { spawn } from 'node:child_process';

export interface ServerProcess {
  /** Rejects if the process exits before it listens. */
  waitForUrl(): Promise<string>;
  waitForExitCode(): Promise<number | null>;
  /** stdout and stderr so far. */
  getOutput(): string;
  /** Sends `signal`, SIGTERM by default, and returns the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs a server entry in a child process on a free loopback port. It inherits no environment variables. */
export function spawnServer(entryPath: string, variables: Record<string, string>): ServerProcess {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    env: { NODE_ENV: 'test', HOST: '127.0.0.1', PORT: '0', ...variables },
  });
  let output = '';
  const exitCode = new Promise<number | null>((resolve) => child.on('close', resolve));
  const url = new Promise<string>((resolve) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        const listeningUrl = /listening at (http:[/\d.:]+)/.exec(output)?.[1];
        if (listeningUrl) resolve(listeningUrl);
      });
    }
  });

  return {
    waitForUrl: () => Promise.race([url, exitCode.then(() => Promise.reject(new Error(output)))]),
    waitForExitCode: () => exitCode,
    getOutput: () => output,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
