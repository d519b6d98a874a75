import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';

import { useTheme } from './theme';
import { ThemeScope } from './theme-scope';
import { motion } from './tokens';

/**
 * An element drawn over every sheet and dialog. A native modal is above the whole React tree,
 * so the app lock provides its cover here as well.
 */
export const OverlayCoverContext = createContext<ReactNode>(null);

export interface OverlayControlProps {
  isOpen: boolean;
  /** Requests closing: a backdrop press, Android back or the close control. */
  onClose: () => void;
  /** Runs once the native modal is gone, when a picker or another overlay can be presented. */
  onClosed?: () => void;
}

interface OverlayProps extends OverlayControlProps {
  accessibilityLabel: string;
  /** Animated by the overlay from 0 (closed) to 1 (open). */
  progress: SharedValue<number>;
  children: ReactNode;
}

/** Returns true while open and for the duration of the exit animation. */
function useIsPresented(isOpen: boolean, onClosed: (() => void) | undefined): boolean {
  const [isPresented, setIsPresented] = useState(isOpen);
  if (isOpen && !isPresented) setIsPresented(true);

  const finishClosing = useEffectEvent(() => {
    setIsPresented(false);
    // Modal does not call onDismiss on Android.
    if (Platform.OS === 'android') onClosed?.();
  });

  useEffect(() => {
    if (isOpen || !isPresented) return undefined;
    const timer = setTimeout(() => finishClosing(), motion.overlayMs);
    return (): void => clearTimeout(timer);
  }, [isOpen, isPresented]);

  return isPresented;
}

/** The modal, backdrop and keyboard avoidance shared by Sheet and Dialog. */
export function Overlay({
  isOpen,
  onClose,
  onClosed,
  accessibilityLabel,
  progress,
  children,
}: OverlayProps): ReactElement {
  const { scheme } = useTheme();
  const cover = use(OverlayCoverContext);
  const isPresented = useIsPresented(isOpen, onClosed);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  useEffect(() => {
    progress.set(withTiming(isOpen ? 1 : 0, { duration: motion.overlayMs }));
  }, [isOpen, progress]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={accessibilityLabel}
      visible={isPresented}
      onRequestClose={onClose}
      onDismiss={onClosed}
    >
      <GestureHandlerRootView>
        <ThemeScope scheme={scheme} className="flex-1">
          <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
            <View className="flex-1 bg-backdrop" />
          </Animated.View>
          <KeyboardAvoidingView
            aria-hidden={Boolean(cover)}
            behavior="padding"
            style={StyleSheet.absoluteFill}
          >
            <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
            {children}
          </KeyboardAvoidingView>
          {cover}
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
