import { createFakeNotificationLibrary } from '../../../test/support/fakeNotificationLibrary';
import { notifications } from '../../i18n/tr/notifications';
import { createNotificationScheduler } from './notificationScheduler';

const NOTIFICATION = {
  id: 'prayer/2027-01-07/dhuhr',
  kind: 'prayer',
  channel: 'adhan',
  trigger: { type: 'date', timestamp: Date.parse('2027-01-07T13:15+03:00') },
  title: 'Öğle namazı vakti',
  body: 'Üsküdar',
  path: 'sequence/tesbihat',
};

async function scheduleRequest(fields) {
  const library = createFakeNotificationLibrary();
  await createNotificationScheduler(library, 'android').schedule({ ...NOTIFICATION, ...fields });
  return library.requests[0];
}

async function createChannels(platform = 'android') {
  const library = createFakeNotificationLibrary();
  await createNotificationScheduler(library, platform).configureChannels(notifications.channels);
  return library;
}

test('a prayer time is a time-sensitive request with its id, text and timestamp', async () => {
  expect(await scheduleRequest({})).toMatchObject({
    identifier: NOTIFICATION.id,
    content: { title: 'Öğle namazı vakti', body: 'Üsküdar', interruptionLevel: 'timeSensitive' },
    trigger: { type: 'date', date: NOTIFICATION.trigger.timestamp },
  });
});

test.each([
  ['Sunday', 0, 1],
  ['Monday', 1, 2],
  ['Saturday', 6, 7],
])('%s, our weekday %i, is the library’s %i', async (_name, weekday, expectedWeekday) => {
  const { trigger } = await scheduleRequest({
    channel: 'reminder',
    trigger: { type: 'weekly', weekday, time: '06:30' },
  });
  expect(trigger).toEqual({
    type: 'weekly',
    weekday: expectedWeekday,
    hour: 6,
    minute: 30,
    channelId: 'reminder-v1',
  });
});

test('a daily repeat has a numeric hour and minute', async () => {
  const { trigger } = await scheduleRequest({ trigger: { type: 'daily', time: '00:05' } });
  expect(trigger).toMatchObject({ type: 'daily', hour: 0, minute: 5 });
});

test.each([
  ['adhan', 'adhan-v1', 'adhan_short.wav'],
  ['prayer', 'prayer-v1', true],
  ['silent', 'silent-v1', false],
])('a request for %s has channel %s and sound %s', async (channel, channelId, sound) => {
  expect(await scheduleRequest({ channel })).toMatchObject({ content: { sound }, trigger: { channelId } });
});

test('the adhan channel plays the short clip on the notification stream', async () => {
  const { channels, AndroidAudioUsage, AndroidImportance } = await createChannels();
  expect(channels['adhan-v1']).toMatchObject({
    name: 'Ezan',
    sound: 'adhan_short.wav',
    importance: AndroidImportance.HIGH,
    audioAttributes: { usage: AndroidAudioUsage.NOTIFICATION },
  });
});

test('the silent channel has no sound and no vibration', async () => {
  expect((await createChannels()).channels['silent-v1']).toMatchObject({ sound: null, enableVibrate: false });
});

test('a channel with the default sound omits the sound key', async () => {
  expect((await createChannels()).channels['reminder-v1']).not.toHaveProperty('sound');
});

test('iOS gets no channels', async () => {
  expect((await createChannels('ios')).channels).toEqual({});
});

test('a pending entry serializes exactly as the planned one', async () => {
  const scheduler = createNotificationScheduler(createFakeNotificationLibrary(), 'ios');
  await scheduler.schedule(NOTIFICATION);
  expect(JSON.stringify(await scheduler.listPending())).toBe(JSON.stringify([NOTIFICATION]));
});

test.each([
  ['alert', true],
  ['listOnly', false],
])('the foreground presentation %s sets banner and sound to %s', async (presentation, expected) => {
  const library = createFakeNotificationLibrary();
  createNotificationScheduler(library, 'ios').setForegroundHandler(() => presentation);
  expect(await library.handler.handleNotification({ request: await scheduleRequest({}) })).toEqual({
    shouldShowBanner: expected,
    shouldPlaySound: expected,
    shouldShowList: true,
    shouldSetBadge: false,
  });
});
