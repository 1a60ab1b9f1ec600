import { listSurahs } from '../../../content/quran';
import type { Surah } from '../../../domain/quran/types';
import { BrowseList } from './BrowseList';
import { ContinueRow } from './ContinueRow';
import { SurahRow } from './SurahRow';

function renderSurah({ item }: { item: Surah }) {
  return <SurahRow surah={item} />;
}

export function SurahList() {
  return <BrowseList data={listSurahs()} renderItem={renderSurah} ListHeaderComponent={ContinueRow} />;
}
