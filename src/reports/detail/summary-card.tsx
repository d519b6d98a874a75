import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ReportDetail } from '@/api/schema';
import { ResultCountBar } from '@/home/result-count-bar';
import { strings } from '@/i18n';
import { BrandBackground } from '@/ui/brand/brand-background';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';

const text = strings.reports.detail;

const SENTENCE_BOUNDARY_PATTERN = /(?<=\.) (?=[A-Z\d])/;

export function SummaryCard({ report }: { report: ReportDetail }): ReactElement {
  const { rows, counts, summary } = report;
  const [leadSentence, ...otherSentences] = summary?.split(SENTENCE_BOUNDARY_PATTERN) ?? [];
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
        <Text>{leadSentence}</Text>
        {otherSentences.length > 0 && <Text color="secondary">{otherSentences.join(' ')}</Text>}
      </View>
    </Card>
  );
}
