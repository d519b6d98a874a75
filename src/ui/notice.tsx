import { clsx } from 'clsx';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Action } from './action';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { TextButton } from './text-button';
import type { Tone } from './tokens';
import { tintClasses } from './tone-classes';
import { useAnnouncement } from './use-announcement';

interface NoticeProps {
  message: string;
  title?: string;
  /** `danger` is announced to screen readers as an alert. */
  tone?: Tone;
  icon?: IconComponent;
  action?: Action;
  children?: ReactNode;
}

export function Notice({
  message,
  title,
  tone = 'accent',
  icon,
  action,
  children,
}: NoticeProps): ReactElement {
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : undefined);
  return (
    <View
      className={clsx('flex-row gap-3 rounded-card border border-border p-4', tintClasses[tone])}
    >
      <View className="pt-0.5">
        <Icon icon={icon ?? (isAlert ? CircleAlert : Info)} color={tone} size={18} />
      </View>
      <View className="flex-1 gap-1">
        {title ? (
          <Text variant="label" color={tone}>
            {title}
          </Text>
        ) : null}
        <Text role={isAlert ? 'alert' : undefined} color={tone}>
          {message}
        </Text>
        {children}
        {action && <TextButton {...action} color="primary" className="-mb-3 -mt-1 self-start" />}
      </View>
    </View>
  );
}
