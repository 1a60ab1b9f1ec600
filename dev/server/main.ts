import { closeOnSignal, exitWithError } from '../../server/lifecycle';
import { startServer } from '../../server/startServer';
import { computedCalendarSource } from './computedCalendarSource';
import { createDatabaseIfMissing, describeConnectionError } from './postgres';
import { readDevSettings } from './settings';

async function main(): Promise<void> {
  const settings = readDevSettings();
  try {
    await createDatabaseIfMissing(settings.databaseUrl);
  } catch (error) {
    console.log(`${describeConnectionError(settings.databaseUrl, error)} The app runs without the API.`);
    return;
  }

  const server = await startServer(settings, {
    clock: { now: Date.now },
    calendarSource: computedCalendarSource,
  });
  closeOnSignal(server);
  console.log(`API listening at ${server.url}`);
}

main().catch(exitWithError);
