import {createStoreBilling, EXPLORER_PRODUCT_ID} from '../../../src/services/device/storeBilling';

function buildPurchase(overrides = {}) {
  return {
    id: 'transaction-1',
    productId: EXPLORER_PRODUCT_ID,
    purchaseState: 'purchased',
    purchaseToken: 'token-1',
    ...overrides,
  };
}

const rejectWith = code => () => Promise.reject(Object.assign(new Error(code), {code}));

/** `requestPurchase` resolves to an empty list, and its outcome reaches the listeners. */
function createBilling({purchaseEvent, errorEvent, ...overrides} = {}) {
  const purchaseListeners = new Set();
  const errorListeners = new Set();
  const subscribeTo = listeners => listener => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  };
  const emitPurchase = purchase => purchaseListeners.forEach(listener => listener(purchase));
  const iap = {
    initConnection: async () => true,
    fetchProducts: async () => [{id: EXPLORER_PRODUCT_ID, displayPrice: '4,99 €'}],
    getAvailablePurchases: async () => [],
    finishTransaction: jest.fn(async () => {}),
    restorePurchases: jest.fn(async () => {}),
    purchaseUpdatedListener: subscribeTo(purchaseListeners),
    purchaseErrorListener: subscribeTo(errorListeners),
    async requestPurchase() {
      if (purchaseEvent) {
        emitPurchase(purchaseEvent);
      } else {
        errorListeners.forEach(listener => listener(errorEvent));
      }
      return [];
    },
    ...overrides,
  };
  const countListeners = () => purchaseListeners.size + errorListeners.size;
  return {billing: createStoreBilling(iap), iap, emitPurchase, countListeners};
}

describe('getPrice', () => {
  test('returns the price as the store formats it', async () => {
    expect(await createBilling().billing.getPrice()).toBe('4,99 €');
  });

  test.each([
    ['the store does not know the product', {fetchProducts: async () => []}],
    ['the connection fails', {initConnection: rejectWith('init-connection')}],
  ])('returns null when %s', async (_title, overrides) => {
    expect(await createBilling(overrides).billing.getPrice()).toBeNull();
  });
});

describe('buy', () => {
  test('returns the token and leaves the purchase unacknowledged', async () => {
    const {billing, iap} = createBilling({purchaseEvent: buildPurchase()});

    expect(await billing.buy()).toMatchObject({status: 'purchased', purchaseToken: 'token-1'});
    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });

  test('reports an unpaid Google Play purchase as pending', async () => {
    const {billing} = createBilling({purchaseEvent: buildPurchase({purchaseState: 'pending'})});

    expect(await billing.buy()).toEqual({status: 'pending'});
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['billing-unavailable', 'declined'],
    ['purchase-error', 'declined'],
    ['network-error', 'unreachable'],
    ['service-disconnected', 'unreachable'],
  ])('reports the error %s as %s', async (code, status) => {
    expect(await createBilling({errorEvent: {code}}).billing.buy()).toEqual({status});
  });

  test('reports a rejected request as unreachable', async () => {
    const {billing} = createBilling({requestPurchase: rejectWith('not-prepared')});

    expect(await billing.buy()).toEqual({status: 'unreachable'});
  });

  test('returns the existing purchase of a user who already owns the product', async () => {
    const {billing} = createBilling({
      errorEvent: {code: 'already-owned'},
      getAvailablePurchases: async () => [buildPurchase()],
    });

    expect(await billing.buy()).toMatchObject({status: 'purchased'});
  });

  test('removes its listeners afterwards', async () => {
    const {billing, countListeners} = createBilling({errorEvent: {code: 'user-cancelled'}});

    await billing.buy();

    expect(countListeners()).toBe(0);
  });
});

describe('acknowledge', () => {
  test('finishes the transaction without consuming it', async () => {
    const purchase = buildPurchase();
    const {billing, iap} = createBilling({purchaseEvent: purchase});

    await (await billing.buy()).acknowledge();

    expect(iap.finishTransaction).toHaveBeenCalledWith({purchase, isConsumable: false});
  });

  test('skips a purchase that Google Play lists as acknowledged', async () => {
    const {billing, iap} = createBilling({
      getAvailablePurchases: async () => [buildPurchase({isAcknowledgedAndroid: true})],
    });

    await (await billing.currentEntitlement()).acknowledge();

    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });
});

describe('currentEntitlement', () => {
  test.each([
    ['no purchase', []],
    ['another product', [buildPurchase({productId: 'other'})]],
    ['a refunded purchase', [buildPurchase({revocationDateIOS: 1_800_000_000_000})]],
  ])('is notOwned when the store lists %s', async (_title, purchases) => {
    const {billing} = createBilling({getAvailablePurchases: async () => purchases});

    expect(await billing.currentEntitlement()).toEqual({status: 'notOwned'});
  });

  test.each([
    ['the query fails', {getAvailablePurchases: rejectWith('service-error')}],
    ['the list is empty while the store is offline', {fetchProducts: rejectWith('network-error')}],
  ])('is unreachable when %s', async (_title, overrides) => {
    const {billing} = createBilling(overrides);

    expect(await billing.currentEntitlement()).toEqual({status: 'unreachable'});
  });

  test('does not synchronise, which would ask for credentials', async () => {
    const {billing, iap} = createBilling();

    await billing.currentEntitlement();

    expect(iap.restorePurchases).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  test('returns a purchase that synchronising brings to the phone', async () => {
    const purchases = [];
    const {billing} = createBilling({
      restorePurchases: async () => purchases.push(buildPurchase()),
      getAvailablePurchases: async () => purchases,
    });

    expect(await billing.restore()).toMatchObject({status: 'purchased'});
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['sync-error', 'unreachable'],
  ])('reports the error %s as %s', async (code, status) => {
    const {billing} = createBilling({restorePurchases: rejectWith(code)});

    expect(await billing.restore()).toEqual({status});
  });
});

test('watchPurchases reports only completed purchases', () => {
  const {billing, emitPurchase} = createBilling();
  const tokens = [];
  billing.watchPurchases(purchase => tokens.push(purchase.purchaseToken));

  emitPurchase(buildPurchase({purchaseToken: 'unpaid', purchaseState: 'pending'}));
  emitPurchase(buildPurchase({purchaseToken: 'refunded', revocationDateIOS: 1_800_000_000_000}));
  emitPurchase(buildPurchase({purchaseToken: 'paid'}));

  expect(tokens).toEqual(['paid']);
});
