import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { invalidateHealthData } from '@/api/invalidation';
import { queryKeys } from '@/api/query-keys';
import type { Connection } from '@/api/schema';
import { useDevice } from '@/device/device';
import { strings } from '@/i18n';
import { Notice } from '@/ui/notice';
import { QueryView } from '@/ui/query-view';
import { StackScreen } from '@/ui/screen';
import { SectionLabel } from '@/ui/section-label';
import { ListSkeleton } from '@/ui/skeleton';

import { PatternProgress } from '../metrics/pattern-progress';
import { connectionListQuery, metricOverviewQuery } from '../wearable-queries';
import { ConnectionCard } from './connection-card';
import { listProviderStates, type ProviderState } from './connection-state';

const text = strings.wearables.connections;

interface ProviderSectionProps {
  title: string;
  states: readonly ProviderState[];
}

function ProviderSection({ title, states }: ProviderSectionProps): ReactElement | null {
  if (states.length === 0) return null;
  return (
    <>
      <SectionLabel title={title} />
      {states.map((state) => (
        <ConnectionCard key={state.provider} state={state} />
      ))}
    </>
  );
}

function ProviderList({ connections }: { connections: Connection[] }): ReactElement {
  const { healthStore } = useDevice();
  const overview = useQuery(metricOverviewQuery).data;
  const { data: availability = 'missing', isPending } = useQuery({
    queryKey: queryKeys.healthStoreAvailability,
    queryFn: () => healthStore.getAvailability(),
    staleTime: 0,
    meta: { isPersisted: false },
  });
  if (isPending) return <ListSkeleton />;

  const states = listProviderStates(connections, { provider: healthStore.provider, availability });
  const activeStates = states.filter((state) => state.isActive);
  const otherStates = states.filter((state) => !state.isActive);
  return (
    <>
      <ProviderSection title={text.activeTitle} states={activeStates} />
      {overview && overview.recordedDayCount > 0 && <PatternProgress overview={overview} />}
      <ProviderSection
        title={text.availableTitle}
        states={otherStates.filter((state) => !state.unavailableReason)}
      />
      <ProviderSection
        title={text.unavailableTitle}
        states={otherStates.filter((state) => state.unavailableReason)}
      />
      <Notice
        icon={ShieldCheck}
        message={text.privacyNote}
        action={{ label: text.openPrivacyNotice, onPress: () => router.push('/privacy') }}
      />
    </>
  );
}

export function ConnectionsScreen(): ReactElement {
  const query = useQuery(connectionListQuery);
  return (
    <StackScreen
      overline={strings.wearables.title}
      title={text.title}
      subtitle={text.subtitle}
      onRefresh={invalidateHealthData}
    >
      <QueryView query={query}>
        {(connections) => <ProviderList connections={connections} />}
      </QueryView>
    </StackScreen>
  );
}
