const ARABIC = 'بتثجحخدذرزسشصضطظغفقكلمنهةوي\u064E\u0650\u064F';
const LATIN = 'btschhdzrzsşsdtzğfkklmnhtvyeiü';

/** Spells vocalised Arabic in Turkish letters. */
export function generateReading(arabic: string): string {
  return [...arabic.replace(/(.)\u0651/g, '$1$1')]
    .map((character) => LATIN[ARABIC.indexOf(character)] ?? character)
    .join('')
    .replace(/e\u0640?[اى\u0670]/g, 'â')
    .replace(/i[yى](?![eiüy])/g, 'î')
    .replace(/üv(?![eiüv])/g, 'û')
    .replace(/[\u0600-\u06FF]/g, '');
}
