import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SurfaceContext, useTheme } from './theme/context';
import { RADIUS } from './theme/tokens';

interface ScrollingSheetProps {
  header: ReactNode;
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

/** An accent header and a paper sheet of cards that scroll together. Use it inside ScreenFrame. */
export function ScrollingSheet({ header, children, ref }: ScrollingSheetProps) {
  const { palette } = useTheme();
  return (
    <View style={styles.frame}>
      {/* Shows when iOS bounces past the end, where the frame's accent colour would otherwise. */}
      <View style={[styles.backdrop, { backgroundColor: palette.paper }]} />
      <ScrollView
        ref={ref}
        tabIndex={0}
        contentContainerStyle={[styles.content, { backgroundColor: palette.header }]}
      >
        {header}
        <SurfaceContext value="paper">
          <View style={[styles.sheet, { backgroundColor: palette.paper }]}>{children}</View>
        </SurfaceContext>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  backdrop: { position: 'absolute', start: 0, end: 0, top: '50%', bottom: 0 },
  content: { flexGrow: 1 },
  sheet: {
    flexGrow: 1,
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 20,
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
  },
});
