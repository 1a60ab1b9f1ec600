import type { BuildContext } from '../context';

export function buildNames(_context: BuildContext): void {}
