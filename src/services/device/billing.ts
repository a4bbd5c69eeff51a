import type {Unsubscribe} from '../unsubscribe';

export interface CompletedPurchase {
  status: 'purchased';
  purchaseToken: string;
  /** Confirms delivery. Google Play refunds a purchase that is unacknowledged after three days. */
  acknowledge(): Promise<void>;
}

/** `notOwned` is a definite answer from the store. Without an answer the status is `unreachable`. */
export type BillingResult =
  CompletedPurchase | {status: 'pending' | 'cancelled' | 'declined' | 'notOwned' | 'unreachable'};

export type BillingStatus = BillingResult['status'];

/** The store's side of the Explorer unlock. No call rejects, but any may never settle. */
export interface Billing {
  /** Resolves to the localised price, or to null when the store gives none. */
  getPrice(): Promise<string | null>;
  buy(): Promise<BillingResult>;
  /** May ask for the user's store credentials, so only a tap may call it. */
  restore(): Promise<BillingResult>;
  currentEntitlement(): Promise<BillingResult>;
  /** Reports every completed purchase, such as a pending one that is approved later. */
  watchPurchases(onPurchase: (purchase: CompletedPurchase) => void): Unsubscribe;
}
