import { sortByName } from './sortByName';

test('Arabic names are in the order of the Arabic alphabet, whatever their hamza', () => {
  const places = ['أنقرة', 'بورصة', 'إسطنبول', 'آغري'].map((ar) => ({ name: { tr: '', ar } }));
  expect(sortByName(places, 'ar').map(({ name }) => name.ar)).toEqual(['إسطنبول', 'آغري', 'أنقرة', 'بورصة']);
});
