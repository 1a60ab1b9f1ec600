import type { Coordinates } from '../../src/domain/prayer/types';
import type {
  DeviceLocation,
  HeadingAccuracy,
  HeadingFailure,
  HeadingResult,
  PositionFailure,
} from '../../src/services/location';
import { createDevValue } from '../values';

/** A request made while it is `undetermined` is granted. */
const permission = createDevValue('locationPermission', 'granted', {
  choices: ['undetermined', 'granted', 'denied'],
});
const positionStatus = createDevValue<'available' | Exclude<PositionFailure, 'denied'>>(
  'positionStatus',
  'available',
  { choices: ['available', 'timeout', 'unavailable'] },
);
const compassStatus = createDevValue<HeadingAccuracy | Exclude<HeadingFailure, 'denied'>>(
  'compassStatus',
  'high',
  { choices: ['high', 'medium', 'low', 'noPosition', 'noSensor'] },
);
export const position = createDevValue<Coordinates>('position', { lat: 41.0227, lon: 29.0137 });
export const heading = createDevValue('heading', 0);

function readHeading(): HeadingResult {
  if (permission.get() !== 'granted') return { ok: false, failure: 'denied' };
  const status = compassStatus.get();
  if (status === 'noPosition' || status === 'noSensor') return { ok: false, failure: status };
  return { ok: true, trueHeading: heading.get(), accuracy: status };
}

export const location: DeviceLocation = {
  async requestPermission() {
    if (permission.get() === 'undetermined') permission.set('granted');
    return permission.get() === 'granted';
  },
  async getPosition() {
    if (!(await location.requestPermission())) return { ok: false, failure: 'denied' };
    const status = positionStatus.get();
    return status === 'available'
      ? { ok: true, coordinates: position.get() }
      : { ok: false, failure: status };
  },
  subscribeToHeading(listener) {
    const notifyListener = () => listener(readHeading());
    const unsubscribers = [permission, compassStatus, heading].map((value) =>
      value.subscribe(notifyListener),
    );
    notifyListener();
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  },
  // As if the user granted the permission there.
  openSettings: () => permission.set('granted'),
};
