import {DAY_MS} from './config';
import {
  createFreeEntitlement,
  createSubscriptionEntitlement,
} from './entitlement';
import {canAnalyzeOwnClip} from './quota';

const NOW_MS = Date.parse('2027-01-10T12:00:00Z');

it.each([
  {freeOwnUsed: 0, expected: true},
  {freeOwnUsed: 1, expected: true},
  {freeOwnUsed: 2, expected: false},
])(
  'returns $expected without Pro after $freeOwnUsed own analyses',
  ({freeOwnUsed, expected}) => {
    const entitlement = createFreeEntitlement(NOW_MS);

    expect(canAnalyzeOwnClip(entitlement, freeOwnUsed, NOW_MS)).toBe(expected);
  },
);

it('ignores the quota during a subscription', () => {
  const entitlement = createSubscriptionEntitlement(
    'monthly',
    NOW_MS + DAY_MS,
    NOW_MS,
  );

  expect(canAnalyzeOwnClip(entitlement, 2, NOW_MS)).toBe(true);
});

it('applies the quota again after the grace period', () => {
  const entitlement = createSubscriptionEntitlement('monthly', NOW_MS, NOW_MS);

  expect(canAnalyzeOwnClip(entitlement, 2, NOW_MS + 4 * DAY_MS)).toBe(false);
});
