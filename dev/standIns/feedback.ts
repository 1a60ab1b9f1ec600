import type { CountEvent } from '../../src/domain/counter/beads';
import type { Feedback } from '../../src/services/types';
import { createDevValue } from '../values';

const MAX_EVENT_COUNT = 200;

const feedbackEvents = createDevValue<(CountEvent | 'click')[]>('feedbackEvents', [], { transient: true });

function recordEvent(event: CountEvent | 'click'): void {
  feedbackEvents.set([...feedbackEvents.get().slice(1 - MAX_EVENT_COUNT), event]);
}

export const feedback: Feedback = { vibrate: recordEvent, playClick: () => recordEvent('click') };
