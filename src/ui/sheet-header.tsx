import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { withTiming, type SharedValue } from 'react-native-reanimated';

import { strings } from '@/i18n';

import { IconButton } from './icon-button';
import { Text } from './text';
import { motion } from './tokens';

const DRAG_START_DISTANCE = 8;
const DRAG_CLOSE_DISTANCE = 80;

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  /** Receives the downward drag distance in points. */
  dragOffset: SharedValue<number>;
  onClose: () => void;
}

export function SheetHeader({
  title,
  subtitle,
  dragOffset,
  onClose,
}: SheetHeaderProps): ReactElement {
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(DRAG_START_DISTANCE)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DRAG_CLOSE_DISTANCE) onClose();
      dragOffset.set(withTiming(0, { duration: motion.overlayMs }));
    });

  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} className="pb-1 pl-gutter pr-2.5 pt-2.5">
        <View className="h-1 w-10 self-center rounded-full bg-border-strong" />
        <View className="mt-1 flex-row items-start gap-2">
          <View className="flex-1 gap-0.5 py-2.5">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" color="secondary">
                {subtitle}
              </Text>
            ) : null}
          </View>
          <IconButton
            icon={X}
            variant="plain"
            accessibilityLabel={strings.common.close}
            onPress={onClose}
          />
        </View>
      </View>
    </GestureDetector>
  );
}
