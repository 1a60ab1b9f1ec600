import type { BuildContext } from '../context';

export function buildDailyVerses(_context: BuildContext): void {}
