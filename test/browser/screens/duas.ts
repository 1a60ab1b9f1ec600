import { createRecordTable } from '../../support/seedData';

const FAVORITE_IDS = ['seyyidul-istigfar', 'salat-i-tefriciye', 'ayetel-kursi', 'yunus-tesbih', 'borc-duasi'];

const seedData = {
  slices: {
    duaFavorites: createRecordTable(FAVORITE_IDS.map((id, index) => ({ id, addedAt: index }))),
    jawshanPositions: createRecordTable([{ id: 'jawshan', chapter: 24 }]),
  },
};

const selectTab =
  (section) =>
  ({ page, t }) =>
    page.getByRole('tab', { name: t(`duas:sections.${section}`) }).click();

export const duasScreens = [
  { name: 'duas-topics', path: '/duas' },
  { name: 'duas-favorites', path: '/duas', seedData, prepare: selectTab('favorites') },
  { name: 'duas-sequence', path: '/duas/category/tesbihat' },
  { name: 'duas-prophets', path: '/duas/category/prophets' },
  { name: 'duas-text', path: '/duas/bismillahillezi' },
  { name: 'duas-jawshan-contents', path: '/duas', seedData, prepare: selectTab('jawshan') },
  { name: 'duas-jawshan-reader', path: '/jawshan', seedData },
  {
    name: 'duas-jawshan-chapters',
    path: '/jawshan',
    seedData,
    prepare: ({ page, t }) => page.getByRole('button', { name: t('duas:jawshan.goTo') }).click(),
  },
  { name: 'duas-sources', path: '/sources' },
  {
    name: 'duas-narrations',
    path: '/sources',
    async prepare({ page, t }) {
      await page.getByRole('radio', { name: t('duas:sources.sections.narrations') }).click();
      await page.getByRole('button', { name: t('duas:sources.narrationSections.notes') }).click();
    },
  },
];
