import type { HadithCollection, Narration } from '../../src/domain/duas/narration';
import type { LocalizedText } from '../../src/domain/language';
import { toArabicDigits } from '../../src/domain/text/digits';
import { ABU_DAWUD_BOOKS } from './books/abudawud';
import { BUKHARI_BOOKS } from './books/bukhari';
import { IBN_MAJAH_BOOKS } from './books/ibnmajah';
import { MUSLIM_BOOKS } from './books/muslim';
import { NASAI_BOOKS } from './books/nasai';
import { TIRMIDHI_BOOKS } from './books/tirmidhi';

const COLLECTIONS: Record<HadithCollection, { name: LocalizedText; books: Record<number, LocalizedText> }> = {
  bukhari: { name: { tr: 'Buhârî', ar: 'صحيح البخاري' }, books: BUKHARI_BOOKS },
  muslim: { name: { tr: 'Müslim', ar: 'صحيح مسلم' }, books: MUSLIM_BOOKS },
  abudawud: { name: { tr: 'Ebû Dâvûd', ar: 'سنن أبي داود' }, books: ABU_DAWUD_BOOKS },
  tirmidhi: { name: { tr: 'Tirmizî', ar: 'سنن الترمذي' }, books: TIRMIDHI_BOOKS },
  nasai: { name: { tr: 'Nesâî', ar: 'سنن النسائي' }, books: NASAI_BOOKS },
  ibnmajah: { name: { tr: 'İbn Mâce', ar: 'سنن ابن ماجه' }, books: IBN_MAJAH_BOOKS },
};
const INTRODUCTION_BOOK_NUMBER = 0;

export function formatCitation({ collection, book, chapter, number }: Narration): LocalizedText {
  const { name, books } = COLLECTIONS[collection];
  const bookName = books[book];
  if (!bookName) throw new Error(`Collection ${collection} has no book ${book}`);

  const arabicBookName = book === INTRODUCTION_BOOK_NUMBER ? bookName.ar : `كتاب ${bookName.ar}`;
  const chapterLabel =
    chapter === null ? { tr: '', ar: '' } : { tr: `, bab ${chapter}`, ar: `، باب ${chapter}` };
  return {
    tr: `${name.tr}, ${bookName.tr}${chapterLabel.tr} (no. ${number})`,
    ar: toArabicDigits(`${name.ar}، ${arabicBookName}${chapterLabel.ar} (رقم ${number})`),
  };
}
