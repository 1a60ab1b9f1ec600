import type { Region } from '../../domain/prayer/types';
import { REGION_RECORD_ID } from '../../domain/regions/regionRecord';
import type { NamedRegion } from '../../domain/regions/types';
import type { AppThunk } from '../types';
import { prayerStatusChanged } from './prayerStatus';
import { regions } from './records';
import { selectRegion } from './selectors';

/** Within one country the user's method and asr carry over. Another country starts from its own defaults. */
function inheritCalculation(region: NamedRegion, previous: NamedRegion | null): NamedRegion {
  if (previous?.country !== region.country) return region;
  return { ...region, method: previous.method, asr: previous.asr };
}

/** Records that the region is right for the device's current time zone. */
export function confirmRegion(): AppThunk {
  return (dispatch, _getState, { services }) => {
    dispatch(prayerStatusChanged({ confirmedTimeZone: services.clock.getTimeZone() }));
  };
}

export function setListedRegion(listedRegion: NamedRegion): AppThunk {
  return (dispatch, getState) => {
    const region = inheritCalculation(listedRegion, selectRegion(getState()));
    dispatch(regions.saveRecord({ id: REGION_RECORD_ID, region }));
    dispatch(prayerStatusChanged({ deviceRegion: null }));
    dispatch(confirmRegion());
  };
}

/** For a region resolved from the device's coordinates, which must stay out of synced records. */
export function setDeviceRegion(region: NamedRegion): AppThunk {
  return (dispatch, getState) => {
    dispatch(prayerStatusChanged({ deviceRegion: inheritCalculation(region, selectRegion(getState())) }));
    dispatch(confirmRegion());
  };
}

export function setCalculation(calculation: Partial<Pick<Region, 'method' | 'asr'>>): AppThunk {
  return (dispatch, getState) => {
    const previous = selectRegion(getState());
    if (!previous) return;
    const region = { ...previous, ...calculation };
    if (getState().prayerStatus.deviceRegion) dispatch(prayerStatusChanged({ deviceRegion: region }));
    else dispatch(regions.saveRecord({ id: REGION_RECORD_ID, region }));
  };
}
