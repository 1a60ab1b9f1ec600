import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyInstance } from 'fastify';

/** Runs `task` once the server listens, then `intervalMs` after each run. Closing aborts `signal` and waits. */
export function schedulePeriodicTask(
  app: FastifyInstance,
  intervalMs: number,
  task: (signal: AbortSignal) => Promise<void>,
): void {
  const controller = new AbortController();
  const { signal } = controller;
  let loop: Promise<void> | undefined;

  async function runLoop(): Promise<void> {
    while (!signal.aborted) {
      await task(signal).catch((error) => app.log.error(error));
      // The sleep rejects only when aborted, which ends the loop.
      await sleep(intervalMs, undefined, { signal }).catch(() => undefined);
    }
  }

  app.addHook('onListen', async () => {
    loop = runLoop();
  });
  app.addHook('onClose', async () => {
    controller.abort();
    await loop;
  });
}
