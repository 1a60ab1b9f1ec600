import { PAIRED_STOP, STOPS, UNREAD_SIGNS } from './rules';

/** The words between two stops, and the punctuation that follows them. */
interface Phrase {
  words: string[];
  punctuation: string;
}

const STOP_SIGNS = Object.keys(STOPS).join('');
const TOKEN = new RegExp(`[${STOP_SIGNS}]|[^\\s${STOP_SIGNS}]+`, 'g');
const STOP_PAIR = new RegExp(`${PAIRED_STOP}([^${STOP_SIGNS}]+${PAIRED_STOP})`, 'g');

export function splitPhrases(arabic: string): Phrase[] {
  const phrases: Phrase[] = [];
  for (const token of arabic.replace(STOP_PAIR, '$1').match(TOKEN) ?? []) {
    if (UNREAD_SIGNS.includes(token)) continue;
    const phrase = phrases.at(-1);
    if (!STOP_SIGNS.includes(token)) {
      if (phrase?.punctuation === '') phrase.words.push(token);
      else phrases.push({ words: [token], punctuation: '' });
    } else if (phrase) {
      // Of adjacent stops the last is written; a line break keeps the one before it.
      phrase.punctuation = `${token === '\n' ? phrase.punctuation : ''}${STOPS[token]}`;
    }
  }
  return phrases;
}
