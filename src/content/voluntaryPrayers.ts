import type { KerahatNarration, VoluntaryPrayer } from '../domain/prayer/voluntaryPrayer';

export function listVoluntaryPrayers(): readonly VoluntaryPrayer[] {
  return require('../../assets/content/voluntary-prayers.json');
}

export function getKerahatNarration(): KerahatNarration {
  return require('../../assets/content/kerahat.json');
}
