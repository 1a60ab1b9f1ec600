import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import type { ScrollView } from 'react-native';
import { ScrollingSheet } from '../../ui/ScrollingSheet';
import { ScreenFrame } from '../../ui/Sheet';
import { DueReviewsCard } from '../memorisation/DueReviewsCard';
import { PermissionBanner } from '../reminders/PermissionBanner';
import { ResumeCard } from '../shared/ResumeCard';
import { DailyCards } from './DailyCards';
import { HomeHeader } from './HomeHeader';
import { SequenceCard } from './SequenceCard';
import { Shortcuts } from './Shortcuts';
import { TimesCard } from './TimesCard';
import { TimeZoneBanner } from './TimeZoneBanner';

/** Each part reads the clock and the store by itself, so this component does not render again. */
export function HomeScreen() {
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return (
    <ScreenFrame>
      <ScrollingSheet ref={scrollRef} header={<HomeHeader />}>
        <TimeZoneBanner />
        <TimesCard />
        <SequenceCard />
        <ResumeCard />
        <Shortcuts />
        <PermissionBanner />
        <DueReviewsCard />
        <DailyCards />
      </ScrollingSheet>
    </ScreenFrame>
  );
}
