import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { Entrance } from './entrance';
import { Icon } from './icon';
import { useTabBarClearance } from './screen-insets';
import { Text } from './text';
import { TextButton } from './text-button';
import { ThemeScope } from './theme-scope';
import { hideToast, useToastStore } from './toast';
import { shadows, spacing } from './tokens';
import { useAnnouncement } from './use-announcement';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const bottom = useTabBarClearance() + spacing.cardGap;
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(hideToast, toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return (): void => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, isError, action } = toast;
  return (
    <View className="absolute inset-x-gutter" style={{ bottom }}>
      <Entrance key={message}>
        <ThemeScope scheme="dark">
          <View
            className="min-h-button flex-row items-center gap-3 rounded-card border border-border bg-neutral-tint px-card"
            style={{ boxShadow: shadows.floating }}
          >
            <Icon
              icon={isError ? CircleAlert : CircleCheck}
              color={isError ? 'danger' : 'accent'}
            />
            <Text role="alert" className="flex-1 py-3">
              {message}
            </Text>
            {action && (
              <TextButton
                label={action.label}
                className="justify-end"
                onPress={() => {
                  hideToast();
                  action.onPress();
                }}
              />
            )}
          </View>
        </ThemeScope>
      </Entrance>
    </View>
  );
}
