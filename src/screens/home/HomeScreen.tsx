import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { ScrollingSheet } from '../../ui/ScrollingSheet';
import { ScreenFrame } from '../../ui/Sheet';
import { DueReviewsCard } from '../memorisation/DueReviewsCard';
import type { TabProps } from '../routes';
import { PermissionBanner } from '../shared/PermissionBanner';
import { DailyCards } from './DailyCards';
import { HomeHeader } from './HomeHeader';
import { PrimaryCards } from './PrimaryCards';
import { Shortcuts } from './Shortcuts';
import { TimeZoneBanner } from './TimeZoneBanner';

/** Each part reads the clock and the store by itself, so only a link renders this component again. */
export function HomeScreen({ navigation, route }: TabProps<'Home'>) {
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  const isHadithLinked = route.params?.section === 'hadith';
  useEffect(() => {
    if (!isHadithLinked) return;
    // The hadith is the last card. At a cold start it has no layout until the next frame.
    const frameId = requestAnimationFrame(() => {
      scrollRef.current?.scrollToEnd({ animated: false });
      navigation.setParams({ section: undefined });
    });
    return () => cancelAnimationFrame(frameId);
  }, [isHadithLinked, navigation]);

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
