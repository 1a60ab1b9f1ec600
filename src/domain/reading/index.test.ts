import fc from 'fast-check';

import { generateReading } from '.';

describe('ordinary spelling', () => {
  test.each([
    ['sun letters', 'بِسْمِ اللَّهِ الرَّحْمَنِ الرَّحِيمِ', 'Bismillâhirrahmânirrahîm'],
    ['moon letters', 'الْحَمْدُ لِلَّهِ رَبِّ الْعَالَمِينَ', 'Elhamdü lillâhi rabbil âlemîn'],
    ['the name of God after a fatha', 'سُبْحَانَ اللَّهِ', 'Sübhânallâh'],
    ['the name of God after a damma', 'أَسْتَغْفِرُ اللَّهَ', 'Estağfirullâh'],
    ['the name of God at a start', 'اللَّهُ أَكْبَرُ', 'Allâhü ekber'],
    ['the name of God with a dagger alif', 'اللّٰهُ أَكْبَرُ', 'Allâhü ekber'],
    ['the name of God without signs', 'الْحَمْدُ للهِ', 'Elhamdü lillâh'],
    ['the name of God after yâ', 'يَا اللَّهُ', 'Yâ Allâh'],
    ['the name of God repeated', 'اللَّهُ اللَّهُ رَبِّي', 'Allâhü Allâhü rabbî'],
    ['Allâhümme before a joining alif', 'اللَّهُمَّ اغْفِرْ لِي', 'Allâhümmağfir lî'],
    ['ilâh', 'لَا إِلَهَ إِلَّا اللَّهُ', 'Lâ ilâhe illallâh'],
    ['hâzâ', 'بِهَذَا', 'Bihâzâ'],
    ['zâlike', 'كَذَلِكَ', 'Kezâlik'],
    ['lâkin', 'وَلَكِنْ', 'Velâkin'],
    ['ülâike', 'أُولَئِكَ', 'Ülâik'],
    ['ene', 'وَأَنَا عَبْدُكَ', 'Veene abdük'],
    ['the alif of the plural', 'آمَنُوا وَاتَّقَوْا', 'Âmenû vettekav'],
    ['the alif of mie', 'مِائَةَ مَرَّةٍ', 'Miete merrah'],
    ['a long alif after a root waw', 'وَالِدَيَّ', 'Vâlideyy'],
    ['a long alif before a shadda', 'سَلَامًا تَامًّا', 'Selâmen tâmmâ'],
    ['the article before a joining alif', 'سَيِّدُ الاسْتِغْفَارِ', 'Seyyidülistiğfâr'],
    ['a sukun before a joining alif', 'مِنْ النَّارِ', 'Minennâr'],
    ['a tanwin before a joining alif', 'مُحَمَّدًا الْوَسِيلَةَ', 'Muhammedenil vesîleh'],
    ['an initial hamza with a sukun', 'اللَّهُمَّ أْجُرْنِي', "Allâhümme'cürnî"],
    ['ibn without its alif', 'عِيسَى بْنُ مَرْيَمَ', 'Îsebnü meryem'],
    ['the long pronoun', 'وَحْدَهُ لَا شَرِيكَ لَهُ', 'Vahdehû lâ şerîke leh'],
    ['a root ha', 'أَتَوَجَّهُ إِلَيْكَ', 'Eteveccehü ileyk'],
    ['a fatha typed after lam-alif', 'لاَ حَوْلَ', 'Lâ havl'],
    ['a doubled ayn', 'مُنَعِّمُ', "Müna''im"],
    ['hüve at a stop', 'إِلَّا هُوَ', 'İllâ hû'],
  ])('reads %s', (_name, arabic, expected) => {
    expect(generateReading(arabic)).toBe(expected);
  });
});

describe('Turkish-style spelling', () => {
  test.each([
    ['a long î as U+06EA', 'يَا رَح\u06EAيمُ', 'Yâ rahîm'],
    ['a long î as U+0656', 'يَا رَح\u0656يمُ', 'Yâ rahîm'],
    ['vowelled alifs', 'وَاَسْأَلُكَ بِاَسْمَٓائِكَ', "Vees'elüke biesmâik"],
    ['a long pronoun at a stop', 'بِاَمْرِه\u0656', 'Biemrih'],
    ['a sukun on the alif of the article', 'وَاْلاِكْرَامِ', 'Vel ikrâm'],
    ['a damma on the waw', 'مَظْلوُمٍ', 'Mazlûm'],
    ['a silent ya after a dagger alif', 'مَوْلٰينَا', 'Mevlânâ'],
    ['a pronounced waw under a dagger alif', 'نَجْوٰى', 'Necvâ'],
    ['a madda without an alif', 'مَلَٓئِكَةُ', 'Melâikeh'],
  ])('reads %s', (_name, arabic, expected) => {
    expect(generateReading(arabic)).toBe(expected);
  });
});

