import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Report } from '@/api/schema';
import { strings } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { BrandBackground } from '@/ui/brand/brand-background';
import { SunriseArtwork } from '@/ui/brand/sunrise-artwork';
import { PressableCard } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';

import { ResultCountBar } from './result-count-bar';

const text = strings.home.latestReport;

function describeReport({ status, headline }: Report): string | null {
  return status === 'processing' || status === 'failed' ? text[status] : headline;
}

export function LatestReportCard({ report }: { report: Report }): ReactElement {
  const date = report.reportDate
    ? formatDate(report.reportDate)
    : text.addedOn(formatDate(report.createdAt));
  const description = describeReport(report);
  return (
    <PressableCard
      hasPadding={false}
      accessibilityLabel={[text.overline, report.title, date, description]
        .filter(Boolean)
        .join(', ')}
      onPress={() => router.push(`/reports/${report.id}`)}
    >
      <BrandBackground className="gap-1 p-card pr-24">
        <SunriseArtwork size={340} hasDots={false} className="bottom-0 right-14" />
        <Text variant="overline" color="accent">
          {text.overline}
        </Text>
        <Text variant="heading" numberOfLines={3}>
          {report.title}
        </Text>
        <Text variant="caption">{date}</Text>
      </BrandBackground>
      <View className="gap-3.5 p-card">
        {report.status === 'processing' ? (
          <ProgressBar accessibilityLabel={text.processing} />
        ) : (
          <ResultCountBar counts={report.counts} />
        )}
        {description ? <Text color="secondary">{description}</Text> : null}
        <View className="flex-row items-center gap-1.5">
          <Text variant="overline" color="accent">
            {text.open}
          </Text>
          <Icon icon={ArrowRight} color="accent" size={15} strokeWidth={2.4} />
        </View>
      </View>
    </PressableCard>
  );
}
