import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import type { Tone } from './tokens';
import { tintClasses } from './tone-classes';

interface MessageScreenProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  message: string;
  /** The actions, at the bottom of the screen. */
  children?: ReactNode;
}

/** A full-screen message that needs no navigator around it. */
export function MessageScreen({
  icon,
  tone = 'accent',
  title,
  message,
  children,
}: MessageScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <ScrollView contentContainerClassName="grow gap-2 p-gutter">
        <View className="grow items-center justify-center gap-2.5 py-6">
          <View className={clsx('mb-4 rounded-full p-3.5', tintClasses[tone])}>
            <View className="rounded-full border border-border bg-card p-6">
              <Icon icon={icon} color={tone} size={36} />
            </View>
          </View>
          <Text role="heading" variant="title" className="text-center">
            {title}
          </Text>
          <Text color="secondary" className="max-w-72 text-center">
            {message}
          </Text>
        </View>
        {children}
      </ScrollView>
    </View>
  );
}
