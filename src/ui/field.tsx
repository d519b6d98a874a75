import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function getFieldBorderClass(error: string | undefined, isFocused = false): string {
  if (error) return 'border-danger';
  return isFocused ? 'border-accent' : 'border-border-strong';
}

/** Places a label above any control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  useAnnouncement(error);
  return (
    <View className="gap-2">
      <Text variant="overline" color="secondary">
        {label}
      </Text>
      {children}
      {error ? (
        <View className="flex-row gap-1.5">
          <Icon icon={CircleAlert} color="danger" size={16} />
          <Text role="alert" variant="badge" color="danger" className="flex-1">
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="tertiary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
