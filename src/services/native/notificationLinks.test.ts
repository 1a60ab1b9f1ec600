import { createFakeNotificationLibrary } from '../../../test/support/fakeNotificationLibrary';
import { createNotificationLinks } from './notificationLinks';
import { createNotificationScheduler } from './notificationScheduler';

const PATH = 'routines/1';

async function createFixture() {
  const library = createFakeNotificationLibrary();
  const trigger = { type: 'weekly', weekday: 1, time: '06:30' };
  await createNotificationScheduler(library, 'ios').schedule({ id: 'reminder/1/1', path: PATH, trigger });
  return {
    links: createNotificationLinks(library),
    tapNotification: () => library.tapNotification(library.requests[0]),
    onOpen: jest.fn(),
  };
}

test('a cold-start tap is returned once', async () => {
  const { links, tapNotification } = await createFixture();
  tapNotification();
  expect([links.takeLaunchPath(), links.takeLaunchPath()]).toEqual([PATH, null]);
});

test('a cold-start tap does not reach the subscriber too', async () => {
  const { links, tapNotification, onOpen } = await createFixture();
  tapNotification();
  links.takeLaunchPath();
  links.subscribe(onOpen);
  expect(onOpen).not.toHaveBeenCalled();
});

test('a warm tap is not replayed when the root component is recreated', async () => {
  const { links, tapNotification, onOpen } = await createFixture();
  links.subscribe(onOpen);
  tapNotification();
  expect(links.takeLaunchPath()).toBeNull();
});

test('next week’s tap on the same request opens it again', async () => {
  const { links, tapNotification, onOpen } = await createFixture();
  links.subscribe(onOpen);
  tapNotification();
  tapNotification();
  expect(onOpen.mock.calls).toEqual([[PATH], [PATH]]);
});

test('a tap between launch and subscription is opened', async () => {
  const { links, tapNotification, onOpen } = await createFixture();
  links.takeLaunchPath();
  tapNotification();
  links.subscribe(onOpen);
  expect(onOpen.mock.calls).toEqual([[PATH]]);
});
