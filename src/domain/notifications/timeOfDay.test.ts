import fc from 'fast-check';
import { toArabicDigits } from '../text/digits';
import { joinTime, parseTime } from './timeOfDay';

test.each([
  '06:30',
  '6:30',
  '6.30',
  '6,30',
  '630',
  '0630',
  '6 30',
  ' 6 : 30 ',
  '٠٦:٣٠',
  '٦٫٣٠',
  '۰۶:۳۰',
  '\u200F٦:٣٠',
])('%j is 06:30', (input) => {
  expect(parseTime(input)).toEqual({ ok: true, time: '06:30' });
});

test('an hour alone is on the hour', () => {
  expect(parseTime('21')).toEqual({ ok: true, time: '21:00' });
});

test.each([
  ['  ', 'empty'],
  ['sabah', 'malformed'],
  ['6.3', 'malformed'],
  ['-6:30', 'malformed'],
  ['06:30:15', 'malformed'],
  ['24:00', 'hourRange'],
  ['6:60', 'minuteRange'],
])('%j is refused as %s', (input, error) => {
  expect(parseTime(input)).toEqual({ ok: false, error });
});

test('every time parses with any separator, in either script, with or without its leading zero', () => {
  const times = fc.record({ hour: fc.nat(23), minute: fc.nat(59) }).map(joinTime);
  fc.assert(
    fc.property(times, fc.constantFrom(':', '.', ',', ' ', ''), (time, separator) => {
      const typed = time.replace(':', separator);
      for (const input of [typed, typed.replace(/^0/, ''), toArabicDigits(typed)]) {
        expect(parseTime(input)).toEqual({ ok: true, time });
      }
    }),
  );
});
