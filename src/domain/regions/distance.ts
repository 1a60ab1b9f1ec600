import type { Coordinates } from '../prayer/types';

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** The great-circle distance, by the haversine formula. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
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
