export interface Entitlement {
  explorer: boolean;
  /** Never leaves the device. Empty without a purchase. */
  purchaseToken: string;
  /** When the store last answered, as an ISO datetime. Null until it has. */
  verifiedAt: string | null;
}

export const NO_ENTITLEMENT: Entitlement = {explorer: false, purchaseToken: '', verifiedAt: null};
