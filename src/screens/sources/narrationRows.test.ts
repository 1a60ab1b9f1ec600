import { listNarrationSections } from '../../content/sources';
import { listNarrationRows } from './narrationRows';

const sections = listNarrationSections();

function listVisibleEntries(query, toggledIds = []) {
  return listNarrationRows(sections, query, toggledIds).flatMap(({ entry }) => entry ?? []);
}

test('sections start collapsed', () => {
  expect(listVisibleEntries('')).toEqual([]);
});

test('expanding every section shows every entry', () => {
  const sectionIds = sections.map(({ id }) => id);
  expect(listVisibleEntries('', sectionIds)).toEqual(sections.flatMap(({ entries }) => entries));
});

test.each(['6306', '٦٣٠٦', 'BUHARİ 6306', 'seyyidul istigfar', 'سيد الاستغفار'])(
  '"%s" finds its narration',
  (query) => {
    expect(listVisibleEntries(query).map(({ duaId }) => duaId)).toEqual(['seyyidul-istigfar']);
  },
);

test('a section can be collapsed during a search', () => {
  expect(listNarrationRows(sections, '6306', ['duas'])).toEqual([
    { kind: 'section', key: 'duas', entryCount: 1, isExpanded: false },
  ]);
});

test('a query without matches gives no rows', () => {
  expect(listNarrationRows(sections, 'xqzw', [])).toEqual([]);
});
