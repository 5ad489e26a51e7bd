import type {StorePurchase} from 'palascope-native';

import {LEGACY_PRODUCT_ID, PRODUCT_IDS} from 'features/subscription';

import {deriveEntitlement, isLegacyAppPurchase} from './deriveEntitlement';

const NOW = '2027-03-10T00:00:00.000Z';
const PAST = '2027-03-05T00:00:00.000Z';
const FUTURE = '2027-04-05T00:00:00.000Z';

function deriveFromPurchases(...overrides: Partial<StorePurchase>[]) {
  const purchases = overrides.map<StorePurchase>(override => ({
    productId: PRODUCT_IDS.monthly,
    state: 'purchased',
    ...override,
  }));
  return deriveEntitlement(purchases, Date.parse(NOW));
}

describe('App Store purchases', () => {
  it('grants Pro until the expiry date', () => {
    expect(deriveFromPurchases({expiresAtMs: Date.parse(FUTURE)})).toEqual({
      isPro: true,
      source: 'subscription',
      plan: 'monthly',
      expiresAt: FUTURE,
      lastCheckedAt: NOW,
    });
  });

  it('takes the later expiry date of a renewed subscription', () => {
    const entitlement = deriveFromPurchases(
      {expiresAtMs: Date.parse('2027-03-10T12:00:00Z')},
      {expiresAtMs: Date.parse(FUTURE)},
    );

    expect(entitlement.expiresAt).toBe(FUTURE);
  });

  it('grants nothing for an expired subscription', () => {
    expect(deriveFromPurchases({expiresAtMs: Date.parse(PAST)}).isPro).toBe(
      false,
    );
  });

  it('grants nothing for a refunded subscription', () => {
    const entitlement = deriveFromPurchases({
      expiresAtMs: Date.parse(FUTURE),
      revokedAtMs: Date.parse(PAST),
    });

    expect(entitlement.isPro).toBe(false);
  });

  it('grants Pro until the end of the billing grace period', () => {
    const entitlement = deriveFromPurchases({
      expiresAtMs: Date.parse(PAST),
      graceExpiresAtMs: Date.parse(FUTURE),
    });

    expect(entitlement).toMatchObject({isPro: true, expiresAt: FUTURE});
  });

  it('grants nothing for an unverified transaction', () => {
    const entitlement = deriveFromPurchases({
      state: 'unverified',
      expiresAtMs: Date.parse(FUTURE),
    });

    expect(entitlement.isPro).toBe(false);
  });
});

describe('Google Play purchases', () => {
  it.each([
    ['monthly', '2027-04-10T00:00:00.000Z'],
    ['yearly', '2028-03-10T00:00:00.000Z'],
  ] as const)('leases the %s plan until %s', (plan, expiresAt) => {
    const entitlement = deriveFromPurchases({productId: PRODUCT_IDS[plan]});

    expect(entitlement).toMatchObject({isPro: true, plan, expiresAt});
  });

  it('grants Pro before the purchase is acknowledged', () => {
    expect(deriveFromPurchases({unacknowledgedToken: 'token'}).isPro).toBe(
      true,
    );
  });

  it('grants nothing for a pending purchase', () => {
    expect(deriveFromPurchases({state: 'pending'}).isPro).toBe(false);
  });

  it('grants nothing for an unknown product', () => {
    expect(deriveFromPurchases({productId: 'other'}).isPro).toBe(false);
  });

  it('prefers the legacy product to a subscription', () => {
    const entitlement = deriveFromPurchases(
      {productId: PRODUCT_IDS.yearly},
      {productId: LEGACY_PRODUCT_ID},
    );

    expect(entitlement).toMatchObject({source: 'legacy', expiresAt: null});
  });

  it('grants nothing for a pending legacy product', () => {
    const entitlement = deriveFromPurchases({
      productId: LEGACY_PRODUCT_ID,
      state: 'pending',
    });

    expect(entitlement.isPro).toBe(false);
  });
});

describe('isLegacyAppPurchase with first free build 20', () => {
  const paidDownload = {
    isVerified: true,
    isProduction: true,
    originalAppVersion: '19',
  };

  it.each([
    ['19', true],
    ['3', true],
    ['1.4.2', true],
    ['20', false],
    ['100', false],
    ['', false],
    ['1-beta', false],
  ])('for original build "%s" is %s', (originalAppVersion, expected) => {
    expect(isLegacyAppPurchase({...paidDownload, originalAppVersion}, 20)).toBe(
      expected,
    );
  });

  it('is false in the sandbox, which always reports 1.0', () => {
    const sandboxDownload = {
      ...paidDownload,
      isProduction: false,
      originalAppVersion: '1.0',
    };

    expect(isLegacyAppPurchase(sandboxDownload, 20)).toBe(false);
  });

  it('is false when verification failed', () => {
    expect(isLegacyAppPurchase({...paidDownload, isVerified: false}, 20)).toBe(
      false,
    );
  });
});
