import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { GroupComparison } from '@/api/schema';
import { strings } from '@/i18n';
import { Quantity } from '@/ui/quantity';
import { Text } from '@/ui/text';

/** One bar for each group's average. Bars start at zero, so the difference is not exaggerated. */
export function ComparisonChart({ comparison }: { comparison: GroupComparison }): ReactElement {
  const maxAverage = Math.max(...comparison.groups.map((group) => group.average)) || 1;
  return (
    <View className="gap-3">
      <Text variant="badge" color="secondary">
        {strings.sparks.average(comparison.name)}
      </Text>
      {comparison.groups.map((group, index) => (
        <View key={group.label} accessible className="gap-1.5">
          <View className="flex-row items-end gap-3">
            <View className="flex-1">
              <Text variant="badge">{group.label}</Text>
              <Text variant="caption" color="tertiary">
                {strings.sparks.dayCount(group.dayCount)}
              </Text>
            </View>
            <Quantity value={group.displayAverage} unit={comparison.displayUnit} />
          </View>
          <View className="h-3 rounded-full bg-neutral-tint">
            <View
              className={clsx('h-3 rounded-full bg-pattern-fill', index > 0 && 'opacity-40')}
              style={{ width: `${(group.average / maxAverage) * 100}%` }}
            />
          </View>
        </View>
      ))}
    </View>
  );
}
