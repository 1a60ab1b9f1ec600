import { createRecordTable } from '../../support/seedData';

const seedData = {
  slices: {
    readingPositions: createRecordTable([
      { id: 'surah:2', reader: 'surah', surah: 2, ayah: 153, finished: false },
    ]),
    bookmarks: createRecordTable(
      [
        [2, 255],
        [3, 8],
        [13, 28],
        [94, 5],
      ].map(([surah, ayah]) => ({ id: `${surah}:${ayah}`, surah, ayah })),
    ),
  },
};

const pressControl =
  (role, key, values) =>
  ({ page, t }) =>
    page.getByRole(role, { name: t(key, values), exact: true }).click();

export const quranScreens = [
  { name: 'quran-surahs', path: '/quran', seedData },
  {
    name: 'quran-juz',
    path: '/quran',
    async prepare(context) {
      await pressControl('tab', 'quran:sections.juz')(context);
      await pressControl('button', 'quran:juzSurahs', { juz: 1 })(context);
    },
  },
  {
    name: 'quran-bookmarks',
    path: '/quran',
    seedData,
    prepare: pressControl('tab', 'quran:sections.bookmarks'),
  },
  { name: 'quran-search', path: '/quran?q=rahman' },
  { name: 'quran-reader', path: '/quran/2' },
  {
    name: 'quran-options',
    path: '/quran/2?ayah=255',
    prepare: pressControl('button', 'quran:reader.moreOptions'),
  },
  { name: 'quran-card', path: '/quran/67', prepare: pressControl('button', 'quran:reader.virtues') },
  {
    name: 'quran-share',
    path: '/quran/13?ayah=28',
    prepare: ({ page, t }) => page.getByTestId('verse-13:28').getByLabel(t('quran:verse.share')).click(),
  },
  { name: 'quran-mushaf', path: '/mushaf/42' },
  {
    name: 'quran-mushaf-verse',
    path: '/mushaf/604',
    prepare: ({ page }) => page.getByTestId('page-verse-112:1').click(),
  },
];
