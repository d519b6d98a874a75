import { router } from 'expo-router';

import type { Citation } from '@/api/schema';
import { strings } from '@/i18n';
import { openReportRow } from '@/trends/open-report-row';
import { openWebPage } from '@/ui/open-web-page';
import { showToast } from '@/ui/toast';

/** Splits a data citation's `ref`, such as `row:<id>` or `metric:steps`. */
export function parseCitationRef(ref: string): { recordType: string; recordId: string } {
  const [recordType = '', recordId = ''] = ref.split(':');
  return { recordType, recordId };
}

function openRecord({ ref, reportId }: Citation): void {
  const { recordType, recordId } = parseCitationRef(ref);
  if (recordType === 'row' && reportId) openReportRow({ reportId, rowId: recordId });
  if (recordType === 'report') router.push(`/reports/${recordId}`);
  if (recordType === 'metric') router.push(`/metrics/${recordId}`);
  if (recordType === 'family') router.push('/family');
}

export function openCitation(citation: Citation): void {
  if (citation.kind === 'science') openWebPage(citation.ref);
  else if (citation.state === 'deleted')
    showToast({ message: strings.sparks.citationDeleted, isError: true });
  else openRecord(citation);
}
