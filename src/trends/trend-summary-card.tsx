import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Change, TrendDetail } from '@/api/schema';
import { strings } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { AskAboutButton } from '@/ui/ask-about-button';
import { Card } from '@/ui/card';
import { Quantity } from '@/ui/quantity';
import { Text } from '@/ui/text';

import { listChanges } from './trend-text';

function ChangeTile({
  change,
  displayUnit,
}: {
  change: Change;
  displayUnit: string;
}): ReactElement {
  return (
    <View accessible className="grow rounded-field bg-neutral-tint px-3.5 py-3">
      {change.difference === 0 ? (
        <Text variant="heading">{strings.trends.noChange}</Text>
      ) : (
        <Quantity value={change.displayDifference} unit={displayUnit} />
      )}
      <Text variant="caption" color="secondary">
        {strings.trends.detail.since(formatDate(change.previousDate))}
      </Text>
    </View>
  );
}

export function TrendSummaryCard({ detail }: { detail: TrendDetail }): ReactElement {
  const { name, sentence, trend } = detail;
  return (
    <Card className="gap-3.5">
      <Text>{sentence}</Text>
      {trend?.latestChange && (
        <View className="flex-row flex-wrap gap-2">
          {listChanges(trend).map((change) => (
            <ChangeTile
              key={change.previousRowId}
              change={change}
              displayUnit={trend.displayUnit}
            />
          ))}
        </View>
      )}
      {trend && <AskAboutButton question={strings.trends.detail.question(name)} />}
    </Card>
  );
}
