import { useEffect, useState } from 'react';
import { useAppDispatch } from '../../../state/hooks';
import { refreshCalendar, type RefreshResult } from '../../../state/prayer/calendarActions';

/** Refreshes the region's calendar on mount if it is due. Key the component by the region's id. */
export function useCalendarDownload() {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<RefreshResult | 'downloading'>('downloading');

  useEffect(() => {
    void dispatch(refreshCalendar()).then(setStatus);
  }, [dispatch]);

  async function downloadAgain(): Promise<RefreshResult> {
    setStatus('downloading');
    const result = await dispatch(refreshCalendar({ force: true }));
    setStatus(result);
    return result;
  }

  return { status, downloadAgain };
}
