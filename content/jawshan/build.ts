import type { BuildContext } from '../context';

export function buildJawshan(_context: BuildContext): void {}
