import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import type { Share } from '@/api/schema';
import { reportListQuery } from '@/api/shared-queries';
import { strings } from '@/i18n';
import { openNewShare } from '@/reports/report-navigation';
import { EmptyState } from '@/ui/empty-state';
import { IconButton } from '@/ui/icon-button';
import { QueryView } from '@/ui/query-view';
import { FixedScreen } from '@/ui/screen';
import { NavigationBar, ScreenHeader } from '@/ui/screen-header';
import { ScreenList } from '@/ui/screen-list';
import { SectionLabel } from '@/ui/section-label';
import { useTitleCollapse } from '@/ui/use-title-collapse';

import { ActiveShareCard } from './active-share-card';
import { EndedShareRow } from './ended-share-row';
import { shareListQuery } from './share-queries';

const text = strings.shares;

export function SharesScreen(): ReactElement {
  const { newShareId } = useLocalSearchParams<{ newShareId?: string }>();
  const isOnline = useIsOnline();
  const { isTitleCollapsed, onScroll } = useTitleCollapse();
  const query = useQuery(shareListQuery);
  const { data: reports = [] } = useQuery(reportListQuery);
  const shares = query.data ?? [];
  const activeShares = shares.filter(({ status }) => status === 'active');
  const endedShares = shares.filter(({ status }) => status !== 'active');
  const newLinkAction = {
    icon: Plus,
    isDisabled: !isOnline,
    onPress: (): void => openNewShare([]),
  };

  function renderShare({ item: share }: { item: Share }): ReactElement {
    if (share.status === 'active') {
      return <ActiveShareCard share={share} reports={reports} isNew={share.id === newShareId} />;
    }
    return (
      <View className="gap-card-gap">
        {share === endedShares[0] && <SectionLabel title={text.endedTitle} />}
        <EndedShareRow share={share} reports={reports} />
      </View>
    );
  }

  return (
    <FixedScreen>
      <NavigationBar
        title={isTitleCollapsed ? text.title : undefined}
        actions={
          shares.length > 0 && (
            <IconButton variant="primary" accessibilityLabel={text.newLink} {...newLinkAction} />
          )
        }
      />
      <ScreenList
        // A new key returns the list to its top, where the new link is.
        key={newShareId}
        data={[...activeShares, ...endedShares]}
        keyExtractor={(share) => share.id}
        getItemType={(share) => share.status}
        renderItem={renderShare}
        onScroll={onScroll}
        onRefresh={query.refetch}
        ListHeaderComponent={
          <View className="pb-card-gap">
            <ScreenHeader overline={text.overline} title={text.title} subtitle={text.privacy} />
          </View>
        }
        ListEmptyComponent={
          <QueryView query={query}>
            {() => (
              <EmptyState
                icon={Link}
                {...text.empty}
                action={{ label: text.newLink, ...newLinkAction }}
              />
            )}
          </QueryView>
        }
      />
    </FixedScreen>
  );
}
