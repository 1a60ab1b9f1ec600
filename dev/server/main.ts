import { closeOnSignal, exitWithError } from '../../server/lifecycle';
import { createDatabaseIfMissing, describeConnectionError } from './postgres';
import { readDevSettings } from './settings';
import { startDevServer } from './startDevServer';

async function main(): Promise<void> {
  const settings = readDevSettings();
  try {
    await createDatabaseIfMissing(settings.databaseUrl);
  } catch (error) {
    console.log(`${describeConnectionError(settings.databaseUrl, error)} The app runs without the API.`);
    return;
  }

  const server = await startDevServer(settings);
  closeOnSignal(server);
  console.log(`API listening at ${server.url}`);
}

main().catch(exitWithError);
