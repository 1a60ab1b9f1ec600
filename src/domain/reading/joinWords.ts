import { KASRA_START_WORDS } from './rules';
import { HA, HAMZA, KAF, LAM, MEEM, NUN, TA, TA_MARBUTA, WAW, YA } from './signs';
import { createSound, getConsonants, type Sound, type Vowel, type Word } from './sound';

/** The size of "Bismillâhirrahmânirrahîm". A longer run is split at a sun letter so that lines can wrap. */
const MAX_JOINED_SOUND_COUNT = 12;
const PLURAL_PRONOUN_ENDING = new RegExp(`[${HA}${KAF}${TA}]${MEEM}$`);

function getStartVowel(sounds: Sound[]): Vowel {
  const [first] = sounds;
  const hasArticle = first && (first.role !== null || (first.letter === LAM && first.vowel !== null));
  if (hasArticle) return 'fatha';
  const firstVowel = sounds.find((sound) => sound.vowel !== null)?.vowel;
  return firstVowel === 'damma' && !KASRA_START_WORDS.includes(getConsonants(sounds)) ? 'damma' : 'kasra';
}

/** Pronounces a joining alif that has no word to join: elhamdü, ihdinâ, üd'û. */
function applyStart(sounds: Sound[]): Sound[] {
  const start = createSound(HAMZA, getStartVowel(sounds));
  // A second hamza becomes a long vowel: îtûnî.
  if (sounds[0]?.letter === HAMZA) return [{ ...start, length: 'long' }, ...sounds.slice(1)];
  // The article is not split off here.
  return [start, ...sounds.map((sound) => (sound.role === 'articleLam' ? { ...sound, role: null } : sound))];
}

/** Gives the last word of a phrase its pausal form. */
function applyStop(sounds: Sound[]): void {
  const last = sounds.at(-1);
  if (!last) return;
  if (last.letter === TA_MARBUTA) {
    last.letter = HA;
    last.vowel = null;
  } else if (last.length === 'longAtStop' || (last.hasTanwin && last.vowel === 'fatha')) {
    last.length = 'long';
  } else if (last.length !== 'long') {
    last.vowel = null;
  }
  last.hasTanwin = false;
  mergeFinalSemivowel(sounds);
}

/** A waw or ya that has lost its vowel lengthens a matching vowel before it: hüve becomes hû. */
function mergeFinalSemivowel(sounds: Sound[]): void {
  const last = sounds.at(-1);
  const previous = sounds.at(-2);
  if (!last || !previous || last.vowel !== null || last.isDoubled) return;
  if (
    (last.letter === WAW && previous.vowel === 'damma') ||
    (last.letter === YA && previous.vowel === 'kasra')
  ) {
    previous.length = 'long';
    sounds.pop();
  }
}

/** The vowel that a final sukun takes before a joining alif: minel, aleykümüs, kulil. */
function getLinkingVowel(sounds: Sound[]): Vowel {
  const consonants = getConsonants(sounds);
  if (consonants.endsWith(MEEM + NUN) && sounds.at(-2)?.vowel === 'kasra') return 'fatha';
  return PLURAL_PRONOUN_ENDING.test(consonants) || consonants.endsWith(WAW) ? 'damma' : 'kasra';
}

/** Ends a word with the short vowel that a following joining alif needs. */
function applyLink(sounds: Sound[]): void {
  const last = sounds.at(-1);
  if (!last) return;
  last.length = 'short';
  last.vowel ??= getLinkingVowel(sounds);
  if (last.hasTanwin) {
    last.hasTanwin = false;
    sounds.push(createSound(NUN, 'kasra'));
  }
}

/** The name of God keeps its first vowel in "yâ Allâh" and "Allâhü Allâh". */
function keepsStartVowel(previous: Sound[], sounds: Sound[]): boolean {
  return sounds[0]?.role === 'nameOfGod' && [YA, HAMZA + LAM + HA].includes(getConsonants(previous));
}

function splitAfterArticles(run: Sound[]): Sound[][] {
  const end = run.findIndex((sound) => sound.role === 'articleLam') + 1;
  return end === 0 ? [run] : [run.slice(0, end), ...splitAfterArticles(run.slice(end))];
}

function splitLongRun(run: Sound[]): Sound[][] {
  if (run.length <= MAX_JOINED_SOUND_COUNT) return [run];
  const index = run.map((sound) => sound.role).lastIndexOf('sunLetter');
  const sunLetter = run[index];
  if (!sunLetter) return [run];
  return [
    ...splitLongRun([...run.slice(0, index), createSound(sunLetter.letter, null)]),
    [{ ...sunLetter, isDoubled: false }, ...run.slice(index + 1)],
  ];
}

/** Turns the words of one phrase into the runs of sounds that are written without a space. */
export function joinWords(words: Word[]): Sound[][] {
  const runs: Sound[][] = [];
  for (const word of words) {
    // The passes below mutate sounds, and parsed words are cached.
    const sounds = word.sounds.map((sound) => ({ ...sound }));
    const previous = runs.at(-1);
    if (!word.joinsPrevious) {
      runs.push(sounds);
    } else if (!previous || keepsStartVowel(previous, sounds)) {
      runs.push(applyStart(sounds));
    } else {
      applyLink(previous);
      previous.push(...sounds);
    }
  }
  applyStop(runs.at(-1) ?? []);
  return runs.flatMap(splitAfterArticles).flatMap(splitLongRun);
}
