import { listReligiousDays } from './religiousDays';

// Source: Diyanet's lists of religious days. Dates are exact.
it.each([
  ['miraj', 2027, ['2027-01-04', '2027-12-24']],
  ['qadr', 2026, ['2026-03-16']],
  ['fitrEve', 2026, ['2026-03-19']],
  ['adha1', 2026, ['2026-05-27']],
  // 1 Rajab is a Friday, so the night begins in the previous month.
  ['raghaib', 2031, ['2031-10-16']],
])('lists %s in %i on %j', (id, year, expected) => {
  expect(
    listReligiousDays(year)
      .filter((day) => day.id === id)
      .map((day) => day.date),
  ).toEqual(expected);
});

it('sorts a year by date', () => {
  const dates = listReligiousDays(2031).map((day) => day.date);
  expect(dates).toEqual([...dates].sort());
});
