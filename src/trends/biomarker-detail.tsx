import { useState, type ReactElement } from 'react';

import type { TrendDetail } from '@/api/schema';
import { strings } from '@/i18n';
import { RowGroup } from '@/ui/card';
import { Entrance } from '@/ui/entrance';
import { SectionLabel } from '@/ui/section-label';
import { ReportMetricsSection } from '@/wearables/metrics/report-metrics-section';

import { ExplanationCard } from './explanation-card';
import { ReadingList } from './reading-list';
import { ExcludedReadingRow } from './reading-row';
import { TrendChartCard } from './trend-chart-card';
import { TrendSummaryCard } from './trend-summary-card';

export function BiomarkerDetail({ detail }: { detail: TrendDetail }): ReactElement {
  const text = strings.trends.detail;
  const { trend, readings, excludedReadings } = detail;
  const [selectedRowId, setSelectedRowId] = useState<string>();
  const selectedReading =
    readings.find((reading) => reading.rowId === selectedRowId) ?? readings.at(-1);

  return (
    <>
      {trend && selectedReading && (
        <TrendChartCard
          trend={trend}
          readings={readings}
          selectedReading={selectedReading}
          onSelectIndex={(index) => setSelectedRowId(readings[index]?.rowId)}
        />
      )}
      <Entrance className="gap-card-gap">
        <TrendSummaryCard detail={detail} />
        {selectedReading && (
          <ReportMetricsSection
            reportId={selectedReading.reportId}
            reportDate={selectedReading.date}
          />
        )}
        {trend && readings.length > 1 && (
          <ReadingList readings={readings} displayUnit={trend.displayUnit} />
        )}
        {excludedReadings.length > 0 && (
          <>
            <SectionLabel title={text.excludedTitle} />
            <RowGroup>
              {excludedReadings.map((reading) => (
                <ExcludedReadingRow key={reading.rowId} reading={reading} />
              ))}
            </RowGroup>
          </>
        )}
        <SectionLabel title={text.aboutTitle} />
        <ExplanationCard explanation={detail.explanation} />
      </Entrance>
    </>
  );
}
