import { createFakeServices } from '../../../test/support/fakeServices';
import { incrementCounter } from '../counter/counterActions';
import { observeState } from '../observeState';
import { settingsChanged } from '../settings';
import { loadStore } from '../store';
import { signedIn } from './account';
import { CHANGE_DEBOUNCE_MS, OPEN_DELAY_MS, startAccountListeners } from './listeners';

const ACCOUNT = { id: 'a', email: 'ali@example.com' };
const DHIKR = { dhikrId: 'free:', label: '', defaultTarget: 1000 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Secure storage is unreadable, so each sync starts and then fails without a request. */
async function launchApp(status) {
  const services = createFakeServices(
    { secureStorage: { getItem: () => Promise.reject(new Error('locked')) } },
    { slices: { account: { owner: ACCOUNT, status } } },
  );
  const store = await loadStore(services);
  const onSyncStart = jest.fn();
  const isRunning = () => store.getState().syncStatus.phase === 'running';
  observeState(
    store,
    () => [isRunning()],
    () => isRunning() && onSyncStart(),
  );
  startAccountListeners(store, services);
  await jest.advanceTimersByTimeAsync(OPEN_DELAY_MS);
  return { store, lifecycle: services.lifecycle, onSyncStart };
}

async function launchSignedInApp() {
  const app = await launchApp('signedIn');
  app.onSyncStart.mockClear();
  return app;
}

test('syncs at launch', async () => {
  const { onSyncStart } = await launchApp('signedIn');
  expect(onSyncStart).toHaveBeenCalledTimes(1);
});

test('stays signed in when secure storage is unreadable', async () => {
  const { store } = await launchApp('signedIn');
  expect(store.getState().account.status).toBe('signedIn');
});

test('syncs at sign-in', async () => {
  const { store, onSyncStart } = await launchApp('guest');
  store.dispatch(signedIn(ACCOUNT));
  expect(onSyncStart).toHaveBeenCalledTimes(1);
});

test('never syncs for a guest', async () => {
  const { store, onSyncStart } = await launchApp('guest');
  store.dispatch(incrementCounter(DHIKR));
  await jest.runAllTimersAsync();
  expect(onSyncStart).not.toHaveBeenCalled();
});

test('syncs on a return to the foreground', async () => {
  const { lifecycle, onSyncStart } = await launchSignedInApp();
  lifecycle.setForeground(false);
  lifecycle.setForeground(true);
  await jest.advanceTimersByTimeAsync(OPEN_DELAY_MS);
  expect(onSyncStart).toHaveBeenCalledTimes(1);
});

test('does not sync while taps keep coming', async () => {
  const { store, onSyncStart } = await launchSignedInApp();
  for (let index = 0; index < 50; index += 1) {
    store.dispatch(incrementCounter(DHIKR));
    await jest.advanceTimersByTimeAsync(CHANGE_DEBOUNCE_MS - 1);
  }
  expect(onSyncStart).not.toHaveBeenCalled();
});

test('syncs once after the last tap, even if that sync fails', async () => {
  const { store, onSyncStart } = await launchSignedInApp();
  store.dispatch(incrementCounter(DHIKR));
  await jest.runAllTimersAsync();
  expect(onSyncStart).toHaveBeenCalledTimes(1);
});

test('syncs a waiting change when the app moves to the background', async () => {
  const { store, lifecycle, onSyncStart } = await launchSignedInApp();
  store.dispatch(incrementCounter(DHIKR));
  lifecycle.setForeground(false);
  expect(onSyncStart).toHaveBeenCalledTimes(1);
});

test('does not sync a device setting', async () => {
  const { store, onSyncStart } = await launchSignedInApp();
  store.dispatch(settingsChanged({ adhanMuted: true, fontScale: 1.5 }));
  await jest.runAllTimersAsync();
  expect(onSyncStart).not.toHaveBeenCalled();
});
