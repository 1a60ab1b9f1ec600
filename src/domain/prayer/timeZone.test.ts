import { isTimeZoneSupported, toTimestamp, toZonedDate } from './timeZone';

it.each([
  ['a time after the spring change', '2026-03-29', '04:49', '2026-03-29T02:49Z'],
  ['a skipped time', '2026-03-29', '02:30', '2026-03-29T01:30Z'],
  ['a repeated time', '2026-10-25', '02:30', '2026-10-25T00:30Z'],
])('resolves %s', (_, date, time, expected) => {
  expect(toTimestamp(date, time, 'Europe/Berlin')).toBe(Date.parse(expected));
});

it('reads the date in a zone with a fractional offset', () => {
  expect(toZonedDate(Date.parse('2026-01-01T18:15Z'), 'Asia/Kathmandu')).toBe('2026-01-02');
});

it.each([
  ['Europe/London', true],
  ['UTC', true],
  ['Europe/Unknown', false],
])('reports support for %s as %s', (tz, expected) => {
  expect(isTimeZoneSupported(tz)).toBe(expected);
});

describe('on a runtime that rejects the current name of a zone', () => {
  afterEach(() => jest.restoreAllMocks());

  it.each(['Asia/Kolkata', 'Asia/Yangon'])('uses the former name of %s', (tz) => {
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementationOnce(() => {
      throw new RangeError('Incorrect timeZone information provided');
    });
    expect(isTimeZoneSupported(tz)).toBe(true);
  });
});
