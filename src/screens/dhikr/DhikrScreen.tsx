import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshGoalDay } from '../../state/counter/counterStatus';
import { useAppDispatch } from '../../state/hooks';
import { TabScreen } from '../../ui/TabScreen';
import type { TabProps } from '../routes';
import { parseLinkId } from '../routeTypes';
import { useToday } from '../shared/useNow';
import { CountersSection } from './CountersSection';
import { NamesSection } from './NamesSection';
import { ReportSection } from './ReportSection';

const SECTIONS = ['counters', 'names', 'report'] as const;

export function DhikrScreen({ navigation, route }: TabProps<'Dhikr'>) {
  const { t } = useTranslation('dhikr');
  const section = SECTIONS.find((name) => name === parseLinkId(route.params?.section ?? '')) ?? 'counters';
  return (
    <TabScreen
      calligraphy="الذِّكْرُ وَالتَّسْبِيحُ"
      title={t('title')}
      surface={section === 'names' ? 'deep' : 'paper'}
      tabs={{
        options: SECTIONS.map((value) => ({ value, label: t(`sections.${value}`) })),
        value: section,
        onChange: (value) => navigation.setParams({ section: value }),
      }}
    >
      <GoalDayRefresher />
      {section === 'counters' && <CountersSection />}
      {section === 'names' && <NamesSection />}
      {section === 'report' && <ReportSection />}
    </TabScreen>
  );
}

/** Applies the daily reset on focus and at midnight. A component, so that the clock re-renders nothing else. */
function GoalDayRefresher() {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const today = useToday();
  useLayoutEffect(() => {
    if (isFocused) dispatch(refreshGoalDay());
  }, [dispatch, isFocused, today]);
  return null;
}
