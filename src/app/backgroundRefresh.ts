import type { Services } from '../services/types';
import { syncAccount } from '../state/account/syncAccount';
import { syncNotifications } from '../state/notifications/scheduler';
import { refreshCalendar } from '../state/prayer/calendarActions';
import type { AppStore, AppThunk } from '../state/types';
import { publishWidgets } from '../state/widgets/publishWidgets';

function refreshInBackground(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { flushStorage }) => {
    // The stored days are scheduled first, in case the system ends the task during a slow download.
    await dispatch(syncNotifications());
    await Promise.all([dispatch(refreshCalendar()), dispatch(syncAccount())]);
    await Promise.all([flushStorage(), dispatch(syncNotifications()), dispatch(publishWidgets())]);
  };
}

export function registerBackgroundRefresh(services: Services, getStore: () => Promise<AppStore>): void {
  services.backgroundRefresh.register(async () => (await getStore()).dispatch(refreshInBackground()));
}
