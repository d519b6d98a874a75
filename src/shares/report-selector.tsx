import { useState, type ReactElement } from 'react';

import type { Report } from '@/api/schema';
import { toggleItem } from '@/collections/selection';
import { strings } from '@/i18n';
import { describeReport } from '@/reports/report-text';
import { reportTypeIcons } from '@/reports/report-types';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { ListRow } from '@/ui/list-row';

const text = strings.shares.form;

const REPORT_BATCH_SIZE = 10;

interface ReportSelectorProps {
  /** Newest first. */
  reports: readonly Report[];
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
}

/** Lists the reports that were chosen beforehand, and the others in batches. */
export function ReportSelector({
  reports,
  selectedIds,
  onChange,
}: ReportSelectorProps): ReactElement {
  const [initialIds] = useState(selectedIds);
  const [batchCount, setBatchCount] = useState(initialIds.length > 0 ? 0 : 1);
  const visibleReports = reports.filter(
    ({ id }, index) => index < batchCount * REPORT_BATCH_SIZE || initialIds.includes(id),
  );
  return (
    <Field label={text.reports}>
      {visibleReports.map((report) => (
        <ListRow
          key={report.id}
          title={report.title}
          subtitle={describeReport(report)}
          icon={reportTypeIcons[report.type]}
          isSelected={selectedIds.includes(report.id)}
          onPress={() => onChange(toggleItem(selectedIds, report.id))}
        />
      ))}
      {visibleReports.length < reports.length && (
        <Button
          label={text.showMoreReports}
          variant="plain"
          size="compact"
          onPress={() => setBatchCount(batchCount + 1)}
        />
      )}
    </Field>
  );
}
