import type { ArabicPassage } from './passage';
import type { Layers } from './settings';
import { toArabicDigits } from './text/digits';

/** A verse, dua or hadith in the form that is copied or shared. */
export interface ShareableText {
  title?: string;
  passages: readonly ArabicPassage[];
  reading?: string;
  meaning: string;
  /** The verse reference or the narration's citation. */
  source: string;
  /** Names the translation. It is included only with the meaning. */
  meaningCredit?: string;
}

// Ornate parentheses, because system fonts do not draw digits inside U+06DD.
function formatPassage({ arabic, ayah }: ArabicPassage): string {
  return ayah === undefined ? arabic : `${arabic} \uFD3F${toArabicDigits(String(ayah))}\uFD3E`;
}

/** Plain text with one paragraph for each layer in `layers`, followed by the source. */
export function formatShareableText(text: ShareableText, layers: Layers): string {
  const attribution = [text.source, layers.meaning && text.meaningCredit].filter(Boolean).join('\n');
  return [
    text.title,
    layers.arabic && text.passages.map(formatPassage).join(' '),
    layers.reading && text.reading,
    layers.meaning && text.meaning,
    attribution,
  ]
    .filter(Boolean)
    .join('\n\n');
}
