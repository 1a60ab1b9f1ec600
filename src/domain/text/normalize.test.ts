import { cleanText, foldText } from './normalize';

test.each([
  ['YASİN', 'yasin'],
  ['Yâsîn', 'yasin'],
  ['IĞDIR', 'igdir'],
  ['Iğdır', 'igdir'],
  ['  Âl-i   İmrân ', 'al i imran'],
  ['Kur’an', 'kuran'],
  ['ٱلصَّلَاةُ', 'الصلاه'],
  ['إِبْرَاهِيم', 'ابراهيم'],
  ['٢:٢٥٥', '2:255'],
])('foldText(%j) is %j', (input, expected) => {
  expect(foldText(input)).toBe(expected);
});

test('cleanText removes control characters and keeps case and accents', () => {
  expect(cleanText('\u202E Yâ\u0000\n Latîf ')).toBe('Yâ Latîf');
});
