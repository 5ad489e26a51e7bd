import {createStoreBilling, type StoreBilling} from 'palascope-native';

import {PRODUCT_IDS} from 'features/subscription';

import {createNativeBilling} from '.';

jest.mock('palascope-native', () => ({createStoreBilling: jest.fn()}));
jest.mock('features/subscription/config', () => ({
  ...jest.requireActual('features/subscription/config'),
  FIRST_FREE_IOS_BUILD_NUMBER: 20,
}));

const yearlyOffer = {
  productId: PRODUCT_IDS.yearly,
  displayPrice: '€39.99',
  trialPeriod: 'P1W',
  isTrialEligible: true,
};
const monthlyOffer = {
  productId: PRODUCT_IDS.monthly,
  displayPrice: '€7.99',
  isTrialEligible: true,
};
const monthlyPurchase = {productId: PRODUCT_IDS.monthly, state: 'purchased'};

function createBilling(purchases: object[] = []) {
  const store = {
    getOffers: jest.fn().mockResolvedValue([yearlyOffer, monthlyOffer]),
    getPurchases: jest.fn().mockResolvedValue(purchases),
    getAppPurchase: jest.fn().mockResolvedValue(undefined),
    purchaseOffer: jest.fn().mockResolvedValue('completed'),
    acknowledgePurchase: jest.fn().mockResolvedValue(undefined),
    syncPurchases: jest.fn().mockResolvedValue('completed'),
    setPurchaseListener: jest.fn(),
  };
  jest
    .mocked(createStoreBilling)
    .mockReturnValue(store as unknown as StoreBilling);
  return {store, billing: createNativeBilling()};
}

it('returns both plans with the prices and the trial of the store', async () => {
  await expect(createBilling().billing.getPlans()).resolves.toEqual({
    yearly: {displayPrice: '€39.99', trial: {unit: 'day', count: 7}},
    monthly: {displayPrice: '€7.99', trial: null},
  });
});

describe('purchase', () => {
  it('buys the offer of the given plan', async () => {
    const {store, billing} = createBilling([monthlyPurchase]);

    await expect(billing.purchase('monthly')).resolves.toMatchObject({
      isPro: true,
      plan: 'monthly',
    });
    expect(store.purchaseOffer).toHaveBeenCalledWith(monthlyOffer);
  });

  it.each(['pending', 'cancelled', 'refused', 'offline'])(
    'rejects with the sheet result %s',
    async reason => {
      const {store, billing} = createBilling();
      store.purchaseOffer.mockResolvedValue(reason);

      await expect(billing.purchase('yearly')).rejects.toMatchObject({reason});
    },
  );

  it('reports the sheet as closed after a native error', async () => {
    const {store, billing} = createBilling();
    const onSheetChange = jest.fn();
    store.purchaseOffer.mockRejectedValue(new Error('purchaseNotAllowed'));

    await expect(
      billing.purchase('yearly', onSheetChange),
    ).rejects.toMatchObject({reason: 'refused'});
    expect(onSheetChange.mock.calls).toEqual([[true], [false]]);
  });
});

describe('acknowledgement', () => {
  const unacknowledgedPurchase = {
    ...monthlyPurchase,
    unacknowledgedToken: 'paid-token',
  };

  it('covers only paid purchases that are not yet acknowledged', async () => {
    const {store, billing} = createBilling([
      monthlyPurchase,
      unacknowledgedPurchase,
      {
        ...monthlyPurchase,
        state: 'pending',
        unacknowledgedToken: 'pending-token',
      },
    ]);

    await billing.refresh();

    expect(store.acknowledgePurchase.mock.calls).toEqual([['paid-token']]);
  });

  it('does not withhold Pro when it fails', async () => {
    const {store, billing} = createBilling([unacknowledgedPurchase]);
    store.acknowledgePurchase.mockRejectedValue(new Error('responseCode 12'));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    await expect(billing.refresh()).resolves.toMatchObject({isPro: true});
  });
});

describe('refresh', () => {
  it('reports no entitlement when the reachable store lists no purchase', async () => {
    await expect(createBilling().billing.refresh()).resolves.toMatchObject({
      source: 'none',
    });
  });

  it('rejects instead of trusting an empty cache while offline', async () => {
    const {store, billing} = createBilling();
    store.getOffers.mockRejectedValue(new Error('networkError'));

    await expect(billing.refresh()).rejects.toMatchObject({reason: 'offline'});
  });

  it('grants a cached purchase while offline', async () => {
    const {store, billing} = createBilling([monthlyPurchase]);
    store.getOffers.mockRejectedValue(new Error('networkError'));
    store.getAppPurchase.mockRejectedValue(new Error('networkError'));

    await expect(billing.refresh()).resolves.toMatchObject({isPro: true});
  });

  it('finds a legacy buyer without the sign-in sheet', async () => {
    const {store, billing} = createBilling();
    store.getAppPurchase.mockResolvedValue({
      isVerified: true,
      isProduction: true,
      originalAppVersion: '19',
    });

    await expect(billing.refresh()).resolves.toMatchObject({source: 'legacy'});
    expect(store.syncPurchases).not.toHaveBeenCalled();
  });

  it('names the invalid field of a malformed response', async () => {
    const {billing} = createBilling([{...monthlyPurchase, expiresAtMs: NaN}]);

    await expect(billing.refresh()).rejects.toThrow('expiresAtMs');
  });
});

it('restores a purchase that appears after the sync', async () => {
  const {store, billing} = createBilling();
  store.syncPurchases.mockImplementation(async () => {
    store.getPurchases.mockResolvedValue([monthlyPurchase]);
    return 'completed';
  });

  await expect(billing.restore()).resolves.toMatchObject({plan: 'monthly'});
});

it('forwards purchase updates until the listener unsubscribes', () => {
  const {store, billing} = createBilling();
  const [emitUpdate] = store.setPurchaseListener.mock.lastCall;
  const listener = jest.fn();
  const unsubscribe = billing.subscribeToPurchaseUpdates(listener);

  emitUpdate();
  unsubscribe();
  emitUpdate();

  expect(listener).toHaveBeenCalledTimes(1);
});
