import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { strings } from '@/i18n';
import { openReport } from '@/reports/report-navigation';
import { isExtracted } from '@/reports/report-status';
import { ListHeading } from '@/ui/list-heading';

import type { LockerItem } from './locker-items';
import { ReportRow } from './report-row';

interface LockerListItemProps {
  item: LockerItem;
  /** Null while the member is browsing rather than selecting. */
  selectedIds: readonly string[] | null;
  onToggle: (reportId: string) => void;
}

export function LockerListItem({ item, selectedIds, onToggle }: LockerListItemProps): ReactElement {
  const isOnline = useIsOnline();
  if (item.type === 'heading') {
    return <ListHeading title={item.title} detail={strings.locker.reportCount(item.reportCount)} />;
  }
  const { report } = item;
  const toggleReport = (): void => onToggle(report.id);
  return (
    <View className="pb-card-gap">
      <ReportRow
        report={report}
        isSelected={selectedIds?.includes(report.id)}
        onPress={() => (selectedIds ? toggleReport() : openReport(report.id))}
        onLongPress={isOnline && isExtracted(report) ? toggleReport : undefined}
      />
    </View>
  );
}
