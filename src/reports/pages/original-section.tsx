import { useState, type ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { useOpenOriginalMutation, usePageImageQuery } from '@/api/report-files';
import type { ReportDetail } from '@/api/schema';
import { strings } from '@/i18n';
import { OptionSheet } from '@/ui/option-sheet';
import { showErrorToast } from '@/ui/request-error';
import { SectionLabel } from '@/ui/section-label';
import { Text } from '@/ui/text';

import { openPage } from '../report-navigation';
import { formatFileSize } from '../report-text';
import { getPageAspectRatio, listPageNumbers } from './page-geometry';
import { PageImage, PageImagePlaceholder } from './page-image';

const text = strings.reports.pages;

interface PageThumbnailProps {
  report: ReportDetail;
  pageNumber: number;
}

function PageThumbnail({ report, pageNumber }: PageThumbnailProps): ReactElement {
  const page = { reportId: report.id, pageNumber };
  const image = usePageImageQuery({ ...page, size: 'thumbnail' });
  return (
    <Pressable
      role="button"
      aria-label={text.page(pageNumber)}
      onPress={() => openPage(page)}
      className="items-center gap-1.5 active:opacity-70"
    >
      <View
        className="h-32 overflow-hidden rounded-tile border border-border-strong"
        style={{ aspectRatio: getPageAspectRatio(report, pageNumber) }}
      >
        {image.data ? (
          <PageImage uri={image.data} />
        ) : (
          <PageImagePlaceholder hasFailed={image.isError} />
        )}
      </View>
      <Text variant="caption" color="secondary">
        {text.page(pageNumber)}
      </Text>
    </Pressable>
  );
}

/** The report's page thumbnails, and the action that opens an uploaded file in the share sheet. */
export function OriginalSection({ report }: { report: ReportDetail }): ReactElement {
  const { id: reportId, title, files } = report;
  const openMutation = useOpenOriginalMutation();
  const [isChoosingFile, setIsChoosingFile] = useState(false);

  function openFile(fileIndex: number): void {
    const file = files[fileIndex];
    if (file) openMutation.mutate({ reportId, title, file }, { onError: showErrorToast });
  }

  return (
    <>
      <SectionLabel
        title={text.title}
        action={{
          label: openMutation.isPending ? text.openingFile : text.openFile,
          isDisabled: openMutation.isPending,
          onPress: () => (files.length > 1 ? setIsChoosingFile(true) : openFile(0)),
        }}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-gutter"
        contentContainerClassName="gap-card-gap px-gutter"
      >
        {listPageNumbers(report.pageCount).map((pageNumber) => (
          <PageThumbnail key={pageNumber} report={report} pageNumber={pageNumber} />
        ))}
      </ScrollView>
      <OptionSheet
        title={text.chooseFile}
        options={files.map((file, index) => ({
          value: index,
          label: text.photo(index + 1),
          description: formatFileSize(file.byteCount),
        }))}
        isOpen={isChoosingFile}
        onClose={() => setIsChoosingFile(false)}
        onSelect={openFile}
      />
    </>
  );
}
