import { CHARACTER_HADITH } from './character';
import { CHARITY_HADITH } from './charity';
import { COMMUNITY_HADITH } from './community';
import { FAITH_HADITH } from './faith';
import { WORSHIP_HADITH } from './worship';

export const HADITH_BY_TOPIC = [
  FAITH_HADITH,
  COMMUNITY_HADITH,
  WORSHIP_HADITH,
  CHARACTER_HADITH,
  CHARITY_HADITH,
];
