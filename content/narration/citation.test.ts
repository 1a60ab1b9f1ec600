import { formatCitation } from './citation';

const narration = { collection: 'bukhari', number: 6306, book: 80, chapter: 2, grade: 'sahih' };

test('formats the Turkish citation', () => {
  expect(formatCitation(narration).tr).toBe('Buhârî, Deavât, bab 2 (no. 6306)');
});

test('formats the Arabic citation with Arabic digits', () => {
  expect(formatCitation(narration).ar).toBe('صحيح البخاري، كتاب الدعوات، باب ٢ (رقم ٦٣٠٦)');
});

test("does not call Ibn Majah's introduction a book", () => {
  const citation = formatCitation({
    ...narration,
    collection: 'ibnmajah',
    number: 224,
    book: 0,
    chapter: 17,
  });
  expect(citation.ar).toBe('سنن ابن ماجه، المقدمة، باب ١٧ (رقم ٢٢٤)');
});

test('omits an unconfirmed chapter', () => {
  expect(formatCitation({ ...narration, chapter: null })).toEqual({
    tr: 'Buhârî, Deavât (no. 6306)',
    ar: 'صحيح البخاري، كتاب الدعوات (رقم ٦٣٠٦)',
  });
});

test('throws on an unknown book', () => {
  expect(() => formatCitation({ ...narration, book: 98 })).toThrow('Collection bukhari has no book 98');
});
