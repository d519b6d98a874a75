import FileX from 'lucide-react-native/icons/file-x';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import type { Report } from '@/api/schema';
import { strings } from '@/i18n';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { IconTile } from '@/ui/icon-tile';
import { ErrorNotice } from '@/ui/request-error';
import { Text } from '@/ui/text';
import { useAnnouncement } from '@/ui/use-announcement';

import { openAddReport, openResultEditor } from '../report-navigation';
import { useRetryReportMutation } from '../report-queries';

const text = strings.reports.detail;

export function FailureCard({ report }: { report: Report }): ReactElement {
  const isOnline = useIsOnline();
  const retryMutation = useRetryReportMutation(report.id);
  const errorCode = report.errorCode ?? 'processing_failed';
  const { title, message } = text.failures[errorCode];
  const isUnreadable = errorCode === 'unreadable_document' || errorCode === 'unreadable_photo';
  const isTransient = errorCode === 'processing_failed';
  useAnnouncement(title);

  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3.5">
        <IconTile icon={FileX} tone="danger" />
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="caption" color="secondary">
            {text.failureNote}
          </Text>
        </View>
      </View>
      <Text color="secondary">{message}</Text>
      <ErrorNotice error={retryMutation.error} />
      <View className="gap-2">
        {!isTransient && (
          <Button
            label={isUnreadable ? text.addAnother : text.menu.addResult.label}
            size="compact"
            isDisabled={!isOnline}
            onPress={() =>
              isUnreadable ? openAddReport() : openResultEditor({ reportId: report.id })
            }
          />
        )}
        <Button
          label={strings.common.retry}
          icon={RefreshCw}
          variant={isTransient ? 'primary' : 'secondary'}
          size="compact"
          isDisabled={!isOnline}
          isLoading={retryMutation.isPending}
          onPress={retryMutation.mutate}
        />
      </View>
    </Card>
  );
}
