import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { ExcludedReading, TrendReading } from '@/api/schema';
import { strings } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { Badge } from '@/ui/badge';
import { FlagBadge } from '@/ui/flag-badge';
import { Icon } from '@/ui/icon';
import { Quantity } from '@/ui/quantity';
import { Text } from '@/ui/text';

import { openReportRow } from './open-report-row';
import { describeRange, formatQuantity } from './trend-text';

const text = strings.trends.detail;

interface ReportRowLinkProps {
  row: { reportId: string; rowId: string };
  title: string;
  captions: string[];
  /** The text of `children`, for screen readers. */
  valueSummary: string;
  children: ReactNode;
}

function ReportRowLink({
  row,
  title,
  captions,
  valueSummary,
  children,
}: ReportRowLinkProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={[title, valueSummary, ...captions].join(', ')}
      onPress={() => openReportRow(row)}
      className="flex-row items-center gap-2 py-3.5 pl-card pr-3 active:opacity-60"
    >
      <View className="flex-1 gap-0.5">
        <Text variant="label">{title}</Text>
        {captions.map((caption) => (
          <Text key={caption} variant="caption" color="secondary">
            {caption}
          </Text>
        ))}
      </View>
      <View className="max-w-[50%] items-end gap-1">{children}</View>
      <Icon icon={ChevronRight} color="tertiary" size={18} />
    </Pressable>
  );
}

export function ReadingRow({
  reading,
  displayUnit,
}: {
  reading: TrendReading;
  displayUnit: string;
}): ReactElement {
  const captions = [reading.reportTitle, describeRange(reading, displayUnit)];
  if (reading.isConverted) captions.push(text.printedAs(reading.printedQuantity));
  const valueTexts = [
    formatQuantity(reading.displayValue, displayUnit),
    strings.common.flags[reading.flag],
  ];
  if (reading.editedByUser) valueTexts.push(text.edited);

  return (
    <ReportRowLink
      row={reading}
      title={formatDate(reading.date)}
      captions={captions}
      valueSummary={valueTexts.join(', ')}
    >
      <Quantity value={reading.displayValue} unit={displayUnit} variant="label" />
      <FlagBadge flag={reading.flag} needsAttention={reading.needsAttention} />
      {reading.editedByUser && <Badge label={text.edited} tone="info" />}
    </ReportRowLink>
  );
}

export function ExcludedReadingRow({ reading }: { reading: ExcludedReading }): ReactElement {
  return (
    <ReportRowLink
      row={reading}
      title={reading.date ? formatDate(reading.date) : text.noDate}
      captions={[reading.reportTitle, text.exclusionReasons[reading.reason]]}
      valueSummary={reading.printedQuantity}
    >
      <Text color="secondary">{reading.printedQuantity}</Text>
    </ReportRowLink>
  );
}
