import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ButtonRow } from './ButtonRow';
import { DirectionView } from './direction';
import { ScreenModal } from './ScreenModal';
import { Text } from './Text';
import { SurfaceContext, useTheme } from './theme/context';
import { RADIUS } from './theme/tokens';

const PILL_OVERLAP = 22;

interface DialogProps {
  title: string;
  children: ReactNode;
  /** Buttons that stay visible below the scrolling content. One of them should close the dialog. */
  actions: ReactNode[];
  /** Drawn below the actions. */
  footer?: ReactNode;
  /** Called for the Android back button, and for the backdrop unless `ignoresBackdrop` is set. */
  onClose(): void;
  /** Set it where a stray tap would discard typed text. */
  ignoresBackdrop?: boolean;
  /** Called when a touch begins anywhere on the screen. */
  onAnyTouch?(): void;
}

/** Open while mounted. */
export function Dialog(props: DialogProps) {
  return (
    <ScreenModal label={props.title} onClose={props.onClose}>
      <DialogBody {...props} />
    </ScreenModal>
  );
}

/** Covers its parent without a Modal, whose window would take the hardware keys from the screen on Android. */
export function InlineDialog(props: DialogProps) {
  return (
    <View role="dialog" aria-modal aria-label={props.title} style={StyleSheet.absoluteFill}>
      <DialogBody {...props} />
    </View>
  );
}

function DialogBody({ title, children, actions, footer, onClose, ignoresBackdrop, onAnyTouch }: DialogProps) {
  const { palette, scheme } = useTheme();
  const insets = useSafeAreaInsets();

  function observeTouch(): boolean {
    onAnyTouch?.();
    return false;
  }

  return (
    <SurfaceContext value="accent">
      <DirectionView style={styles.backdrop} onStartShouldSetResponderCapture={observeTouch}>
        {!ignoresBackdrop && (
          <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        )}
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.frame, { marginTop: insets.top + 16, marginBottom: insets.bottom + 16 }]}
        >
          <View
            style={[styles.pill, { backgroundColor: scheme === 'light' ? palette.deep : palette.strongTint }]}
          >
            <Text role="heading" variant="heading" size={16} maxScale={1.3} centered>
              {title}
            </Text>
          </View>
          <View style={[styles.dialog, { backgroundColor: palette.dialog }]}>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              style={styles.scroll}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            <View style={styles.actions}>
              <ButtonRow>{actions}</ButtonRow>
              {footer}
            </View>
          </View>
        </KeyboardAvoidingView>
      </DirectionView>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', paddingHorizontal: 20, backgroundColor: 'rgba(0, 0, 0, 0.58)' },
  frame: { flex: 1, width: '100%', maxWidth: 440, justifyContent: 'center', pointerEvents: 'box-none' },
  pill: {
    zIndex: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    maxWidth: '86%',
    minHeight: 44,
    marginBottom: -PILL_OVERLAP,
    paddingHorizontal: 24,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
  },
  dialog: { flexShrink: 1, borderRadius: RADIUS.dialog, paddingTop: PILL_OVERLAP + 4 },
  scroll: { flexGrow: 0, outlineStyle: 'solid', outlineWidth: 0 },
  content: { paddingHorizontal: 20, paddingTop: 12, gap: 12 },
  actions: { padding: 20 },
});
