import { searchNames } from '../domain/names/search';
import { searchDhikrs } from './dhikrSearch';
import { listNames } from './names';

const findFirstNameIndex = (query) => searchNames(listNames(), query)[0]?.index;

test.each([
  ['halim', 33],
  ['  EL-HALİM ', 33],
  ['Yâ Latîf', 31],
  ['يا لطيف', 31],
  ['الحليم', 33],
  ['33', 33],
  ['٣٣', 33],
  ['vehhap', 17],
  ['ya vedut', 48],
  ['rezak', 18],
  ['acele etmeyen', 33],
  ['100', undefined],
])('the name search for %j gives name %s first', (query, expectedIndex) => {
  expect(findFirstNameIndex(query)).toBe(expectedIndex);
});

test.each(['reading', 'arabic'])('every name is the first result for its own %s', (field) => {
  expect(listNames().filter((name) => findFirstNameIndex(name[field]) !== name.index)).toEqual([]);
});

test.each([
  ['ihlas', 'surah:112'],
  ['YASİN SURESİ', 'surah:36'],
  ['ya latif', 'name:31'],
  ['subhanallah', 'dua:subhanallah'],
  ['tefriciye', 'dua:salat-i-tefriciye'],
])('the dhikr search for %j gives %s first', (query, expectedId) => {
  expect(searchDhikrs(query)[0].dhikrId).toBe(expectedId);
});
