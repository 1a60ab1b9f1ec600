import type { BuildContext } from '../context';

export function buildVirtues(_context: BuildContext): void {}
