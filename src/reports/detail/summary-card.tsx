import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ReportDetail } from '@/api/schema';
import { ResultCountBar } from '@/home/result-count-bar';
import { strings } from '@/i18n';
import { BrandBackground } from '@/ui/brand/brand-background';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';

const text = strings.reports.detail;

export function SummaryCard({ report }: { report: ReportDetail }): ReactElement {
  const { rows, counts, summary } = report;
  return (
    <Card hasPadding={false}>
      {rows.length > 0 && (
        <BrandBackground className="gap-3.5 p-card">
          <Text variant="heading">{text.resultCount(rows.length)}</Text>
          <ResultCountBar counts={counts} />
        </BrandBackground>
      )}
      <View className="gap-2 p-card">
        <Text role="heading" variant="overline" color="accent">
          {text.summary}
        </Text>
        {summary?.split(/\n+/).map((paragraph) => (
          <Text key={paragraph}>{paragraph}</Text>
        ))}
      </View>
    </Card>
  );
}
