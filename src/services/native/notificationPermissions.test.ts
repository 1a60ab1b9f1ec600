import { createNotificationPermissions } from './notificationPermissions';

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

function getState(response, alertSettings = null) {
  return createNotificationPermissions(
    { getPermissionsAsync: async () => response },
    alertSettings,
  ).getState();
}

test.each([
  ['a granted permission', 'granted', GRANTED],
  ['iOS before the prompt', 'requestable', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['Android 13 before the prompt', 'requestable', { status: 'denied', granted: false, canAskAgain: true }],
  ['a refused prompt', 'blocked', { status: 'denied', granted: false, canAskAgain: false }],
  ['Android 13 with the app’s switch off', 'blocked', { status: 'denied', granted: true, canAskAgain: true }],
])('%s is %s', async (_name, expected, response) => {
  expect((await getState(response)).notifications).toBe(expected);
});

test('Android reports a missing exact-alarm permission', async () => {
  expect((await getState(GRANTED, { canScheduleExactAlarms: () => false })).hasExactAlarms).toBe(false);
});

test('iOS always has exact alarms', async () => {
  expect((await getState(GRANTED)).hasExactAlarms).toBe(true);
});
