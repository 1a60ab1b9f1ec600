import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccountError, toAccountError } from '../../domain/account/errors';
import { formatDuration } from '../../i18n/scheduleFormat';
import { useFormat } from '../../i18n/useFormat';

/** The pending state and the error message of a form that sends one request at a time. */
export function useAccountRequest() {
  const { t } = useTranslation('account');
  const { language } = useFormat();
  const [isPending, setPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function describeError({ reason, retryAfterSeconds }: AccountError): string {
    switch (reason) {
      case 'rateLimited':
        return t('errors.rateLimited', { duration: formatDuration(retryAfterSeconds * 1000, language) });
      case 'unreachable':
      case 'unauthorized':
      case 'wrongCode':
        return t(`errors.${reason}`);
      default:
        return t('errors.unavailable');
    }
  }

  async function runRequest(request: () => Promise<void>): Promise<void> {
    if (isPending) return;
    setPending(true);
    setErrorMessage(null);
    try {
      await request();
    } catch (error) {
      setErrorMessage(describeError(toAccountError(error)));
    } finally {
      setPending(false);
    }
  }

  return { runRequest, isPending, errorMessage, setErrorMessage };
}
