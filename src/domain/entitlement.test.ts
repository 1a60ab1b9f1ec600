import fc from 'fast-check';
import { canAddRecord, FREE_ENTITLEMENT, getLongerEntitlement, isSubscriber } from './entitlement';

const SUBSCRIPTION = { pro: true, expiresAt: 1000, source: 'store' };

test.each([
  ['goals', 5],
  ['reminders', 5],
  ['memorisation', 3],
])('the free tier limits %s to %i', (kind, limit) => {
  expect(canAddRecord(kind, limit - 1, FREE_ENTITLEMENT, 0)).toBe(true);
  expect(canAddRecord(kind, limit, FREE_ENTITLEMENT, 0)).toBe(false);
});

test('a subscription removes the limit until it expires', () => {
  expect(canAddRecord('memorisation', 50, SUBSCRIPTION, 999)).toBe(true);
  expect(canAddRecord('memorisation', 50, SUBSCRIPTION, 1000)).toBe(false);
});

test('the longer of two entitlements is active whenever either is', () => {
  const entitlements = fc.record({
    pro: fc.boolean(),
    expiresAt: fc.option(fc.nat(10)),
    source: fc.constant('store'),
  });
  fc.assert(
    fc.property(entitlements, entitlements, fc.nat(10), (first, second, now) => {
      expect(isSubscriber(getLongerEntitlement(first, second), now)).toBe(
        isSubscriber(first, now) || isSubscriber(second, now),
      );
    }),
  );
});
