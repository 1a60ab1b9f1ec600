import { Coordinates as AdhanCoordinates, Qibla } from 'adhan';

import type { Coordinates } from '../prayer/types';
import { getDistanceKm } from '../regions/distance';

const KAABA: Coordinates = { lat: 21.4225, lon: 39.8262 };

/** The initial great-circle bearing to the Kaaba, in degrees clockwise from true north. */
export function getQiblaBearing({ lat, lon }: Coordinates): number {
  return Qibla(new AdhanCoordinates(lat, lon));
}

export function getKaabaDistanceKm(coordinates: Coordinates): number {
  return getDistanceKm(coordinates, KAABA);
}
