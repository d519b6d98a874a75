import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState, type ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { useOpenOriginalMutation, usePageImageQuery } from '@/api/report-files';
import type { ReportDetail } from '@/api/schema';
import { strings } from '@/i18n';
import { Card } from '@/ui/card';
import { OptionSheet } from '@/ui/option-sheet';
import { showErrorToast } from '@/ui/request-error';
import { Text } from '@/ui/text';
import { TextButton } from '@/ui/text-button';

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
      className="h-24 overflow-hidden rounded-small border border-border-strong active:opacity-70"
      style={{ aspectRatio: getPageAspectRatio(report, pageNumber) }}
    >
      {image.data ? (
        <PageImage uri={image.data} />
      ) : (
        <PageImagePlaceholder hasFailed={image.isError} />
      )}
    </Pressable>
  );
}

/** The report's page thumbnails, and the action that opens an uploaded file in the share sheet. */
export function OriginalCard({ report }: { report: ReportDetail }): ReactElement {
  const { id: reportId, title, files } = report;
  const openMutation = useOpenOriginalMutation();
  const [isChoosingFile, setIsChoosingFile] = useState(false);

  function openFile(fileIndex: number): void {
    const file = files[fileIndex];
    if (file) openMutation.mutate({ reportId, title, file }, { onError: showErrorToast });
  }

  return (
    <Card hasPadding={false} className="flex-row items-center">
      <View className="max-w-[60%] items-start gap-0.5 pb-1 pl-card pr-3 pt-card">
        <Text role="heading" variant="label">
          {text.title}
        </Text>
        {report.pageCount > 0 && (
          <Text variant="caption" color="secondary">
            {strings.reports.pageCount(report.pageCount)}
          </Text>
        )}
        <TextButton
          label={openMutation.isPending ? text.openingFile : text.openFile}
          icon={ExternalLink}
          isDisabled={openMutation.isPending}
          onPress={() => (files.length > 1 ? setIsChoosingFile(true) : openFile(0))}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="flex-1"
        contentContainerClassName="grow justify-end gap-2 py-3.5 pr-3.5"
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
    </Card>
  );
}
