import type { BuildContext } from '../context';

export function buildDuas(_context: BuildContext): void {}
