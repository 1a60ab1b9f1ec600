import { spawnExpo, spawnScript } from './processes';

function startServers(): void {
  // The API exits by itself, with a one-line notice, when PostgreSQL is unreachable.
  const api = spawnScript('dev/server/main.ts');
  const app = spawnExpo(
    ['start', ...process.argv.slice(2)],
    process.env.PORT ? { environment: { EXPO_PUBLIC_API_URL: `http://127.0.0.1:${process.env.PORT}` } } : {},
  );
  app.on('exit', (exitCode) => {
    api.kill();
    process.exitCode = exitCode ?? 0;
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => app.kill());
}

spawnScript('content/build.ts').on('exit', (exitCode) => {
  if (exitCode === 0) startServers();
  else process.exitCode = exitCode ?? 1;
});
