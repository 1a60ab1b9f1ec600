import { formatShareableText } from './shareableText';

const TEXT = {
  passages: [{ arabic: 'الله الصمد', ayah: 2 }],
  reading: 'Allâhüs samed',
  meaning: 'Allah Samed’dir.',
  source: 'İhlâs sûresi, 2',
  meaningCredit: 'Meal: Rowwad',
};
const ALL_LAYERS = { arabic: true, reading: true, meaning: true };

test('each layer is a paragraph, and the attribution is last', () => {
  expect(formatShareableText(TEXT, ALL_LAYERS).split('\n\n')).toEqual([
    'الله الصمد \uFD3F٢\uFD3E',
    'Allâhüs samed',
    'Allah Samed’dir.',
    'İhlâs sûresi, 2\nMeal: Rowwad',
  ]);
});

test('a hidden meaning is not credited', () => {
  expect(formatShareableText(TEXT, { arabic: false, reading: true, meaning: false })).toBe(
    'Allâhüs samed\n\nİhlâs sûresi, 2',
  );
});
