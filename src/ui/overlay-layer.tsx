import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { motion } from './tokens';

export interface OverlayLayerProps {
  isOpen: boolean;
  onClose: () => void;
  /** Animated by the layer from 0 (closed) to 1 (open). */
  progress: SharedValue<number>;
  children: ReactNode;
}

/** One overlay's backdrop and keyboard avoidance. `isCovered` hides it from screen readers. */
export function OverlayLayer({
  isOpen,
  onClose,
  progress,
  isCovered,
  children,
}: OverlayLayerProps & { isCovered: boolean }): ReactElement {
  const insets = useSafeAreaInsets();
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  useEffect(() => {
    progress.set(withTiming(isOpen ? 1 : 0, { duration: motion.overlayMs }));
  }, [isOpen, progress]);

  return (
    <View
      collapsable={false}
      aria-hidden={isCovered}
      onAccessibilityEscape={onClose}
      className="absolute inset-0"
    >
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <View className="flex-1 bg-backdrop" />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={StyleSheet.absoluteFill}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
