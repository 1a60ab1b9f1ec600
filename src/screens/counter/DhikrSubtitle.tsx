import { useTranslation } from 'react-i18next';
import type { DhikrId } from '../../domain/counter/dhikrId';
import { goals } from '../../state/counter/records';
import { selectDayCount } from '../../state/counter/tallySelectors';
import { useAppSelector } from '../../state/hooks';
import { useToday } from '../shared/useNow';
import { LiveCount } from './LiveCount';

export function DhikrSubtitle({ dhikrId }: { dhikrId: DhikrId }) {
  const { t } = useTranslation('counter');
  const today = useToday();
  const goal = useAppSelector((state) => goals.selectById(state, dhikrId));
  const goalKind = goal?.daily ? 'dailyGoal' : 'goal';
  return (
    <>
      {`${t(`todayPrefix.${goal ? goalKind : 'counter'}`)} `}
      <LiveCount selectCount={(state) => selectDayCount(state, dhikrId, today)} />
    </>
  );
}
