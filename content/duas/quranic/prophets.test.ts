import { foldText } from '../../../src/domain/text/normalize';
import { resolvePassage } from '../../quran/passage';
import { PROPHETS_PRAYERS } from './prophets';

const VOCATIVES = ['رب', 'ربنا', 'اللهم'];

function listWords(id) {
  const { range } = PROPHETS_PRAYERS.find((prayer) => prayer.id === id);
  return foldText(resolvePassage({ getPinnedFile: () => null }, range).arabic).split(' ');
}

test('has 35 prayers', () => {
  expect(PROPHETS_PRAYERS).toHaveLength(35);
});

test('each prayer starts at its own first word, which is a vocative in all but six', () => {
  const firstWords = PROPHETS_PRAYERS.map(({ id }) => [id, listWords(id)[0]]);
  expect(Object.fromEntries(firstWords.filter(([, word]) => !VOCATIVES.includes(word)))).toEqual({
    'hud-tevekkul': 'اني',
    'yakub-huzun': 'انما',
    'suayb-basari': 'وما',
    'eyyub-sifa': 'اني',
    'yunus-tesbih': 'لا',
    'muhammed-tevekkul': 'حسبي',
  });
});

test.each([
  ['musa-magfiret', 'لي'],
  ['yakub-huzun', 'الله'],
])('%s ends inside its verse, at its own last word', (id, expected) => {
  expect(listWords(id).at(-1)).toBe(expected);
});
