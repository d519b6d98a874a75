import Maximize from 'lucide-react-native/icons/maximize-2';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { usePageImageQuery } from '@/api/report-files';
import type { BoundingBox, ReportDetail, ResultRow } from '@/api/schema';
import { strings } from '@/i18n';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';

import {
  computeCropBox,
  computeHighlightBox,
  createBoxStyle,
  getPageAspectRatio,
  invertBox,
} from './page-geometry';
import { PageImage, PageImagePlaceholder } from './page-image';

const text = strings.reports.pages;

interface CroppedImageProps {
  report: ReportDetail;
  pageNumber: number;
  line: BoundingBox;
}

function CroppedImage({ report, pageNumber, line }: CroppedImageProps): ReactElement {
  const image = usePageImageQuery({ reportId: report.id, pageNumber, size: 'full' });
  const pageAspectRatio = getPageAspectRatio(report, pageNumber);
  const crop = computeCropBox(line, pageAspectRatio);
  return (
    <View
      className="w-full overflow-hidden"
      style={{ aspectRatio: (crop.width / crop.height) * pageAspectRatio }}
    >
      {image.data ? (
        <View style={createBoxStyle(invertBox(crop))}>
          <PageImage uri={image.data} highlightBox={computeHighlightBox(line, pageAspectRatio)} />
        </View>
      ) : (
        <PageImagePlaceholder hasFailed={image.isError} />
      )}
    </View>
  );
}

interface LineCropProps {
  report: ReportDetail;
  row: ResultRow;
  onOpenPage: (target: { reportId: string; pageNumber: number; rowId: string }) => void;
}

/** The row's line on the original page. Renders nothing for a row that the member added. */
export function LineCrop({ report, row, onOpenPage }: LineCropProps): ReactElement | null {
  const { pageNumber, boundingBox } = row;
  if (pageNumber === null || !boundingBox) return null;
  return (
    <Pressable
      role="button"
      aria-label={text.lineOnPage(pageNumber)}
      onPress={() => onOpenPage({ reportId: report.id, pageNumber, rowId: row.id })}
      className="overflow-hidden rounded-field border border-border active:opacity-70"
    >
      <CroppedImage report={report} pageNumber={pageNumber} line={boundingBox} />
      <View className="flex-row items-center gap-2 bg-neutral-tint px-3 py-2">
        <Text variant="badge" color="secondary" className="flex-1">
          {text.lineOnPage(pageNumber)}
        </Text>
        <Icon icon={Maximize} color="secondary" size={14} />
      </View>
    </Pressable>
  );
}
