import type { UseQueryResult } from '@tanstack/react-query';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';

import type { ReportDetail } from '@/api/schema';
import { strings } from '@/i18n';
import { EmptyState } from '@/ui/empty-state';
import { QueryView } from '@/ui/query-view';
import { CardSkeleton } from '@/ui/skeleton';

interface ReportFallbackProps {
  query: UseQueryResult<ReportDetail | null>;
  /** Shown when the query has data but the screen's record is absent. */
  notFound?: { title: string; message: string };
}

/** The loading, offline, error or deleted state of a screen that has no report to show. */
export function ReportFallback({
  query,
  notFound = strings.reports.detail.notFound,
}: ReportFallbackProps): ReactElement {
  return (
    <QueryView query={query} skeleton={<CardSkeleton />}>
      {() => <EmptyState icon={FileX} tone="neutral" {...notFound} />}
    </QueryView>
  );
}
