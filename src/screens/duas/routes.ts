import { parseLinkId, parseLinkInteger, type RouteDefinitions } from '../routeTypes';
import { SourcesScreen } from '../sources/SourcesScreen';
import { CategoryScreen } from './CategoryScreen';
import { DuaScreen } from './DuaScreen';
import { JawshanScreen } from './jawshan/JawshanScreen';

export type DuaRouteParams = {
  /** `category` is the list that the dua was opened from. It defaults to the dua's primary category. */
  Dua: { id: string; category?: string };
  DuaCategory: { id: string };
  /** `chapter` defaults to the saved reading position. */
  Jawshan: { chapter?: number } | undefined;
  Sources: undefined;
};

export const duaRoutes: RouteDefinitions<DuaRouteParams> = {
  Dua: {
    getComponent: () => DuaScreen,
    link: { path: 'duas/:id', parse: { id: parseLinkId, category: parseLinkId } },
  },
  DuaCategory: {
    getComponent: () => CategoryScreen,
    link: { path: 'duas/category/:id', parse: { id: parseLinkId } },
  },
  Jawshan: {
    getComponent: () => JawshanScreen,
    link: { path: 'jawshan', parse: { chapter: parseLinkInteger } },
  },
  Sources: { getComponent: () => SourcesScreen, link: 'sources' },
};
