import FolderLock from 'lucide-react-native/icons/folder-lock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { useIsOnline } from '@/api/connectivity';
import { strings } from '@/i18n';
import { EmptyState } from '@/ui/empty-state';

import { openAddReport } from './report-navigation';

export function NoReportsState(text: { title: string; message: string }): ReactElement {
  const isOnline = useIsOnline();
  return (
    <EmptyState
      icon={FolderLock}
      {...text}
      action={{
        label: strings.common.addReport,
        icon: Plus,
        isDisabled: !isOnline,
        onPress: openAddReport,
      }}
    />
  );
}
