import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Grip from 'lucide-react-native/icons/grip';
import Heart from 'lucide-react-native/icons/heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ConnectionStatus, Provider } from '@/api/schema';
import { useDevice } from '@/device/device';
import { isSourceApp } from '@/device/health-store/source-apps';
import { strings } from '@/i18n';
import { formatRelativeTime } from '@/i18n/dates';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import type { IconComponent } from '@/ui/icon';
import { IconTile } from '@/ui/icon-tile';
import { Notice } from '@/ui/notice';
import { showErrorToast } from '@/ui/request-error';
import { Text } from '@/ui/text';
import type { Tone } from '@/ui/tokens';

import { ConnectionActions, ProviderButton } from './connection-actions';
import type { ConnectionProblem, ProviderState } from './connection-state';
import { MetricAvailability } from './metric-availability';
import { useProviderSync, type ProviderSync } from './use-provider-sync';

const text = strings.wearables.connections;

const PROVIDER_ICONS: Record<Provider, IconComponent> = {
  apple_health: Heart,
  google_health: HeartPulse,
  oura: CircleDot,
  whoop: AudioWaveform,
  fitbit: Grip,
};

const STATUS_TONES: Record<ConnectionStatus, Tone> = {
  connected: 'accent',
  expired: 'warning',
  error: 'danger',
  disconnected: 'neutral',
};

function describeProvider({ provider, connection, isActive, storeName }: ProviderState): string {
  if (!isActive)
    return isSourceApp(provider) ? text.appDescription(storeName) : text.storeDescription;
  return connection?.lastSyncAt
    ? text.lastSync(formatRelativeTime(connection.lastSyncAt))
    : text.neverSynced;
}

function ProviderHeader({
  state,
  sync,
}: {
  state: ProviderState;
  sync: ProviderSync;
}): ReactElement {
  const { provider, name, connection, isActive, unavailableReason } = state;
  return (
    <View className="flex-row flex-wrap items-center gap-3">
      <IconTile icon={PROVIDER_ICONS[provider]} tone={unavailableReason ? 'neutral' : 'pattern'} />
      <View className="grow-[100] basis-24 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text role="heading" variant="label">
            {name}
          </Text>
          {connection && isActive && (
            <Badge
              label={text.statuses[connection.status]}
              tone={STATUS_TONES[connection.status]}
            />
          )}
        </View>
        <Text variant="caption" color="secondary">
          {sync.isSyncing ? text.syncing : (unavailableReason ?? describeProvider(state))}
        </Text>
      </View>
      {!isActive && !unavailableReason && (
        <ProviderButton
          label={text.connect}
          providerName={name}
          variant={isSourceApp(provider) ? 'tinted' : 'primary'}
          isLoading={sync.isSyncing}
          className="grow"
          onPress={sync.startConnection}
        />
      )}
    </View>
  );
}

function ProblemNotice({ problem }: { problem: ConnectionProblem }): ReactElement {
  const { healthStore } = useDevice();
  const message = text.problems[problem](strings.wearables.healthStores[healthStore.provider]);
  if (problem === 'error') return <Notice tone="danger" message={message} />;
  return (
    <Notice
      tone="warning"
      message={`${message} ${text.permissionSteps[healthStore.provider]}`}
      action={{
        label: strings.common.openSettings,
        onPress: () => void healthStore.openSettings().catch(showErrorToast),
      }}
    />
  );
}

export function ConnectionCard({ state }: { state: ProviderState }): ReactElement {
  const { provider, connection, isActive, storeName, unavailableReason } = state;
  const sync = useProviderSync(state);
  const { problem } = sync;
  const availableMetrics = connection?.availableMetrics ?? [];
  const hasStoredData = availableMetrics.length > 0;
  const needsSharingSteps =
    !unavailableReason && (!isActive || problem === 'empty' || problem === 'expired');
  return (
    <Card className="gap-3.5">
      <ProviderHeader state={state} sync={sync} />
      {problem && <ProblemNotice problem={problem} />}
      {isSourceApp(provider) && needsSharingSteps && (
        <Text variant="caption" color="tertiary">
          {text.sharingSteps[provider](storeName)}
        </Text>
      )}
      {isActive && hasStoredData && !problem && (
        <MetricAvailability availableMetrics={availableMetrics} />
      )}
      {connection && (isActive || hasStoredData) && (
        <ConnectionActions state={state} connection={connection} sync={sync} />
      )}
    </Card>
  );
}
