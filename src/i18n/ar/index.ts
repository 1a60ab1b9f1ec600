import { account } from './account';
import { common } from './common';
import { counter } from './counter';
import { dhikr } from './dhikr';
import { duas } from './duas';
import { memorisation } from './memorisation';
import { notifications } from './notifications';
import { prayer } from './prayer';
import { quran } from './quran';
import { settings } from './settings';
import { subscription } from './subscription';
import { tools } from './tools';
import { widgets } from './widgets';

export const ar = {
  common,
  counter,
  dhikr,
  quran,
  duas,
  prayer,
  notifications,
  memorisation,
  subscription,
  account,
  tools,
  widgets,
  settings,
};
