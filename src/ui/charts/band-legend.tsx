import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../text';

/** Names the shaded reference band of an adjacent chart. */
export function BandLegend({ label }: { label: string }): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <View className="h-2 w-3.5 rounded-full bg-accent-fill opacity-30" />
      <Text variant="caption" color="tertiary" className="shrink">
        {label}
      </Text>
    </View>
  );
}
