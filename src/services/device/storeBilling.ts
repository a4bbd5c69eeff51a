import type * as ReactNativeIap from 'react-native-iap';
import type {Billing, BillingResult} from './billing';

/** The non-consumable product in App Store Connect and the Play Console. */
export const EXPLORER_PRODUCT_ID = 'explorer';

type IapLibrary = Pick<
  typeof ReactNativeIap,
  | 'fetchProducts'
  | 'finishTransaction'
  | 'getAvailablePurchases'
  | 'initConnection'
  | 'purchaseErrorListener'
  | 'purchaseUpdatedListener'
  | 'requestPurchase'
  | 'restorePurchases'
>;

type ErrorCode = `${ReactNativeIap.ErrorCode}`;

/** Any other code means that the store did not process the request. */
const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, 'cancelled' | 'pending' | 'declined'>> = {
  'user-cancelled': 'cancelled',
  'deferred-payment': 'pending',
  pending: 'pending',
  // Google Play reports a refused payment as BILLING_UNAVAILABLE.
  'billing-unavailable': 'declined',
  'iap-not-available': 'declined',
  'purchase-error': 'declined',
  'transaction-validation-failed': 'declined',
  'user-error': 'declined',
};

const ALREADY_OWNED_CODES: (ErrorCode | undefined)[] = ['already-owned', 'duplicate-purchase'];

function getErrorCode(error: unknown): ErrorCode | undefined {
  return (error as Partial<ReactNativeIap.PurchaseError> | undefined)?.code;
}

function convertError(error: unknown): BillingResult {
  return {status: STATUS_BY_ERROR_CODE[getErrorCode(error) ?? 'unknown'] ?? 'unreachable'};
}

/** StoreKit delivers a refund as an update of the original purchase. */
function isActiveExplorerPurchase(purchase: ReactNativeIap.Purchase): boolean {
  const isRevoked = 'revocationDateIOS' in purchase && Boolean(purchase.revocationDateIOS);
  return purchase.productId === EXPLORER_PRODUCT_ID && !isRevoked;
}

/** Every operation calls `initConnection` first: it is idempotent, and Android drops connections. */
export function createStoreBilling(iap: IapLibrary): Billing {
  function convertPurchase(purchase: ReactNativeIap.Purchase): BillingResult {
    if (purchase.purchaseState !== 'purchased') {
      return {status: 'pending'};
    }
    const isAcknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
    return {
      status: 'purchased',
      purchaseToken: purchase.purchaseToken ?? purchase.id,
      acknowledge: async () => {
        if (!isAcknowledged) {
          await iap.finishTransaction({purchase, isConsumable: false});
        }
      },
    };
  }

  function watchUpdates(onResult: (result: BillingResult) => void): () => void {
    const subscription = iap.purchaseUpdatedListener(purchase => {
      if (isActiveExplorerPurchase(purchase)) {
        onResult(convertPurchase(purchase));
      }
    });
    return () => subscription.remove();
  }

  async function getPrice(): Promise<string | null> {
    try {
      await iap.initConnection();
      const products = await iap.fetchProducts({skus: [EXPLORER_PRODUCT_ID], type: 'in-app'});
      return products?.[0]?.displayPrice ?? null;
    } catch {
      return null;
    }
  }

  async function currentEntitlement(): Promise<BillingResult> {
    try {
      await iap.initConnection();
      const purchase = (await iap.getAvailablePurchases()).find(isActiveExplorerPurchase);
      if (purchase) {
        return convertPurchase(purchase);
      }
    } catch {
      return {status: 'unreachable'};
    }
    // Both stores list purchases from a local cache, which may be empty while offline.
    return {status: (await getPrice()) === null ? 'unreachable' : 'notOwned'};
  }

  /** The outcome arrives through the listeners, not through `requestPurchase`'s promise. */
  async function requestPurchase(): Promise<BillingResult> {
    const unsubscribes: (() => void)[] = [];
    try {
      return await new Promise<BillingResult>((resolve, reject) => {
        const errorSubscription = iap.purchaseErrorListener(reject);
        unsubscribes.push(() => errorSubscription.remove(), watchUpdates(resolve));
        const request = {apple: {sku: EXPLORER_PRODUCT_ID}, google: {skus: [EXPLORER_PRODUCT_ID]}};
        iap.requestPurchase({request, type: 'in-app'}).catch(reject);
      });
    } finally {
      unsubscribes.forEach(unsubscribe => unsubscribe());
    }
  }

  return {
    getPrice,
    currentEntitlement,
    async buy() {
      try {
        await iap.initConnection();
        return await requestPurchase();
      } catch (error) {
        const isOwned = ALREADY_OWNED_CODES.includes(getErrorCode(error));
        return isOwned ? currentEntitlement() : convertError(error);
      }
    },
    async restore() {
      try {
        await iap.initConnection();
        await iap.restorePurchases();
      } catch (error) {
        return {status: getErrorCode(error) === 'user-cancelled' ? 'cancelled' : 'unreachable'};
      }
      return currentEntitlement();
    },
    watchPurchases: onPurchase =>
      watchUpdates(result => {
        if (result.status === 'purchased') {
          onPurchase(result);
        }
      }),
  };
}
