import {
  buyExplorer,
  fetchPrice,
  loadEntitlement,
  restorePurchases,
  restorePurchasesWithNotice,
  STORE_DIALOG_TIMEOUT_MS,
  STORE_QUERY_TIMEOUT_MS,
  verifyEntitlement,
  watchPurchases,
} from '../../src/redux/actions/purchaseActions';
import {selectIsExplorer} from '../../src/redux/slices/entitlementSlice';
import {selectNotice} from '../../src/redux/slices/noticeSlice';
import {createAppStore} from '../../src/redux/store';
import {FakeBilling} from '../fakes/FakeBilling';
import {FakeKeyValueStore} from '../fakes/FakeKeyValueStore';

async function launchStore({
  billing = new FakeBilling(),
  keyValueStore = new FakeKeyValueStore(),
} = {}) {
  const {dispatch, getState} = createAppStore({billing, keyValueStore});
  await dispatch(loadEntitlement());
  dispatch(watchPurchases());
  return {
    billing,
    keyValueStore,
    dispatch,
    isExplorer: () => selectIsExplorer(getState()),
    getNoticeMessage: () => selectNotice(getState())?.message,
  };
}

async function launchExplorerStore() {
  const app = await launchStore();
  await app.dispatch(buyExplorer());
  return launchStore(app);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('buying', () => {
  test('an approved purchase is still there after a relaunch', async () => {
    expect((await launchExplorerStore()).isExplorer()).toBe(true);
  });

  test('an approved purchase is acknowledged', async () => {
    expect((await launchExplorerStore()).billing.isAcknowledged).toBe(true);
  });

  test.each(['decline', 'cancel', 'pending', 'unreachable'])(
    'the outcome %s unlocks nothing',
    async outcome => {
      const app = await launchStore();
      app.billing.outcome = outcome;

      await app.dispatch(buyExplorer());

      expect(app.isExplorer()).toBe(false);
    },
  );

  test('a purchase that completes later unlocks Explorer', async () => {
    const app = await launchStore();

    app.billing.completePurchase();
    await jest.runAllTimersAsync();

    expect(app.isExplorer()).toBe(true);
  });

  test('a purchase that cannot be persisted unlocks Explorer but stays unacknowledged', async () => {
    const app = await launchStore();
    app.keyValueStore.setItem = () => Promise.reject(new Error('ENOSPC'));

    await app.dispatch(buyExplorer());

    expect(app.isExplorer()).toBe(true);
    expect(app.billing.isAcknowledged).toBe(false);
  });

  test('a purchase of an app that was killed after paying is delivered at the next launch', async () => {
    const billing = new FakeBilling();
    await billing.buy();
    const app = await launchStore({billing});

    await app.dispatch(verifyEntitlement());

    expect(app.isExplorer()).toBe(true);
    expect(billing.isAcknowledged).toBe(true);
  });
});

describe('verifying', () => {
  test('a refund removes the entitlement, also after a relaunch', async () => {
    const app = await launchExplorerStore();
    app.billing.ownership = 'notOwned';

    await app.dispatch(verifyEntitlement());

    expect(app.isExplorer()).toBe(false);
    expect((await launchStore(app)).isExplorer()).toBe(false);
  });

  test.each(['unreachable', 'timeout'])('the outcome %s keeps the entitlement', async outcome => {
    const app = await launchExplorerStore();
    app.billing.ownership = 'notOwned';
    app.billing.outcome = outcome;

    app.dispatch(verifyEntitlement());
    await jest.runAllTimersAsync();

    expect(app.isExplorer()).toBe(true);
  });

  test('a "not owned" that is older than a purchase keeps the entitlement', async () => {
    const app = await launchStore();
    let resolveQuery;
    app.billing.currentEntitlement = () => new Promise(resolve => (resolveQuery = resolve));
    const verification = app.dispatch(verifyEntitlement());
    await app.dispatch(buyExplorer());

    resolveQuery({status: 'notOwned'});
    await verification;

    expect(app.isExplorer()).toBe(true);
  });
});

test.each([
  ['fetchPrice', fetchPrice, STORE_QUERY_TIMEOUT_MS, null],
  ['verifyEntitlement', verifyEntitlement, STORE_QUERY_TIMEOUT_MS, 'unreachable'],
  ['buyExplorer', buyExplorer, STORE_DIALOG_TIMEOUT_MS, 'unreachable'],
  ['restorePurchases', restorePurchases, STORE_DIALOG_TIMEOUT_MS, 'unreachable'],
])('%s times out when the store never answers', async (_name, action, timeoutMs, expected) => {
  const app = await launchStore();
  app.billing.outcome = 'timeout';

  const result = app.dispatch(action());
  await jest.advanceTimersByTimeAsync(timeoutMs);

  expect(await result).toBe(expected);
});

test.each([
  [{ownership: 'purchased'}, 'Purchase restored. Everything is unlocked.'],
  [{ownership: 'notOwned'}, 'No purchase to restore'],
  [{outcome: 'unreachable'}, 'Can’t reach the store'],
])('restoring from a store with %j says "%s"', async (storeState, expectedMessage) => {
  const app = await launchStore();
  Object.assign(app.billing, storeState);

  await app.dispatch(restorePurchasesWithNotice());

  expect(app.getNoticeMessage()).toBe(expectedMessage);
});
