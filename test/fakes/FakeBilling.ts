import type {Billing, BillingResult, CompletedPurchase} from '../../src/services/device/billing';
import type {Unsubscribe} from '../../src/services/unsubscribe';

export const STORE_OUTCOMES = [
  'approve',
  'decline',
  'cancel',
  'pending',
  'timeout',
  'unreachable',
] as const;

export type StoreOutcome = (typeof STORE_OUTCOMES)[number];

/** An app store with one account. It outlives the app, so a relaunch can reuse it. */
export class FakeBilling implements Billing {
  /** `timeout` and `unreachable` apply to every call, the others to `buy`. */
  outcome: StoreOutcome = 'approve';
  ownership: 'notOwned' | 'pending' | 'purchased' = 'notOwned';
  isAcknowledged = false;

  private readonly unansweredCalls: (() => void)[] = [];
  private readonly listeners = new Set<(purchase: CompletedPurchase) => void>();
  private readonly purchase: CompletedPurchase = {
    status: 'purchased',
    purchaseToken: 'fake-purchase-token',
    acknowledge: async () => {
      this.isAcknowledged = true;
    },
  };

  getPrice(): Promise<string | null> {
    return this.respond<string | null>(() => '$4.99', null);
  }

  buy(): Promise<BillingResult> {
    return this.respond<BillingResult>(() => this.processPayment(), {status: 'unreachable'});
  }

  restore(): Promise<BillingResult> {
    return this.currentEntitlement();
  }

  currentEntitlement(): Promise<BillingResult> {
    return this.respond<BillingResult>(() => this.getOwnership(), {status: 'unreachable'});
  }

  watchPurchases(onPurchase: (purchase: CompletedPurchase) => void): Unsubscribe {
    this.listeners.add(onPurchase);
    return () => this.listeners.delete(onPurchase);
  }

  /** Completes the purchase outside the app, as the approval of a pending payment does. */
  completePurchase(): void {
    this.ownership = 'purchased';
    this.listeners.forEach(listener => listener(this.purchase));
  }

  /** Fails the calls that `timeout` left open, which clears their callers' timers. */
  failUnansweredCalls(): void {
    this.unansweredCalls.splice(0).forEach(failCall => failCall());
  }

  private processPayment(): BillingResult {
    if (this.outcome === 'decline' || this.outcome === 'cancel') {
      return {status: this.outcome === 'decline' ? 'declined' : 'cancelled'};
    }
    this.ownership = this.outcome === 'pending' ? 'pending' : 'purchased';
    return this.getOwnership();
  }

  private getOwnership(): BillingResult {
    return this.ownership === 'purchased' ? this.purchase : {status: this.ownership};
  }

  private respond<Value>(getValue: () => Value, unreachableValue: Value): Promise<Value> {
    if (this.outcome === 'timeout') {
      return new Promise(resolve => this.unansweredCalls.push(() => resolve(unreachableValue)));
    }
    return Promise.resolve(this.outcome === 'unreachable' ? unreachableValue : getValue());
  }
}
