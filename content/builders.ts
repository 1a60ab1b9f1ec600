import { buildAdhan } from './adhan/build';
import { buildClickSound } from './adhan/click';
import type { Builder } from './context';
import { buildDailyHadith } from './daily/buildHadith';
import { buildDailyVerses } from './daily/buildVerses';
import { buildDuas } from './duas/build';
import { buildJawshan } from './jawshan/build';
import { buildNames } from './names/build';
import { buildPlaces } from './places/build';
import { buildQuran } from './quran/build';
import { buildSearchIndexes } from './quran/searchIndexes';
import { buildVirtues } from './virtues/build';
import { buildVoluntaryPrayers } from './voluntary/build';

export const BUILDERS: Builder[] = [
  buildQuran,
  buildSearchIndexes,
  buildAdhan,
  buildClickSound,
  buildDuas,
  buildJawshan,
  buildNames,
  buildDailyVerses,
  buildDailyHadith,
  buildVirtues,
  buildVoluntaryPrayers,
  buildPlaces,
];
