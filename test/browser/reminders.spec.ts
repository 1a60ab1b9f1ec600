import { createReminder, FRIDAY_REMINDER, MONDAY_ROUTINE } from '../support/reminderSeed';
import { getButton } from './support/controls';
import { createNotificationSeed, tapNotification, waitForNotification } from './support/notifications';
import { expect, test } from './support/test';

const ROUTINE_FIELDS = { title: MONDAY_ROUTINE.title };
const getRoutineHeading = (page) => page.getByRole('heading', { name: MONDAY_ROUTINE.title });
const getTimeInput = (page) => page.getByLabel('Saati yazın ya da seçin');
const openTimePicker = (page) => page.getByRole('button', { name: /^Saati değiştir/ }).click();

async function typeTime(page, text) {
  await openTimePicker(page);
  await getTimeInput(page).fill(text);
  await getButton(page, 'Tamam').click();
}

test('acceptance 9: a routine for 06:30 Monday arrives, and tapping it opens the routine', async ({
  page,
  app,
}) => {
  await app.launch('/reminders', createNotificationSeed({ dev: { notificationPermission: 'requestable' } }));
  await getButton(page, 'Rutin ekle').click();
  await page.getByLabel('Başlık').fill(MONDAY_ROUTINE.title);
  await typeTime(page, '6.30');
  await page.getByRole('checkbox', { name: 'Her gün' }).click();
  await page.getByRole('checkbox', { name: 'Pazartesi' }).click();
  await getButton(page, 'Adım ekle').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sübhânallah' }).first().click();
  await expect(page.getByTestId('next-occurrence')).toHaveText('11 Ocak Pazartesi · 3 gün 18 saat sonra');
  await getButton(page, 'Kaydet').click();
  await expect(page.getByRole('switch', { name: MONDAY_ROUTINE.title })).toBeChecked();
  await waitForNotification(app, 'pending', ROUTINE_FIELDS);

  await app.reopenAt('2027-01-11T06:31+03:00');
  await tapNotification(
    { page, app },
    { ...ROUTINE_FIELDS, deliveredAt: Date.parse('2027-01-11T06:30+03:00') },
  );
  await expect(getRoutineHeading(page)).toBeVisible();
  await expect(page.getByTestId('counter-target')).toContainText('33');
});

test('a cold-start tap opens the routine once, and next week’s tap opens it again', async ({ page, app }) => {
  await app.launch('/', createNotificationSeed({ reminders: [MONDAY_ROUTINE] }));
  await waitForNotification(app, 'pending', ROUTINE_FIELDS);
  for (const monday of ['2027-01-11', '2027-01-18']) {
    await app.reopenAt(`${monday}T06:31+03:00`);
    await tapNotification({ page, app }, ROUTINE_FIELDS, { isColdStart: true });
    await expect(getRoutineHeading(page)).toBeVisible();
    await getButton(page, 'Geri').click();
    await expect(getButton(page, 'Ezanı sessize al')).toBeVisible();
    await page.goto('/');
    await expect(getButton(page, 'Ezanı sessize al')).toBeVisible();
  }
});

test('a reminder opens its item', async ({ page, app }) => {
  await app.launch('/', createNotificationSeed({ reminders: [FRIDAY_REMINDER] }));
  await waitForNotification(app, 'pending', { kind: 'reminder' });
  await app.reopenAt('2027-01-08T10:01+03:00');
  await tapNotification({ page, app }, { kind: 'reminder' });
  await expect(page.getByRole('heading', { name: 'Kehf' })).toBeVisible();
});

test('a deleted routine’s link gets a kind message', async ({ page, app }) => {
  const reminders = [{ ...MONDAY_ROUTINE, deleted: true }];
  await app.launch(`/routines/${MONDAY_ROUTINE.id}`, createNotificationSeed({ reminders }));
  await expect(page.getByText('Bu rutin artık yok')).toBeVisible();
});

test('a routine begun before midnight keeps its count, also after a relaunch', async ({ page, app }) => {
  const seedData = createNotificationSeed({ reminders: [MONDAY_ROUTINE], now: '2027-01-07T23:58+03:00' });
  await app.launch('/dhikr', seedData);
  await page.getByText(MONDAY_ROUTINE.title).click();
  await page.getByTestId('counter-pad').click();
  await app.reopenAt('2027-01-08T00:02+03:00');
  await page.getByTestId('counter-pad').click();
  await expect(page.getByTestId('counter-value')).toHaveText('2');
  await page.goto('/');
  await expect(page.getByTestId('counter-value')).toHaveText('2');
});

