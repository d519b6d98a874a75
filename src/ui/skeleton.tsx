import { clsx } from 'clsx';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { strings } from '@/i18n';

import { Card } from './card';

const PULSE_DURATION_MS = 900;
const PULSE_MIN_OPACITY = 0.55;

/** A placeholder shape, sized by `className`. */
function SkeletonBlock({ className }: { className: string }): ReactElement {
  return <View className={clsx('rounded-tile bg-neutral-tint', className)} />;
}

/** Pulses its placeholder children and exposes them as one loading indicator. */
function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View style={pulseStyle}>
      <View
        accessible
        role="progressbar"
        aria-label={strings.common.loading}
        className="gap-card-gap"
      >
        {children}
      </View>
    </Animated.View>
  );
}

export function ListSkeleton({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3.5">
          <SkeletonBlock className="h-touch w-touch" />
          <View className="flex-1 gap-2.5">
            <SkeletonBlock className="h-3.5 w-3/5" />
            <SkeletonBlock className="h-3 w-2/5" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

export function CardSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Card className="gap-3">
        <SkeletonBlock className="h-3 w-1/4" />
        <SkeletonBlock className="h-6 w-3/5" />
        <SkeletonBlock className="my-1 h-28" />
        <SkeletonBlock className="h-3" />
        <SkeletonBlock className="h-3 w-4/5" />
      </Card>
    </Skeleton>
  );
}
