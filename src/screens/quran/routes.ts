import { parseLinkInteger, type RouteDefinitions } from '../routeTypes';
import { MushafScreen } from './mushaf/MushafScreen';
import { JuzScreen } from './reader/JuzScreen';
import { SurahScreen } from './reader/SurahScreen';

/** Without its optional values, each reader resumes at its saved position. */
export type QuranRouteParams = {
  Surah: { surah: number; ayah?: number };
  Juz: { juz: number; surah?: number; ayah?: number };
  Mushaf: { page?: number } | undefined;
};

function parseOptionalInteger(text: string): number | undefined {
  return text.trim() === '' ? undefined : parseLinkInteger(text);
}

const parse = {
  surah: parseOptionalInteger,
  ayah: parseOptionalInteger,
  juz: parseOptionalInteger,
  page: parseOptionalInteger,
};

export const quranRoutes: RouteDefinitions<QuranRouteParams> = {
  Surah: { getComponent: () => SurahScreen, link: { path: 'quran/:surah', parse } },
  Juz: { getComponent: () => JuzScreen, link: { path: 'juz/:juz', parse } },
  Mushaf: {
    getComponent: () => MushafScreen,
    link: { path: 'mushaf/:page?', parse },
    // A swipe from the edge turns the page.
    options: { gestureEnabled: false },
  },
};
