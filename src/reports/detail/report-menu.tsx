import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { useIsOnline } from '@/api/connectivity';
import type { Report } from '@/api/schema';
import { strings } from '@/i18n';
import { IconButton } from '@/ui/icon-button';
import { OptionSheet, type SheetOption } from '@/ui/option-sheet';
import { showErrorToast } from '@/ui/request-error';

import { openNewShare, openResultEditor } from '../report-navigation';
import { useRetryReportMutation } from '../report-queries';
import { isExtracted } from '../report-status';
import { EditReportSheet } from './edit-report-sheet';

const text = strings.reports.detail.menu;

type MenuAction = 'edit' | 'addResult' | 'retry' | 'delete';

function listOptions({ status }: Report): SheetOption<MenuAction>[] {
  const resultOptions: SheetOption<MenuAction>[] = [
    { value: 'addResult', icon: Plus, ...text.addResult },
    { value: 'retry', icon: RefreshCw, ...text.retry },
  ];
  return [
    { value: 'edit', icon: Pencil, ...text.edit },
    ...(status === 'processing' ? [] : resultOptions),
    { value: 'delete', icon: Trash, isDestructive: true, ...text.delete },
  ];
}

interface ReportMenuProps {
  report: Report;
  onDelete: () => void;
}

/** The navigation bar's buttons, with the sheets that they open. */
export function ReportMenu({ report, onDelete }: ReportMenuProps): ReactElement {
  const isOnline = useIsOnline();
  const retryMutation = useRetryReportMutation(report.id);
  const [openSheet, setOpenSheet] = useState<'menu' | 'edit' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const actions: Record<MenuAction, () => void> = {
    edit: () => setOpenSheet('edit'),
    addResult: () => openResultEditor({ reportId: report.id }),
    retry: () => retryMutation.mutate(undefined, { onError: showErrorToast }),
    delete: onDelete,
  };

  return (
    <>
      {isExtracted(report) && (
        <IconButton
          icon={Share}
          accessibilityLabel={text.share}
          isDisabled={!isOnline}
          onPress={() => openNewShare([report.id])}
        />
      )}
      <IconButton
        icon={Ellipsis}
        accessibilityLabel={text.open}
        isDisabled={!isOnline}
        onPress={() => setOpenSheet('menu')}
      />
      <OptionSheet
        title={text.open}
        options={listOptions(report)}
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        onSelect={(action) => actions[action]()}
      />
      <EditReportSheet report={report} isOpen={openSheet === 'edit'} onClose={closeSheet} />
    </>
  );
}
