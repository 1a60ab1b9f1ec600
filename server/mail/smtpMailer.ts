import { createTransport } from 'nodemailer';

import type { Mailer } from '../services';
import type { MailSettings } from '../settings';

// The defaults are minutes long, and the app's request is waiting.
const TIMEOUT_MS = 8_000;

export function createSmtpMailer({ smtpUrl, senderAddress }: MailSettings): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from: { name: 'Vird', address: senderAddress } });
    },
  };
}
