import { Coordinates as AdhanCoordinates, Qibla } from 'adhan';

import { asin, cos, sin } from '../prayer/degrees';
import type { Coordinates } from '../prayer/types';

const KAABA: Coordinates = { lat: 21.4225, lon: 39.8262 };
const KM_PER_DEGREE = 111.195;

/** The initial great-circle bearing to the Kaaba, in degrees clockwise from true north. */
export function getQiblaBearing({ lat, lon }: Coordinates): number {
  return Qibla(new AdhanCoordinates(lat, lon));
}

export function getKaabaDistanceKm({ lat, lon }: Coordinates): number {
  const haversine =
    sin((KAABA.lat - lat) / 2) ** 2 + cos(lat) * cos(KAABA.lat) * sin((KAABA.lon - lon) / 2) ** 2;
  return 2 * asin(Math.sqrt(haversine)) * KM_PER_DEGREE;
}
