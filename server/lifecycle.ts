import type { RunningServer } from './startServer';

/** The first SIGINT or SIGTERM closes the server; the process exits when its work has finished. */
export function closeOnSignal(server: RunningServer): void {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => server.close().catch(exitWithError));
  }
}

export function exitWithError(error: Error): never {
  // A refused connection to a host with several addresses is an AggregateError with an empty message.
  console.error(error instanceof AggregateError ? error.errors.join('\n') : error.message);
  process.exit(1);
}
