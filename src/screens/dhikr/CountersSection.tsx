import { useTranslation } from 'react-i18next';
import { ScrollContent } from '../../ui/ScrollContent';
import { SectionHeader } from '../../ui/SectionHeader';
import { RoutinesSection } from '../reminders/RoutinesSection';
import { ResumeCard } from '../shared/ResumeCard';
import { CommonDhikrGrid } from './CommonDhikrGrid';
import { FreeCounterCard } from './FreeCounterCard';
import { GoalList } from './GoalList';

export function CountersSection() {
  const { t } = useTranslation('dhikr');
  return (
    <ScrollContent>
      <ResumeCard />
      <FreeCounterCard />
      <GoalList />
      <RoutinesSection />
      <SectionHeader title={t('commonDhikrs')} />
      <CommonDhikrGrid />
    </ScrollContent>
  );
}
