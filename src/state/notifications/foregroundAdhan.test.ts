import { createNotificationFixture } from '../../../test/support/fakeNotifications';
import { hasAdhanRecording } from '../../content/adhan';
import { settingsChanged } from '../settings';
import { subscribeToAdhan } from './foregroundAdhan';

const DHUHR = Date.parse('2027-01-07T13:15+03:00');
const ADHAN = {
  id: 'prayer/2027-01-07/dhuhr',
  kind: 'prayer',
  channel: 'adhan',
  trigger: { type: 'date', timestamp: DHUHR },
};

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

async function subscribeAtDhuhr() {
  const fixture = await createNotificationFixture();
  const onAdhan = jest.fn();
  subscribeToAdhan(fixture.store, fixture.services, onAdhan);
  fixture.services.clock.timestamp = DHUHR;
  return { ...fixture, onAdhan };
}

test('the whole adhan replaces the notification’s short clip', async () => {
  const { scheduler, onAdhan } = await subscribeAtDhuhr();
  expect(scheduler.foregroundHandler(ADHAN)).toBe('listOnly');
  expect(onAdhan).toHaveBeenCalledWith(ADHAN);
});

test('it plays once when both the clock and the notification report it', async () => {
  const { scheduler, onAdhan } = await subscribeAtDhuhr();
  jest.advanceTimersByTime(60_000);
  scheduler.foregroundHandler(ADHAN);
  expect(onAdhan).toHaveBeenCalledTimes(1);
});

test('the clock alone plays it, if the build has the recording', async () => {
  const { onAdhan } = await subscribeAtDhuhr();
  jest.advanceTimersByTime(60_000);
  expect(onAdhan).toHaveBeenCalledTimes(hasAdhanRecording() ? 1 : 0);
});

test('the clock does not play it in the background', async () => {
  const { services, onAdhan } = await subscribeAtDhuhr();
  services.lifecycle.setForeground(false);
  jest.advanceTimersByTime(60_000);
  expect(onAdhan).not.toHaveBeenCalled();
});

test.each([
  ['in silent mode', ({ services }) => (services.adhanPlayer.isSilentMode = () => true)],
  ['when muted', ({ store }) => store.dispatch(settingsChanged({ adhanMuted: true }))],
  ['half an hour late', ({ services }) => (services.clock.timestamp += 30 * 60_000)],
])('it does not play %s', async (_name, arrange) => {
  const fixture = await subscribeAtDhuhr();
  arrange(fixture);
  jest.advanceTimersByTime(60_000);
  fixture.scheduler.foregroundHandler(ADHAN);
  expect(fixture.onAdhan).not.toHaveBeenCalled();
});

test('the system presents any other notification', async () => {
  const { scheduler } = await subscribeAtDhuhr();
  expect(scheduler.foregroundHandler({ ...ADHAN, id: 'test', kind: 'test' })).toBe('alert');
});
