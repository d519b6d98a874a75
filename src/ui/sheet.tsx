import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DiscardChangesDialog } from './discard-changes-dialog';
import { FormScrollView } from './form-scroll-view';
import { Overlay, type OverlayControlProps } from './overlay';
import { SheetHeader } from './sheet-header';
import { spacing } from './tokens';

export interface SheetProps extends OverlayControlProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Asks for confirmation before `onClose`. */
  hasUnsavedChanges?: boolean;
}

export function Sheet({
  title,
  subtitle,
  children,
  footer,
  hasUnsavedChanges = false,
  ...controls
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [isConfirming, setIsConfirming] = useState(false);
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * height + dragOffset.get() }],
  }));

  function requestClose(): void {
    if (hasUnsavedChanges) setIsConfirming(true);
    else controls.onClose();
  }

  return (
    <Overlay {...controls} onClose={requestClose} accessibilityLabel={title} progress={progress}>
      <View
        className="pointer-events-none grow"
        style={{ minHeight: insets.top + spacing.gutter }}
      />
      <Animated.View style={[{ flexShrink: 1 }, slideStyle]}>
        <View
          className="shrink rounded-t-sheet bg-sheet"
          style={{ paddingBottom: Math.max(insets.bottom, spacing.cardGap) }}
        >
          <SheetHeader
            title={title}
            subtitle={subtitle}
            dragOffset={dragOffset}
            onClose={requestClose}
          />
          <FormScrollView className="gap-4 px-gutter pb-3 pt-1">{children}</FormScrollView>
          {footer ? (
            <View className="gap-2 border-t border-border px-gutter pb-2 pt-3">{footer}</View>
          ) : null}
        </View>
      </Animated.View>
      <DiscardChangesDialog
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onDiscard={controls.onClose}
      />
    </Overlay>
  );
}
