import { createPrayerSlices } from '../../support/prayerSeed';
import { createRecordTable } from '../../support/seedData';
import { expect } from './test';

/** Üsküdar at noon on Thursday 7 January 2027. Dhuhr is at 13:15. */
export function createNotificationSeed({ reminders = [], ...seedData } = {}) {
  return {
    now: '2027-01-07T12:00+03:00',
    ...seedData,
    slices: { ...createPrayerSlices(), reminders: createRecordTable(reminders), ...seedData.slices },
  };
}

/** Waits for an entry with `fields` in the stand-in's pending or delivered list, and returns it. */
export async function waitForNotification(app, listName, fields) {
  const matcher = expect.objectContaining(fields);
  const listEntries = () => app.getDevValue(`${listName}Notifications`);
  await expect.poll(listEntries).toContainEqual(matcher);
  return (await listEntries()).find((entry) => matcher.asymmetricMatch(entry));
}

export async function tapNotification({ page, app }, fields, { isColdStart = false } = {}) {
  const { id } = await waitForNotification(app, 'delivered', fields);
  await Promise.all([
    isColdStart && page.waitForEvent('load'),
    app.setDevValue('notificationTap', { id, isColdStart }),
  ]);
}
