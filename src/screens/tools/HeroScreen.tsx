import type { ReactNode, Ref } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScrollingSheet } from '../../ui/ScrollingSheet';
import { ScreenFrame } from '../../ui/Sheet';
import { TopBar, type TopBarProps } from '../../ui/TopBar';

interface HeroScreenProps extends TopBarProps {
  /** Drawn on the header. */
  hero: ReactNode;
  children: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

/** A pushed screen with a tall header that scrolls away with the sheet, so that it fits a small phone. */
export function HeroScreen({ hero, children, scrollRef, ...topBarProps }: HeroScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <ScreenFrame>
      <TopBar {...topBarProps} />
      <ScrollingSheet ref={scrollRef} header={hero ? <View style={styles.hero}>{hero}</View> : null}>
        <View style={[styles.cards, { paddingBottom: insets.bottom }]}>{children}</View>
      </ScrollingSheet>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  hero: { paddingHorizontal: 20, paddingTop: 4, paddingBottom: 20, gap: 12 },
  cards: { gap: 12 },
});
