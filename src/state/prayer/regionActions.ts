import { resolveCoordinates } from '../../content/regions';
import { isTimeZoneSupported } from '../../domain/prayer/timeZone';
import type { Region } from '../../domain/prayer/types';
import { REGION_RECORD_ID } from '../../domain/regions/regionRecord';
import type { NamedRegion } from '../../domain/regions/types';
import type { PositionFailure } from '../../services/location';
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

/** Sets the region from the device's position, outside the synced records. Resolves to the failure, if any. */
export function locateDevice(): AppThunk<Promise<PositionFailure | null>> {
  return async (dispatch, getState, { services }) => {
    const previous = selectRegion(getState());
    const position = await services.location.getPosition();
    // A region picked from the list during the request takes precedence.
    if (selectRegion(getState())?.id !== previous?.id) return null;
    if (!position.ok) return position.failure;

    const { lat, lon } = position.coordinates;
    const region = resolveCoordinates(lat, lon, services.clock.getTimeZone());
    if (!isTimeZoneSupported(region.tz)) return 'unavailable';
    dispatch(prayerStatusChanged({ deviceRegion: inheritCalculation(region, previous) }));
    dispatch(confirmRegion());
    return null;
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
