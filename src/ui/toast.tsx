import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Button } from './Button';
import { Text } from './Text';
import { SurfaceContext, useTheme } from './theme/context';
import { RADIUS } from './theme/tokens';

// Clears the tab bar and the counter's controls.
const BOTTOM_OFFSET = 112;

interface ToastAction {
  label: string;
  onPress(): void;
}

export function showToast(message: string, action?: ToastAction): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({ type: 'message', text1: message, props: { action }, visibilityTime: action ? 7000 : 4000 });
}

export function hideToast(): void {
  Toast.hide();
}

function ToastBody({ message, action }: { message?: string; action?: ToastAction }) {
  const { palette, scheme } = useTheme();
  return (
    <SurfaceContext value="deep">
      <View
        testID="toast"
        role="status"
        style={[
          styles.toast,
          !action && styles.nonInteractive,
          { backgroundColor: scheme === 'light' ? palette.ink : palette.strongTint },
        ]}
      >
        <Text size={14} maxScale={1.4} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            variant="plain"
            label={action.label}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </View>
    </SurfaceContext>
  );
}

const TOAST_CONFIG: ToastConfig = {
  message: ({ isVisible, text1, props }) => isVisible && <ToastBody message={text1} action={props.action} />,
};

export function ToastHost() {
  return (
    <Toast
      type="message"
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={useSafeAreaInsets().bottom + BOTTOM_OFFSET}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    width: '92%',
    minHeight: 52,
    paddingHorizontal: 16,
    borderRadius: RADIUS.chip,
  },
  // Over the counter, a toast would otherwise intercept counting taps.
  nonInteractive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: 12 },
});