describe('vowel colour', () => {
  test.each([
    ['Sırât', 'صِرَاطَ'],
    ['Muhammed', 'مُحَمَّدٌ'],
    ["Na'büd", 'نَعْبُدُ'],
    ['Latîf', 'لَطِيفٌ'],
    ['Vesallâ', 'وَصَلَّى'],
    ['Vessalâh', 'وَالصَّلَاةُ'],
    ['Ard', 'أَرْضٌ'],
    ['Furkân', 'فُرْقَانٌ'],
    ['Sultân', 'سُلْطَانٌ'],
    ['Rızk', 'رِزْقٌ'],
    ['Sâdık', 'صَادِقٌ'],
    ['Likavm', 'لِقَوْمٍ'],
  ])('writes %s', (expected, arabic) => {
    expect(generateReading(arabic)).toBe(expected);
  });
});

describe('punctuation', () => {
  test.each([
    ['a comma', 'لَهُ الْمُلْكُ، وَلَهُ الْحَمْدُ', 'Lehül mülk, velehül hamd'],
    ['a full stop', 'لَهُ الْمُلْكُ. اهْدِنَا.', 'Lehül mülk. İhdinâ.'],
    ['a line break', 'لَهُ الْمُلْكُ.\nاهْدِنَا', 'Lehül mülk.\nİhdinâ'],
  ])('stops at %s', (_name, arabic, expected) => {
    expect(generateReading(arabic)).toBe(expected);
  });
});

describe('invalid input', () => {
  test.each([
    ['a digit', 'رَحِيمُ٣', 'U+0663'],
    ['a Latin letter', 'x', 'U+0078'],
    ['an unsupported sign', 'سُب\u06E1حَانَ', 'U+06E1'],
  ])('names the code point of %s', (_name, arabic, codePoint) => {
    expect(() => generateReading(arabic)).toThrow(`Unknown character ${codePoint}`);
  });

  test.each(['كتاب', 'سُبْحانَ', 'النَّبيِّ', 'السَيِّئَاتِ'])('rejects the incomplete word %s', (arabic) => {
    expect(() => generateReading(arabic)).toThrow('Missing vowel sign or shadda');
  });
});

describe('properties', () => {
  const syllable = fc
    .tuple(
      fc.constantFrom(...'بتجحخدرزسشصضطعغقمن'),
      fc.constantFrom('', '\u0651'),
      fc.constantFrom(...'\u064E\u064F\u0650'),
    )
    .map((parts) => parts.join(''));
  const word = fc.array(syllable, { minLength: 2, maxLength: 5 }).map((parts) => parts.join(''));
  const phrase = fc.array(word, { minLength: 1, maxLength: 4 }).map((words) => words.join(' '));

  test('the order of shadda and vowel does not matter', () => {
    fc.assert(
      fc.property(phrase, (arabic) => {
        expect(generateReading(arabic.replace(/\u0651(.)/g, '$1\u0651'))).toBe(generateReading(arabic));
      }),
    );
  });

  test('extra spaces do not matter', () => {
    fc.assert(
      fc.property(phrase, (arabic) => {
        expect(generateReading(` ${arabic.replaceAll(' ', '  ')} `)).toBe(generateReading(arabic));
      }),
    );
  });

  test('sentences are read independently', () => {
    fc.assert(
      fc.property(phrase, phrase, (first, second) => {
        expect(generateReading(`${first}. ${second}`)).toBe(
          `${generateReading(first)}. ${generateReading(second)}`,
        );
      }),
    );
  });

  test('an unknown character throws at any index', () => {
    fc.assert(
      fc.property(phrase, fc.nat(), fc.constantFrom(...'x7٣پ(\u200F'), (arabic, offset, character) => {
        const index = offset % (arabic.length + 1);
        expect(() => generateReading(arabic.slice(0, index) + character + arabic.slice(index))).toThrow(
          'Unknown character',
        );
      }),
    );
  });
});
