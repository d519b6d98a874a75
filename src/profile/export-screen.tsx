import Braces from 'lucide-react-native/icons/braces';
import FileText from 'lucide-react-native/icons/file-text';
import Hospital from 'lucide-react-native/icons/hospital';
import Share from 'lucide-react-native/icons/share';
import Table2 from 'lucide-react-native/icons/table-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import type { DownloadProgress } from '@/device/file-transfer';
import { strings } from '@/i18n';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { FeatureRow } from '@/ui/feature-row';
import { Notice } from '@/ui/notice';
import { ProgressBar } from '@/ui/progress-bar';
import { ErrorNotice } from '@/ui/request-error';
import { StackScreen } from '@/ui/screen';
import { Text } from '@/ui/text';

import { useAccountExport } from './use-account-export';

const text = strings.profile.export;

interface ExportProgressProps extends DownloadProgress {
  onCancel: () => void;
}

function ExportProgress({
  receivedByteCount,
  totalByteCount,
  onCancel,
}: ExportProgressProps): ReactElement {
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="label">{text.preparing}</Text>
        <Text isNumeric variant="caption" color="secondary">
          {receivedByteCount > 0 && text.downloaded(receivedByteCount, totalByteCount)}
        </Text>
      </View>
      <ProgressBar
        accessibilityLabel={text.preparing}
        progress={totalByteCount ? receivedByteCount / totalByteCount : undefined}
      />
      <Button label={strings.common.cancel} variant="secondary" size="compact" onPress={onCancel} />
    </Card>
  );
}

function ExportControls(): ReactElement {
  const isOnline = useIsOnline();
  const { progress, error, startExport, cancelExport } = useAccountExport();
  if (progress) return <ExportProgress {...progress} onCancel={cancelExport} />;
  return (
    <>
      <ErrorNotice error={error} />
      <Button
        icon={Share}
        label={error ? strings.common.retry : text.action}
        isDisabled={!isOnline}
        onPress={startExport}
      />
    </>
  );
}

export function ExportScreen(): ReactElement {
  return (
    <StackScreen
      overline={strings.profile.title}
      title={text.title}
      subtitle={text.introduction}
      footer={<ExportControls />}
    >
      <Card className="gap-5">
        <FeatureRow icon={FileText} {...text.contents.originals} />
        <FeatureRow icon={Table2} tone="info" {...text.contents.spreadsheet} />
        <FeatureRow icon={Hospital} tone="pattern" {...text.contents.clinical} />
        <FeatureRow icon={Braces} tone="neutral" {...text.contents.records} />
      </Card>
      <Notice tone="warning" message={text.caution} />
    </StackScreen>
  );
}
