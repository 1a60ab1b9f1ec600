import { cos, sin } from '../prayer/degrees';
import type { Coordinates } from '../prayer/types';

const EARTH_RADIUS_KM = 6371;

/** The great-circle distance, by the haversine formula. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    sin((to.lat - from.lat) / 2) ** 2 + cos(from.lat) * cos(to.lat) * sin((to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function findNearestPoint<Point extends Coordinates>(
  points: Point[],
  origin: Coordinates,
): { point: Point; distanceKm: number } {
  return points
    .map((point) => ({ point, distanceKm: getDistanceKm(origin, point) }))
    .reduce((nearest, candidate) => (candidate.distanceKm < nearest.distanceKm ? candidate : nearest));
}
