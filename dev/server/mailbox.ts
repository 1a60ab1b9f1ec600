import type { FastifyInstance } from 'fastify';

import type { Mail, Mailer } from '../../server/services';

const MAX_MAIL_COUNT = 200;

interface Mailbox extends Mailer {
  /** Adds `GET /dev/mailbox`, which lists the stored mail, newest first. */
  registerRoutes(app: FastifyInstance): void;
}

/** Replaces SMTP in development. It keeps mail in memory for the panel and the tests. */
export function createMailbox(): Mailbox {
  let mails: Mail[] = [];
  return {
    async sendMail(mail) {
      mails = [mail, ...mails].slice(0, MAX_MAIL_COUNT);
    },
    registerRoutes(app) {
      app.get('/dev/mailbox', { config: { rateLimit: false } }, async () => mails);
    },
  };
}
