import { compareJawshan } from './jawshan';

const REFERENCE = [{ chapter: 1, invocations: ['كَر\u06EAيمُ'], refrain: 'نُورُ' }];

function compareInvocations(...texts) {
  const chapter = { invocations: texts.map((arabic) => ({ arabic })), refrain: { arabic: 'نُورُ' } };
  return compareJawshan([{ kind: 'chapters', chapters: [chapter] }], REFERENCE);
}

test('accepts the same word in standard encoding', () => {
  expect(compareInvocations('كَر\u0656يمُ')).toEqual([]);
});

test.each([
  ['letter', 'كَل\u0656يمُ'],
  ['vowel', 'كَر\u0656يمَ'],
])('reports a changed %s', (_, arabic) => {
  expect(compareInvocations(arabic)).toEqual([expect.stringContaining('section 1, line 1')]);
});

test('reports a missing invocation', () => {
  expect(compareInvocations()).toEqual(['Jawshan section 1 has 1 lines, expected 2.']);
});
