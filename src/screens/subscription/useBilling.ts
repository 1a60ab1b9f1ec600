import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useAppDispatch } from '../../state/hooks';
import { purchaseSubscription, restoreSubscription } from '../../state/subscription/billingActions';
import { showToast } from '../../ui/toast';

type BillingRequest = 'purchase' | 'restore';

/** Purchase and restore for a screen. Success shows a toast; the screen shows `errorMessage`. */
export function useBilling() {
  const { t } = useTranslation('subscription');
  const dispatch = useAppDispatch();
  const [pendingRequest, setPendingRequest] = useState<BillingRequest | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(() => {
    if (errorMessage !== null) AccessibilityInfo.announceForAccessibility(errorMessage);
  }, [errorMessage]);

  async function sendRequest(request: BillingRequest): Promise<void> {
    setPendingRequest(request);
    setErrorMessage(null);
    const result = await dispatch(request === 'purchase' ? purchaseSubscription() : restoreSubscription());
    setPendingRequest(null);
    if (result === 'subscribed') showToast(t(`success.${request}`));
    else if (result !== 'cancelled') setErrorMessage(t(`errors.${result}`));
  }

  return { sendRequest, pendingRequest, errorMessage };
}
