import fc from 'fast-check';

import { listDuas, searchDuas } from './duas';

const searchIds = (query) => searchDuas(query).map(({ id }) => id);

test.each([
  ['İSTİHARE', 'istihare-duasi'],
  ['ISTIHARE', 'istihare-duasi'],
  ['  ayetel   kursi ', 'ayetel-kursi'],
  ['ayetelkürsi', 'ayetel-kursi'],
  ['sübhan allah', 'subhanallah'],
  ['estağfurullah', 'estagfirullah'],
  ['salati tefriciye', 'salat-i-tefriciye'],
  ['tefriciyye', 'salat-i-tefriciye'],
  ['4.444', 'salat-i-tefriciye'],
  ['٤٤٤٤', 'salat-i-tefriciye'],
  ["seyyidü'l istiğfar", 'seyyidul-istigfar'],
  ['yemek duasi', 'yemek-duasi'],
  ['borç için okunacak dua', 'borc-duasi'],
  ['دعاء السفر', 'yolculuk-duasi'],
  ['استخاره', 'istihare-duasi'],
  ['آيَةُ الْكُرْسِيِّ', 'ayetel-kursi'],
])('"%s" ranks %s first', (query, expectedId) => {
  expect(searchIds(query)[0]).toBe(expectedId);
});

test.each([
  ['keyword', 'mezarlık', 'kabir-ziyareti'],
  ['prophet', 'yunus', 'yunus-tesbih'],
  ['category', 'uyku', 'yatarken'],
  ['reading', 'zehebez zameu', 'iftar-duasi'],
  ['meaning', 'damarlar', 'iftar-duasi'],
  ['Arabic text', 'ذهب الظمأ', 'iftar-duasi'],
  ['Quranic text in modern spelling', 'سبحانك إني كنت من الظالمين', 'yunus-tesbih'],
])('finds a dua by its %s', (_, query, expectedId) => {
  expect(searchIds(query)).toContain(expectedId);
});

test('ranks a title match above a keyword match', () => {
  const ids = searchIds('borç');
  expect(ids.filter((id) => ['kaygi-ve-uzuntu', 'borc-duasi'].includes(id))).toEqual([
    'borc-duasi',
    'kaygi-ve-uzuntu',
  ]);
});

test.each(['', '   ', '.*', 'xqzw'])('"%s" finds nothing', (query) => {
  expect(searchIds(query)).toEqual([]);
});

test('any title, in any case, ranks its dua first', () => {
  const formatters = [
    (dua) => dua.title.toLocaleUpperCase('tr'),
    (dua) => dua.title.toLowerCase(),
    (dua) => dua.arabicTitle,
  ];
  fc.assert(
    fc.property(fc.constantFrom(...listDuas()), fc.constantFrom(...formatters), (dua, formatTitle) => {
      expect(searchIds(formatTitle(dua))[0]).toBe(dua.id);
    }),
  );
});

test('any input gives a list without duplicates', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (query) => {
      const ids = searchIds(query);
      expect(new Set(ids).size).toBe(ids.length);
    }),
  );
});
