import type { Coordinates } from '../../src/domain/prayer/types';
import { getDistanceKm } from '../../src/domain/regions/distance';
import { MAX_DISTRICT_DISTANCE_KM } from '../../src/domain/regions/locate';
import type { BorderTable } from '../../src/domain/regions/types';
import type { Settlement } from './packageData';

const NEIGHBOURING_COUNTRIES = ['AM', 'AZ', 'BG', 'CY', 'GE', 'GR', 'IQ', 'IR', 'SY'];
const KM_PER_DEGREE_OF_LATITUDE = 111;

function selectPointsNear(points: Coordinates[], targets: Coordinates[], radiusKm: number): Coordinates[] {
  // The latitude test skips most of the slower distance calculations.
  const isWithinRadius = (point: Coordinates, target: Coordinates) =>
    Math.abs(point.lat - target.lat) * KM_PER_DEGREE_OF_LATITUDE <= radiusKm &&
    getDistanceKm(point, target) <= radiusKm;

  return points
    .filter((point) => targets.some((target) => isWithinRadius(point, target)))
    .map(({ lat, lon }) => ({ lat, lon }));
}

export function buildBorderTable(settlements: Settlement[]): BorderTable {
  const turkishSettlements = settlements.filter(({ country }) => country === 'TR');
  const foreignSettlements = settlements.filter(({ country }) => NEIGHBOURING_COUNTRIES.includes(country));
  const outside = selectPointsNear(foreignSettlements, turkishSettlements, 2 * MAX_DISTRICT_DISTANCE_KM);
  return { inside: selectPointsNear(turkishSettlements, outside, MAX_DISTRICT_DISTANCE_KM), outside };
}
