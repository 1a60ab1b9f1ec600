import type { BuildContext } from '../context';

export function buildVoluntaryPrayers(_context: BuildContext): void {}
