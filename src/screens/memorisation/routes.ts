import type { MemoSource } from '../../domain/memorisation/record';
import { parseLinkId, type RouteDefinitions } from '../routeTypes';
import { AddScreen } from './add/AddScreen';
import { CustomTextScreen } from './add/CustomTextScreen';
import { MemorisationScreen } from './list/MemorisationScreen';
import { ReviewScreen } from './review/ReviewScreen';

export type MemorisationRouteParams = {
  Memorisation: undefined;
  /** `ref` is a surah or juz number, a verse range such as `2:285-286`, or a dua id. No params opens the picker. */
  MemorisationAdd: { source: Exclude<MemoSource, 'custom'>; ref: string } | undefined;
  /** `id` names the record to edit. */
  MemorisationCustomText: { id?: string } | undefined;
  MemorisationReview: { id: string };
};

export const memorisationRoutes: RouteDefinitions<MemorisationRouteParams> = {
  Memorisation: { getComponent: () => MemorisationScreen, link: 'memorisation' },
  MemorisationAdd: {
    getComponent: () => AddScreen,
    link: { path: 'memorisation/add', parse: { source: parseLinkId } },
  },
  MemorisationCustomText: { getComponent: () => CustomTextScreen, link: 'memorisation/custom' },
  MemorisationReview: { getComponent: () => ReviewScreen, link: 'memorisation/review/:id' },
};
