import { type DuaCategoryId, isSequenceId } from '../../domain/duas/types';

/** The message for a category's item count. Dhikr phrases and the Friday verses are not duas. */
export function getItemCountKey(id: DuaCategoryId): 'stepCount' | 'textCount' | 'duaCount' {
  if (isSequenceId(id)) return 'stepCount';
  return id === 'dhikr' || id === 'friday' ? 'textCount' : 'duaCount';
}
