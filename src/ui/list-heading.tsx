import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './text';

export interface ListHeadingProps {
  title: string;
  /** A count or other short summary, on the right. */
  detail?: string;
  hint?: string;
}

/** The heading of a list or of a group in one. It includes its own spacing. */
export function ListHeading({ title, detail, hint }: ListHeadingProps): ReactElement {
  return (
    <View className="gap-1 pb-card-gap pt-4">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text role="heading" variant="heading" className="shrink">
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color="secondary">
            {detail}
          </Text>
        ) : null}
      </View>
      {hint ? (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
