import { useLocalSearchParams } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ReportDetail } from '@/api/schema';
import { strings } from '@/i18n';
import { IconButton } from '@/ui/icon-button';
import { FixedScreen, StackScreen } from '@/ui/screen';
import { NavigationBar } from '@/ui/screen-header';
import { Text } from '@/ui/text';

import { ReportFallback } from '../report-fallback';
import { useReportQuery } from '../report-queries';
import { ZoomablePage } from './zoomable-page';

const text = strings.reports.pages;

interface PageStepperProps {
  pageNumber: number;
  pageCount: number;
  onChange: (pageNumber: number) => void;
}

function PageStepper({ pageNumber, pageCount, onChange }: PageStepperProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <IconButton
        icon={ChevronLeft}
        accessibilityLabel={text.previous}
        isDisabled={pageNumber <= 1}
        onPress={() => onChange(pageNumber - 1)}
      />
      <Text variant="label" isNumeric className="flex-1 text-center">
        {text.position(pageNumber, pageCount)}
      </Text>
      <IconButton
        icon={ChevronRight}
        accessibilityLabel={text.next}
        isDisabled={pageNumber >= pageCount}
        onPress={() => onChange(pageNumber + 1)}
      />
    </View>
  );
}

interface PageViewerProps {
  report: ReportDetail;
  initialPageNumber: number;
  rowId?: string;
}

function PageViewer({ report, initialPageNumber, rowId }: PageViewerProps): ReactElement {
  const { pageCount, rows } = report;
  const [requestedPageNumber, setPageNumber] = useState(initialPageNumber);
  const pageNumber = Math.max(1, Math.min(pageCount, requestedPageNumber));
  return (
    <FixedScreen
      footer={
        <PageStepper pageNumber={pageNumber} pageCount={pageCount} onChange={setPageNumber} />
      }
    >
      <NavigationBar title={report.title} />
      <ZoomablePage
        key={pageNumber}
        report={report}
        pageNumber={pageNumber}
        highlightedRow={rows.find((row) => row.id === rowId && row.pageNumber === pageNumber)}
        onSwipe={(direction) => {
          if (direction === 'left') setPageNumber(pageNumber + 1);
          if (direction === 'right') setPageNumber(pageNumber - 1);
        }}
      />
    </FixedScreen>
  );
}

export function PageViewerScreen(): ReactElement {
  const { reportId, pageNumber, rowId } = useLocalSearchParams<{
    reportId: string;
    pageNumber?: string;
    rowId?: string;
  }>();
  const query = useReportQuery(reportId);
  if (query.data) {
    return (
      <PageViewer report={query.data} initialPageNumber={Number(pageNumber) || 1} rowId={rowId} />
    );
  }
  return (
    <StackScreen title={text.title}>
      <ReportFallback query={query} />
    </StackScreen>
  );
}
