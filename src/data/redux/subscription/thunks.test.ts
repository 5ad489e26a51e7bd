import {deleteAllData} from 'data';
import {createFreeEntitlement} from 'features/subscription';
import type {Entitlement} from 'services/billing';

import type {FakeBillingOptions} from '../../../../dev/fakeBilling';
import {createFakeServices} from '../../../../dev/fakeServices';
import {
  loadAppStore,
  waitUntilIdle,
} from '../../../../dev/testing/loadAppStore';
import {selectIsLegacyBuyer, selectIsPro} from './selectors';
import {purchasePlan, refreshEntitlement, restoreEntitlement} from './thunks';

async function loadRefreshedStore(
  ownedProduct: FakeBillingOptions['ownedProduct'],
) {
  const services = createFakeServices();
  services.billing.setOptions({ownedProduct});
  const store = await loadAppStore(services);
  await store.dispatch(refreshEntitlement());
  return {services, billing: services.billing, store};
}

afterEach(() => jest.useRealTimers());

describe('purchasePlan', () => {
  it('caches the purchased plan', async () => {
    const {store} = await loadRefreshedStore(null);

    expect(await store.dispatch(purchasePlan('monthly'))).toBe('entitled');
    expect(store.getState().entitlement.plan).toBe('monthly');
  });

  it.each(['cancelled', 'refused', 'pending', 'offline'] as const)(
    'changes nothing when the outcome is %s',
    async outcome => {
      const {billing, store} = await loadRefreshedStore(null);
      const {entitlement} = store.getState();
      billing.setOptions({outcome});

      expect(await store.dispatch(purchasePlan('yearly'))).toBe(outcome);
      expect(store.getState().entitlement).toBe(entitlement);
    },
  );

  it('grants Pro when the response arrives after the timeout', async () => {
    const {billing, store} = await loadRefreshedStore(null);
    billing.setOptions({delayMs: 20_000});
    jest.useFakeTimers();

    const outcome = store.dispatch(purchasePlan('yearly'));
    await jest.advanceTimersByTimeAsync(20_000);

    expect(await outcome).toBe('offline');
    expect(selectIsPro(store.getState())).toBe(true);
  });
});

describe('refreshEntitlement', () => {
  it('revokes a refunded subscription', async () => {
    const {billing, store} = await loadRefreshedStore('yearly');
    billing.setOptions({ownedProduct: null});

    await store.dispatch(refreshEntitlement());

    expect(selectIsPro(store.getState())).toBe(false);
  });

  it('changes nothing when it fails', async () => {
    const {billing, store} = await loadRefreshedStore('yearly');
    const {entitlement} = store.getState();
    billing.setOptions({outcome: 'offline'});

    await store.dispatch(refreshEntitlement());

    expect(store.getState().entitlement).toBe(entitlement);
  });

  it('never revokes legacy access', async () => {
    const {billing, store} = await loadRefreshedStore('legacy');
    billing.setOptions({ownedProduct: null});

    await store.dispatch(refreshEntitlement());

    expect(selectIsLegacyBuyer(store.getState())).toBe(true);
  });

  it('does not revoke a purchase that completed while it was in flight', async () => {
    const {billing, store} = await loadRefreshedStore(null);
    let resolveRefresh = (_entitlement: Entitlement) => {};
    jest
      .spyOn(billing, 'refresh')
      .mockReturnValue(new Promise(resolve => (resolveRefresh = resolve)));

    const refreshOutcome = store.dispatch(refreshEntitlement());
    await store.dispatch(purchasePlan('yearly'));
    resolveRefresh(createFreeEntitlement(Date.now()));
    await refreshOutcome;

    expect(selectIsPro(store.getState())).toBe(true);
  });
});

it.each([
  {ownedProduct: 'yearly', expectedOutcome: 'entitled'},
  {ownedProduct: 'legacy', expectedOutcome: 'entitled'},
  {ownedProduct: null, expectedOutcome: 'not_entitled'},
] as const)(
  'restores ownedProduct $ownedProduct as $expectedOutcome',
  async ({ownedProduct, expectedOutcome}) => {
    const {billing, store} = await loadRefreshedStore(null);
    billing.setOptions({ownedProduct});

    expect(await store.dispatch(restoreEntitlement())).toBe(expectedOutcome);
  },
);

it('keeps Pro after a relaunch without a connection', async () => {
  const {services, billing, store} = await loadRefreshedStore('yearly');
  await waitUntilIdle(store);
  billing.setOptions({outcome: 'offline'});

  const relaunchedStore = await loadAppStore(services);
  await relaunchedStore.dispatch(refreshEntitlement());

  expect(selectIsPro(relaunchedStore.getState())).toBe(true);
});

it('keeps Pro after deleteAllData', async () => {
  const {store} = await loadRefreshedStore('yearly');

  await store.dispatch(deleteAllData());

  expect(selectIsPro(store.getState())).toBe(true);
});
