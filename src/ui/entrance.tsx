import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { motion } from './tokens';

interface EntranceProps {
  /** Position in the stagger sequence. */
  index?: number;
  className?: string;
  children: ReactNode;
}

/** Fades and raises its children on mount, unless Reduce Motion is on. */
export function Entrance({ index = 0, className, children }: EntranceProps): ReactElement {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * motion.entranceOffset }],
  }));

  useEffect(() => {
    const timing = withTiming(1, { duration: motion.entranceMs, easing: Easing.out(Easing.cubic) });
    progress.set(withDelay(index * motion.staggerMs, timing));
  }, [index, progress]);

  return (
    <Animated.View style={entranceStyle}>
      <View className={className}>{children}</View>
    </Animated.View>
  );
}
