import fc from 'fast-check';
import { getGuidance, unwrapHeading } from './compass';

it.each([
  [100, 152, 'right'],
  [200, 152, 'left'],
  [350, 20, 'right'],
  [20, 350, 'left'],
  [359, 1, 'aligned'],
])('guides a heading of %i to a bearing of %i as %s', (heading, bearing, expected) => {
  expect(getGuidance(heading, bearing, false)).toBe(expected);
});

it('keeps an alignment at an offset that would not start one', () => {
  expect(getGuidance(147, 152, false)).toBe('right');
  expect(getGuidance(147, 152, true)).toBe('aligned');
});

it.each([
  [359, 1, 361],
  [1, 359, -1],
  [725, 10, 730],
])('unwraps from %i to a heading of %i as %i', (previous, heading, expected) => {
  expect(unwrapHeading(previous, heading)).toBe(expected);
});

it('unwraps any heading to an equivalent angle within half a turn', () => {
  fc.assert(
    fc.property(fc.integer({ min: -3600, max: 3600 }), fc.nat(359), (previous, heading) => {
      const unwrapped = unwrapHeading(previous, heading);
      expect(Math.abs(unwrapped - previous)).toBeLessThanOrEqual(180);
      expect(Math.abs(unwrapped - heading) % 360).toBe(0);
    }),
  );
});
