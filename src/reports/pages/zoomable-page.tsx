import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  fitContainer,
  ResumableZoom,
  type ResumableZoomRefType,
  type SwipeDirection,
} from 'react-native-zoom-toolkit';

import { usePageImageQuery } from '@/api/report-files';
import type { ReportDetail, ResultRow } from '@/api/schema';
import { strings } from '@/i18n';
import { IconButton } from '@/ui/icon-button';
import { QueryView } from '@/ui/query-view';
import { CardSkeleton } from '@/ui/skeleton';

import { computeHighlightBox, getPageAspectRatio } from './page-geometry';
import { PageImage } from './page-image';

const text = strings.reports.pages;

const ZOOM_STEP_FACTOR = 2;

interface ZoomablePageProps {
  report: ReportDetail;
  pageNumber: number;
  highlightedRow?: ResultRow;
  onSwipe: (direction: SwipeDirection) => void;
}

export function ZoomablePage({
  report,
  pageNumber,
  highlightedRow,
  onSwipe,
}: ZoomablePageProps): ReactElement {
  const image = usePageImageQuery({ reportId: report.id, pageNumber, size: 'full' });
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const aspectRatio = getPageAspectRatio(report, pageNumber);
  const pageSize = fitContainer(aspectRatio, viewport);
  const line = highlightedRow?.boundingBox;

  /** Magnifies the start of the highlighted line or, on the first step, the page's test names. */
  function zoomIn(): void {
    const scale = zoomRef.current?.getState().scale ?? 1;
    const start = { x: (line?.x ?? 0) * pageSize.width, y: (line?.y ?? 0) * pageSize.height };
    zoomRef.current?.zoom(scale * ZOOM_STEP_FACTOR, scale === 1 || line ? start : undefined);
  }

  return (
    <View
      className="flex-1 justify-center overflow-hidden px-gutter"
      onLayout={(event) => setViewport(event.nativeEvent.layout)}
    >
      <QueryView query={image} skeleton={<CardSkeleton />}>
        {(uri) => (
          <View className="absolute inset-0">
            <ResumableZoom ref={zoomRef} onSwipe={onSwipe}>
              <View
                accessible
                role="img"
                aria-label={
                  highlightedRow
                    ? text.highlighted(pageNumber, highlightedRow.name)
                    : text.page(pageNumber)
                }
                style={pageSize}
              >
                <PageImage
                  uri={uri}
                  highlightBox={line && computeHighlightBox(line, aspectRatio)}
                  isZoomable
                />
              </View>
            </ResumableZoom>
            <View className="absolute bottom-2 right-gutter flex-row gap-2">
              <IconButton
                icon={ZoomOut}
                accessibilityLabel={text.zoomOut}
                onPress={() => zoomRef.current?.reset()}
              />
              <IconButton icon={ZoomIn} accessibilityLabel={text.zoomIn} onPress={zoomIn} />
            </View>
          </View>
        )}
      </QueryView>
    </View>
  );
}
