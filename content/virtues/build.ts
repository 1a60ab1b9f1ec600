import type { Virtue } from '../../src/domain/quran/virtue';
import type { BuildContext } from '../context';
import { addCitation } from '../narration/narratedEntry';
import { MERITS } from './merits';
import { RECITATIONS } from './recitations';
import type { VirtueEntry } from './types';

function createVirtue(entry: VirtueEntry, kind: Virtue['kind']): Virtue {
  return { ...addCitation(entry), kind, notes: entry.notes ?? [] };
}

export function buildVirtues(context: BuildContext): void {
  context.writeJson('virtues.json', [
    ...MERITS.map((entry) => createVirtue(entry, 'merit')),
    ...RECITATIONS.map((entry) => createVirtue(entry, 'recitation')),
  ]);
}
