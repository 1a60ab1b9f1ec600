import { listDailyHadith } from './dailyHadith';
import { listDuas } from './duas';
import { listVirtues } from './virtues';
import { getKerahatNarration, listVoluntaryPrayers } from './voluntaryPrayers';

const SUPERSCRIPT_ALEF = '\u0670';
// Words whose long â has no letter. Without the sign, a reader who follows the vowels shortens it.
const UNWRITTEN_LONG_A = /^[وفبلك]?(الرحمن|إله|هذا|هذه|هذين|هكذا|هؤلاء|ذلك|أولئك|لكن|السموات)$/;

const texts = [
  ...listDuas(),
  ...listDailyHadith(),
  ...listVirtues(),
  ...listVoluntaryPrayers().map(({ source }) => source),
  getKerahatNarration(),
];

test('an unwritten long â has a superscript alef', () => {
  const unmarkedWords = texts
    .flatMap(({ arabic }) => arabic.match(/[\p{L}\p{M}]+/gu))
    .filter((word) => UNWRITTEN_LONG_A.test(word.replace(/\p{M}/gu, '')) && !word.includes(SUPERSCRIPT_ALEF));
  expect(unmarkedWords).toEqual([]);
});

test('Turkish titles and meanings use the typographic apostrophe', () => {
  const prose = texts.flatMap(({ title = '', meaning }) => [title, meaning]);
  expect(prose.filter((text) => text.includes("'"))).toEqual([]);
});
