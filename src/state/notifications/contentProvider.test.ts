import { createNotificationFixture } from '../../../test/support/fakeNotifications';
import { USKUDAR } from '../../../test/support/prayerSeed';
import { createReminder } from '../../../test/support/reminderSeed';
import { getDailyHadith } from '../../content/dailyHadith';
import { getDailyVerse } from '../../content/dailyVerse';
import { listDates } from '../../domain/dates';
import { getDefaultPrayerAlert } from '../../domain/notifications/records';
import { createContentProvider } from './contentProvider';
import { dailyAlerts } from './records';
import { syncNotifications } from './scheduler';

const DAY = { date: '2027-01-07', dhuhr: '13:15' };
const content = createContentProvider({ language: 'tr', meaningEdition: 'rowwad' }, USKUDAR);

test('a prayer notification names the place and opens that prayer’s tesbihat', () => {
  expect(content.getPrayerContent(getDefaultPrayerAlert('dhuhr'), DAY)).toEqual({
    title: 'Öğle namazı vakti',
    body: 'Üsküdar, İstanbul · 13:15',
    path: 'sequence/tesbihat?prayer=dhuhr&date=2027-01-07',
  });
});

test.each([
  ['tr', -10, 'Öğle namazına 10 dakika kaldı'],
  ['ar', -10, 'صلاة الظهر بعد ١٠ دقائق'],
  ['ar', -2, 'صلاة الظهر بعد دقيقتين'],
])('in %s, an offset of %i does not claim that the time has come', (language, offsetMinutes, expected) => {
  const alert = { ...getDefaultPrayerAlert('dhuhr'), offsetMinutes };
  expect(createContentProvider({ language }, USKUDAR).getPrayerContent(alert, DAY).title).toBe(expected);
});

test('the morning prayer’s before-end reminder names sunrise', () => {
  const { body } = content.getBeforeEndContent({ id: 'imsak', beforeEndMinutes: 30 }, '08:22');
  expect(body).toBe('Güneşin doğmasına 30 dakika kaldı (08:22) · Üsküdar, İstanbul');
});

test.each([
  [{ dhikrId: 'surah:18', label: '' }, 'quran/18'],
  [{ dhikrId: 'dua:salavat', label: '' }, 'duas/salavat'],
  [{ dhikrId: 'name:33', label: '' }, 'counter/name/33'],
  [{ dhikrId: 'free:a/b?', label: 'A/b ?' }, 'counter/free/A%2Fb%20%3F'],
  [null, 'dhikr'],
])('a reminder for %j opens %s', (item, expectedPath) => {
  expect(content.getReminderContent(createReminder(1, { item })).path).toBe(expectedPath);
});

test.each([
  ['verse', (date) => getDailyVerse(date, 'elmalili')],
  ['hadith', getDailyHadith],
])('each day’s %s notification has that day’s text', async (id, getDailyText) => {
  const { store, scheduler } = await createNotificationFixture();
  store.dispatch(dailyAlerts.saveRecord({ id, enabled: true, time: '09:00' }));
  await store.dispatch(syncNotifications());
  expect((await scheduler.listPending()).filter(({ kind }) => kind === 'daily')).toMatchObject(
    listDates('2027-01-08', 7).map((date) => ({
      body: expect.stringContaining(getDailyText(date).meaning),
      trigger: { timestamp: Date.parse(`${date}T09:00+03:00`) },
    })),
  );
});

test('the verse notification shows and credits the chosen edition', () => {
  const { meaning } = getDailyVerse(DAY.date, 'rowwad');
  expect(content.getDailyContent('verse', DAY.date).body).toBe(`${meaning}\nMeal: Rowwad Tercüme Merkezi`);
});

test('the hadith notification opens Home at the hadith', () => {
  expect(content.getDailyContent('hadith', DAY.date).path).toBe('?section=hadith');
});
