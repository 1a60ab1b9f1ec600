import { addSubscription, createMemoRecord, createMemoSeed, NOW } from '../support/memoSeed';
import { createTally } from '../support/seedData';
import { pressButtonContaining } from './support/controls';
import { expect, test } from './support/test';

const THREE_RECORDS = ['112', '113', '114'].map((ref) => createMemoRecord('surah', ref));
const TALLIES = [
  createTally({ dhikrId: 'dua:subhanallah', date: '2027-01-05', count: 33 }),
  createTally({ dhikrId: 'dua:salavat', date: '2024-03-11', count: 4444 }),
];

function getPaywall(page) {
  return page.getByRole('dialog', { name: 'Vird Plus' });
}

test('acceptance 7: in the free tier with 3 memorisation records, adding a 4th opens the paywall', async ({
  page,
  app,
}) => {
  await app.launch('/memorisation', createMemoSeed(THREE_RECORDS));
  await pressButtonContaining(page, 'Ezber ekle');
  await pressButtonContaining(page, 'Fâtiha Sûresi');
  await pressButtonContaining(page, 'Ezbere ekle');
  await expect(getPaywall(page)).toContainText('3 etkin ezber sınırına ulaştınız');
  await pressButtonContaining(page, 'Şimdi değil');
  await page.goto('/memorisation');
  await expect(page.getByTestId(/^memo-record-/)).toHaveCount(3);
});

test('a purchase adds the custom text that the paywall interrupted', async ({ page, app }) => {
  await app.launch('/memorisation', createMemoSeed(THREE_RECORDS));
  await pressButtonContaining(page, 'Ezber ekle');
  await pressButtonContaining(page, 'Kendi metnimi yaz');
  await page.getByRole('textbox', { name: 'Başlık' }).fill('Yunus’tan');
  await page.getByRole('textbox', { name: 'Metin' }).fill('İlim ilim bilmektir');
  await pressButtonContaining(page, 'Ezbere ekle');
  await pressButtonContaining(page, 'Abone ol');
  await expect(page.getByRole('button', { name: 'Yunus’tan Seviye 0' })).toBeVisible();
});

test('resuming a paused record at the limit needs a purchase', async ({ page, app }) => {
  await app.launch(
    '/memorisation',
    createMemoSeed([...THREE_RECORDS, createMemoRecord('juz', '30', { active: false })]),
  );
  await pressButtonContaining(page, '30. Cüz: seçenekler');
  await pressButtonContaining(page, 'Ezbere devam et');
  await pressButtonContaining(page, 'Abone ol');
  await expect(page.getByTestId('memo-record-juz:30')).toContainText('bugün');
});

test('pausing a record makes room for another', async ({ page, app }) => {
  await app.launch(
    '/memorisation',
    createMemoSeed([...THREE_RECORDS, createMemoRecord('juz', '30', { active: false })]),
  );
  await pressButtonContaining(page, 'İhlâs Sûresi: seçenekler');
  await pressButtonContaining(page.getByRole('dialog'), 'Ara ver');
  await pressButtonContaining(page, '30. Cüz: seçenekler');
  await pressButtonContaining(page, 'Ezbere devam et');
  await expect(page.getByTestId('memo-record-juz:30')).toContainText('bugün');
});

test('adding from a dua page at the limit opens the paywall', async ({ page, app }) => {
  await app.launch('/duas/rabbena-atina', createMemoSeed(THREE_RECORDS));
  await pressButtonContaining(page, /ezber/i);
  await pressButtonContaining(page, 'Ezbere ekle');
  await expect(getPaywall(page)).toBeVisible();
});

for (const [storeStatus, expectedMessage] of [
  ['refusing', 'Mağaza, işlemi onaylamadı.'],
  ['unreachable', 'Mağazaya ulaşılamadı.'],
]) {
  test(`the user stays free and sees an error when the store is ${storeStatus}`, async ({ page, app }) => {
    await app.launch('/statistics', { dev: { storeStatus } });
    await pressButtonContaining(page, 'Vird Plus’a geç');
    await pressButtonContaining(page, 'Abone ol');
    await expect(getPaywall(page).getByRole('alert')).toContainText(expectedMessage);
    await pressButtonContaining(page, 'Şimdi değil');
    await expect(page.getByRole('button', { name: 'Vird Plus’a geç' })).toBeVisible();
  });
}

test('restoring without a subscription says that none was found', async ({ page, app }) => {
  await app.launch('/plus');
  await pressButtonContaining(page, 'Satın alımları geri yükle');
  await expect(page.getByRole('alert')).toContainText('etkin bir abonelik bulunamadı');
});

test('an offline subscriber stays one until expiry', async ({ page, app }) => {
  await app.launch(
    '/statistics',
    addSubscription({ now: NOW, dev: { storeStatus: 'unreachable' } }, Date.parse('2027-02-01T00:00Z')),
  );
  await expect(page.getByTestId('statistics-year')).toBeVisible();
  await app.reopenAt('2027-01-31T23:00Z');
  await expect(page.getByTestId('statistics-year')).toBeVisible();
  await app.reopenAt('2027-02-01T00:01Z');
  await expect(page.getByRole('button', { name: 'Vird Plus’a geç' })).toBeVisible();
});

test('a list shows an ad until the user subscribes', async ({ page, app }) => {
  await app.launch('/memorisation', { ...createMemoSeed(THREE_RECORDS), dev: { adSlot: 'visible' } });
  await expect(page.getByTestId('ad-slot')).toBeVisible();
  await app.setDevValue('subscription', 'subscribed');
  await app.reopenAt(NOW);
  await expect(page.getByTestId('ad-slot')).toHaveCount(0);
});

test('no ad appears on the counter or with a recited text', async ({ page, app }) => {
  await app.launch('/more', { ...createMemoSeed(THREE_RECORDS), dev: { adSlot: 'visible' } });
  for (const [path, contentTestId] of [
    ['/counter/free', 'counter-value'],
    ['/quran/112', 'layer-arabic'],
    ['/duas/rabbena-atina', 'layer-arabic'],
    ['/memorisation/review/surah:112', 'memo-arabic'],
  ]) {
    await page.goto(path);
    await expect(page.getByTestId(contentTestId).first()).toBeVisible();
    await expect(page.getByTestId('ad-slot')).toHaveCount(0);
  }
});

test("the statistics show a past year's total and daily counts", async ({ page, app }) => {
  await app.launch('/statistics', addSubscription({ now: NOW, tallies: TALLIES }));
  await expect(page.getByTestId('year-total')).toHaveText('33');
  await pressButtonContaining(page, 'Önceki yıl');
  await expect(page.getByTestId('statistics-year')).toHaveText('2024');
  await expect(page.getByTestId('year-total')).toHaveText('4.444');
  await pressButtonContaining(page, 'Mart');
  await expect(page.getByRole('img', { name: '11 Mart: 4.444' })).toBeVisible();
});

test('the annual summary is shared as a picture', async ({ page, app }) => {
  await app.launch('/statistics', addSubscription({ now: NOW, tallies: TALLIES }));
  await pressButtonContaining(page, 'Yıllık özeti paylaş');
  await pressButtonContaining(page.getByRole('dialog'), 'Paylaş');
  await expect
    .poll(() => app.getDevValue('lastShared'))
    .toEqual({ kind: 'image', content: expect.stringMatching(/^data:image\/png/) });
});
