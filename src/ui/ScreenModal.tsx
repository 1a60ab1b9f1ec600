import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { Modal, Platform } from 'react-native';
import { createModalQueue } from './modalQueue';
import { useTheme } from './theme/context';

// iOS refuses to present a modal while another is open or closing, and React Native does not retry.
const IS_QUEUED = Platform.OS === 'ios';
// An unmounted Modal emits no `onDismiss`, so this outlasts the closing animation.
const DISMISSAL_MS = 550;
const enqueueModal = createModalQueue(DISMISSAL_MS);

interface ScreenModalProps {
  label: string;
  /** Called for the Android back button. */
  onClose(): void;
  children: ReactNode;
}

/** Open while mounted on the focused screen: it would cover a screen that a notification opens. Do not nest it. */
export function ScreenModal(props: ScreenModalProps) {
  return useIsFocused() ? <QueuedModal {...props} /> : null;
}

function QueuedModal({ label, onClose, children }: ScreenModalProps) {
  // Fixed at mount: a Modal whose animation type changes while it opens never finishes opening.
  const [animationType] = useState<'none' | 'fade'>(useTheme().isMotionReduced ? 'none' : 'fade');
  const [isVisible, setVisible] = useState(!IS_QUEUED);
  useEffect(() => (IS_QUEUED ? enqueueModal(() => setVisible(true)) : undefined), []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isVisible}
      aria-label={label}
      animationType={animationType}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
