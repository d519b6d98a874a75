import FileText from 'lucide-react-native/icons/file-text';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import type { PickedFile } from '@/device/pickers';
import { strings } from '@/i18n';
import { IconButton } from '@/ui/icon-button';
import { ListRow } from '@/ui/list-row';

import { formatFileSize } from '../report-text';

interface DocumentRowProps {
  file: PickedFile;
  onRemove: () => void;
}

export function DocumentRow({ file, onRemove }: DocumentRowProps): ReactElement {
  return (
    <ListRow
      icon={FileText}
      title={file.name}
      subtitle={formatFileSize(file.byteCount)}
      trailing={
        <IconButton
          icon={X}
          variant="plain"
          accessibilityLabel={strings.reports.add.removeFile}
          onPress={onRemove}
        />
      }
    />
  );
}
