import Braces from 'lucide-react-native/icons/braces';
import FileText from 'lucide-react-native/icons/file-text';
import Hospital from 'lucide-react-native/icons/hospital';
import Share from 'lucide-react-native/icons/share';
import Table2 from 'lucide-react-native/icons/table-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { getErrorMessage } from '@/api/error-message';
import { strings } from '@/i18n';
import { Button } from '@/ui/button';
import { RowGroup } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { ProgressBar } from '@/ui/progress-bar';
import { StackScreen } from '@/ui/screen';
import { Text } from '@/ui/text';

import { useAccountExport } from './use-account-export';

const BYTES_PER_MEGABYTE = 1_000_000;

const text = strings.profile.export;

interface ExportProgressProps {
  receivedByteCount: number;
  onCancel: () => void;
}

function ExportProgress({ receivedByteCount, onCancel }: ExportProgressProps): ReactElement {
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="label">{text.preparing}</Text>
        <Text isNumeric variant="caption" color="secondary">
          {text.downloaded((receivedByteCount / BYTES_PER_MEGABYTE).toFixed(1))}
        </Text>
      </View>
      <ProgressBar accessibilityLabel={text.preparing} />
      <Button label={strings.common.cancel} variant="secondary" onPress={onCancel} />
    </View>
  );
}

function ExportControls(): ReactElement {
  const isOnline = useIsOnline();
  const { receivedByteCount, error, startExport, cancelExport } = useAccountExport();
  if (receivedByteCount !== null) {
    return <ExportProgress receivedByteCount={receivedByteCount} onCancel={cancelExport} />;
  }
  return (
    <>
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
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
      <RowGroup>
        <ListRow icon={FileText} {...text.contents.originals} />
        <ListRow icon={Table2} tone="info" {...text.contents.spreadsheet} />
        <ListRow icon={Hospital} tone="pattern" {...text.contents.clinical} />
        <ListRow icon={Braces} tone="neutral" {...text.contents.records} />
      </RowGroup>
      <Notice tone="warning" message={text.caution} />
    </StackScreen>
  );
}
