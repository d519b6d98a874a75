import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from './button';
import { Card } from './card';
import type { IconComponent } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';
import type { Tone } from './tokens';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactElement {
  return (
    <Card>
      <View className="items-center gap-4 px-1 py-4">
        <IconTile icon={icon} tone={tone} size="large" />
        <View className="gap-1.5">
          <Text role="heading" variant="heading" className="text-center">
            {title}
          </Text>
          <Text color="secondary" className="text-center">
            {message}
          </Text>
        </View>
        {action && <Button size="compact" className="min-w-36" {...action} />}
      </View>
    </Card>
  );
}
