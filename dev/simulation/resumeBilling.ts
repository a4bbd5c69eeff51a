import type {KeyValueStore} from '../../src/services/storage/keyValueStore';
import {persistedEntitlement} from '../../src/services/storage/persistedEntitlement';
import type {FakeBilling} from '../../test/fakes/FakeBilling';

/** A reload empties the fake store, which the app would take for a refund. Call it before launch. */
export async function resumeBilling(billing: FakeBilling, store: KeyValueStore): Promise<void> {
  if ((await persistedEntitlement.read(store))?.explorer) {
    billing.completePurchase();
  }
}
