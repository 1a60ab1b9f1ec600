import { isSubscriber } from '../../domain/entitlement';
import { type Billing, BillingError, type BillingFailure } from '../../services/billing';
import type { AppThunk } from '../types';
import { storeEntitlementReceived } from './entitlement';

/** `notFound`: the store has no active subscription. `unavailable`: this build has no billing. */
type BillingResult = 'subscribed' | 'notFound' | 'unavailable' | BillingFailure;

function requestEntitlement(method: keyof Billing): AppThunk<Promise<BillingResult>> {
  return async (dispatch, getState, { services: { billing, clock } }) => {
    if (!billing) return 'unavailable';
    const entitlementAtRequest = getState().entitlement.store;
    try {
      const entitlement = await billing[method]();
      // A slow background refresh must not overwrite a purchase that finished in the meantime.
      const isStale = method === 'getEntitlement' && getState().entitlement.store !== entitlementAtRequest;
      if (!isStale) dispatch(storeEntitlementReceived(entitlement));
      return isSubscriber(entitlement, clock.now()) ? 'subscribed' : 'notFound';
    } catch (error) {
      return error instanceof BillingError ? error.reason : 'unreachable';
    }
  };
}

// None of these thunks rejects, and a failed request leaves the stored entitlement unchanged.

export function purchaseSubscription(): AppThunk<Promise<BillingResult>> {
  return async (dispatch) => {
    const result = await dispatch(requestEntitlement('purchase'));
    return result === 'notFound' ? 'refused' : result;
  };
}

export function restoreSubscription(): AppThunk<Promise<BillingResult>> {
  return requestEntitlement('restore');
}

export function refreshStoreEntitlement(): AppThunk<Promise<BillingResult>> {
  return requestEntitlement('getEntitlement');
}
