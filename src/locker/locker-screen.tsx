import { useQuery } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { invalidateHealthData } from '@/api/invalidation';
import { reportListQuery } from '@/api/shared-queries';
import { toggleItem } from '@/collections/selection';
import { strings } from '@/i18n';
import { NoReportsState } from '@/reports/no-reports-state';
import { openNewShare } from '@/reports/report-navigation';
import { isExtracted } from '@/reports/report-status';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { QueryView } from '@/ui/query-view';
import { FixedScreen } from '@/ui/screen';
import { ScreenList } from '@/ui/screen-list';

import { BrowsingHeader, LockerFilters, SelectionHeader } from './locker-header';
import { buildLockerItems, EMPTY_FILTER, filterReports } from './locker-items';
import { LockerListItem } from './locker-list-item';

const text = strings.locker;

function EmptyLocker({ onResetFilter }: { onResetFilter: () => void }): ReactElement {
  const query = useQuery(reportListQuery);
  const resetAction = { label: text.showAll, onPress: onResetFilter };
  return (
    <View className="pt-card-gap">
      <QueryView query={query} empty={<NoReportsState {...text.empty} />}>
        {() => (
          <EmptyState icon={SearchX} tone="neutral" {...text.noMatches} action={resetAction} />
        )}
      </QueryView>
    </View>
  );
}

interface ShareButtonProps {
  selectedIds: string[];
  onShared: () => void;
}

function ShareButton({ selectedIds, onShared }: ShareButtonProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <Button
      label={text.selection.submit(selectedIds.length)}
      className="mb-3"
      isDisabled={!isOnline || selectedIds.length === 0}
      onPress={() => {
        openNewShare(selectedIds);
        onShared();
      }}
    />
  );
}

export function LockerScreen(): ReactElement {
  const { data: allReports = [] } = useQuery(reportListQuery);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const reports = selectedIds ? allReports.filter(isExtracted) : allReports;
  const matchingReports = filterReports(reports, filter);
  const endSelection = (): void => setSelectedIds(null);

  return (
    <FixedScreen
      footer={selectedIds && <ShareButton selectedIds={selectedIds} onShared={endSelection} />}
    >
      <ScreenList
        data={buildLockerItems(matchingReports)}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={({ item }) => (
          <LockerListItem
            item={item}
            selectedIds={selectedIds}
            onToggle={(reportId) => setSelectedIds(toggleItem(selectedIds ?? [], reportId))}
          />
        )}
        ItemSeparatorComponent={null}
        onRefresh={invalidateHealthData}
        ListHeaderComponent={
          <View className="gap-card-gap">
            {selectedIds ? (
              <SelectionHeader
                onSelectAll={() => setSelectedIds(matchingReports.map(({ id }) => id))}
                onCancel={endSelection}
              />
            ) : (
              <BrowsingHeader reports={reports} onShare={() => setSelectedIds([])} />
            )}
            {reports.length > 0 && (
              <LockerFilters reports={reports} filter={filter} onChange={setFilter} />
            )}
          </View>
        }
        ListEmptyComponent={<EmptyLocker onResetFilter={() => setFilter(EMPTY_FILTER)} />}
      />
    </FixedScreen>
  );
}
