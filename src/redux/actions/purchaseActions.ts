import {i18n} from '../../assets/strings/i18n';
import {type Entitlement, NO_ENTITLEMENT} from '../../models/entitlement';
import type {BillingResult, BillingStatus, CompletedPurchase} from '../../services/device/billing';
import {resolveWithin} from '../../services/resolveWithin';
import {persistedEntitlement} from '../../services/storage/persistedEntitlement';
import type {Unsubscribe} from '../../services/unsubscribe';
import {entitlementChanged, selectEntitlement, selectIsExplorer} from '../slices/entitlementSlice';
import {noticeShown} from '../slices/noticeSlice';
import type {AppThunk} from '../store';

export const STORE_QUERY_TIMEOUT_MS = 10_000;
/** Covers a payment or sign-in dialog. A later purchase still arrives through `watchPurchases`. */
export const STORE_DIALOG_TIMEOUT_MS = 120_000;

/** Resolves to whether `entitlement` was persisted. It applies to this run either way. */
function saveEntitlement(entitlement: Entitlement): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, {services}) => {
    try {
      await persistedEntitlement.write(services.keyValueStore, entitlement);
      return true;
    } catch {
      return false;
    } finally {
      dispatch(entitlementChanged(entitlement));
    }
  };
}

function deliverPurchase(purchase: CompletedPurchase): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const wasExplorer = selectIsExplorer(getState());
    const {purchaseToken} = purchase;
    const isPersisted = await dispatch(
      saveEntitlement({explorer: true, purchaseToken, verifiedAt: new Date().toISOString()}),
    );
    if (!wasExplorer) {
      const message = i18n.t(isPersisted ? 'unlock.unlocked' : 'unlock.notSaved');
      dispatch(noticeShown({message}));
    }
    if (isPersisted) {
      // After a failure the store lists the purchase again, and `verifyEntitlement` retries.
      purchase.acknowledge().catch(() => {});
    }
  };
}

function applyStoreResult(
  request: Promise<BillingResult>,
  timeoutMs: number,
): AppThunk<Promise<BillingStatus>> {
  return async (dispatch, getState) => {
    const entitlementAtRequest = selectEntitlement(getState());
    const result = await resolveWithin(request, timeoutMs, {status: 'unreachable'});
    // A purchase that completed during the request is newer than the answer.
    const isCurrent = selectEntitlement(getState()) === entitlementAtRequest;

    if (result.status === 'purchased') {
      await dispatch(deliverPurchase(result));
    } else if (result.status === 'notOwned' && isCurrent && entitlementAtRequest.explorer) {
      await dispatch(saveEntitlement({...NO_ENTITLEMENT, verifiedAt: new Date().toISOString()}));
    }
    return result.status;
  };
}

/** Reads the last known entitlement, without contacting the store. */
export function loadEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services}) => {
    const entitlement = await persistedEntitlement.read(services.keyValueStore);
    dispatch(entitlementChanged(entitlement ?? NO_ENTITLEMENT));
  };
}

/** Picks up refunds, and purchases that completed while the app was not running. */
export function verifyEntitlement(): AppThunk<Promise<BillingStatus>> {
  return (dispatch, _getState, {services}) =>
    dispatch(applyStoreResult(services.billing.currentEntitlement(), STORE_QUERY_TIMEOUT_MS));
}

export function watchPurchases(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, {services}) =>
    services.billing.watchPurchases(purchase => dispatch(deliverPurchase(purchase)));
}

export function fetchPrice(): AppThunk<Promise<string | null>> {
  return (_dispatch, _getState, {services}) =>
    resolveWithin(services.billing.getPrice(), STORE_QUERY_TIMEOUT_MS, null);
}

export function buyExplorer(): AppThunk<Promise<BillingStatus>> {
  return (dispatch, _getState, {services}) =>
    dispatch(applyStoreResult(services.billing.buy(), STORE_DIALOG_TIMEOUT_MS));
}

export function restorePurchases(): AppThunk<Promise<BillingStatus>> {
  return async (dispatch, _getState, {services}) => {
    const status = await dispatch(
      applyStoreResult(services.billing.restore(), STORE_DIALOG_TIMEOUT_MS),
    );
    if (status === 'purchased') {
      dispatch(noticeShown({message: i18n.t('unlock.restored')}));
    }
    return status;
  };
}

/** Restores, and reports a failure in the snackbar too, for a screen with no status area. */
export function restorePurchasesWithNotice(): AppThunk<Promise<void>> {
  return async dispatch => {
    const status = await dispatch(restorePurchases());
    if (status !== 'purchased' && status !== 'cancelled') {
      dispatch(noticeShown({message: i18n.t(`unlock.status.${status}.title`)}));
    }
  };
}
