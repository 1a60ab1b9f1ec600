import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { getSequenceSteps } from '../../content/duas';
import { createPrayerSequence, estimatePrayerPeriod } from '../../domain/counter/prayerSequence';
import { isIsoDate } from '../../domain/dates';
import { SEQUENCE_IDS, type SequenceId } from '../../domain/duas/types';
import type { PrayerPeriod } from '../../domain/prayer/timeline';
import { PRAYER_NAMES } from '../../domain/prayer/types';
import { useServices } from '../../services/context';
import { useAppSelector } from '../../state/hooks';
import { selectPrayerPeriod } from '../../state/prayer/selectors';
import type { ScreenProps } from '../routes';
import { parseLinkId } from '../routeTypes';
import { NotFoundScreen } from '../shared/NotFoundScreen';
import { SequenceCounter } from './SequenceCounter';

/** The time at which the screen was last opened. A new prayer time therefore never interrupts counting. */
function useOpenedAt(): number {
  const { clock, lifecycle } = useServices();
  const [openedAt, setOpenedAt] = useState(clock.now);
  useEffect(
    () => lifecycle.subscribe((isForeground) => isForeground && setOpenedAt(clock.now())),
    [clock, lifecycle],
  );
  return openedAt;
}

/** The tesbihat after a prayer, and the morning and evening lists. */
export function PrayerSequenceScreen({ route: { params } }: ScreenProps<'Sequence'>) {
  const { t } = useTranslation('counter');
  const openedAt = useOpenedAt();
  const currentPeriod = useAppSelector((state) => selectPrayerPeriod(state, openedAt), shallowEqual);
  const id = SEQUENCE_IDS.find((candidate) => candidate === parseLinkId(params.id));
  const linkedPrayer = PRAYER_NAMES.find((name) => name === params.prayer);
  const linkedPeriod =
    linkedPrayer && isIsoDate(params.date) ? { prayer: linkedPrayer, date: params.date } : null;
  const knownPeriod = linkedPeriod ?? currentPeriod;
  const period = knownPeriod ?? estimatePrayerPeriod(openedAt);
  if (!id) return <NotFoundScreen />;

  // The current prayer is not pinned in the path, so that its unfinished run does not reopen at the next one.
  const isPinned = linkedPeriod !== null && !shallowEqual(linkedPeriod, currentPeriod);
  return (
    <PrayerSequence
      {...period}
      id={id}
      title={
        id === 'tesbihat' && knownPeriod
          ? t(`sequence.tesbihatOf.${period.prayer}`)
          : t(`sequence.titles.${id}`)
      }
      resumePath={isPinned ? `sequence/${id}?prayer=${period.prayer}&date=${period.date}` : `sequence/${id}`}
    />
  );
}

interface PrayerSequenceProps extends PrayerPeriod {
  id: SequenceId;
  title: string;
  resumePath: string;
}

function PrayerSequence({ id, prayer, date, title, resumePath }: PrayerSequenceProps) {
  const sequence = useMemo(
    () => createPrayerSequence(id, getSequenceSteps(id), { prayer, date }),
    [id, prayer, date],
  );
  return <SequenceCounter title={title} sequence={sequence} resumePath={resumePath} />;
}
