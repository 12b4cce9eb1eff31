import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { Toast } from './Toast';
import { useToastStore } from '../../stores/toastStore';

const IsInOverlayContext = createContext(false);

interface Props {
  label: string;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * A transparent layer over the whole window, which is shown while it is mounted.
 * iOS cannot present two sibling modals, so render a second overlay among the first one's children.
 */
export function Overlay({ label, onRequestClose, children }: Props): ReactNode {
  const isNested = use(IsInOverlayContext);
  const toast = useToastStore((state) => state.toast);
  const [wasKeyboardVisible] = useState(() => Keyboard.isVisible());

  // A KeyboardAvoidingView does not avoid a keyboard that was open before it mounted.
  useEffect(() => {
    if (wasKeyboardVisible) Keyboard.dismiss();
  }, [wasKeyboardVisible]);

  const content = (
    <View
      onAccessibilityEscape={onRequestClose}
      // Touches bubble through the React tree, and must not reach the control that opened this.
      onStartShouldSetResponder={() => true}
      style={styles.content}
    >
      <IsInOverlayContext value>{children}</IsInOverlayContext>
      {/* The overlay covers the app's own toast. */}
      {toast?.kind === 'error' && <Toast {...toast} aria-hidden />}
    </View>
  );

  // Modal dismisses its own view controller. If that presents another one, UIKit dismisses only the
  // other, so unmounting two nested modals together would leave an empty one that blocks the app.
  if (isNested && Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
