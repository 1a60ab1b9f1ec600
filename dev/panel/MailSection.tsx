import { useEffect, useState } from 'react';
import type { Mail } from '../../server/services';

const POLL_INTERVAL_MS = 1000;
const VISIBLE_MAIL_COUNT = 2;

async function fetchMails(): Promise<Mail[]> {
  const response = await fetch(`${globalThis.virdDev.apiUrl?.get()}/dev/mailbox`);
  return response.json();
}

/** Shows the mail that the dev server has stored instead of sending. */
export function MailSection() {
  const [mails, setMails] = useState<Mail[] | 'unreachable'>([]);

  useEffect(() => {
    const interval = setInterval(() => {
      // Only this screen sends mail.
      if (location.pathname === '/sign-in') fetchMails().then(setMails, () => setMails('unreachable'));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  return (
    <section aria-label="Mailbox">
      <h3>Mailbox</h3>
      {mails === 'unreachable' ? <p>The API is not running.</p> : <MailList mails={mails} />}
    </section>
  );
}

function MailList({ mails }: { mails: Mail[] }) {
  if (mails.length === 0) return <p>Sign-in codes appear here.</p>;
  return mails.slice(0, VISIBLE_MAIL_COUNT).map(({ to, subject, text }, index) => (
    <details key={text} open={index === 0}>
      <summary>
        {to}: {subject}
      </summary>
      <p dir="auto" style={{ whiteSpace: 'pre-wrap' }}>
        {text}
      </p>
    </details>
  ));
}
