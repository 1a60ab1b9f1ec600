import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import type { ScrollView } from 'react-native';
import { ScrollingSheet } from '../../ui/ScrollingSheet';
import { ScreenFrame } from '../../ui/Sheet';
import { DueReviewsCard } from '../memorisation/DueReviewsCard';
import { PermissionBanner } from '../shared/PermissionBanner';
import { DailyCards } from './DailyCards';
import { HomeHeader } from './HomeHeader';
import { PrimaryCards } from './PrimaryCards';
import { Shortcuts } from './Shortcuts';
import { TimeZoneBanner } from './TimeZoneBanner';

/** Each part reads the clock and the store by itself, so this component does not render again. */
export function HomeScreen() {
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return (
    <ScreenFrame>
      <ScrollingSheet ref={scrollRef} header={<HomeHeader />}>
        <TimeZoneBanner />
        <PrimaryCards />
        <Shortcuts />
        <PermissionBanner />
        <DueReviewsCard />
        <DailyCards />
      </ScrollingSheet>
    </ScreenFrame>
  );
}
