import { loadTanzilVerses } from '../../../content/quran/tanzil';
import { splitIntoRuns } from './runs';

const verseTexts = loadTanzilVerses().map((verse) => verse.text);

test('a pause mark includes the preceding space as a no-break space', () => {
  expect(splitIntoRuns('ريب \u06DB فيه')).toEqual([
    { text: 'ريب', isMark: false },
    { text: '\u00A0\u06DB', isMark: true },
    { text: ' فيه', isMark: false },
  ]);
});

test('a hizb mark includes the following space as a no-break space', () => {
  expect(splitIntoRuns('\u06DE إن')[0]).toEqual({ text: '\u06DE\u00A0', isMark: true });
});

test('the verse end is one run with Arabic-Indic digits', () => {
  expect(splitIntoRuns('العظيم', 255).at(-1)).toEqual({ text: '\u00A0\u06DD٢٥٥', isMark: true });
});

test('the runs of every verse join back to the stored text', () => {
  const joinRuns = (text) =>
    splitIntoRuns(text)
      .map((run) => run.text)
      .join('')
      .replaceAll('\u00A0', ' ');
  expect(verseTexts.filter((text) => joinRuns(text) !== text)).toEqual([]);
});

test('no run of any verse ends inside a word', () => {
  const hasSplitWord = (runs) =>
    runs.slice(1).some((run, index) => /\S$/.test(runs[index].text) && /^\S/.test(run.text));
  expect(verseTexts.filter((text) => hasSplitWord(splitIntoRuns(text, 1)))).toEqual([]);
});

test('no text run of any verse contains a standalone mark', () => {
  const textRuns = verseTexts.flatMap((text) => splitIntoRuns(text)).filter((run) => !run.isMark);
  expect(textRuns.filter((run) => /[\u06D6-\u06DB\u06DE\u06E9]| \u06DC/.test(run.text))).toEqual([]);
});
