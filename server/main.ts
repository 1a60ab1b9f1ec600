import { createDiyanetSource } from './calendar/diyanet/source';
import { closeOnSignal, exitWithError } from './lifecycle';
import { createSmtpMailer } from './mail/smtpMailer';
import { readProductionSettings } from './settings';
import { startServer } from './startServer';

async function main(): Promise<void> {
  const settings = readProductionSettings(process.env);
  const clock = { now: Date.now };
  const calendarSource = createDiyanetSource(settings.diyanet, clock);
  const mailer = createSmtpMailer(settings.mail);
  closeOnSignal(await startServer(settings.server, { clock, calendarSource, mailer }));
}

main().catch(exitWithError);
