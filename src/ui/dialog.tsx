import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { strings } from '@/i18n';

import type { Action } from './action';
import { Button } from './button';
import { FormScrollView } from './form-scroll-view';
import { Overlay, type OverlayControlProps } from './overlay';
import { Text } from './text';
import { spacing } from './tokens';

interface DialogProps extends OverlayControlProps {
  title: string;
  message?: string;
  /** Content below the message, such as a field or an error notice. */
  children?: ReactNode;
  confirmAction: Action & { isLoading?: boolean };
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function Dialog({
  title,
  message,
  children,
  confirmAction,
  cancelLabel = strings.common.cancel,
  isDestructive = false,
  ...controls
}: DialogProps): ReactElement {
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const scaleStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [0.95, 1]) }],
  }));

  return (
    <Overlay {...controls} accessibilityLabel={title} progress={progress}>
      <View
        className="pointer-events-none grow"
        style={{ minHeight: insets.top + spacing.cardGap }}
      />
      <Animated.View style={[{ flexShrink: 1, marginHorizontal: spacing.gutter }, scaleStyle]}>
        <View className="w-full max-w-md shrink self-center rounded-dialog border border-border bg-sheet">
          <FormScrollView className="gap-3 p-gutter">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message ? <Text color="secondary">{message}</Text> : null}
            {children}
          </FormScrollView>
          <View className="flex-row flex-wrap gap-2.5 px-gutter pb-gutter">
            <Button
              label={cancelLabel}
              variant="secondary"
              size="compact"
              className="grow"
              onPress={controls.onClose}
            />
            <Button
              {...confirmAction}
              variant={isDestructive ? 'destructive' : 'primary'}
              size="compact"
              className="grow"
            />
          </View>
        </View>
      </Animated.View>
      <View
        className="pointer-events-none grow"
        style={{ minHeight: insets.bottom + spacing.cardGap }}
      />
    </Overlay>
  );
}
