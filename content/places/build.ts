import type { BuildContext } from '../context';
import { buildBorderTable } from './border';
import { readSettlements } from './packageData';
import { buildProvinces } from './provinces';
import { buildWorldTable } from './world';

export function buildPlaces(context: BuildContext): void {
  const settlements = readSettlements();
  context.writeJson('places/provinces.json', buildProvinces(settlements));
  context.writeJson('places/border.json', buildBorderTable(settlements));
  context.writeJson('places/world.json', buildWorldTable());
}
