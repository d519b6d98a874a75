import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { Report } from '@/api/schema';
import { strings } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { AddReportButton } from '@/ui/add-report-button';
import { BrandBackground } from '@/ui/brand/brand-background';
import { SunriseArtwork } from '@/ui/brand/sunrise-artwork';
import { Card } from '@/ui/card';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { TextButton } from '@/ui/text-button';

import { ResultCountBar } from './result-count-bar';

const text = strings.home.latestReport;

function describeReport({ status, headline }: Report): string | null {
  return status === 'processing' || status === 'failed' ? text[status] : headline;
}

function ReportHeading({ title, date }: { title: string; date: string }): ReactElement {
  return (
    <BrandBackground className="gap-0.5 py-4 pl-card pr-20">
      <SunriseArtwork size={300} hasDots={false} className="bottom-0 right-11" />
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="overline" color="accent">
          {text.overline}
        </Text>
        <Text variant="caption">{date}</Text>
      </View>
      <Text variant="heading" numberOfLines={3}>
        {title}
      </Text>
    </BrandBackground>
  );
}

export function LatestReportCard({ report }: { report: Report }): ReactElement {
  const date = report.reportDate
    ? formatDate(report.reportDate)
    : text.addedOn(formatDate(report.createdAt));
  const description = describeReport(report);
  const openReport = (): void => router.push(`/reports/${report.id}`);
  return (
    <Card hasPadding={false}>
      <Pressable
        role="button"
        aria-label={[text.overline, report.title, date, description].filter(Boolean).join(', ')}
        onPress={openReport}
        className="active:opacity-70"
      >
        <ReportHeading title={report.title} date={date} />
        <View className="gap-2.5 px-card pt-4">
          {report.status === 'processing' ? (
            <ProgressBar accessibilityLabel={text.processing} />
          ) : (
            <ResultCountBar counts={report.counts} />
          )}
          {description ? <Text>{description}</Text> : null}
        </View>
      </Pressable>
      <View className="flex-row flex-wrap justify-between gap-x-2 px-card pb-3.5 pt-2.5">
        <TextButton label={text.open} onPress={openReport} />
        <AddReportButton size="compact" />
      </View>
    </Card>
  );
}
