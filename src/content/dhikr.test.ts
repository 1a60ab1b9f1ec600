import { findDhikr, getDhikr, listDhikrParagraphs, resolveDhikrName } from './dhikr';

test.each(['YA LATİF', ' ya   latif ', 'Yâ-Latîf'])('the name %j is the same dhikr as "Yâ Latîf"', (name) => {
  expect(resolveDhikrName(name).dhikrId).toBe(resolveDhikrName('Yâ Latîf').dhikrId);
});

test.each(['subhanallah', 'SÜBHANALLAH', 'سبحان الله'])('the name %j is the library dhikr', (name) => {
  expect(resolveDhikrName(name).dhikrId).toBe('dua:subhanallah');
});

test.each(['surah:0', 'surah:115', 'name:100', 'dua:constructor'])('%s is not found', (dhikrId) => {
  expect(findDhikr(dhikrId)).toBeUndefined();
});

test.each(['surah:115', 'dua:added-later'])('the unknown stored id %s has a title and no text', (dhikrId) => {
  expect([getDhikr(dhikrId).title.tr, listDhikrParagraphs(dhikrId)]).toEqual(['Zikir', []]);
});

test.each([
  ['surah:1', 7],
  ['surah:9', 129],
  ['surah:112', 5],
])('%s has %d paragraphs, a separate basmala included', (dhikrId, expected) => {
  expect(listDhikrParagraphs(dhikrId)).toHaveLength(expected);
});