test('a routine left open since last week starts afresh from its notification', async ({ page, app }) => {
  await app.launch(`/routines/${MONDAY_ROUTINE.id}`, createNotificationSeed({ reminders: [MONDAY_ROUTINE] }));
  await page.getByTestId('counter-pad').click();
  await expect(page.getByTestId('counter-value')).toHaveText('1');
  await waitForNotification(app, 'pending', ROUTINE_FIELDS);
  await app.setClock('2027-01-11T06:31+03:00');
  await tapNotification({ page, app }, ROUTINE_FIELDS);
  await expect(page.getByTestId('counter-value')).toHaveText('0');
});

test('steps can be reordered, given a count and removed', async ({ page, app }) => {
  await app.launch(
    `/reminders/edit?id=${MONDAY_ROUTINE.id}`,
    createNotificationSeed({ reminders: [MONDAY_ROUTINE] }),
  );
  await getButton(page, 'el-Latîf: yukarı taşı').click();
  await getButton(page, 'el-Latîf: düzenle').click();
  await page.getByLabel('Hedef sayısı').fill('4.444');
  await getButton(page, 'Tamam').click();
  await getButton(page, 'İhlâs Sûresi: düzenle').click();
  await getButton(page, 'Adımı çıkar').click();
  await expect(page.getByTestId('routine-step')).toHaveText([/el-Latîf.*4\.444/, /Estağfirullah/]);
});

test('deleting a reminder can be undone', async ({ page, app }) => {
  await app.launch('/reminders', createNotificationSeed({ reminders: [FRIDAY_REMINDER] }));
  await page.getByRole('button', { name: FRIDAY_REMINDER.title }).click();
  await getButton(page, 'Sil').click();
  await expect(page.getByText('Virdinize bir vakit ayırın')).toBeVisible();
  await getButton(page, 'Geri al').click();
  await expect(page.getByRole('switch', { name: FRIDAY_REMINDER.title })).toBeChecked();
});

test('the list shows an edit after saving', async ({ page, app }) => {
  await app.launch('/reminders', createNotificationSeed({ reminders: [FRIDAY_REMINDER, createReminder(1)] }));
  await page.getByRole('button', { name: FRIDAY_REMINDER.title }).click();
  await typeTime(page, '٠٦:٣٠');
  await getButton(page, 'Kaydet').click();
  await expect(page.getByRole('button', { name: `06:30 ${FRIDAY_REMINDER.title}` })).toBeInViewport();
});

test('a reminder’s switch cancels its notification', async ({ page, app }) => {
  await app.launch('/reminders', createNotificationSeed({ reminders: [FRIDAY_REMINDER] }));
  const notification = await waitForNotification(app, 'pending', { kind: 'reminder' });
  await page.getByRole('switch', { name: FRIDAY_REMINDER.title }).click();
  await expect.poll(() => app.getDevValue('pendingNotifications')).not.toContainEqual(notification);
});

test('the dial sets any minute of the day', async ({ page, app }) => {
  await app.launch('/reminders/edit');
  await openTimePicker(page);
  for (const name of ['Öğleden sonra', '21', '45'])
    await page.getByRole('radio', { name, exact: true }).click();
  await getButton(page, 'Dakika: artır').click();
  await expect(getTimeInput(page)).toHaveValue('21:46');
});

test('an impossible time is refused with its cause', async ({ page, app }) => {
  await app.launch('/reminders/edit');
  await typeTime(page, '٢٥:٣٠');
  await expect(page.getByRole('alert')).toContainText('Saat 0 ile 23 arasında olmalı.');
});

test('the daily hadith arrives at the chosen time and opens Home', async ({ page, app }) => {
  await app.launch('/reminders', createNotificationSeed());
  await page.getByRole('button', { name: 'Günün hadisi' }).click();
  await getTimeInput(page).fill('1245');
  await getButton(page, 'Tamam').click();
  await waitForNotification(app, 'pending', { kind: 'daily' });
  await app.reopenAt('2027-01-07T12:46+03:00');
  await tapNotification({ page, app }, { title: 'Günün hadisi' });
  await expect(getButton(page, 'Ezanı sessize al')).toBeVisible();
});

test.describe('with five reminders and routines', () => {
  const reminders = [MONDAY_ROUTINE, ...[1, 2, 3, 4].map((index) => createReminder(index))];

  test('a sixth opens the paywall, and a purchase leads on to the editor', async ({ page, app }) => {
    await app.launch('/reminders', createNotificationSeed({ reminders }));
    await getButton(page, 'Hatırlatıcı ekle').click();
    await getButton(page, 'Abone ol').click();
    await expect(page.getByRole('heading', { name: 'Yeni hatırlatıcı' })).toBeVisible();
  });

  test('a sixth from a link opens the paywall on saving, and a purchase saves it', async ({ page, app }) => {
    await app.launch('/reminders/edit', createNotificationSeed({ reminders }));
    await page.getByLabel('Başlık').fill('Altıncı');
    await getButton(page, 'Kaydet').click();
    await getButton(page, 'Abone ol').click();
    await waitForNotification(app, 'pending', { title: 'Altıncı' });
  });
});
