import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../text';
import type { Tone } from '../tokens';
import { fillClasses } from '../tone-classes';

interface CountSegment {
  label: string;
  count: number;
  tone: Tone;
}

/** A bar divided in proportion to its non-zero segments, with a legend. */
export function CountBar({ segments }: { segments: readonly CountSegment[] }): ReactElement | null {
  const visibleSegments = segments.filter((segment) => segment.count > 0);
  if (visibleSegments.length === 0) return null;
  const summary = visibleSegments.map(({ count, label }) => `${count} ${label}`).join(', ');

  return (
    <View accessible role="img" aria-label={summary} className="gap-2.5">
      <View className="h-2 flex-row gap-1">
        {visibleSegments.map(({ label, count, tone }) => (
          <View
            key={label}
            className={clsx('min-w-2 rounded-full', fillClasses[tone])}
            style={{ flex: count }}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-3.5 gap-y-1">
        {visibleSegments.map(({ label, count, tone }) => (
          <View key={label} className="flex-row items-center gap-1">
            <View className={clsx('mr-0.5 h-2 w-2 rounded-full', fillClasses[tone])} />
            <Text variant="badge">{count}</Text>
            <Text variant="caption" color="secondary">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
