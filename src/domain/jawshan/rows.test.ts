import fc from 'fast-check';
import { CLOSING_CHAPTER } from './pages';
import { getVisibleLayers, listPageRows } from './rows';

const line = { meaning: 'Ey çok merhamet eden' };
const anyLayers = fc.record({ arabic: fc.boolean(), reading: fc.boolean(), meaning: fc.boolean() });

test('only the invocations of a chapter are numbered', () => {
  const chapter = { number: 1, basmala: line, invocations: [line, line], refrain: line };
  const rows = listPageRows({ kind: 'chapters', chapters: [chapter] });
  expect(rows.map(({ kind, number }) => [kind, number])).toEqual([
    ['heading', undefined],
    ['line', undefined],
    ['line', 1],
    ['line', 2],
    ['refrain', undefined],
  ]);
});

test("the closing prayer's rows belong to CLOSING_CHAPTER", () => {
  const rows = listPageRows({ kind: 'closing', lines: [line] });
  expect(rows.map(({ chapter }) => chapter)).toEqual([CLOSING_CHAPTER, CLOSING_CHAPTER]);
});

test('a build without the Arabic shows the meaning for any layer setting', () => {
  fc.assert(
    fc.property(anyLayers, (layers) => {
      expect(getVisibleLayers(layers, { hasArabic: false }).meaning).toBe(true);
    }),
  );
});

test('a build with the Arabic follows the layer setting', () => {
  fc.assert(
    fc.property(anyLayers, (layers) => {
      expect(getVisibleLayers(layers, { hasArabic: true })).toBe(layers);
    }),
  );
});
