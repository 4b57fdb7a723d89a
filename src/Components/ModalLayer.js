import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  StyleSheet,
  View,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThemedStyles } from '../Hooks/useTheme';
import { spacing } from '../theme';
import Touchable from './Touchable';

const TRANSITION_MS = 160;
// iOS refuses to present a modal while it is still dismissing the previous one.
const NATIVE_DISMISS_MS = 60;
const SLIDE_DISTANCE = 48;

/**
 * The backdrop and transition of sheets and dialogs. It animates itself because
 * Modal reports the end of its own transition only on iOS; onHidden runs on
 * both platforms after the modal has unmounted.
 */
function ModalLayer({ isVisible, isCentered, onClose, onHidden, children }) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [isMounted, setIsMounted] = useState(false);
  const isScreenFocused = useIsFocused();
  const wasShown = useRef(false);
  const progress = useSharedValue(0);
  const notifyHidden = useEffectEvent(() => onHidden?.());

  useEffect(() => {
    progress.set(withTiming(isVisible ? 1 : 0, { duration: TRANSITION_MS }));
    if (isVisible) {
      Keyboard.dismiss();
      wasShown.current = true;
      setIsMounted(true);
    }
    if (isVisible || !wasShown.current) {
      return undefined;
    }
    const timers = [
      setTimeout(() => setIsMounted(false), TRANSITION_MS),
      setTimeout(() => notifyHidden(), TRANSITION_MS + NATIVE_DISMISS_MS),
    ];
    return () => timers.forEach(timer => clearTimeout(timer));
  }, [isVisible, progress]);

  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));

  // A tapped reminder can push a screen over the one that owns this modal.
  if (!isMounted || !isScreenFocused) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <Animated.View
        aria-hidden={!isVisible}
        onAccessibilityEscape={onClose}
        style={[styles.backdrop, fadeStyle, !isVisible && styles.inert]}
      >
        <Touchable
          aria-hidden
          accessible={false}
          focusable={false}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView behavior="padding" style={styles.passThrough}>
          <View style={{ height: insets.top + spacing.lg }} />
          <Animated.View
            style={[
              styles.passThrough,
              isCentered ? styles.centered : styles.bottom,
              slideStyle,
            ]}
          >
            {children}
          </Animated.View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Modal>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    backdrop: { flex: 1, backgroundColor: colors.backdrop },
    inert: { pointerEvents: 'none' },
    passThrough: { flex: 1, pointerEvents: 'box-none' },
    centered: { justifyContent: 'center', padding: spacing.xl },
    bottom: { justifyContent: 'flex-end' },
  });

export default ModalLayer;
