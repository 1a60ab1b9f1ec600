import type { Narration } from '../../src/domain/duas/narration';
import { computeNameCount } from '../../src/domain/names/abjad';
import type { Name, NamesSource } from '../../src/domain/names/types';
import type { BuildContext } from '../context';
import { formatCitation } from '../narration/citation';
import { NAME_ENTRIES } from './entries';

export const NAMES_NARRATION: Narration = {
  collection: 'tirmidhi',
  number: 3507,
  book: 48,
  chapter: 82,
  grade: 'weak',
};

export function createNames(): Name[] {
  return NAME_ENTRIES.map(([arabic, reading, turkishMeaning, arabicMeaning], entryIndex) => ({
    index: entryIndex + 1,
    arabic,
    reading,
    meaning: { tr: turkishMeaning, ar: arabicMeaning },
    count: computeNameCount(arabic),
  }));
}

export function buildNames(context: BuildContext): void {
  const source: NamesSource = {
    narration: NAMES_NARRATION,
    citation: formatCitation(NAMES_NARRATION),
    note: {
      tr: 'Zikir sayıları isimlerin ebced değeridir; hadise değil, geleneğe dayanır. Anlamlar bir yapay zekâ modeliyle yazılmıştır.',
      ar: 'أعداد الذكر هي قيم الأسماء بحساب الجُمَّل، ومستندها العادة لا الحديث. كُتبت المعاني بنموذج ذكاء اصطناعي.',
    },
  };
  context.writeJson('names/names.json', createNames());
  context.writeJson('names/source.json', source);
}
