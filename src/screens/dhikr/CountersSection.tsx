import { useTranslation } from 'react-i18next';
import { listCommonDhikrs } from '../../content/duas';
import { ScrollContent } from '../../ui/ScrollContent';
import { SectionHeader } from '../../ui/SectionHeader';
import { ListAd } from '../shared/ListAd';
import { ResumeCard } from '../shared/ResumeCard';
import { CommonDhikrCard } from './CommonDhikrCard';
import { FreeCounterCard } from './FreeCounterCard';
import { GoalList } from './GoalList';

export function CountersSection() {
  const { t } = useTranslation('dhikr');
  return (
    <ScrollContent testID="counters-section">
      <ResumeCard />
      <FreeCounterCard />
      <GoalList />
      <SectionHeader title={t('commonDhikrs')} />
      {listCommonDhikrs().map((dua) => (
        <CommonDhikrCard key={dua.id} dua={dua} />
      ))}
      <ListAd />
    </ScrollContent>
  );
}
