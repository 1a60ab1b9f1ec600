import fc from 'fast-check';
import { countOwedDays, EXEMPT_DAYS_RANGE, parseSpan } from './span';
import { addToTally, completeOnePrayer, EMPTY_TALLY, getCompletedFraction, QADA_COUNT_RANGE } from './tally';

const TODAY = '2027-01-07';

function toDateInput(text) {
  const [day, month, year] = text.split('/');
  return { day, month, year };
}

function parseTypedSpan(start, end) {
  return parseSpan(toDateInput(start), toDateInput(end), TODAY);
}

describe('tally', () => {
  it('moves a completed prayer from owed to completed', () => {
    expect(completeOnePrayer({ owed: 120, completed: 4 })).toEqual({ owed: 119, completed: 5 });
  });

  it('completes nothing when nothing is owed', () => {
    expect(completeOnePrayer({ owed: 0, completed: 4 })).toEqual({ owed: 0, completed: 4 });
  });

  it('stays within the count range after any sequence of changes', () => {
    const difference = fc.integer({ min: -60_000, max: 60_000 });
    fc.assert(
      fc.property(fc.array(fc.record({ owed: difference, completed: difference })), (differences) => {
        const counts = Object.values(differences.reduce(addToTally, EMPTY_TALLY));
        expect(Math.min(...counts)).toBeGreaterThanOrEqual(0);
        expect(Math.max(...counts)).toBeLessThanOrEqual(QADA_COUNT_RANGE.max);
      }),
    );
  });

  it.each([
    [0, 0, 0],
    [30, 10, 0.25],
    [0, 7, 1],
  ])('with %i owed and %i completed has progress %d', (owed, completed, expected) => {
    expect(getCompletedFraction({ owed, completed })).toBe(expected);
  });
});

describe('parseSpan', () => {
  it.each([
    ['7/1/2027', '7/1/2027', 1],
    ['1/1/2023', '31/12/2023', 365],
    ['01/01/2024', '31/12/2024', 366],
    [' ١/٣ /٢٠٢٦', '٣١/3/ 2.026 ', 31],
  ])('counts %s to %s as %i days', (start, end, dayCount) => {
    expect(parseTypedSpan(start, end)).toEqual({ ok: true, dayCount });
  });

  it.each([
    ['1/ /2020', 'incomplete'],
    ['29/2/2023', 'nonexistent'],
    ['1/13/2020', 'nonexistent'],
    ['1/Ocak/2020', 'notNumber'],
    ['1/1/98', 'tooEarly'],
    ['1/9/1440', 'tooEarly'],
    ['8/1/2027', 'future'],
  ])('refuses the start %s as %s', (start, startError) => {
    expect(parseTypedSpan(start, '7/1/2027')).toEqual({ ok: false, startError, endError: null });
  });

  it('refuses an end before the start', () => {
    expect(parseTypedSpan('2/1/2020', '1/1/2020')).toEqual({
      ok: false,
      startError: null,
      endError: 'beforeStart',
    });
  });
});

describe('countOwedDays', () => {
  it('subtracts the exempt days of each month', () => {
    const fourYears = 1461;
    expect(countOwedDays(fourYears, 6)).toBe(fourYears - 48 * 6);
  });

  it('gives between one day and the whole span', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 40_000 }),
        fc.integer(EXEMPT_DAYS_RANGE),
        (dayCount, exemptDays) => {
          const owed = countOwedDays(dayCount, exemptDays);
          expect(owed).toBeGreaterThanOrEqual(1);
          expect(owed).toBeLessThanOrEqual(dayCount);
        },
      ),
    );
  });
});
