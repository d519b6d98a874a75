import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconComponent } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';
import type { Tone } from './tokens';

interface FeatureRowProps {
  icon: IconComponent;
  title: string;
  body: string;
  tone?: Tone;
}

/** A non-interactive point in an explanatory list: icon tile, title and one sentence. */
export function FeatureRow({ icon, title, body, tone }: FeatureRowProps): ReactElement {
  return (
    <View accessible className="flex-row gap-3.5">
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1 justify-center gap-0.5">
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="secondary">
          {body}
        </Text>
      </View>
    </View>
  );
}
