import fc from 'fast-check';
import { BERLIN, createPrayerSlices, USKUDAR } from '../../../test/support/prayerSeed';
import { createWidgetTimeline } from '../../../test/support/widgetStore';
import { getDailyVerse } from '../../content/dailyVerse';
import { listDates, MS_PER_DAY } from '../../domain/dates';
import { getTimes } from '../../domain/prayer/getTimes';
import { getTimelinePosition } from '../../domain/prayer/timeline';
import { getWidgetEntry } from '../../domain/widgets/entries';

const REYKJAVIK = { ...BERLIN, lat: 64.14, lon: -21.9, tz: 'Atlantic/Reykjavik' };

function readPrayerEntry(timeline, istanbulTime) {
  return getWidgetEntry(timeline, 'NextPrayer', Date.parse(`${istanbulTime}+03:00`));
}

test('a timeline written at 09:00 and read at 13:11 shows asr', async () => {
  const slices = createPrayerSlices({ from: '2026-12-20' });
  const timeline = await createWidgetTimeline({ now: '2026-12-27T09:00+03:00', slices });
  expect(readPrayerEntry(timeline, '2026-12-27T09:00').next).toMatchObject({ label: 'Öğle', time: '13:10' });
  expect(readPrayerEntry(timeline, '2026-12-27T13:11').next.label).toBe('İkindi');
});

test.each([
  ['an official calendar', USKUDAR, '2027-01-01'],
  ['a change to daylight saving time', BERLIN, '2027-03-25'],
  ['an isha after midnight', REYKJAVIK, '2027-06-18'],
])('with %s, the next time is always the one that the app shows', async (_, region, date) => {
  const now = `${date}T09:00Z`;
  const timeline = await createWidgetTimeline({ now, slices: createPrayerSlices({ region }) });
  const days = listDates(date, 8).map((day) => getTimes(region, day));
  fc.assert(
    fc.property(fc.noBias(fc.nat(6 * MS_PER_DAY)), (elapsedMs) => {
      const readAt = Date.parse(now) + elapsedMs;
      const expected = getTimelinePosition(days, region.tz, readAt).next;
      const { next } = getWidgetEntry(timeline, 'NextPrayer', readAt);
      expect(next).toMatchObject({ time: expected.time, timestamp: expected.timestamp });
    }),
  );
});

test('each entry is replaced before its countdown could pass zero', async () => {
  const { prayerEntries } = await createWidgetTimeline();
  const overdueEntries = prayerEntries.filter(
    (entry, index) => entry.kind === 'prayer' && prayerEntries[index + 1].timestamp > entry.next.timestamp,
  );
  expect(overdueEntries).toEqual([]);
});

test.each([
  ['2027-01-01T12:00', '1 Ocak Cuma · 23 Recep 1448'],
  ['2027-01-01T23:59', '1 Ocak Cuma · 24 Recep 1448'],
  ['2027-01-02T00:00', '2 Ocak Cumartesi · 24 Recep 1448'],
])('the dates at %s are %s', async (time, expected) => {
  expect(readPrayerEntry(await createWidgetTimeline(), time).dateText).toBe(expected);
});

test('past the last stored day, the widget asks to open the app', async () => {
  const timeline = await createWidgetTimeline({ slices: createPrayerSlices({ dayCount: 2 }) });
  expect(readPrayerEntry(timeline, '2027-01-02T18:30').next.label).toBe('Yatsı');
  expect(readPrayerEntry(timeline, '2027-01-02T21:00').message).toBe('Vakitler için Vird’i açın');
});

test("a gap in the calendar never shows a later day's time as the next", async () => {
  const slices = createPrayerSlices();
  delete slices.calendars.recent[0].rows['2027-01-02'];
  const timeline = await createWidgetTimeline({ slices });
  const times = ['2027-01-01T22:00', '2027-01-02T12:00', '2027-01-03T01:00'];
  expect(times.map((time) => readPrayerEntry(timeline, time).kind)).toEqual(['notice', 'notice', 'prayer']);
});

test('a clock set back before the first entry gets a notice', async () => {
  expect(readPrayerEntry(await createWidgetTimeline(), '2026-12-31T09:00').kind).toBe('notice');
});

test('without a region, the widget asks to choose one', async () => {
  const timeline = await createWidgetTimeline({ slices: {} });
  expect(readPrayerEntry(timeline, '2027-01-01T10:00').message).toBe('Konum seçmek için Vird’i açın');
});

test('Arabic entries have Arabic names and digits', async () => {
  const timeline = await createWidgetTimeline({
    slices: { ...createPrayerSlices(), settings: { language: 'ar' } },
  });
  expect(readPrayerEntry(timeline, '2027-01-01T10:00').next).toMatchObject({ label: 'الظهر', time: '١٣:١٢' });
});

test.each(['2027-01-02T23:59', '2027-01-03T00:00'])(
  "the verse at %s device time is that date's",
  async (time) => {
    const { surah, ayah, arabic } = getDailyVerse(time.slice(0, 10), 'elmalili');
    expect(getWidgetEntry(await createWidgetTimeline(), 'DailyVerse', Date.parse(time))).toMatchObject({
      arabic,
      url: `vird://quran/${surah}?ayah=${ayah}`,
    });
  },
);

test('past the last verse, the widget asks to open the app', async () => {
  const entry = getWidgetEntry(await createWidgetTimeline(), 'DailyVerse', Date.parse('2027-01-09T12:00'));
  expect(entry.message).toBe('Günün ayeti için Vird’i açın');
});
