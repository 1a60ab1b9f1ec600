import type { BuildContext } from '../context';

export function buildPlaces(_context: BuildContext): void {}
