import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { strings } from '@/i18n';
import { Notice } from '@/ui/notice';

import { formatFileSize } from '../report-text';
import { MAX_FILE_BYTES } from './upload-limits';
import type { PickError } from './use-picked-files';

const text = strings.reports.add;

export function PickErrorNotice({ error }: { error: PickError }): ReactElement {
  if (error.reason === 'denied') {
    return (
      <Notice
        tone="warning"
        icon={CameraOff}
        {...text.cameraDenied}
        action={{ label: strings.common.openSettings, onPress: () => Linking.openSettings() }}
      />
    );
  }
  const message =
    error.reason === 'too_large'
      ? text.tooLarge(formatFileSize(error.byteCount), formatFileSize(MAX_FILE_BYTES))
      : text.pickFailed;
  return <Notice tone="danger" message={message} />;
}
