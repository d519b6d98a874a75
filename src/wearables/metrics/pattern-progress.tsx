import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { MetricOverview } from '@/api/schema';
import { strings } from '@/i18n';
import { Card } from '@/ui/card';
import { FeatureRow } from '@/ui/feature-row';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';

const text = strings.wearables.patternProgress;

/** Renders nothing once there are enough days for patterns. */
export function PatternProgress({ overview }: { overview: MetricOverview }): ReactElement | null {
  const { recordedDayCount, requiredDayCount } = overview;
  if (recordedDayCount >= requiredDayCount) return null;
  return (
    <Card className="gap-4">
      <FeatureRow
        icon={Sparkles}
        tone="pattern"
        title={text.title}
        body={text.message(requiredDayCount - recordedDayCount)}
      />
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <ProgressBar
            accessibilityLabel={text.title}
            progress={recordedDayCount / requiredDayCount}
            tone="pattern"
          />
        </View>
        <Text variant="badge" color="pattern">
          {text.dayCount(recordedDayCount, requiredDayCount)}
        </Text>
      </View>
    </Card>
  );
}
