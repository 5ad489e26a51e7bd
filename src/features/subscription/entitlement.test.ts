import {
  createFreeEntitlement,
  createLegacyEntitlement,
  createSubscriptionEntitlement,
  entitlementSchema,
  isProActive,
  mergeEntitlement,
} from './entitlement';

const CHECKED_AT_MS = Date.parse('2027-01-01T12:00:00Z');
const EXPIRES_AT_MS = Date.parse('2027-02-01T12:00:00Z');

const free = createFreeEntitlement(CHECKED_AT_MS);
const legacy = createLegacyEntitlement(CHECKED_AT_MS);
const subscription = createSubscriptionEntitlement(
  'monthly',
  EXPIRES_AT_MS,
  CHECKED_AT_MS,
);

describe('isProActive', () => {
  it.each([
    ['2027-01-15T12:00:00Z', true],
    ['2027-02-02T12:00:00Z', true],
    ['2027-02-04T12:00:00Z', true],
    ['2027-02-04T12:00:01Z', false],
  ])(
    'for a subscription that expires on 1 February at noon, at %s, is %s',
    (now, expected) => {
      expect(isProActive(subscription, Date.parse(now))).toBe(expected);
    },
  );

  it('never expires for a legacy buyer', () => {
    expect(isProActive(legacy, Date.parse('2099-01-01T00:00:00Z'))).toBe(true);
  });

  it('is false without a purchase', () => {
    expect(isProActive(free, CHECKED_AT_MS)).toBe(false);
  });
});

describe('mergeEntitlement', () => {
  it('drops a subscription that the store no longer reports', () => {
    expect(mergeEntitlement(subscription, free)).toEqual(free);
  });

  it.each([free, subscription])(
    'keeps legacy access when the store reports source $source',
    received => {
      expect(mergeEntitlement(legacy, received)).toEqual(legacy);
    },
  );
});

describe('entitlementSchema', () => {
  it.each([free, legacy, subscription])(
    'accepts source $source',
    entitlement => {
      expect(entitlementSchema.parse(entitlement)).toEqual(entitlement);
    },
  );

  it('rejects an expiresAt that is not a date', () => {
    const result = entitlementSchema.safeParse({
      ...subscription,
      expiresAt: 'never',
    });

    expect(result.success).toBe(false);
  });
});
