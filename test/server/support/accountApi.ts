import Fastify from 'fastify';

import { SessionRepository } from '../../../server/auth/sessionRepository';
import { connectDatabase } from '../../../server/database/connect';
import type { Clock, Mail } from '../../../server/services';

interface RequestOptions {
  method?: string;
  token?: string;
  body?: unknown;
  headers?: Record<string, string>;
}

export async function sendRequest(url: string, { method = 'POST', token, body, headers }: RequestOptions) {
  const response = await fetch(url, {
    method,
    body: JSON.stringify(body),
    headers: {
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...(token !== undefined && { authorization: `Bearer ${token}` }),
      ...headers,
    },
  });
  const text = await response.text();
  return {
    status: response.status,
    headers: response.headers,
    body: text === '' ? undefined : JSON.parse(text),
  };
}

export function findCode(mailText: string): string {
  const code = /^\d{6}$/m.exec(mailText)?.[0];
  if (code === undefined) throw new Error(`No sign-in code in mailText="${mailText}"`);
  return code;
}

/** The newest mail to `email` in the dev server's mailbox. */
export async function fetchLatestMail(serverUrl: string, email: string): Promise<Mail> {
  const mails: Mail[] = (await sendRequest(`${serverUrl}/dev/mailbox`, { method: 'GET' })).body;
  const mail = mails.find(({ to }) => to === email);
  if (!mail) throw new Error(`No mail for email=${email}`);
  return mail;
}

/** Creates sessions in the database, which avoids the sign-in limits and the slow hashing of codes. */
export function connectSessionFactory(databaseUrl: string, clock: Clock = { now: Date.now }) {
  const database = connectDatabase(databaseUrl, Fastify().log);
  const sessions = new SessionRepository(database, clock);
  return { createSession: (email: string) => sessions.createSession(email), close: () => database.destroy() };
}
