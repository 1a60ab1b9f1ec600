import type { BuildContext } from '../context';

export function buildDailyHadith(_context: BuildContext): void {}
