import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenFrame, Sheet, type SheetSurface } from './Sheet';
import { TopBar, type TopBarProps } from './TopBar';

interface StackScreenProps extends TopBarProps {
  /** Drawn on the header, below the top bar. */
  toolbar?: ReactNode;
  surface?: SheetSurface;
  /** Stays visible at the bottom of the sheet, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen pushed above the tabs. It keeps its content clear of the system bars and the keyboard. */
export function StackScreen({ toolbar, surface, footer, children, ...topBarProps }: StackScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <ScreenFrame>
      <TopBar {...topBarProps} />
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      <Sheet surface={surface}>
        <View style={styles.content}>{children}</View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
        <View style={{ height: insets.bottom }} />
      </Sheet>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: 16, paddingBottom: 12 },
  content: { flex: 1 },
  footer: { paddingHorizontal: 16, paddingTop: 8, paddingBottom: 16, gap: 8 },
});
